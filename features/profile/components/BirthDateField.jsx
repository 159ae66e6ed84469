// The profile form's birth date, with the age that it gives.
import { useController } from 'react-hook-form';
import { completedYears, shiftMonths } from '../../../engine/calendar';
import { birthDateLimit } from '../../../engine/limits';
import DayPicker from '../../../shared/components/DayPicker';
import FieldFrame from '../../../shared/components/FieldFrame';

const STARTING_AGE = 30;

export default function BirthDateField({ form, today }) {
  const { field, fieldState } = useController({ control: form.methods.control, name: 'birthDate' });
  const { label } = form.rules.birthDate;
  const { value: day } = form.read('birthDate', field.value);
  const error = fieldState.error?.message;

  // Someone who has since turned 91 must still find their own date in the picker.
  const { min, max } = birthDateLimit(today);
  const limit = { min: day < min ? day : min, max: day > max ? day : max };

  return (
    <FieldFrame
      label={label}
      help={day ? `You are ${completedYears(day, today)}` : 'It gives your age at each milestone'}
      error={error}
    >
      <DayPicker
        {...field}
        label={label}
        error={error}
        limit={limit}
        start={shiftMonths(today, -12 * STARTING_AGE)}
      />
    </FieldFrame>
  );
}
