// A day of the profile form.
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import LinkButton from '@/shared/components/buttons/LinkButton';
import DayPicker from '@/shared/forms/fields/DayPicker';
import FieldFrame from '@/shared/forms/fields/FieldFrame';

/**
 * @param {(day?: string | null) => string} props.help The day is undefined while the text is not valid.
 * @param {string} props.start Where the picker opens while the field is empty.
 * @param {string} [props.clearLabel] For a day that is optional: the button that empties it.
 */
export default function DayField({ form, name, help, limit: { min, max }, start, clearLabel }) {
  const { field, fieldState } = useController({ control: form.methods.control, name });
  const { label } = form.rules[name];
  const { value: day } = form.read(name, field.value);
  const error = fieldState.error?.message;

  // Someone who has since turned 91 must still find their own date in the picker.
  const limit = { min: day && day < min ? day : min, max: day && day > max ? day : max };

  return (
    <View>
      <FieldFrame label={label} help={help(day)} error={error}>
        <DayPicker {...field} label={label} error={error} limit={limit} start={start} />
      </FieldFrame>
      {clearLabel && field.value !== '' && (
        <LinkButton title={clearLabel} onPress={() => field.onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clear: { alignSelf: 'flex-start' } });
