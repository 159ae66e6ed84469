// An assumption's numeric entry, which also shows its slider's value during a drag.
import { leverOf } from '../../../engine/levers';
import InputBox from '../../../shared/components/InputBox';
import { useEntryField } from '../../../shared/hooks/useEntryField';

export default function AssumptionInput({ form, name, field }) {
  const { inputProps } = useEntryField(form, name, field);
  const { mode, unit, isFixed, show, scale } = form.rules[name];

  return (
    <InputBox
      {...inputProps}
      liveText={({ plan }) => show(leverOf(plan, mode))}
      compactFor={show(scale.valueAt(Math.max(0, scale.lastIndex - 1)))}
      unit={unit}
      readOnly={isFixed}
    />
  );
}
