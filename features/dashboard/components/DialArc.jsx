// The dial's track, ticks and thumb, and the area that takes a touch.
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SHADOW } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { useDialDrag } from '../hooks/useDialDrag';
import { ARC, pointAt } from '../services/arc';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const THUMB = 30;

function at(fraction, radius) {
  const { x, y } = pointAt(fraction, radius);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

const arcTo = (fraction, radius, sweep) =>
  `A${radius},${radius} 0 0 ${sweep} ${at(fraction, radius)}`;
const TRACK = `M${at(0, ARC.radius)}${arcTo(1, ARC.radius, 1)}`;
const TICKS = Array.from({ length: 21 }, (_, tick) => {
  const inner = ARC.radius - (tick % 5 === 0 ? 20 : 17);
  return `M${at(tick / 20, ARC.radius - 13)}L${at(tick / 20, inner)}`;
}).join('');

// A browser decides whether a touch scrolls before any script runs, so there the touch area is
// clipped to the ring. Phones refuse the other touches in the gesture.
const [OUTER, INNER] = [ARC.radius + ARC.reach, ARC.radius - ARC.reach];
const RING = `M${at(0, OUTER)}${arcTo(1, OUTER, 1)}V${ARC.height}h${INNER - OUTER}V${ARC.centre}${arcTo(0, INNER, 0)}V${ARC.height}H0z`;

function DialArc() {
  const { colors } = useLook();
  const { gesture, fraction } = useDialDrag();
  const filled = useAnimatedProps(() => ({ strokeDashoffset: ARC.length * (1 - fraction.get()) }));
  const thumb = useAnimatedStyle(() => {
    const { x, y } = pointAt(fraction.get(), ARC.radius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const stroke = { d: TRACK, fill: 'none', strokeWidth: 14, strokeLinecap: 'round' };

  return (
    <View>
      <Svg width={ARC.width} height={ARC.height}>
        <Path {...stroke} stroke={colors.track} />
        <Path d={TICKS} stroke={colors.faint} strokeOpacity={0.7} strokeLinecap="round" />
        <AnimatedPath
          {...stroke}
          stroke={colors.violet}
          strokeDasharray={[ARC.length, 2 * ARC.length]}
          animatedProps={filled}
        />
      </Svg>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onFill, borderColor: colors.fill }, thumb]}
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="dial-arc"
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.ring]}
        />
      </GestureDetector>
    </View>
  );
}

export default memo(DialArc);

const styles = StyleSheet.create({
  thumb: {
    ...SHADOW.floating,
    position: 'absolute',
    left: -THUMB / 2,
    top: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.round,
    borderWidth: 4,
  },
  ring: Platform.select({ web: { clipPath: `path("${RING}")`, cursor: 'grab' }, default: {} }),
});
