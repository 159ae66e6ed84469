// A text input in its box.
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import AppText from '@/shared/components/text/AppText';
import { emsOf } from '@/shared/components/text/textWidth';
import { fontStyle } from '@/shared/components/text/typography';
import { SPACE, TOUCH_SIZE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveInput from '@/shared/live/LiveInput';
import { aloud } from '@/shared/utils/numberFormat';
import { TAP_EVENT, TAP_PROPS, keepPastedLinesApart, selectAll } from './numberInput';
import { useFieldBox } from './useFieldBox';

const BOX_PADDING = 2 * SPACE.md;
// On Android, a right-aligned input keeps a touch that began a scroll, and opens the keyboard.
const COMPACT_ALIGN = Platform.OS === 'android' ? 'left' : 'right';

/**
 * A number is selected whole as its field takes focus, so that typing replaces it, and a second tap
 * places the caret. The first tap's place cannot be trusted: iOS moves it to the edge of the word.
 * @returns Props for the input.
 */
function useNumberFocus(input, { isNumber, isFocused, uncoverings, text }) {
  useEffect(() => (isNumber ? keepPastedLinesApart(input.current) : undefined), [input, isNumber]);

  // After the render that takes out the grouping, and never again while the caret is in the field.
  const selectText = useEffectEvent(() => selectAll(input.current, text));
  useLayoutEffect(() => {
    if (isNumber && isFocused) selectText();
  }, [isNumber, isFocused, uncoverings]);

  return isNumber && TAP_PROPS;
}

/**
 * `compactFor` makes the small box that sits beside a label, with room for that text. Inside a
 * `LiveScope`, `liveText` gives the text to show for a drag's preview. While a hidden sum
 * `isCovered`, a tap calls `onUncover`.
 */
export default function InputBox({
  ref,
  label,
  error,
  unit,
  compactFor,
  isNumber,
  isCovered,
  liveText,
  value,
  onFocus,
  onBlur,
  onUncover,
  ...props
}) {
  const { colors, scheme, scaleOf, cardWidth, lineOf } = useLook();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const { isFocused, boxStyle, focusProps } = useFieldBox(error, onBlur, onFocus);
  const [uncoverings, setUncoverings] = useState(0);
  const numberProps = useNumberFocus(input, { isNumber, isFocused, uncoverings, text: value });
  const compact = compactFor !== undefined;

  // The dots of a hidden sum lie over an empty input, so that typing cannot mix with them, and a screen
  // reader says its placeholder, which has the colour of the box.
  const coveredProps = isCovered && {
    value: '',
    placeholder: aloud(value),
    placeholderTextColor: colors.card,
    [TAP_EVENT]() {
      if (props.readOnly) return;
      setUncoverings(uncoverings + 1);
      onUncover();
    },
  };

  // A long figure widens a compact box, and then shrinks, so that all of it stays in view.
  const size = TYPE.body.size * scaleOf('body');
  const ems = Math.max(emsOf(value), emsOf(compactFor ?? '')) + emsOf(unit ?? '');
  const fitted = Math.max(TYPE.body.size, Math.floor((cardWidth - BOX_PADDING) / ems));
  const mustShrink = fitted < size;

  const Input = liveText ? LiveInput : TextInput;
  const live = liveText && { liveText, fontSize: Math.min(size, fitted) };
  const Box = compact ? FixedBlock : View;
  const compactSize = compact && {
    width: Math.min(cardWidth, Math.max(4, Math.ceil(ems - 0.1)) * size + BOX_PADDING),
    height: Math.max(TOUCH_SIZE, lineOf('body') + SPACE.md) + 4,
  };

  return (
    <Box {...compactSize} style={[boxStyle, compact && styles.compactBox]}>
      <Input
        ref={input}
        {...live}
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
        {...numberProps}
        {...focusProps}
        style={[
          styles.input,
          compact && styles.compactInput,
          { color: colors.text },
          mustShrink && { fontSize: fitted },
        ]}
        {...props}
        {...coveredProps}
      />
      {isCovered && (
        <View aria-hidden style={[styles.cover, compact && styles.compactBox]}>
          <AppText
            variant={compact ? 'strong' : 'body'}
            tone={isFocused ? 'muted' : 'text'}
            style={{ textAlign: compact ? COMPACT_ALIGN : 'left' }}
          >
            {value}
          </AppText>
        </View>
      )}
      {unit && <AppText variant="strong">{unit}</AppText>}
    </Box>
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
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md - 2,
    pointerEvents: 'none',
  },
  compactBox: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.sm + 2 },
  compactInput: { ...inputFont(TYPE.strong), textAlign: COMPACT_ALIGN },
});
