// The dial's track, ticks and thumb, and the area that takes a touch.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS, SHADOW } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { ARC, arcTo, pathPoint } from './arc';
import DialTouchArea from './DialTouchArea';
import { useDialDrag } from './useDialDrag';

const STROKE = 14;
const THUMB = 30;

const TRACK = `M${pathPoint(0, ARC.radius)}${arcTo(1, ARC.radius, 1)}`;
const LOWER_HALF = `M${pathPoint(0, ARC.radius)}${arcTo(1, ARC.radius, 0)}`;
const TICKS = Array.from({ length: 21 }, (_, tick) => {
  const inner = ARC.radius - (tick % 5 === 0 ? 20 : 17);
  return `M${pathPoint(tick / 20, ARC.radius - 13)}L${pathPoint(tick / 20, inner)}`;
}).join('');

// The thumb and the filled part turn as plain views. Changing the SVG would redraw it on each frame.
function DialArc() {
  const { colors } = useLook();
  const { gesture, fraction } = useDialDrag();
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${fraction.get() * 180}deg` }] }));

  return (
    <View>
      <Svg width={ARC.width} height={ARC.height}>
        <Path
          d={TRACK}
          fill="none"
          stroke={colors.track}
          strokeWidth={STROKE}
          strokeLinecap="round"
        />
        <Path d={TICKS} stroke={colors.faint} strokeOpacity={0.7} strokeLinecap="round" />
        <Circle cx={ARC.reach} cy={ARC.centre} r={STROKE / 2} fill={colors.violet} />
      </Svg>
      <View style={styles.upperHalf}>
        <Animated.View style={[styles.wheel, turn]}>
          <Svg width={ARC.width} height={ARC.width}>
            <Path d={LOWER_HALF} fill="none" stroke={colors.violet} strokeWidth={STROKE} />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View style={[styles.arm, turn]}>
        <View
          style={[styles.thumb, { backgroundColor: colors.onFill, borderColor: colors.fill }]}
        />
      </Animated.View>
      <DialTouchArea gesture={gesture} />
    </View>
  );
}

export default memo(DialArc);

const styles = StyleSheet.create({
  upperHalf: { position: 'absolute', width: ARC.width, height: ARC.centre, overflow: 'hidden' },
  wheel: { width: ARC.width, height: ARC.width },
  arm: {
    position: 'absolute',
    top: ARC.centre - THUMB / 2,
    width: ARC.width,
    paddingLeft: ARC.reach - THUMB / 2,
  },
  thumb: {
    ...SHADOW.floating,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.round,
    borderWidth: 4,
  },
});
