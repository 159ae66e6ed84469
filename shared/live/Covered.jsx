// Swaps resting text for a leaf's reading while a finger is down. A Text's string is a child, which
// only React can change. A TextInput's is a prop, which Reanimated can.
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

// On iOS a Text centres its letters in a line that is taller than the font's own, and an input leaves
// them at the foot (react-native #39145). So there the cover is lifted by half of the spare height.
const LIFTED_SHARE = Platform.OS === 'ios' ? 0.5 : 0;
/** The height of Inter's own line, in ems. */
const FONT_LINE = 1.21;

/**
 * @param props.leaf Reads `{ text, color, fontSize, lines, length }`.
 * @param props.place Where the cover lies, measured from the resting text.
 */
export default function Covered({
  leaf: { readout, id, resting },
  lineHeight = 0,
  place,
  multiline,
  coverStyle,
  children,
  ...props
}) {
  const { color, fontSize, lines, length } = resting;

  // The hidden text's margins grow to the size of the live text, which pushes its neighbours aside.
  const hiding = useAnimatedStyle(() => {
    const live = readout.get()[id];
    return {
      opacity: live ? 0 : 1,
      marginRight: live ? live.length - length : 0,
      marginBottom: live ? (live.lines - lines) * lineHeight : 0,
    };
  });
  const showing = useAnimatedStyle(() => {
    const live = readout.get()[id];
    const size = live?.fontSize ?? fontSize;
    const spare = Math.max(0, lineHeight - FONT_LINE * size);
    return {
      opacity: live ? 1 : 0,
      color: live?.color ?? color,
      fontSize: size,
      transform: [{ translateY: -LIFTED_SHARE * spare }],
    };
  });
  // Reanimated hands props that have settled back to React, whose TextInput ignores `text`.
  const words = useAnimatedProps(() => {
    const text = readout.get()[id]?.text ?? '';
    return { text, defaultValue: text };
  });

  return (
    <View {...props}>
      <Animated.View testID="live-resting" style={hiding}>
        {children}
      </Animated.View>
      <View aria-hidden style={[styles.place, place]}>
        <AnimatedInput
          testID="live-cover"
          animatedProps={words}
          editable={false}
          multiline={multiline}
          scrollEnabled={false}
          allowFontScaling={false}
          style={[coverStyle, showing]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ place: { position: 'absolute', pointerEvents: 'none' } });
