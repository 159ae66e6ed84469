// The thumb and the filled part of the arc. They turn as plain views, since changing an SVG redraws it.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SHADOW } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { ARC, arcTo, pathPoint } from './arc';

const LOWER_HALF = `M${pathPoint(0, ARC.radius)}${arcTo(1, ARC.radius, 0)}`;

export default function DialThumb({ fraction }) {
  const { colors } = useLook();
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${fraction.get() * 180}deg` }] }));

  return (
    <>
      <View style={styles.upperHalf}>
        <Animated.View style={[styles.wheel, turn]}>
          <Svg width={ARC.width} height={ARC.width}>
            <Path d={LOWER_HALF} fill="none" stroke={colors.violet} strokeWidth={ARC.stroke} />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View style={[styles.arm, turn]}>
        <View
          style={[styles.thumb, { backgroundColor: colors.onFill, borderColor: colors.fill }]}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  upperHalf: { position: 'absolute', width: ARC.width, height: ARC.centre, overflow: 'hidden' },
  wheel: { width: ARC.width, height: ARC.width },
  arm: {
    position: 'absolute',
    top: ARC.centre - ARC.thumb / 2,
    width: ARC.width,
    paddingLeft: ARC.reach - ARC.thumb / 2,
  },
  thumb: {
    ...SHADOW.floating,
    width: ARC.thumb,
    height: ARC.thumb,
    borderRadius: RADIUS.round,
    borderWidth: ARC.thumbRim,
  },
});
