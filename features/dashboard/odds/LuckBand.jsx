// The band behind the chart's lines: in each year, 8 in 10 outcomes with past markets' swings fall
// inside it. It fades while it is out of date.
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useLook } from '@/shared/hooks/useLook';
import StaleFade from '@/shared/live/StaleFade';
import { bandOutline } from '../chart/chartOutlines';
import { useOdds } from './OddsScope';

/** The band fades out over this height, where the top of the chart would cut it flat. */
const FADE = 28;

export default function LuckBand({ frame }) {
  const { colors } = useLook();
  const id = useId();
  const odds = useOdds();
  if (!odds?.band) return null;

  return (
    <StaleFade testID="luck-band" isStale={odds.isStale} style={StyleSheet.absoluteFill}>
      <Svg width={frame.width} height={frame.height}>
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={frame.ceiling}
            y2={frame.ceiling + FADE}
          >
            <Stop offset={0} stopColor={colors.violet} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.violet} stopOpacity={0.18} />
          </LinearGradient>
        </Defs>
        <Path d={bandOutline(frame, odds.band)} fill={`url(#${id})`} />
      </Svg>
    </StaleFade>
  );
}
