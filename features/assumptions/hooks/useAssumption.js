// When one assumption is previewed, and when it is saved.
import { useCallback, useState } from 'react';

import { useFormState } from 'react-hook-form';
import { useTypedCommit } from '../../../shared/hooks/useTypedCommit';
import { dismissMessage, tellRefused } from '../../../shared/services/messages';
import { setAssumptions } from '../../../store/edits';
import { save } from '../../../store/planStore';
import { setDragged } from './useDraft';

export function useAssumption(form, name, draft) {
  const { methods, rules, read } = form;
  const { errors } = useFormState({ control: methods.control, name });
  const readText = () => read(name, methods.getValues(name));
  const [thumbValue, setThumbValue] = useState(() => readText().value);
  /** `{ stored }` after a write has failed, until one succeeds. */
  const [unsaved, setUnsaved] = useState(null);

  const store = useCallback(
    async (stored) => {
      const isSaved = await save(setAssumptions({ [name]: stored }));
      setUnsaved(isSaved ? null : { stored });
      if (isSaved) dismissMessage();
    },
    [name],
  );

  const typing = useTypedCommit(() => {
    const typed = readText();
    if (typed.error) tellRefused(rules[name].label, typed.error);
    else store(typed.value);
  });

  const setText = useCallback(
    (next) => {
      typing.cancel();
      methods.setValue(name, rules[name].show(next));
      methods.clearErrors(name);
    },
    [methods, name, rules, typing],
  );

  // A drag takes over from any typed text and its error, and then passes the form by until release.
  const preview = useCallback(
    (next) => {
      if (!(name in draft.getState().dragged)) setText(next);
      setDragged(draft, { [name]: next });
    },
    [draft, name, setText],
  );

  /** `stored` differs from `next` only where null stands for a default. */
  const commit = useCallback(
    (next, stored = next) => {
      setText(next);
      setDragged(draft, {});
      setThumbValue(next);
      store(stored);
    },
    [draft, setText, store],
  );

  return {
    error: errors[name]?.message,
    thumbValue,
    preview,
    commit,
    retry: unsaved && (() => store(unsaved.stored)),
    onTyped() {
      typing.start();
      setThumbValue(readText().value ?? thumbValue);
    },
    onLeft: typing.finish,
  };
}
