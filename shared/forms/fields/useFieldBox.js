// The outlined box that text and date fields share: violet on focus, red on error.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export function useFieldBox(error, onBlur, onFocus) {
  const { colors } = useLook();
  const [isFocused, setFocused] = useState(false);
  const borderColor = colors[(error && 'bad') || (isFocused ? 'violet' : 'outline')];
  return {
    isFocused,
    boxStyle: [styles.box, { borderColor, backgroundColor: colors.card }],
    focusProps: {
      onFocus() {
        setFocused(true);
        onFocus?.();
      },
      onBlur() {
        setFocused(false);
        onBlur();
      },
    },
  };
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 52,
    paddingHorizontal: SPACE.md - 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
