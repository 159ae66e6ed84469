// The cards that explain the share: the paths, the start years and the ways to be safe.
import { useEffect, useState } from 'react';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { afterFrame } from '@/shared/utils/afterFrame';
import { useFormat } from '@/store/selectors';
import { findingsFor } from '../services/findings';
import { failsAtOnce, worstSentence } from '../services/oddsWords';
import PathsCard from './PathsCard';
import StartYearsCard from './StartYearsCard';
import WaysCard from './WaysCard';

/**
 * Works out `findingsFor` once the frame is drawn, and gives way to touches between its slices.
 * @returns What is known for this stop so far, and `lastPaths`: the newest, which can be another's.
 */
function useFindings(stop) {
  const [found, setFound] = useState({});

  useEffect(() => {
    const work = findingsFor(stop);
    let known = { stop };
    return afterFrame(() => {
      try {
        const { value, done } = work.next();
        if (value) setFound((known = { ...known, ...value }));
        if (!done) return 0;
      } catch (fault) {
        setFound({ fault });
      }
    });
  }, [stop]);

  if (found.fault) throw found.fault;
  return { ...(found.stop === stop && found), lastPaths: found.paths };
}

export default function Findings({ stop, onStop, onTryRate }) {
  const format = useFormat();
  const { tested, result } = stop;
  const { projection } = tested;
  const { paths, lastPaths, ...ways } = useFindings(stop);

  return (
    <>
      {failsAtOnce(result) ? (
        <Card>
          <AppText testID="worst" variant="small">
            {worstSentence(projection, result, format)}
          </AppText>
        </Card>
      ) : (
        <>
          <PathsCard {...{ projection, result, paths, lastPaths }} />
          <StartYearsCard result={result} />
        </>
      )}
      <WaysCard {...{ stop, ways, onStop, onTryRate }} />
    </>
  );
}
