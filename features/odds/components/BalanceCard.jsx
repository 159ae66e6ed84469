// The savings left at each age, with the locked part paler than what can be spent.
import { memo } from 'react';
import Card from '@/shared/components/cards/Card';
import { ageAxis } from '@/shared/components/charts/ageAxis';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import Picture from '@/shared/components/charts/Picture';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { ageText } from '@/shared/utils/endWords';
import { useFormat } from '@/store/selectors';
import { chartNote, chartPoints, hasLockedMoney } from '../services/years';

const HEIGHT = 160;
const LOCKED = { name: 'Locked', tone: 'violet', strokeWidth: 2.5, fillOpacity: 0.16 };
const OPEN = { name: 'Yours to spend', tone: 'violet', strokeWidth: 0, fillOpacity: 0.45 };

function BalanceCard({ years }) {
  const format = useFormat();
  const { projection, life } = years;
  const { total, open } = chartPoints(years);
  const peak = Math.max(...total.map(({ amount }) => amount));
  if (peak < 1) return null;

  const hasLocked = hasLockedMoney(life);
  const point = ({ month, amount }) =>
    `${format.wholeMoney(amount)} at ${ageText(projection, month)}`;
  const reach = hasLocked
    ? ` At first you can reach ${format.wholeMoney(open[0].amount)} of it.`
    : '';
  return (
    <Card gap={SPACE.sm}>
      <Picture
        testID="balance-chart"
        label={`Chart of your savings, from ${point(total[0])} to ${point(total.at(-1))}.${reach}`}
      >
        <LineChart
          height={HEIGHT}
          across={ageAxis(projection.ageMonths, life.monthIndex, projection.endMonthIndex)}
          levels={roundAmountsTo(peak).map((at) => ({ at, label: format.shortMoney(at) }))}
          lines={[
            { ...OPEN, points: open },
            { ...LOCKED, points: total },
          ]}
        />
      </Picture>
      {hasLocked && <LineKeys lines={[OPEN, LOCKED]} />}
      <Caption testID="chart-note">{chartNote(years, format)}</Caption>
    </Card>
  );
}

export default memo(BalanceCard);
