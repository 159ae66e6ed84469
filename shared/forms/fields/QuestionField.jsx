// A labelled choice that may be left unanswered, and then has an error.
import { useController } from 'react-hook-form';
import Choices from './Choices';
import FieldFrame from './FieldFrame';

/** `whenEmpty` shows as chosen until there is an answer. `onChoose` runs before the form takes one. */
export default function QuestionField({ form, name, help, whenEmpty, onChoose, ...props }) {
  const { field, fieldState } = useController({ control: form.methods.control, name });
  const { label } = form.rules[name];

  function choose(value) {
    onChoose?.(value);
    field.onChange(value);
  }

  return (
    <FieldFrame label={label} help={help} error={fieldState.error?.message}>
      <Choices label={label} value={field.value ?? whenEmpty} onChange={choose} {...props} />
    </FieldFrame>
  );
}
