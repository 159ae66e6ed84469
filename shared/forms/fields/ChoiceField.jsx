// One choice out of a few, as a field of an entry form.
import { useController } from 'react-hook-form';
import Choices from './Choices';

export default function ChoiceField({ form, name, ...props }) {
  const { field } = useController({ control: form.methods.control, name });
  const { label } = form.rules[name];
  return <Choices label={label} value={field.value} onChange={field.onChange} {...props} />;
}
