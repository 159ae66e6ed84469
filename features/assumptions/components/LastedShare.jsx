// The share of past starts that lasted from the plan's date, and the line that goes with any odds.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { HISTORY_NOTE } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { useWork } from '@/shared/hooks/useWork';
import StaleFade from '@/shared/live/StaleFade';
import { useResting } from '@/shared/live/useLive';
import { endText } from '@/shared/utils/endWords';
import { backtestIn, lastedPctOf, testedOnDate } from '@/store/odds';
import { useFormat } from '@/store/selectors';

function* oddsOf(preview) {
  return { result: yield* backtestIn(testedOnDate(preview)) };
}

export default function LastedShare({ testID }) {
  const format = useFormat();
  const { colors, isCramped, lineOf } = useLook();
  const resting = useResting();
  const { found, isStale } = useWork(
    useCallback(() => oddsOf(resting), [resting]),
    { startsAtOnce: true },
  );

  function shareText() {
    if (!found) return 'Working…';
    const { result } = found;
    const parts = result
      ? [
          `${format.percent(lastedPctOf(result))} lasted to ${endText(resting.projection)}`,
          'in past markets',
        ]
      : ['No date yet to test', 'against past markets'];
    return parts.join(isCramped ? '\n' : ' ');
  }

  return (
    <StaleFade
      testID={testID}
      isStale={isStale}
      style={[styles.odds, { borderColor: colors.border }]}
    >
      <FixedBlock height={lineOf('label') * (isCramped ? 2 : 1)}>
        <Figure variant="label">{shareText()}</Figure>
      </FixedBlock>
      <Caption>{HISTORY_NOTE}</Caption>
    </StaleFade>
  );
}

const styles = StyleSheet.create({
  odds: { gap: 2, marginTop: SPACE.xs, paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
