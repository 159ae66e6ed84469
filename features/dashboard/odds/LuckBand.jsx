// The band behind the chart's lines: in each year, 8 in 10 outcomes with past markets' swings fall
// inside it. It fades while it is out of date.
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STALE_OPACITY } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import { bandOutline } from '../chart/chartOutlines';
import { useOdds } from './OddsScope';

export default function LuckBand({ frame }) {
  const { colors } = useLook();
  const odds = useOdds();
  if (!odds?.band) return null;

  return (
    <LiveFade
      testID="luck-band"
      opacity={(_, isHeld) => (isHeld || odds.isStale ? STALE_OPACITY : 1)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={frame.width} height={frame.height}>
        <Path d={bandOutline(frame, odds.band)} fill={colors.violet} fillOpacity={0.18} />
      </Svg>
    </LiveFade>
  );
}
