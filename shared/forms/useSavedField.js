// A field of an entry form that has no Save button. What was typed is saved on Done, on leaving the
// field or the screen, and when any other control is touched.
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { tellNotSaved } from '@/shared/services/messages';
import { endTyping, finishTyping, startTyping } from './typing';

export const UNSAVED = 'This change is not saved yet';

/** @param {(value: *) => Promise<boolean | null>} save Resolves as the store's `save` does. */
export function useSavedField(form, name, save) {
  /** `{ text, value }` after a write has failed. */
  const [failure, setFailure] = useState(null);
  const text = useWatch({ control: form.methods.control, name });
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { form, save };
  });

  const actions = useMemo(() => {
    const readText = () => latest.current.form.methods.getValues(name);
    const savedText = () => latest.current.form.written[name];
    let underWay = 0;

    function setText(next) {
      const { methods } = latest.current.form;
      endTyping(saveTyped);
      methods.setValue(name, next);
      methods.clearErrors(name);
    }

    async function store(value) {
      const tried = { text: readText(), value };
      underWay++;
      const isSaved = await latest.current.save(value);
      underWay--;
      setFailure(isSaved === false ? tried : null);
      if (isSaved === null) setText(savedText());
    }

    function saveTyped() {
      const { read, rules, methods } = latest.current.form;
      const { value, error } = read(name, readText());
      methods.trigger(name);
      if (error) tellNotSaved(rules[name].label, error);
      else if (underWay > 0 || rules[name].write(value) !== savedText()) store(value);
    }

    return {
      store,
      onTyped: () => startTyping(saveTyped),
      onLeft: () => endTyping(saveTyped) && saveTyped(),
      /** Shows and saves a value that came from another control. `stored` is how it is kept. */
      set(value, stored = value) {
        setText(latest.current.form.rules[name].write(value));
        store(stored);
      },
      revert: () => setText(savedText()),
      saveTyped,
    };
  }, [name]);

  // Android's Back button closes the keyboard, and then the screen, with no blur.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', finishTyping);
    return () => {
      subscription.remove();
      actions.onLeft();
    };
  }, [actions]);

  function retry() {
    if (text === failure.text) return actions.store(failure.value);
    endTyping(actions.saveTyped);
    return actions.saveTyped();
  }

  const { onTyped, onLeft, set, revert } = actions;
  const isUnsaved = failure !== null && (text !== form.written[name] || failure.value === null);
  return { text, onTyped, onLeft, set, revert, retry: isUnsaved ? retry : null };
}
