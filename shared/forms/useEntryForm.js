// react-hook-form over entry rules: fields hold text, and rules turn it into values.
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { tellNotSaved } from '@/shared/services/messages';

/**
 * @param {Record<string, import('./rules/entryRules').EntryRule>} rules In the order of the fields.
 * @param {object} saved The stored value of each field, where it has one.
 */
export function useEntryForm(rules, saved) {
  const written = useMemo(
    () =>
      Object.fromEntries(Object.keys(rules).map((name) => [name, rules[name].write(saved[name])])),
    [rules, saved],
  );

  // Text that was left alone keeps its stored value, even one that time has put out of range. A
  // field that has just joined the form has no text yet.
  const read = useCallback(
    (name, text = written[name]) =>
      text === written[name] && (saved[name] ?? null) !== null
        ? { value: saved[name] }
        : rules[name].read(text),
    [rules, saved, written],
  );

  const readAll = useCallback(
    (texts) => {
      const values = {};
      const errors = {};
      const asked = Object.keys(rules).filter((name) => rules[name].isAsked?.(texts) ?? true);
      for (const name of asked) {
        const { value, error } = read(name, texts[name]);
        if (error) errors[name] = { type: 'entry', message: error };
        else values[name] = value;
      }
      for (const name of asked) {
        const message = name in values && rules[name].check?.(values);
        if (message) errors[name] = { type: 'entry', message };
      }
      return { values, errors };
    },
    [read, rules],
  );

  const methods = useForm({ defaultValues: written, mode: 'onTouched', resolver: readAll });

  // A field that was left alone follows its stored value, which another browser tab can change.
  const lastWritten = useRef(written);
  useLayoutEffect(() => {
    for (const [name, text] of Object.entries(written)) {
      const last = lastWritten.current[name];
      const isAlone = !(name in lastWritten.current) || methods.getValues(name) === last;
      if (text !== last && isAlone) methods.setValue(name, text);
    }
    lastWritten.current = written;
  }, [methods, written]);

  // react-hook-form checks only the field that changed, and a `check` depends on the others.
  useEffect(() => {
    const checked = Object.keys(rules).filter((name) => rules[name].check);
    function checkAgain() {
      for (const name of checked) {
        const { error, isTouched } = methods.getFieldState(name);
        if (error || isTouched) methods.trigger(name);
      }
    }
    return methods.subscribe({ formState: { values: true }, callback: checkAgain });
  }, [methods, rules]);

  // A tap is ignored while a save is under way, and after one has succeeded.
  const isSubmitted = useRef(false);
  const submit = useCallback(
    (save, onSaved, onRefused) =>
      methods.handleSubmit(
        async (values) => {
          if (isSubmitted.current) return;
          isSubmitted.current = true;
          isSubmitted.current = await save(values);
          if (isSubmitted.current) onSaved?.();
        },
        (errors) => {
          const [[name, { message }]] = Object.entries(errors);
          tellNotSaved(rules[name].label, message);
          onRefused?.(name);
        },
      )(),
    [methods, rules],
  );

  return useMemo(
    () => ({
      methods,
      rules,
      /** The text of each stored value. */
      written,
      read,
      readAll,
      /**
       * `save` takes the values, and resolves to whether they were stored; if so, `onSaved` runs.
       * `onRefused` gets the name of the first field with an error.
       */
      submit,
      hasEdits: () => Object.keys(rules).some((name) => methods.getValues(name) !== written[name]),
    }),
    [methods, rules, read, readAll, submit, written],
  );
}
