// The latest total, the total against the target, and the date, for a history of two entries or more.
import { memo } from 'react';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { longDay } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';
import { amountPoints, dateLevels, datePoints, timeAxis } from '../services/historyLines';
import { changeText, dateSummary, totalSummary } from '../services/progressWords';

const SOLID = { tone: 'violet', strokeWidth: 2.5, hasDots: true };
const DASHED = { tone: 'good', strokeWidth: 1.5, strokeDasharray: '5,4' };

/** The summary is in words for everyone, so the chart itself says nothing to a screen reader. */
function ChartCard({ title, testID, summary, note, children }) {
  return (
    <Card title={title}>
      <Stack>
        <AppText testID={testID} variant="small">
          {summary}
        </AppText>
        {children}
        <Caption>{note}</Caption>
      </Stack>
    </Card>
  );
}

function HistoryCharts({ entries }) {
  const format = useFormat();
  const latest = entries.at(-1);
  const across = timeAxis(entries);
  const amounts = [
    { ...SOLID, name: 'Your total', points: amountPoints(entries, 'total') },
    { ...DASHED, name: 'Target', points: amountPoints(entries, 'fiNumber') },
  ];
  const peak = Math.max(...entries.map(({ total, fiNumber }) => Math.max(total, fiNumber)));
  const dates = datePoints(entries);
  const levels = dateLevels(dates);
  const breaks = dates.some(({ amount }) => amount === null)
    ? ' The line stops where your target was out of reach.'
    : '';

  return (
    <>
      <HeroCard
        testID="progress-total"
        name={`Your total on ${longDay(latest.day)}`}
        figure={format.money(latest.total)}
        text={changeText(entries, format)}
      />
      <ChartCard
        title="Towards your target"
        testID="total-summary"
        summary={totalSummary(entries, format)}
        note="Past months stay as you saved them."
      >
        <LineChart
          height={170}
          across={across}
          levels={roundAmountsTo(peak).map((at) => ({ at, label: format.shortMoney(at) }))}
          lines={amounts}
        />
        <LineKeys lines={amounts} />
      </ChartCard>
      <ChartCard
        title="How your date has moved"
        testID="date-summary"
        summary={dateSummary(entries)}
        note={levels && `A higher line means an earlier date.${breaks}`}
      >
        {levels && (
          <LineChart
            height={130}
            {...{ across, levels }}
            lines={[{ ...SOLID, name: 'Your date', testID: 'date-line', points: dates }]}
          />
        )}
      </ChartCard>
    </>
  );
}

export default memo(HistoryCharts);
