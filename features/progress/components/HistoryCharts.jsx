// Where the history stands against the plan, and its charts of the total and the date.
import { memo } from 'react';
import { entryOf, isCheckIn, monthsBetween } from '@/engine';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { longDay } from '@/shared/utils/timeFormat';
import { useFormat, useSavedPlan } from '@/store/selectors';
import {
  amountLevels,
  dateLevels,
  datePoints,
  expectedPoints,
  timeAxis,
  totalPoints,
} from '../services/historyLines';
import { dateSummary, standingWords, totalSummary } from '../services/progressWords';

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

/** How far ahead or behind the user is; or, until a check-in has shown that, their total. */
export function Standing({ entries }) {
  const format = useFormat();
  const standing = standingWords(entries, format);
  const { day, total, hasEstimates } = entries.at(-1);
  if (standing) return <HeroCard testID="progress-gap" {...standing} />;
  return (
    <HeroCard
      testID="progress-total"
      name={`Your total on ${longDay(day)}`}
      figure={hasEstimates ? format.wholeMoney(total) : format.money(total)}
      text="Your next check-in will show whether you are ahead of your plan or behind it."
    />
  );
}

/** `checkIns` are those of the `entries` that have more than a total. */
function HistoryCharts({ entries, checkIns }) {
  const { projection, format } = useSavedPlan();
  const isWorking = !hasStopped(projection);
  const expected = expectedPoints(checkIns);
  const amounts = [
    ...(expected
      ? [{ ...DASHED, name: 'What your plan expected', testID: 'expected-line', points: expected }]
      : []),
    { ...SOLID, name: 'Your total', testID: 'total-line', points: totalPoints(entries) },
  ];
  // The plan can have changed since the last check-in, and this must agree with the Dashboard.
  const now = entryOf(projection, projection.startDay);
  const dated = checkIns.every(({ day }) => monthsBetween(day, now.day) > 0)
    ? [...checkIns, now]
    : checkIns;
  const dates = datePoints(dated);
  const levels = dateLevels(dates);
  const breaks = dates.some(({ amount }) => amount === null)
    ? ' The line stops where your target was out of reach.'
    : '';

  return (
    <>
      <ChartCard
        title="Your total, month by month"
        testID="total-summary"
        summary={totalSummary(entries, format, {
          hasTarget: isWorking && isCheckIn(entries.at(-1)),
        })}
        note={
          expected
            ? 'The space between the lines is how far ahead or behind you are. Money that joined or left your plan moves both lines.'
            : 'Past months stay as you saved them.'
        }
      >
        <LineChart
          height={170}
          across={timeAxis(entries)}
          levels={amountLevels(amounts).map((at) => ({ at, label: format.shortMoney(at) }))}
          lines={amounts}
        />
        <LineKeys lines={amounts} />
      </ChartCard>
      {isWorking && checkIns.length > 1 && (
        <ChartCard
          title="How your date has moved"
          testID="date-summary"
          summary={dateSummary(checkIns[0], now)}
          note={levels && `A higher line means an earlier date.${breaks}`}
        >
          {levels && (
            <LineChart
              height={130}
              across={timeAxis(dated)}
              levels={levels}
              lines={[{ ...SOLID, name: 'Your date', testID: 'date-line', points: dates }]}
            />
          )}
        </ChartCard>
      )}
    </>
  );
}

export default memo(HistoryCharts);
