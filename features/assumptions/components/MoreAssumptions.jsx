// The optional assumptions, under "More". It starts open if one is set, and always names those that are.
import { useState } from 'react';
import { leverOf } from '@/engine';
import MoreCard from '@/shared/components/cards/MoreCard';
import { finishTyping } from '@/shared/forms/typing';
import { usePlan } from '@/store/selectors';

/** `defaultOf` and `cardFor` take a field's name. `wanted` names a field that must be in view. */
export default function MoreAssumptions({ form, defaultOf, cardFor, wanted }) {
  const plan = usePlan();
  const rows = Object.entries(form.rules)
    .filter(([, { isOptional }]) => isOptional)
    .map(([name, { mode, label, show, unit }]) => {
      const value = leverOf(plan, mode);
      const isSet = value !== defaultOf(name);
      return { name, label, isSet, text: isSet ? `${label} ${show(value)}${unit}` : label };
    });
  const [isOpen, setOpen] = useState(rows.some(({ name, isSet }) => isSet || name === wanted));
  // While open it leaves the values out: a longer summary could wrap, and push the sliders down.
  const summary = rows.map(({ label, text }) => (isOpen ? label : text)).join(' · ');

  /** Text that could not be saved must not go on moving the date from out of sight. */
  function close() {
    finishTyping();
    for (const { name } of rows) {
      form.methods.setValue(name, form.written[name]);
      form.methods.clearErrors(name);
    }
    setOpen(false);
  }

  return (
    <>
      <MoreCard summary={summary} isOpen={isOpen} onPress={isOpen ? close : () => setOpen(true)} />
      {isOpen && rows.map(({ name }) => cardFor(name))}
    </>
  );
}
