// Save, under the date that saving would give.
import { useWatch } from 'react-hook-form';
import ActionButton from '@/shared/components/buttons/ActionButton';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { useLook } from '@/shared/hooks/useLook';

/** `resultOf` and `save` take the form's values, and come from the store's `useDraftResult`. */
export default function SaveFooter({ form, resultOf, save, onSaved, onRefused }) {
  const { pageWidth, isCramped } = useLook();
  const { values, errors } = form.readAll(useWatch({ control: form.methods.control }));
  // A name that is still to come does not change the date.
  const result = Object.keys(errors).every((name) => name === 'name') && resultOf(values);
  const note = result && result.note?.[isCramped ? 'brief' : 'text'];

  return (
    <>
      {result && (
        <Figure testID="draft-result" variant="label" tone={result.tone} width={pageWidth} center>
          {`${isCramped ? 'Date' : 'Your date with this'}: ${result.text}`}
        </Figure>
      )}
      {note && (
        <AppText testID="draft-note" variant="caption" tone={result.note.tone} center>
          {note}
        </AppText>
      )}
      <ActionButton label="Save" onPress={() => form.submit(save, onSaved, onRefused)} />
    </>
  );
}
