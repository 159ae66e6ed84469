// If returns differ: the date at two points more and less.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { returnSpread } from '@/engine/whatIfs';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { resultTitle } from '@/shared/utils/resultWords';
import { shortMonth } from '@/shared/utils/timeFormat';
import { useFormat, usePlan, useToday } from '@/store/selectors';
import SavedPlanNote from './SavedPlanNote';

export default function ReturnSpreadCard() {
  const format = useFormat();
  const today = useToday();
  const plan = usePlan();
  const spread = useMemo(() => returnSpread(plan), [plan]);
  const { isCramped } = useLook();
  const Cell = isCramped ? WrapRow : View;

  return (
    <Card testID="spread" title="If returns differ">
      <SavedPlanNote />
      <View style={[styles.cells, !isCramped && styles.row]}>
        {spread.map(({ dial, change, projection }) => (
          <Cell key={dial.value} accessible style={!isCramped && styles.column}>
            <AppText variant="caption" tone="muted">
              {`At ${format.percent(dial.value)}${change === 0 ? ' (yours)' : ''}`}
            </AppText>
            <AppText variant="label" tone={change === 0 ? 'accent' : 'text'} center>
              {resultTitle(projection, today, shortMonth)}
            </AppText>
          </Cell>
        ))}
      </View>
      <AppText variant="caption" tone="muted">
        What-ifs, not odds. Markets can do better or worse.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACE.sm, marginBottom: SPACE.mid },
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
