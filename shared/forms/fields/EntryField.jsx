// A labelled text field of an entry form.
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import { useEntryField } from './useEntryField';

/** `help` is text, or a function of the field's value, which is undefined until the text is valid. */
export default function EntryField({ form, name, next, help, ...props }) {
  const { value, error, inputProps } = useEntryField(form, name, { next });
  return (
    <FieldFrame
      label={inputProps.label}
      help={typeof help === 'function' ? help(value) : help}
      error={error}
    >
      <InputBox {...inputProps} {...props} />
    </FieldFrame>
  );
}
