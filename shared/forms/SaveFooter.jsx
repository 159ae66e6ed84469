// Save, under the date that saving would give; or, for someone who has stopped, what they could spend.
import { useWatch } from 'react-hook-form';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { useLook } from '@/shared/hooks/useLook';
import { describeShift, resultTitle } from '@/shared/utils/resultWords';
import { canSpend, hasStopped, spendingShift } from '@/shared/utils/stoppedWords';

/** `brief` is the `name` on a cramped screen. */
function resultOf({ projection, shift, baseline = projection }, { format }) {
  if (hasStopped(projection))
    return {
      name: 'You can spend',
      brief: 'Can spend',
      value: `${format.wholeMoney(canSpend(projection))} a year`,
      move: spendingShift(baseline, projection, format),
    };
  return {
    name: 'Your date with this',
    brief: 'Date',
    value: resultTitle(projection),
    move: shift?.months ? describeShift(shift) : null,
  };
}

/**
 * @param props.draft From the store's `useDraft`.
 * @param {(preview: object) => { text: string, brief?: string, tone: string } | null} [props.noteOn] What
 *   the date alone would not tell. A cramped screen shows only its `brief`, if it has one.
 */
export default function SaveFooter({ form, draft, noteOn, onSaved, onRefused }) {
  const { pageWidth, isCramped } = useLook();
  const { values, errors } = form.readAll(useWatch({ control: form.methods.control }));
  // A name that is still to come does not change the date.
  const preview = Object.keys(errors).every((name) => name === 'name') && draft.preview(values);
  const result = preview && resultOf(preview, draft);
  const note = preview && noteOn?.(preview);
  const noteText = note && (isCramped ? note.brief : note.text);

  return (
    <>
      {result && (
        <Figure
          testID="draft-result"
          variant="label"
          tone={result.move?.tone ?? 'muted'}
          width={pageWidth}
          center
        >
          {`${isCramped ? result.brief : result.name}: ${result.value}${result.move ? ` (${result.move.text})` : ''}`}
        </Figure>
      )}
      {noteText && (
        <Caption testID="draft-note" tone={note.tone} center>
          {noteText}
        </Caption>
      )}
      <ActionButton label="Save" onPress={() => form.submit(draft.save, onSaved, onRefused)} />
    </>
  );
}
