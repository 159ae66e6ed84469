// In past markets: the share of starts that lasted, what explains it, and what was tested.
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Stack from '@/shared/components/layout/Stack';
import Caption from '@/shared/components/text/Caption';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { useWork } from '@/shared/hooks/useWork';
import { lastedPctOf } from '@/store/odds';
import { useFormat } from '@/store/selectors';
import { oddsNote } from '../services/mixWords';
import { lastedWords, lockedOutSentence, recordCredit } from '../services/oddsWords';
import { withBacktest } from '../services/stops';
import Findings from './Findings';
import StopCard from './StopCard';
import TestedCard from './TestedCard';

/** `children` go under the answer. Until a heavy plan's answer is known, the last one stays, faded. */
export default function MarketsView({ stop, hasYears, onStop, onJump, onTryRate, children }) {
  const format = useFormat();
  const { found, isStale } = useWork(
    useCallback(() => withBacktest(stop), [stop]),
    { startsAtOnce: true },
  );
  const result = found?.result;
  const share = result ? format.percent(lastedPctOf(result)) : '…';
  const answer = {
    testID: 'lasted',
    variant: 'hero',
    text: share,
    spoken: `${share} lasted`,
    caption: lastedWords(stop.projection),
    detail: result && lockedOutSentence(result, format),
  };

  return (
    <>
      <StopCard {...{ stop, answer, isStale, onStop }} />
      {children}
      {found && hasYears && (
        <>
          <Stack gap={SPACE.sm} style={isStale && styles.stale}>
            <Findings stop={found} isPaused={isStale} onStop={onJump} onTryRate={onTryRate} />
          </Stack>
          <TestedCard stop={found} isStale={isStale} />
          <Caption center>{oddsNote(found.plan, format, result.steady)}</Caption>
          <Caption center>{recordCredit()}</Caption>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stale: { opacity: STALE_OPACITY, pointerEvents: 'none' } });
