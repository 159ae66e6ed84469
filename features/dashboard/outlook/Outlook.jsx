// The date, the figures, the chart and the chips; or the target alone while there are no savings.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leverOf } from '@/engine/levers';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import { SPACE } from '@/shared/constants/theme';
import { usePlanStore } from '@/store/planStore';
import { selectHasSavings, useFormat, usePlan, useSavedProjection } from '@/store/selectors';
import PlanChart from '../chart/PlanChart';
import Headline from './Headline';
import MilestoneChips from './MilestoneChips';
import ProgressMeter from './ProgressMeter';

/** The target, which is known before there is any account. */
function TargetCard() {
  const format = useFormat();
  const plan = usePlan();
  const rate = format.percent(plan.assumptions.withdrawalRatePct);

  return (
    <HeroCard
      testID="target"
      name="Your target"
      figure={format.neededMoney(useSavedProjection().fiNumber)}
      text={`Drawing ${rate} of it each year pays for your spending of ${format.money(leverOf(plan, 'spending'))}.`}
    />
  );
}

// Apart from the headline, which re-renders when a scroll hands its date to the header.
const Figures = memo(function Figures() {
  return (
    <>
      <Card style={styles.card}>
        <ProgressMeter />
        <PlanChart />
      </Card>
      <MilestoneChips />
    </>
  );
});

/** It shows the preview of the `LiveScope` around it. */
function Outlook({ isDateInHeader }) {
  const hasSavings = usePlanStore(selectHasSavings);
  if (!hasSavings) return <TargetCard />;

  return (
    <View style={styles.stack}>
      <Headline isDateInHeader={isDateInHeader} />
      <Figures />
    </View>
  );
}

export default memo(Outlook);

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  card: { paddingTop: SPACE.mid, paddingBottom: 0 },
});
