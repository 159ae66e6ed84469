// The cards that explain the share: the paths, the start years and the ways to be safe.
import { useCallback } from 'react';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { useWork } from '@/shared/hooks/useWork';
import { useFormat } from '@/store/selectors';
import { findingsFor } from '../services/findings';
import { failsAtOnce, worstSentence } from '../services/oddsWords';
import PathsCard from './PathsCard';
import StartYearsCard from './StartYearsCard';
import WaysCard from './WaysCard';

/** It `isPaused` while the share of a newer stop is worked out, which would otherwise get half of the time. */
export default function Findings({ stop, isPaused, onStop, onTryRate }) {
  const format = useFormat();
  const { projection, result } = stop;
  const { found, isStale } = useWork(
    useCallback(() => findingsFor(stop), [stop]),
    { isPaused },
  );
  const { paths, ...ways } = isStale ? {} : found;

  return (
    <>
      {failsAtOnce(result) && !result.isWorstLockedOut ? (
        <Card>
          <AppText testID="worst" variant="small">
            {worstSentence(projection, result, format)}
          </AppText>
        </Card>
      ) : (
        <>
          <PathsCard {...{ projection, result, paths }} lastPaths={found?.paths} />
          <StartYearsCard result={result} />
        </>
      )}
      <WaysCard {...{ stop, ways, onStop, onTryRate }} />
    </>
  );
}
