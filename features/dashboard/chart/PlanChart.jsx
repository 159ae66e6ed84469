// Balance against target by year. The axes hold still under the finger, and refit on release.
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ageIn, hasMovingTarget, horizonOf, shownBalanceAt, targetAt } from '@/engine';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import Picture from '@/shared/components/charts/Picture';
import { emsOf } from '@/shared/components/text/textWidth';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useResting } from '@/shared/live/useLive';
import { resultPhrase, startTotalText } from '@/shared/utils/resultWords';
import { capitalised, monthAt } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';
import LuckBand from '../odds/LuckBand';
import { useOdds } from '../odds/OddsScope';
import { BAND_WORDS } from '../odds/oddsWords';
import { AGES_HEIGHT, AXIS_FONT_SIZE, fitAxes, labelledMonths, placeAxes } from './chartFrame';
import ChartProbe from './ChartProbe';
import LiveLine from './LiveLine';
import SavedPlanChart from './SavedPlanChart';

// The chart pads itself, so it reaches into the card's own padding.
const BLEED = SPACE.md;

const WIDE_LABELS = [500000, 15000000];

const BELOW_FLOOR = 34;

/** The user's age under each year of the chart. */
const AgeAxis = memo(function AgeAxis({ frame, projection }) {
  return (
    <Svg
      testID="chart-ages"
      width={frame.width}
      height={frame.height + AGES_HEIGHT}
      style={StyleSheet.absoluteFill}
    >
      {labelledMonths(frame).map((month) => (
        <AxisLabel key={month} x={frame.xOf(month)} y={frame.floor + BELOW_FLOOR}>
          {`${month === 0 ? 'age ' : ''}${ageIn(projection, month)}`}
        </AxisLabel>
      ))}
    </Svg>
  );
});

function targetPhrase(projection, end, { neededMoney }) {
  const { fiNumber, fiMonthIndex } = projection;
  if (!hasMovingTarget(projection)) return `a target of ${neededMoney(fiNumber)}`;
  const neededIn = (month) => neededMoney(targetAt(projection, month));
  const atDate = fiMonthIndex > 0 ? `, and is ${neededIn(fiMonthIndex)} at your date` : '';
  return `a target that goes from ${neededIn(0)} to ${neededIn(end)}${atDate}`;
}

function summaryOf(projection, format) {
  const end = horizonOf(projection);
  const from = startTotalText(projection, format);
  const to = format.wholeMoney(shownBalanceAt(projection, end));
  const target = targetPhrase(projection, end, format);
  const until = monthAt(projection, end);
  return `Chart: the balance goes from ${from} today to ${to} in ${until}, against ${target}. ${capitalised(resultPhrase(projection))}.`;
}

function bandSummaryOf(odds, { wholeMoney }) {
  if (!odds?.band || odds.isStale) return '';
  const { month, low, high } = odds.band.at(-1);
  const when = monthAt(odds.preview.projection, month);
  return ` ${BAND_WORDS} In ${when} it runs from ${wholeMoney(low)} to ${wholeMoney(high)}.`;
}

export default function PlanChart({ mostHeight = Infinity }) {
  const { cardWidth } = useLook();
  const { projection: saved, format } = useSavedPlan();
  const odds = useOdds();
  const resting = useResting().projection;

  const { lastMonth, top } = fitAxes([saved, resting]);
  const frame = useMemo(() => {
    const width = cardWidth + 2 * BLEED;
    const widest = Math.max(...WIDE_LABELS.map(format.shortMoney).map(emsOf));
    const labelWidth = Math.ceil(widest * AXIS_FONT_SIZE);
    return placeAxes(
      { lastMonth, top },
      { width, height: Math.min(mostHeight, Math.max(150, Math.round(width * 0.42))), labelWidth },
    );
  }, [cardWidth, format, lastMonth, mostHeight, top]);

  return (
    <Picture
      testID="chart"
      label={summaryOf(resting, format) + bandSummaryOf(odds, format)}
      style={styles.chart}
    >
      <View aria-hidden style={styles.drawing}>
        <SavedPlanChart frame={frame} projection={saved} />
        <AgeAxis frame={frame} projection={saved} />
        <LuckBand frame={frame} />
        <LiveLine frame={frame} saved={saved} />

        <ChartProbe frame={frame} />
      </View>
    </Picture>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -BLEED },
  drawing: { paddingBottom: AGES_HEIGHT },
});
