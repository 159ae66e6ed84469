// Where the history stands against the plan, and its charts of the total and the date.
import Ruler from 'lucide-react-native/icons/ruler';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isCheckIn, isDue, monthsBetween } from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { ask } from '@/shared/services/questions';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { longDay } from '@/shared/utils/timeFormat';
import { measureFromToday } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, usePlan, useSavedPlan } from '@/store/selectors';
import {
  amountLevels,
  dateLevels,
  datePoints,
  plannedPoints,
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

async function askToMeasure() {
  const isConfirmed = await ask({
    icon: Ruler,
    tone: 'accent',
    title: 'Measure from today?',
    text: 'Ahead or behind starts again from zero. Your date and your history stay as they are.',
    confirmLabel: 'Measure from today',
  });
  if (isConfirmed) save(measureFromToday());
}

/** How far ahead or behind the user is; or, until a check-in has shown that, their total. */
export function Standing({ entries }) {
  const format = useFormat();
  const { books } = usePlan().profile;
  if (books.standing)
    return (
      <HeroCard testID="progress-gap" {...standingWords(books, format)}>
        <LinkButton title="Measure from today" onPress={askToMeasure} style={styles.measure} />
      </HeroCard>
    );
  const { day, total, hasEstimates } = entries.at(-1);
  return (
    <HeroCard
      testID="progress-total"
      name={`Your ${hasEstimates ? 'estimated ' : ''}total on ${longDay(day)}`}
      figure={hasEstimates ? format.wholeMoney(total) : format.money(total)}
      text="Your next check-in will show whether you are ahead of your plan or behind it."
    />
  );
}

/** `checkIns` are those of the `entries` that have more than a total. */
function HistoryCharts({ entries, checkIns }) {
  const { projection, format } = useSavedPlan();
  const isWorking = !hasStopped(projection);
  const expected = plannedPoints(checkIns);
  const amounts = [
    ...(expected
      ? [{ ...DASHED, name: 'Planned', testID: 'expected-line', points: expected }]
      : []),
    { ...SOLID, name: 'Your total', testID: 'total-line', points: totalPoints(entries) },
  ];
  // The plan can have changed since the last check-in, and this must agree with the Dashboard.
  const now = {
    day: projection.startDay,
    fiDate: projection.fiDate,
    isUnconfirmed: isDue(projection),
  };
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
            ? 'The gap is how far ahead or behind you are. Money that joins or leaves moves both lines.'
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

const styles = StyleSheet.create({ measure: { alignSelf: 'center', marginBottom: -SPACE.mid } });
