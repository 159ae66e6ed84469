// react-hook-form over entry rules: fields hold text, and rules turn it into values.
import { useCallback, useMemo, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { dismissMessage, tellRefused } from '../services/messages';
import { shieldTaps } from '../services/tapShield';

/**
 * @param {Record<string, import('../utils/entryRules').EntryRule>} rules In the order of the fields.
 * @param {object} saved The stored value of each field, where it has one.
 */
export function useEntryForm(rules, saved) {
  const shown = useMemo(
    () =>
      Object.fromEntries(Object.keys(rules).map((name) => [name, rules[name].show(saved[name])])),
    [rules, saved],
  );

  // Text that was left alone keeps its stored value, even one that time has put out of range.
  const read = useCallback(
    (name, text) =>
      text && text === shown[name] ? { value: saved[name] } : rules[name].read(text),
    [rules, saved, shown],
  );

  const readAll = useCallback(
    (texts) => {
      const values = {};
      const errors = {};
      for (const name of Object.keys(rules)) {
        const { value, error } = read(name, texts[name]);
        if (error) errors[name] = { type: 'entry', message: error };
        else values[name] = value;
      }
      return { values, errors };
    },
    [read, rules],
  );

  const methods = useForm({ defaultValues: shown, mode: 'onTouched', resolver: readAll });

  // A tap is ignored while a save is under way, and after one has succeeded.
  const isTaken = useRef(false);
  const submit = useCallback(
    (save, onSaved) =>
      methods.handleSubmit(
        async (values) => {
          if (isTaken.current) return;
          isTaken.current = true;
          isTaken.current = await save(values);
          if (!isTaken.current) return;
          dismissMessage();
          shieldTaps();
          onSaved?.();
        },
        (errors) => {
          const [[name, { message }]] = Object.entries(errors);
          tellRefused(rules[name].label, message);
        },
      )(),
    [methods, rules],
  );

  return useMemo(
    () => ({
      methods,
      rules,
      read,
      readAll,
      /** `save` takes the values, and resolves to whether they were stored; if so, `onSaved` runs. */
      submit,
      hasEdits: () => Object.keys(rules).some((name) => methods.getValues(name) !== shown[name]),
    }),
    [methods, rules, read, readAll, submit, shown],
  );
}
