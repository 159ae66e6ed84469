// A switch. The platform's own is smaller than a thumb, and on the web cannot be made larger.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { FIRM_SPRING, RADIUS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Touchable from './Touchable';

const [WIDTH, KNOB, RIM] = [44, 22, 2];

export default function Toggle({ label, isOn, onChange }) {
  const { colors } = useLook();
  const slide = useAnimatedStyle(() => ({
    marginLeft: withSpring(isOn ? WIDTH - KNOB - 2 * RIM : 0, FIRM_SPRING),
  }));
  return (
    <Touchable
      repeats
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.fill : colors.outline }]}>
        <Animated.View style={[styles.knob, { backgroundColor: colors.onFill }, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: WIDTH, padding: RIM, borderRadius: RADIUS.round },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.round },
});
