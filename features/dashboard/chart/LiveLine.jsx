// The part of the chart that moves with the dial: the balance, the target and the crossing.
import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '@/shared/components/text/AppText';
import { TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import LivePath from '@/shared/live/LivePath';
import { useResting } from '@/shared/live/useLive';
import { liveOutlines, markerOutline, targetOutline } from './chartOutlines';

const DASHED = { fill: 'none', strokeDasharray: '5,4' };
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

const firstTarget = ({ projection }) => projection.series[0].target;

/** It lies above the target line, unless the balance starts too close to it there. */
function TargetLabel({ frame }) {
  const resting = useResting();
  const y = frame.yOf(firstTarget(resting));
  const isCrowded = frame.yOf(resting.projection.total) < y + 8 && y + 16 < frame.floor;
  const top = isCrowded ? y + 3 : y - 2 - TYPE.tab.line;

  // It steps aside while a drag moves the target, and returns on release.
  return (
    <LiveFade
      testID="target-label"
      opacity={(preview) => (firstTarget(preview) === firstTarget(resting) ? 1 : 0)}
      style={[styles.label, { top, left: frame.left + 12 }]}
    >
      <AppText variant="tab" tone="good">
        Target
      </AppText>
    </LiveFade>
  );
}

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
        <LivePath {...part('area')} fill={colors.violet} fillOpacity={0.12} />
        <LivePath {...part('target')} {...DASHED} stroke={colors.good} strokeWidth={1.5} />
        <Path d={markerOutline(frame, saved, 3.5).crossing} fill={colors.faint} />
        <LivePath {...part('line')} {...ROUND} fill="none" stroke={colors.violet} strokeWidth={3} />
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

const styles = StyleSheet.create({ label: { position: 'absolute' } });
