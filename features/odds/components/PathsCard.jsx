// The paths, what each one is, and how the worst start went.
import { StyleSheet } from 'react-native';
import { hasLocksUntil } from '@/engine';
import Card from '@/shared/components/cards/Card';
import LineKeys from '@/shared/components/charts/LineKeys';
import Picture from '@/shared/components/charts/Picture';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { agesNote } from '@/shared/utils/endWords';
import { moneyWords } from '@/shared/utils/resultWords';
import { useFormat } from '@/store/selectors';
import { pathsSummary, worstSentence } from '../services/oddsWords';
import PathsChart, { CHART_HEIGHT, PATH_LINES } from './PathsChart';

/** Until this result's `paths` are known, the `lastPaths` stay, faded. */
export default function PathsCard({ projection, result, paths, lastPaths }) {
  const format = useFormat();
  const { worst, ...others } = PATH_LINES;

  return (
    <Card gap={SPACE.sm}>
      <Picture
        testID="paths"
        label={paths ? pathsSummary(projection, paths, format) : 'Drawing the chart'}
        style={[styles.chart, !paths && styles.faded]}
      >
        {lastPaths && <PathsChart paths={lastPaths} ageMonths={projection.ageMonths} />}
      </Picture>
      <LineKeys lines={Object.values(others).concat(result.worst ? worst : [])} />
      <Caption>
        {`What you'd have left${hasLocksUntil(projection, result.monthIndex + 1) ? ', locked or not' : ''}, in ${moneyWords(projection)}. Typical means that half of the starts did better.${agesNote(projection)}`}
      </Caption>
      <AppText testID="worst" variant="small">
        {worstSentence(projection, result, format)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  faded: { opacity: STALE_OPACITY },
});
