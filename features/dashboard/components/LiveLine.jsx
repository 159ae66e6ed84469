// The part of the chart that moves with the dial: the balance, the target and the crossing.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import LivePath from '../../../shared/components/LivePath';
import { FONTS } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { fontStack } from '../../../shared/services/typography';
import memoizeOne from 'memoize-one';
import { usePlanStore } from '../../../store/planStore';
import { AXIS_FONT_SIZE } from '../services/chartFrame';
import { liveOutlines, markerOutline } from '../services/chartOutlines';
import { TARGET_DASHES } from './SavedPlanChart';

const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Above the target line, unless the balance starts too close to it there. */
function labelY(frame, { fiNumber, total }) {
  const y = frame.yOf(fiNumber);
  const isCrowded = frame.yOf(total) < y + 8 && y + 16 < frame.floor;
  return isCrowded ? y + 14 : y - 5;
}

export default function LiveLine({ frame, saved, settled, select }) {
  const { colors } = useLook();
  // The label steps aside while a drag moves the target, and returns on release.
  const isTargetAway = usePlanStore((state) => select(state).fiNumber !== settled.fiNumber);
  const outlinesOf = useMemo(
    () => memoizeOne((projection) => liveOutlines(frame, projection)),
    [frame],
  );
  const part = (name) => ({
    testID: `live-${name}`,
    store: usePlanStore,
    outline: (state) => outlinesOf(select(state))[name],
  });

  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <LivePath {...part('area')} fill={colors.violet} fillOpacity={0.12} />
      <LivePath
        {...part('target')}
        stroke={colors.good}
        strokeWidth={1.5}
        strokeDasharray={TARGET_DASHES.join()}
      />
      <Text
        x={frame.left + 12}
        y={labelY(frame, settled)}
        fill={colors.good}
        fontSize={AXIS_FONT_SIZE}
        fontFamily={fontStack(FONTS.semibold)}
      >
        {isTargetAway ? '' : 'Target'}
      </Text>
      <Path d={markerOutline(frame, saved, 3.5).crossing} fill={colors.faint} />
      <LivePath {...part('line')} {...ROUND} fill="none" stroke={colors.violet} strokeWidth={3} />
      <LivePath {...part('crossing')} fill={colors.card} stroke={colors.violet} strokeWidth={2.5} />
      <LivePath
        {...part('edge')}
        {...ROUND}
        fill={colors.violet}
        stroke={colors.violet}
        strokeWidth={2}
      />
    </Svg>
  );
}
