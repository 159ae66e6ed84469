// The ways to 95%. A lower withdrawal rate changes the plan; stopping later and living on less do not.
// A stop that is safe already gets its most spending, and so does someone who has stopped.
import { StyleSheet, View } from 'react-native';
import { dayOfMonthIndex, SAFE_PCT } from '@/engine';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf } from '@/shared/utils/dateMeaning';
import { capitalised, countOf, monthAt, shortMonth, spanText } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';
import { isSafeResult } from '../services/findings';

const WORKING = { value: 'working…', tone: 'muted' };

const RATE_NOTE = 'A lower rate raises your target, so your date moves with it. Tap to try it.';
const SPENDING_NOTE =
  'Entering that as your retirement spending can move your date, and the odds with it.';
const STOPPED_NOTE = 'That is in place of your yearly spending. Any events are allowed for.';

/** Each of `ways` is undefined until it is known, and null where there is none. */
export default function WaysCard({ stop, ways, onStop, onTryRate }) {
  const { projection, monthIndex, hasStopped, result } = stop;
  const { safeRate, safeMonth, spending } = ways;
  const format = useFormat();
  const { isCramped, lineOf } = useLook();
  const isSafe = isSafeResult(result);
  const stepIn = (at, form = 'verb') => capitalised(stepOf(projection, at)[form]);

  function rateRow() {
    return {
      text: `Plan to withdraw ${format.percent(safeRate.value)} a year`,
      value: shortMonth(safeRate.date),
      hint: 'Previews that rate',
      onPress: () => onTryRate(safeRate.value),
    };
  }

  function laterRow() {
    if (!safeMonth)
      return {
        text: `${stepIn(monthIndex, 'doing')} later`,
        ...WORKING,
      };
    const months = safeMonth - monthIndex;
    const value = monthAt(projection, safeMonth, shortMonth);
    const inFull = `${stepIn(safeMonth)} ${spanText(months, countOf)} later`;
    return {
      text: months > 12 || isCramped ? `${stepIn(safeMonth)} ${spanText(months)} later` : inFull,
      label: `${inFull}: ${value}`,
      value,
      hint: 'Steps to that month',
      onPress: () => onStop(safeMonth),
    };
  }

  function spendingRow() {
    const whileWorking = isSafe
      ? 'From then, live on up to'
      : `${stepIn(monthIndex)} as shown, and live on`;
    const text = hasStopped ? 'Live on up to' : whileWorking;
    if (spending === undefined) return { text, ...WORKING };
    return { text, value: `${format.wholeMoney(spending)} a year` };
  }

  // Large text needs more lines for an answer than for the wait, so they are kept free.
  const room = isCramped && { minHeight: 2 * lineOf('small') + 2 * SPACE.sm + 1 };
  const way = (testID, row) => (
    <View testID={testID} style={room}>
      <ValueRow {...row} />
    </View>
  );
  const offersLater = !isSafe && !hasStopped && safeMonth !== null;
  if (!offersLater && !safeRate && spending === null) return null;
  // A lower rate works by moving the date, so it takes the place of stopping later in the same month.
  const isRateLater = safeRate && safeRate.date === dayOfMonthIndex(projection.startDay, safeMonth);
  const goal = format.percent(SAFE_PCT);
  return (
    <Card title={isSafe ? `To stay at ${goal} or more` : `To make it ${goal}`} endsInRow>
      {safeRate && way('way-rate', rateRow())}
      {safeRate && <Caption style={styles.note}>{RATE_NOTE}</Caption>}
      {offersLater && !isRateLater && way('way-later', laterRow())}
      {spending !== null && (
        <>
          {way('way-spending', spendingRow())}
          <Caption style={styles.note}>{hasStopped ? STOPPED_NOTE : SPENDING_NOTE}</Caption>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: SPACE.mid } });
