// When one assumption is previewed, and when it is saved.
import { useCallback, useState } from 'react';
import { useEntryField } from '../../../shared/hooks/useEntryField';
import { useTypedCommit } from '../../../shared/hooks/useTypedCommit';
import { tellProblem } from '../../../shared/services/messages';
import { setAssumptions } from '../../../store/edits';
import { save } from '../../../store/planStore';

export function useAssumption(form, name) {
  const { methods, rules, read } = form;
  const { value, error, inputProps } = useEntryField(form, name);
  const [thumbValue, setThumbValue] = useState(value);
  /** `{ stored }` after a write has failed, until one succeeds. */
  const [unsaved, setUnsaved] = useState(null);

  const store = useCallback(
    async (stored) =>
      setUnsaved((await save(setAssumptions({ [name]: stored }))) ? null : { stored }),
    [name],
  );

  const typing = useTypedCommit(() => {
    const typed = read(name, methods.getValues(name));
    if (typed.error) tellProblem('Not saved', `${rules[name].label}: ${typed.error}`);
    else store(typed.value);
  });

  const preview = useCallback(
    (next) => {
      typing.cancel();
      methods.setValue(name, rules[name].show(next));
      if (methods.getFieldState(name).invalid) methods.clearErrors(name);
    },
    [methods, name, rules, typing],
  );

  /** `stored` differs from `next` only where null stands for a default. */
  const commit = useCallback(
    (next, stored = next) => {
      preview(next);
      setThumbValue(next);
      store(stored);
    },
    [preview, store],
  );

  return {
    error,
    thumbValue,
    preview,
    commit,
    retry: unsaved && (() => store(unsaved.stored)),
    inputProps: {
      ...inputProps,
      onChangeText(text) {
        typing.start();
        inputProps.onChangeText(text);
        setThumbValue(read(name, methods.getValues(name)).value ?? thumbValue);
      },
      onBlur() {
        inputProps.onBlur();
        typing.finish();
      },
    },
  };
}
