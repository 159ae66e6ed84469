// A text input in its box. `compact` is the small, right-aligned one that sits beside a label.
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACE, TOUCH_SIZE, TYPE } from '../constants/theme';
import { useFieldBox } from '../hooks/useFieldBox';
import { useLook } from '../hooks/useLook';
import { fontStyle } from '../services/typography';
import { emsOf } from '../utils/textWidth';
import AppText from './AppText';

const BOX_PADDING = 2 * SPACE.md;

export default function InputBox({ label, error, unit, compact, value, onBlur, ...props }) {
  const { colors, scheme, textScale, cardWidth } = useLook();
  const { boxStyle, focusProps } = useFieldBox(error, onBlur);

  // A long figure widens a compact box, and then shrinks, so that all of it stays in view.
  const size = TYPE.body.size * Math.min(textScale, TYPE.body.maxScale);
  const ems = emsOf(`${value}${unit ?? ''}`);
  const width = Math.min(cardWidth, Math.max(3.5, Math.ceil(ems + 0.5)) * size + BOX_PADDING);
  const fitted = Math.max(TYPE.body.size, Math.floor((cardWidth - BOX_PADDING) / ems));
  const mustShrink = fitted < size;

  return (
    <View style={[boxStyle, compact && [styles.compactBox, { width }]]}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        value={value}
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={!mustShrink}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        selectionColor={`${colors.violet}99`}
        {...focusProps}
        style={[
          styles.input,
          compact && styles.compactInput,
          { color: colors.text },
          mustShrink && { fontSize: fitted },
        ]}
        {...props}
      />
      {unit && <AppText variant="strong">{unit}</AppText>}
    </View>
  );
}

// A line height would push a single-line input's text off centre on iOS.
const inputFont = (type) => ({ ...fontStyle(type), lineHeight: undefined });

const styles = StyleSheet.create({
  input: {
    ...inputFont(TYPE.body),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACE.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactBox: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.sm + 2 },
  compactInput: { ...inputFont(TYPE.strong), textAlign: 'right' },
});
