// A filled button with a word on it.
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Touchable from './Touchable';

const KINDS = {
  primary: { fill: 'fill', tone: 'onFill' },
  secondary: { fill: 'inset', tone: 'text', edge: 'border' },
  danger: { fill: 'dangerFill', tone: 'onFill' },
  warning: { fill: 'badTint', tone: 'bad' },
};

export default function ActionButton({ label, kind = 'primary', style, ...props }) {
  const { colors } = useLook();
  const { fill, tone, edge = fill } = KINDS[kind];
  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
      {...props}
    >
      <AppText variant="strong" tone={tone} center>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
