// One field of an entry form: its value, its error, and the props for its input.
import { useState } from 'react';
import { useController } from 'react-hook-form';

/**
 * The form holds the text to edit. Its grouping and symbol are only shown, and only out of focus, so
 * nothing ever rewrites text under the caret.
 * @param {string} [options.next] The field that the Next key moves to. Without one, the key is Done.
 * @param {() => void} [options.onTyped]
 * @param {() => void} [options.onLeft]
 */
export function useEntryField(form, name, { next, onTyped, onLeft } = {}) {
  const { field, fieldState } = useController({ control: form.methods.control, name });
  const [isEditing, setEditing] = useState(false);
  const rule = form.rules[name];
  const { value } = form.read(name, field.value);
  const error = fieldState.error?.message;
  const isAsTyped = isEditing || field.value === '';
  const textAtRest = () =>
    value === undefined ? (rule.showRefused?.(field.value) ?? field.value) : rule.show(value);

  return {
    value,
    error,
    inputProps: {
      ...rule.input,
      ref: field.ref,
      label: rule.label,
      value: isAsTyped ? field.value : textAtRest(),
      error,
      onFocus: () => setEditing(true),
      onChangeText(text) {
        setEditing(true);
        field.onChange(text);
        onTyped?.();
      },
      onBlur() {
        setEditing(false);
        const text = form.methods.getValues(name);
        const understood = form.read(name, text).value;
        if (text && understood !== undefined) field.onChange(rule.write(understood));
        field.onBlur();
        onLeft?.();
      },
      returnKeyType: next ? 'next' : 'done',
      blurOnSubmit: !next,
      onSubmitEditing: next ? () => form.methods.setFocus(next) : undefined,
    },
  };
}
