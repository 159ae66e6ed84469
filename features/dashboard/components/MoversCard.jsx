// What moves your date: four small changes, and the shift that each gives.
import { StyleSheet } from 'react-native';
import { shiftBetween } from '../../../engine/dial';
import { dateMovers } from '../../../engine/whatIfs';
import Card from '../../../shared/components/Card';
import { SPACE } from '../../../shared/constants/theme';
import { describeShift, shortMonth } from '../../../shared/utils/timeFormat';
import { useFormat, usePlan, useSavedProjection } from '../../../store/selectors';
import TryRow from './TryRow';

const CHANGES = {
  extraMonthly: (format, change) => `Save ${format.money(change)} more a month`,
  returnPct(format, change) {
    const points = Math.abs(change);
    return `Earn ${format.number(points)} ${points === 1 ? 'point' : 'points'} ${change > 0 ? 'more' : 'less'} return`;
  },
  spending: (format, change) => `Spend ${format.money(-change)} less in retirement`,
};

function outcomeOf(saved, projection) {
  const shift = shiftBetween(saved, projection);
  if (shift.kind === 'gained')
    return { text: `reached ${shortMonth(projection.fiDate)}`, tone: 'good' };
  return describeShift(shift);
}

export default function MoversCard({ onTry }) {
  const format = useFormat();
  const saved = useSavedProjection();

  return (
    <Card testID="movers" title="What moves your date" style={styles.card}>
      {dateMovers(usePlan(), saved).map(({ dial, change, projection }) => {
        const { text, tone } = outcomeOf(saved, projection);
        const words = CHANGES[dial.mode](format, change);
        return (
          <TryRow key={words} text={words} value={text} tone={tone} dial={dial} onTry={onTry} />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
