// When one assumption is previewed, and when it is saved.
import { useCallback } from 'react';
import { useFormState } from 'react-hook-form';
import { finishTyping } from '@/shared/forms/typing';
import { useSavedField } from '@/shared/forms/useSavedField';
import { useDrag } from '@/shared/live/useLive';
import { dismissProblem } from '@/shared/services/messages';
import { setLever } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { formPreview } from '../services/formPreview';

/** @param {{ shown: number, stored?: number | null }} byDefault */
export function useAssumption(form, name, { shown, stored }) {
  const { methods, read, rules, written } = form;
  const { mode, isOptional } = rules[name];
  const drag = useDrag();
  const { errors } = useFormState({ control: methods.control, name });
  const field = useSavedField(form, name, (value) =>
    save(setLever({ mode, value: isOptional && value === shown ? undefined : value })),
  );
  const { set, revert } = field;
  const typed = read(name, field.text);
  const isInvalid = typed.value === undefined;

  /** A slider that rests on the default is at the default, which for spending means following. */
  const asStored = useCallback((value) => (value === shown ? stored : value), [shown, stored]);

  const onPreview = useCallback(
    (value) => {
      if (isInvalid) {
        revert();
        dismissProblem();
      }
      finishTyping();
      const dragged = { mode, value: asStored(value) };
      drag.show(() => formPreview(usePlanStore.getState(), form, methods.getValues(), dragged));
    },
    [asStored, drag, form, isInvalid, methods, mode, revert],
  );

  const onCommit = useCallback(
    (value) => {
      set(value, asStored(value));
      finishTyping();
      drag.release();
    },
    [asStored, drag, set],
  );

  return {
    field,
    error: errors[name]?.message,
    thumbValue: (isInvalid ? read(name, written[name]) : typed).value,
    onPreview,
    onCommit,
    onCancel: drag.release,
  };
}
