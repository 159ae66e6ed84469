// One field of an entry form: its value, its error, and the props for its input.
import { useController } from 'react-hook-form';

/** @param {string} [next] The field that the Next key moves to. Without one, the key is Done. */
export function useEntryField(form, name, next) {
  const { field, fieldState } = useController({ control: form.methods.control, name });
  const rule = form.rules[name];
  const { value } = form.read(name, field.value);
  const error = fieldState.error?.message;

  return {
    value,
    error,
    inputProps: {
      ...rule.input,
      ref: field.ref,
      label: rule.label,
      value: field.value,
      error,
      onChangeText: (text) => field.onChange(rule.edit ? rule.edit(field.value, text) : text),
      onBlur() {
        // Shows how the text was understood: "40k" becomes "$40,000".
        const text = form.methods.getValues(name);
        const understood = form.read(name, text).value;
        if (text && understood !== undefined) field.onChange(rule.show(understood));
        field.onBlur();
      },
      returnKeyType: next ? 'next' : 'done',
      blurOnSubmit: !next,
      onSubmitEditing: next ? () => form.methods.setFocus(next) : undefined,
    },
  };
}
