// The share of past starts that lasted from the plan's date, and the line that goes with any odds.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { FINAL_AGE } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Caption from '@/shared/components/text/Caption';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useWork } from '@/shared/hooks/useWork';
import LiveFade from '@/shared/live/LiveFade';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { oddsNote } from '@/shared/utils/resultWords';
import { backtestIn, backtestOnDate, lastedPctOf, testedOnDate } from '@/store/odds';
import { useFormat, useToday } from '@/store/selectors';

/** A backtest is slow, so only the withdrawal rate's slider reruns it. Under others it fades until release. */
const isOutOfDate = ({ heldMode }) => heldMode !== undefined && heldMode !== 'withdrawalRatePct';

function* oddsOf(preview, today) {
  return { result: yield* backtestIn(testedOnDate(preview, today)) };
}

export default function LastedShare({ testID }) {
  const format = useFormat();
  const { colors, isCramped, lineOf } = useLook();
  const resting = useResting();
  const today = useToday();
  const { found, isStale } = useWork(
    useCallback(() => oddsOf(resting, today), [resting, today]),
    { startsAtOnce: true },
  );

  function shareOf(preview) {
    const isRerun = preview.heldMode === 'withdrawalRatePct';
    if (!isRerun && !found) return 'Working…';
    const result = isRerun ? backtestOnDate(preview, today) : found.result;
    const parts = result
      ? [`${format.percent(lastedPctOf(result))} lasted to ${FINAL_AGE}`, 'in past markets']
      : ['No date yet to test', 'against past markets'];
    return parts.join(isCramped ? '\n' : ' ');
  }

  return (
    <LiveFade
      testID={testID}
      opacity={(preview) => (isStale || isOutOfDate(preview) ? STALE_OPACITY : 1)}
      style={[styles.odds, { borderColor: colors.border }]}
    >
      <FixedBlock height={lineOf('label') * (isCramped ? 2 : 1)}>
        <LiveFigure variant="label" text={shareOf} />
      </FixedBlock>
      <Caption>{oddsNote(resting.plan, format, found?.result?.cashShare)}</Caption>
    </LiveFade>
  );
}

const styles = StyleSheet.create({
  odds: { gap: 2, marginTop: SPACE.xs, paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
