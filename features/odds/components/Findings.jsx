// The cards that explain the share: the paths, the start years and the ways to be safe.
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { useFormat } from '@/store/selectors';
import { useFindings } from '../hooks/useFindings';
import { failsAtOnce, worstSentence } from '../services/oddsWords';
import PathsCard from './PathsCard';
import StartYearsCard from './StartYearsCard';
import WaysCard from './WaysCard';

export default function Findings({ preview, result, now, onStop }) {
  const format = useFormat();
  const { projection } = preview;
  const { paths, lastPaths, safeMonth, spending } = useFindings(preview, result, now);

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
      <WaysCard {...{ projection, result, safeMonth, spending, onStop }} />
    </>
  );
}
