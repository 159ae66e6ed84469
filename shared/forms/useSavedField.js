// A field of an entry form that has no Save button. What was typed is saved on Done, on leaving the
// field, the screen or the app, and when any other control is touched.
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState, Keyboard } from 'react-native';
import { tellNotSaved } from '@/shared/services/messages';
import { withoutQuestions } from '@/shared/services/questions';
import { endTyping, finishTyping, isTyping, startTyping } from './typing';

export const UNSAVED = 'This change is not saved yet';

/** @param {(value: *) => Promise<boolean | null>} save Resolves as the store's `save` does. */
export function useSavedField(form, name, save) {
  /** `{ text, value }` after a write has failed. */
  const [failure, setFailure] = useState(null);
  /** `{ text }` once the text that the field held has been saved. */
  const [success, setSuccess] = useState(null);
  const text = useWatch({ control: form.methods.control, name });
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { form, save };
  });

  const actions = useMemo(() => {
    const readText = () => latest.current.form.methods.getValues(name);
    const savedText = () => latest.current.form.written[name];
    let savesUnderWay = 0;

    function setText(next) {
      const { methods } = latest.current.form;
      endTyping(saveTyped);
      methods.setValue(name, next);
      methods.clearErrors(name);
    }

    async function attempt(value) {
      const tried = { text: readText(), value };
      savesUnderWay++;
      const isSaved = await latest.current.save(value);
      savesUnderWay--;
      setFailure(isSaved === false ? tried : null);
      return isSaved;
    }

    async function store(value) {
      const tried = { text: readText() };
      const isSaved = await attempt(value);
      if (isSaved === null) setText(savedText());
      if (isSaved && savesUnderWay === 0) setSuccess(tried);
    }

    function readTyped() {
      const { read, rules } = latest.current.form;
      const { value, error } = read(name, readText());
      const isNew = !error && (savesUnderWay > 0 || rules[name].write(value) !== savedText());
      return { value, error, isNew };
    }

    function saveTyped() {
      const { rules, methods } = latest.current.form;
      const { value, error, isNew } = readTyped();
      methods.trigger(name);
      if (error) tellNotSaved(rules[name].label, error);
      else if (isNew) store(value);
    }

    /**
     * The user may have gone to look a figure up, so the text and the caret stay. A value that is
     * refused or would be asked about may be half typed, so it waits unsaved until they have finished.
     */
    function saveOnLeavingApp() {
      const { value, isNew } = readTyped();
      if (!isTyping(saveTyped) || !isNew) return;
      withoutQuestions(() => attempt(value));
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
      saveOnLeavingApp,
    };
  }, [name]);

  useEffect(() => {
    // Android's Back button closes the keyboard, and then the screen, with no blur.
    const keyboard = Keyboard.addListener('keyboardDidHide', finishTyping);
    // An app that is not in front can be killed with no notice. In iOS's app switcher it is "inactive".
    const app = AppState.addEventListener('change', (state) => {
      if (state !== 'active') actions.saveOnLeavingApp();
    });
    return () => {
      keyboard.remove();
      app.remove();
      actions.onLeft();
    };
  }, [actions]);

  // An answer to a question can save another value than the one that was typed.
  useEffect(() => {
    const { methods, written } = latest.current.form;
    const isStillShown = success?.text === methods.getValues(name) && !isTyping(actions.saveTyped);
    if (isStillShown && success.text !== written[name]) actions.revert();
  }, [actions, name, success]);

  function retry() {
    if (text === failure.text) return actions.store(failure.value);
    endTyping(actions.saveTyped);
    return actions.saveTyped();
  }

  const { onTyped, onLeft, set, revert } = actions;
  const isUnsaved = failure !== null && (text !== form.written[name] || failure.value === null);
  return { text, onTyped, onLeft, set, revert, retry: isUnsaved ? retry : null };
}
