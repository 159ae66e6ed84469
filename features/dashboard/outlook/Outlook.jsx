// The date, the figures, the chart and the chips; or the target alone while there are no savings.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { leverOf, targetParts } from '@/engine';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import Stack from '@/shared/components/layout/Stack';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useHasSavings, useHasStopped, useSavedPlan } from '@/store/selectors';
import PlanChart from '../chart/PlanChart';
import SpendingOutlook from '../stopped/SpendingOutlook';
import Headline from './Headline';
import MilestoneChips from './MilestoneChips';
import Obstacles, { useObstacles } from './Obstacles';
import ProgressMeter from './ProgressMeter';

/** The target, which is known before there is any account. */
function TargetCard() {
  const { plan, projection: saved, format } = useSavedPlan();
  const rate = format.percent(plan.assumptions.withdrawalRatePct);
  const spending = format.money(leverOf(plan, 'spending'));
  const [, ...added] = targetParts(saved);
  const extras = [...new Set(added.map(({ kind }) => (kind === 'tax' ? 'tax' : 'your events')))];

  return (
    <HeroCard
      testID="target"
      name="Your target"
      figure={format.neededMoney(saved.fiNumber)}
      text={
        extras.length > 0
          ? `Enough to stop today. It pays for your spending of ${spending} a year, and for ${extras.join(' and ')}.`
          : `Drawing ${rate} of it each year pays for your spending of ${spending}.`
      }
    />
  );
}

// Memoised, so that it does not render again when a scroll moves the date into the header.
const Figures = memo(function Figures() {
  const obstacles = useObstacles();
  // One short line goes under the chart, near the dial. More text would be cut off there, so goes above.
  const isLong = useLook().isCramped || obstacles.length > 1;
  const lines = <Obstacles obstacles={obstacles} />;

  return (
    <>
      {isLong && lines}
      <Card style={styles.card}>
        <ProgressMeter />
        <PlanChart />
      </Card>
      {!isLong && lines}
      <MilestoneChips />
    </>
  );
});

/** It shows the preview of the `LiveScope` around it. `Notice` goes under the date. */
function Outlook({ isDateInHeader, Notice }) {
  const hasSavings = useHasSavings();
  const hasStopped = useHasStopped();
  if (hasStopped) return hasSavings && <SpendingOutlook Notice={Notice} />;
  if (!hasSavings) return <TargetCard />;

  return (
    <Stack>
      <Headline isDateInHeader={isDateInHeader} />
      {Notice && <Notice />}
      <Figures />
    </Stack>
  );
}

export default memo(Outlook);

const styles = StyleSheet.create({ card: { paddingTop: SPACE.mid, paddingBottom: 0 } });
