// Save, under the date that saving would give.
import { useWatch } from 'react-hook-form';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { useLook } from '@/shared/hooks/useLook';
import { describeShift, resultTitle } from '@/shared/utils/resultWords';

function dateWords({ projection, shift }, today) {
  const title = resultTitle(projection, today);
  if (!shift?.months) return { text: title, tone: 'muted' };
  const { text, tone } = describeShift(shift);
  return { text: `${title} (${text})`, tone };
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
  const result = preview && dateWords(preview, draft.today);
  const note = preview && noteOn?.(preview);
  const noteText = note && (isCramped ? note.brief : note.text);

  return (
    <>
      {result && (
        <Figure testID="draft-result" variant="label" tone={result.tone} width={pageWidth} center>
          {`${isCramped ? 'Date' : 'Your date with this'}: ${result.text}`}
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
