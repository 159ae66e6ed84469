// An assumption's numeric entry, which also shows its slider's value during a drag.
import { useRef } from 'react';
import InputBox from '../../../shared/components/InputBox';
import { useEntryField } from '../../../shared/hooks/useEntryField';
import { useDraggedText } from '../hooks/useDraggedText';

export default function AssumptionInput({ form, name, draft, field }) {
  const { inputProps } = useEntryField(form, name, field);
  const { unit, isFixed, show, scale } = form.rules[name];
  const ref = useRef(null);
  const draggedText = useDraggedText(
    draft,
    ({ dragged }) => (name in dragged ? show(dragged[name]) : null),
    ref,
  );

  return (
    <InputBox
      {...inputProps}
      ref={ref}
      value={draggedText ?? inputProps.value}
      compactFor={show(scale.valueAt(Math.max(0, scale.lastIndex - 1)))}
      unit={unit}
      readOnly={isFixed}
    />
  );
}
