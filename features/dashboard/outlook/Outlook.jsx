// The date, the figures, the chart and the chips; or the target alone while there are no savings.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leverOf, targetParts } from '@/engine';
import Card from '@/shared/components/cards/Card';
import HeroCard from '@/shared/components/cards/HeroCard';
import Stack from '@/shared/components/layout/Stack';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf } from '@/shared/utils/dateMeaning';
import { useHasSavings, useHasStopped, useSavedPlan } from '@/store/selectors';
import PlanChart from '../chart/PlanChart';
import SpendingOutlook from '../stopped/SpendingOutlook';
import BalancesNotice, { BalancesTile, useBalancesRequest } from './BalancesNotice';
import Headline from './Headline';
import MilestoneChips from './MilestoneChips';
import Obstacles, { RunOutTile, ShortfallTile, useObstacles } from './Obstacles';
import ProgressMeter from './ProgressMeter';
import { UNFITTED, useFit } from './useFit';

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
          ? `Enough to ${stepOf(saved).verb} today. It pays for your spending of ${spending} a year, and for ${extras.join(' and ')}.`
          : `Drawing ${rate} of it each year pays for your spending of ${spending}.`
      }
    />
  );
}

function FoldedNotices() {
  const { worst, runsOut } = useObstacles();
  const tiles = [
    useBalancesRequest() && BalancesTile,
    worst && ShortfallTile,
    runsOut && RunOutTile,
  ];
  const count = tiles.filter(Boolean).length;
  const width = (useLook().pageWidth - (count - 1) * SPACE.xs) / count;
  return (
    <View style={styles.tiles}>
      {tiles.map((Tile, place) => Tile && <Tile key={place} width={width} />)}
    </View>
  );
}

// Memoised, so that it does not render again when a scroll moves the date into the header.
const Figures = memo(function Figures({ isPicture }) {
  const fit = useFit();
  const { chartRoom, hasLowChips, isFolded } = isPicture ? UNFITTED : fit;
  const { worst, runsOut } = useObstacles();
  // One short line goes under the chart, near the dial. More text would be cut off there, so goes above.
  const isLong = useLook().isCramped || Boolean(worst && runsOut);
  const lines = !isFolded && <Obstacles isPicture={isPicture} />;

  return (
    <>
      {!isPicture && (isFolded ? <FoldedNotices /> : <BalancesNotice />)}
      {isLong && lines}
      <Card style={styles.card}>
        <ProgressMeter />
        <PlanChart mostHeight={chartRoom} />
      </Card>
      {!isLong && lines}
      {!hasLowChips && <MilestoneChips />}
    </>
  );
});

/** The milestone chips, for below the dial, if there is no room for them above it. */
export const LowChips = memo(function LowChips() {
  return useFit().hasLowChips && <MilestoneChips />;
});

/** It shows the preview of the `LiveScope` around it. What `isPicture` has nothing to tap. */
function Outlook({ isDateInHeader, isPicture }) {
  const hasSavings = useHasSavings();
  const hasStopped = useHasStopped();
  if (hasStopped) return hasSavings && <SpendingOutlook isPicture={isPicture} />;
  if (!hasSavings) return <TargetCard />;

  return (
    <Stack>
      <Headline isDateInHeader={isDateInHeader} />
      <Figures isPicture={isPicture} />
    </Stack>
  );
}

export default memo(Outlook);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.xs },
  card: { paddingTop: SPACE.mid, paddingBottom: 0 },
});
