// The cards that explain the share: the paths, the start years and the ways to be safe.
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { useFormat } from '@/store/selectors';
import { useFindings } from '../hooks/useFindings';
import { failsAtOnce, worstSentence } from '../services/oddsWords';
import PathsCard from './PathsCard';
import StartYearsCard from './StartYearsCard';
import WaysCard from './WaysCard';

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
