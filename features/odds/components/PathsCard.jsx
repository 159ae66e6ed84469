// The paths, what each one is, and how the worst start went.
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFormat } from '@/store/selectors';
import { pathsSummary, worstSentence } from '../services/oddsWords';
import PathsChart, { CHART_HEIGHT, PATH_LINES } from './PathsChart';

function PathKey({ name, tone, ...stroke }) {
  const { colors } = useLook();
  return (
    <View style={styles.key}>
      <Svg aria-hidden width={14} height={4}>
        <Line x1={0} x2={14} y1={2} y2={2} stroke={colors[tone]} {...stroke} />
      </Svg>
      <AppText variant="tag" style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

/** Until this result's `paths` are known, the `lastPaths` stay, faded. */
export default function PathsCard({ projection, result, paths, lastPaths }) {
  const format = useFormat();
  const keys = Object.entries(PATH_LINES).filter(([key]) => key !== 'worst' || result.worst);

  return (
    <Card style={styles.card}>
      <View
        testID="paths"
        accessible
        role="img"
        aria-label={paths ? pathsSummary(projection, paths, format) : 'Drawing the chart'}
        style={[styles.chart, !paths && styles.faded]}
      >
        {lastPaths && <PathsChart paths={lastPaths} ageMonths={projection.ageMonths} />}
      </View>
      <View style={styles.keys}>
        {keys.map(([key, line]) => (
          <PathKey key={key} {...line} />
        ))}
      </View>
      <AppText variant="caption" tone="muted">
        {"What you'd have left, in today's money. Half of all starts did better than typical."}
      </AppText>
      <AppText testID="worst" variant="small">
        {worstSentence(projection, result, format)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  chart: { height: CHART_HEIGHT },
  faded: { opacity: 0.3 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.mid },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
