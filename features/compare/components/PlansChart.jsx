// Each plan's savings, through its date and on to the plan's end.
import { memo } from 'react';
import { balanceAt, cornerMonths, drawdownOf, yearlyMonths } from '@/engine';
import Card from '@/shared/components/cards/Card';
import { ageAxis } from '@/shared/components/charts/ageAxis';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import Picture from '@/shared/components/charts/Picture';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { agesNote, endText } from '@/shared/utils/endWords';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { useFormat } from '@/store/selectors';

const HEIGHT = 160;

/** A line may run off the top at this many times the highest target, so that it does not flatten the rest. */
const MOST_TARGETS = 2;

/** Its months count from birth. */
function lineOf({ name, stroke, preview: { projection } }) {
  const { ageMonths, fiMonthIndex, lastMonthIndex, endMonthIndex } = projection;
  const stop = hasStopped(projection) ? 0 : fiMonthIndex;
  const after = stop === null ? null : drawdownOf(projection, stop);
  const end = after ? (after.runsOutMonthIndex ?? endMonthIndex) : lastMonthIndex;
  function pointAt(month) {
    const amount =
      after && month >= stop ? after.balances[month - stop] : balanceAt(projection, month);
    return { month: ageMonths + month, amount: Math.max(0, amount) };
  }
  const months = new Set([...yearlyMonths(end), ...cornerMonths(projection), stop ?? 0]);
  return {
    ...stroke,
    name,
    testID: 'plan-line',
    points: [...months]
      .filter((month) => month <= end)
      .sort((a, b) => a - b)
      .map(pointAt),
    ring: stop > 0 ? pointAt(stop) : null,
  };
}

function PlansChart({ columns: all }) {
  const columns = all.filter(({ needsDate }) => !needsDate);
  const { shortMoney } = useFormat();
  const lines = columns.map(lineOf);
  const from = Math.min(...lines.map(({ points }) => points[0].month));
  const peak = Math.max(...lines.flatMap(({ points }) => points.map(({ amount }) => amount)));
  const mustShow = lines.flatMap(({ points, ring }, at) => [
    points[0].amount,
    ring?.amount ?? columns[at].preview.projection.fiNumber,
  ]);
  const top = Math.min(peak, MOST_TARGETS * Math.max(...mustShow) || peak);
  const { projection } = columns[0].preview;
  const to = projection.ageMonths + projection.endMonthIndex;
  if (from >= to) return null;

  return (
    <Card gap={SPACE.sm}>
      <Picture label={`Each plan's savings by age, up to ${endText(projection)}`}>
        <LineChart
          height={HEIGHT}
          across={ageAxis(0, from, to)}
          levels={roundAmountsTo(top).map((at) => ({ at, label: shortMoney(at) }))}
          lines={lines}
          rings={lines.flatMap(({ ring, tone }) => (ring ? { ...ring, tone } : []))}
        />
      </Picture>
      <LineKeys lines={lines} />
      <Caption>{agesNote(projection).trim()}</Caption>
    </Card>
  );
}

export default memo(PlansChart);
