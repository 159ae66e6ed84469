// The dial's track, ticks and thumb, and the area that takes a touch.
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLook } from '@/shared/hooks/useLook';
import { ARC, arcTo, pathPoint } from './arc';
import DialThumb from './DialThumb';
import DialTouchArea from './DialTouchArea';
import { useDialDrag } from './useDialDrag';

const TRACK = `M${pathPoint(0, ARC.radius)}${arcTo(1, ARC.radius, 1)}`;
const TICKS = Array.from({ length: 21 }, (_, tick) => {
  const inner = ARC.radius - (tick % 5 === 0 ? 20 : 17);
  return `M${pathPoint(tick / 20, ARC.radius - 13)}L${pathPoint(tick / 20, inner)}`;
}).join('');

function DialArc() {
  const { colors } = useLook();
  const { touch, fraction } = useDialDrag();

  return (
    <View>
      <Svg width={ARC.width} height={ARC.height}>
        <Path
          d={TRACK}
          fill="none"
          stroke={colors.track}
          strokeWidth={ARC.stroke}
          strokeLinecap="round"
        />
        <Path d={TICKS} stroke={colors.faint} strokeOpacity={0.7} strokeLinecap="round" />
        <Circle cx={ARC.reach} cy={ARC.centre} r={ARC.stroke / 2} fill={colors.violet} />
      </Svg>
      <DialThumb fraction={fraction} />
      <DialTouchArea touch={touch} />
    </View>
  );
}

export default memo(DialArc);
