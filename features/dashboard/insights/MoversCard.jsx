// What moves your date: four small changes, and the shift that each gives.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { shiftBetween } from '@/engine/dial';
import { dateMovers } from '@/engine/whatIfs';
import Card from '@/shared/components/cards/Card';
import { SPACE } from '@/shared/constants/theme';
import { describeShift } from '@/shared/utils/resultWords';
import { useFormat, usePlan, useSavedProjection } from '@/store/selectors';
import SavedPlanNote from './SavedPlanNote';
import TryRow from './TryRow';

const CHANGES = {
  extraMonthly: (format, change) => `Save ${format.money(change)} more a month`,
  returnPct(format, change) {
    const points = Math.abs(change);
    return `Earn ${format.number(points)} ${points === 1 ? 'point' : 'points'} ${change > 0 ? 'more' : 'less'} return`;
  },
  spending: (format, change) => `Spend ${format.money(-change)} less in retirement`,
};

export default function MoversCard({ onTry }) {
  const format = useFormat();
  const saved = useSavedProjection();
  const plan = usePlan();
  const movers = useMemo(() => dateMovers(plan, saved), [plan, saved]);

  return (
    <Card testID="movers" title="What moves your date" style={styles.card}>
      <SavedPlanNote />
      {movers.map(({ dial, change, projection }) => {
        const { text, tone } = describeShift(shiftBetween(saved, projection));
        const words = CHANGES[dial.mode](format, change);
        return (
          <TryRow key={words} text={words} value={text} tone={tone} dial={dial} onTry={onTry} />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
