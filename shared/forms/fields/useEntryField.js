// One field of an entry form: its value, its error, and the props for its input.
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { AppState, Keyboard } from 'react-native';
import { hasHiddenSum } from '@/shared/utils/numberFormat';

/** Android's Back button and a switch of apps both leave a field focused, and so its sum in view. */
function useCoverAgain(isUncovered, setEditing) {
  useEffect(() => {
    if (!isUncovered) return undefined;
    function cover() {
      setEditing(false);
      Keyboard.dismiss();
    }
    const listeners = [
      Keyboard.addListener('keyboardDidHide', cover),
      AppState.addEventListener('change', (state) => state !== 'active' && cover()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [isUncovered, setEditing]);
}

/**
 * The form holds the text to edit. Its grouping and symbol are only shown, and only out of focus, so
 * nothing ever rewrites text under the caret. A hidden sum waits for a tap or for typing, since the focus
 * also comes from Next, from a refused Save and from the system.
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
  const textAtRest =
    value === undefined ? (rule.showRefused?.(field.value) ?? field.value) : rule.show(value);
  const isHidden = Boolean(rule.input?.isNumber) && hasHiddenSum(textAtRest);
  useCoverAgain(isHidden && isEditing, setEditing);

  return {
    value,
    error,
    inputProps: {
      ...rule.input,
      ref: field.ref,
      label: rule.label,
      value: isAsTyped ? field.value : textAtRest,
      error,
      isCovered: isHidden && !isAsTyped,
      onFocus: isHidden ? undefined : () => setEditing(true),
      onUncover: () => setEditing(true),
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
