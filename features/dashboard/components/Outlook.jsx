// The date, the figures, the chart and the chips; or the target alone while there are no savings.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../shared/components/Card';
import { SPACE } from '../../../shared/constants/theme';
import { usePlanStore } from '../../../store/planStore';
import { selectHasSavings } from '../../../store/selectors';
import Headline from './Headline';
import MilestoneChips from './MilestoneChips';
import PlanChart from './PlanChart';
import ProgressMeter from './ProgressMeter';
import TargetCard from './TargetCard';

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
  card: { paddingTop: SPACE.md - SPACE.xs, paddingBottom: 0 },
});
