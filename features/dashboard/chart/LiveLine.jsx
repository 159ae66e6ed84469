// The part of the chart that moves with the dial: the balance, the target, events and the crossing.
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '@/shared/hooks/useLook';
import LivePath from '@/shared/live/LivePath';
import { liveOutlines, markerOutline, targetOutline } from './chartOutlines';
import EventMarks from './EventMarks';
import TargetLabel from './TargetLabel';

const DASHED = { fill: 'none', strokeDasharray: '5,4' };
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

export default function LiveLine({ frame, saved }) {
  const { colors } = useLook();
  const outlinesOf = useMemo(
    () => memoizeOne((projection) => liveOutlines(frame, projection)),
    [frame],
  );
  const part = (name) => ({
    testID: `live-${name}`,
    outline: ({ projection }) => outlinesOf(projection)[name],
  });

  return (
    <>
      <TargetLabel frame={frame} />
      <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
        <Path d={targetOutline(frame, saved)} {...DASHED} stroke={colors.faint} strokeWidth={1} />
        <LivePath {...part('target')} {...DASHED} stroke={colors.good} strokeWidth={1.5} />
        <Path d={markerOutline(frame, saved, 3.5).crossing} fill={colors.faint} />
        <LivePath {...part('line')} {...ROUND} fill="none" stroke={colors.violet} strokeWidth={3} />
        <EventMarks frame={frame} saved={saved} />
        <LivePath
          {...part('crossing')}
          fill={colors.card}
          stroke={colors.violet}
          strokeWidth={2.5}
        />
        <LivePath
          {...part('edge')}
          {...ROUND}
          fill={colors.violet}
          stroke={colors.violet}
          strokeWidth={2}
        />
      </Svg>
    </>
  );
}
