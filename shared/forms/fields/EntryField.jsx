// A labelled text field of an entry form.
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import { useEntryField } from './useEntryField';

/** `help` is text, or a function of the field's value, which is undefined until the text is valid. `children` go between the label and the box. */
export default function EntryField({
  form,
  name,
  next,
  onTyped,
  help,
  hidesLabel,
  children,
  ...props
}) {
  const { value, error, inputProps } = useEntryField(form, name, { next, onTyped });
  return (
    <FieldFrame
      label={!hidesLabel && inputProps.label}
      help={typeof help === 'function' ? help(value) : help}
      error={error}
    >
      {children}
      <InputBox {...inputProps} {...props} />
    </FieldFrame>
  );
}
