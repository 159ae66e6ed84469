// Two ways to 95%: stopping later, or spending less. A plan that is there already gets its most spending.
import { StyleSheet, View } from 'react-native';
import { dayOfMonthIndex } from '@/engine/calendar';
import { SAFE_PCT } from '@/engine/market/backtest';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { shortMonth, spanText, spoken } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';
import { isSafeResult } from '../services/findings';

const WORKING = { value: 'working…', tone: 'muted' };
const NONE = { value: 'not enough', tone: 'muted' };

/** `safeMonth` and `spending` are undefined until they are known, and null where there is none. */
export default function WaysCard({ projection, result, safeMonth, spending, onStop }) {
  const format = useFormat();
  const { isCramped, lineOf } = useLook();
  const isSafe = isSafeResult(result);

  function laterRow() {
    if (safeMonth === undefined) return { text: 'Stopping later', ...WORKING };
    if (safeMonth === null) return { text: 'Stopping later', ...NONE };
    const months = safeMonth - result.monthIndex;
    return {
      text: `Stop ${months > 12 || isCramped ? spanText(months) : spoken(spanText(months))} later`,
      value: shortMonth(dayOfMonthIndex(projection.today, safeMonth)),
      hint: 'Steps to that month',
      onPress: () => onStop(safeMonth),
    };
  }

  function spendingRow() {
    const text = isSafe ? 'Spend up to' : 'Or keep the date, and spend';
    if (spending === undefined) return { text, ...WORKING };
    if (spending === null) return { text: isSafe ? text : 'Spending less', ...NONE };
    return {
      text,
      value: `${format.wholeMoney(spending)} a year`,
    };
  }

  // Large text needs more lines for an answer than for the wait, so they are kept free.
  const room = isCramped && { minHeight: 2 * lineOf('small') + 2 * SPACE.sm + 1 };
  const goal = format.percent(SAFE_PCT);
  return (
    <Card title={isSafe ? `To stay at ${goal} or more` : `To make it ${goal}`} style={styles.card}>
      {!isSafe && (
        <View testID="way-later" style={room}>
          <ValueRow {...laterRow()} />
        </View>
      )}
      <View testID="way-spending" style={room}>
        <ValueRow {...spendingRow()} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
