// Save, under the date that saving would give.
import { useWatch } from 'react-hook-form';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Figure from '@/shared/components/text/Figure';
import { useLook } from '@/shared/hooks/useLook';
import { describeShift, resultTitle } from '@/shared/utils/resultWords';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { useToday } from '@/store/selectors';

/** `editFor` turns the form's values into one of the store's edits. */
export default function SaveFooter({ form, editFor, onSaved, onRefused }) {
  const { pageWidth, isCramped } = useLook();
  const today = useToday();
  const state = usePlanStore();
  const { values, errors } = form.readAll(useWatch({ control: form.methods.control }));
  // A name that is still to come does not change the date.
  const isKnown = Object.keys(errors).every((name) => name === 'name');
  const draft = isKnown && previewOf(state, editFor(values));
  const moved = draft.shift?.months > 0 && describeShift(draft.shift);

  return (
    <>
      {draft && (
        <Figure
          testID="draft-result"
          variant="label"
          tone={moved.tone ?? 'muted'}
          width={pageWidth}
          center
        >
          {`${isCramped ? 'Date' : 'Your date with this'}: ${resultTitle(draft.projection, today)}${moved ? ` (${moved.text})` : ''}`}
        </Figure>
      )}
      <ActionButton
        label="Save"
        onPress={() => form.submit((valid) => save(editFor(valid)), onSaved, onRefused)}
      />
    </>
  );
}
