// When one assumption is previewed, and when it is saved.
import { useCallback } from 'react';
import { useFormState } from 'react-hook-form';
import { useSavedField } from '../../../shared/hooks/useSavedField';
import { finishTyping } from '../../../shared/services/typing';
import { setAssumptions } from '../../../store/edits';
import { save } from '../../../store/planStore';
import { setDragged } from './useDraft';

/** @param {{ shown: number, stored: number | null }} byDefault */
export function useAssumption(form, name, draft, { shown, stored }) {
  const { methods, read, written } = form;
  const { errors } = useFormState({ control: methods.control, name });
  const field = useSavedField(form, name, (value) => save(setAssumptions({ [name]: value })));
  const { set, revert } = field;
  const typed = read(name, field.text);
  const isInvalid = typed.value === undefined;

  const preview = useCallback(
    (value) => {
      if (isInvalid) revert();
      finishTyping();
      setDragged(draft, { [name]: value });
    },
    [draft, isInvalid, name, revert],
  );

  /** A slider that rests on the default is at the default, which for spending means following. */
  const commit = useCallback(
    (value) => {
      set(value, value === shown ? stored : value);
      finishTyping();
      setDragged(draft, {});
    },
    [draft, set, shown, stored],
  );

  return {
    field,
    error: errors[name]?.message,
    thumbValue: (isInvalid ? read(name, written[name]) : typed).value,
    preview,
    commit,
    cancel: useCallback(() => setDragged(draft, {}), [draft]),
  };
}
