// The combined total, the monthly total, the date that they give, and the split by type.
import { StyleSheet, View } from 'react-native';
import { monthlySavingOf, runningEvents, totalsByType } from '@/engine';
import HeroCard from '@/shared/components/cards/HeroCard';
import Caption from '@/shared/components/text/Caption';
import { RADIUS, SPACE, SPLIT_COLORS } from '@/shared/constants/theme';
import { resultPhrase } from '@/shared/utils/resultWords';
import { capitalised } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';
import { TYPE_LOOKS } from '../services/accountTypes';

function savingAndDate({ plan, projection, today, format }) {
  const monthly = `${format.money(monthlySavingOf(plan))} a month`;
  const result = resultPhrase(projection);
  return runningEvents(plan, today).length > 0
    ? `${monthly} before events\n${capitalised(result)}`
    : `${monthly} · ${result}`;
}

export default function TotalCard() {
  const saved = useSavedPlan();
  const { plan, projection, format } = saved;
  const parts = totalsByType(plan.accounts).map(({ type, total }) => ({
    type,
    sharePct: (total * 100) / projection.total,
    backgroundColor: SPLIT_COLORS[type],
  }));

  return (
    <HeroCard
      testID="accounts-total"
      name="Combined total"
      figure={format.money(projection.total)}
      text={plan.profile.stoppedOn ? null : savingAndDate(saved)}
    >
      {parts.length > 0 && (
        <>
          <View style={styles.bar}>
            {parts.map(({ type, sharePct, backgroundColor }) => (
              <View key={type} style={[styles.share, { flexGrow: sharePct, backgroundColor }]} />
            ))}
          </View>
          <View style={styles.legend}>
            {parts.map(({ type, sharePct, backgroundColor }) => (
              <View key={type} style={styles.key}>
                <View style={[styles.dot, { backgroundColor }]} />
                <Caption style={styles.name}>
                  {`${TYPE_LOOKS[type].label} ${sharePct < 0.5 ? '<1%' : format.percent(sharePct, 0)}`}
                </Caption>
              </View>
            ))}
          </View>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    marginVertical: SPACE.mid,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
  share: { minWidth: 3 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  name: { flexShrink: 1 },
});
