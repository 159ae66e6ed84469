// A figure in tabular digits. It shrinks to fit `width`, so it neither wraps nor is cut off.
// `adjustsFontSizeToFit` would measure on each dial step, and does nothing on the web.
import { StyleSheet } from 'react-native';
import { useLook } from '@/shared/hooks/useLook';
import AppText from './AppText';
import { sizeToFit } from './textWidth';

export default function Figure({ variant = 'strong', width, style, ...props }) {
  const { cardWidth } = useLook();
  const maxSize = sizeToFit(props.children, '\n', width ?? cardWidth);
  return <AppText variant={variant} maxSize={maxSize} style={[DIGITS, style]} {...props} />;
}

export const { DIGITS } = StyleSheet.create({
  DIGITS: { fontVariant: ['tabular-nums'], fontKerning: 'none' },
});
