// A day field on the web, where datetimepicker draws nothing: the browser's own date input.
import { View } from 'react-native';
import { fontStyle } from '@/shared/components/text/typography';
import { TOUCH_SIZE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFieldBox } from './useFieldBox';

const INPUT_STYLE = {
  ...fontStyle({ ...TYPE.body, maxScale: 1.75 }),
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_SIZE,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

export default function DayPicker({ ref, label, value, error, limit, onChange, onBlur }) {
  const { colors } = useLook();
  const { boxStyle, focusProps } = useFieldBox(error, onBlur);
  return (
    <View style={boxStyle}>
      <input
        ref={ref}
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        min={limit.min}
        max={limit.max}
        onChange={(event) => onChange(event.target.value)}
        {...focusProps}
        style={{ ...INPUT_STYLE, color: colors.text }}
      />
    </View>
  );
}
