// The box that shows a day on a phone, and opens its picker.
import Calendar from 'lucide-react-native/icons/calendar';
import { useImperativeHandle } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import { useLook } from '@/shared/hooks/useLook';
import { longDay } from '@/shared/utils/timeFormat';
import { useFieldBox } from './useFieldBox';

export default function DayButton({ ref, label, value, error, onOpen }) {
  const { colors } = useLook();
  const { boxStyle } = useFieldBox(error);
  const text = value ? longDay(value) : 'Choose a date';

  function open() {
    Keyboard.dismiss();
    onOpen();
  }
  // A form focuses its first error, which for this field means opening the picker.
  useImperativeHandle(ref, () => ({ focus: open }));

  return (
    <Touchable
      label={label}
      aria-valuetext={text}
      accessibilityHint={error}
      onPress={open}
      style={boxStyle}
    >
      <AppText tone={value ? 'text' : 'muted'} style={styles.text}>
        {text}
      </AppText>
      <Calendar size={20} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
