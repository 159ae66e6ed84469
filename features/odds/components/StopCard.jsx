// The share that lasted, between the buttons that step the age of stopping.
import { StyleSheet, View } from 'react-native';
import StepButton from '@/shared/components/buttons/StepButton';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useLook } from '@/shared/hooks/useLook';
import { lastedPctOf } from '@/store/odds';
import { useFormat } from '@/store/selectors';
import { lastedWords, stopWords, totalWords } from '../services/oddsWords';
import { monthNow, stopsAround } from '../services/stops';

const NARROW = 300;

export default function StopCard({ stop, onStop }) {
  const { preview, month, today, result } = stop;
  const { projection } = preview;
  const format = useFormat();
  const { isCramped, cardWidth } = useLook();
  const variant = isCramped || cardWidth < NARROW ? 'caption' : 'small';
  const { earlier, later } = stopsAround(projection, monthNow(projection, today), month);
  const when = stopWords(stop);
  const total = totalWords(stop, format);
  const share = format.percent(lastedPctOf(result));
  useAnnouncement(`${when.join(' ')}, ${total}, ${share} lasted`);

  // The words above the buttons keep their number of lines, so that a step never moves them.
  return (
    <Card tinted role="status" style={styles.card}>
      <Figure testID="stop" variant={variant} tone="muted" center>
        {when.join(isCramped ? '\n' : ' ')}
      </Figure>
      <Figure testID="tested" variant={variant} tone="muted" center>
        {total}
      </Figure>
      <View style={styles.row}>
        <StepButton
          label="Stop earlier"
          step={-1}
          disabled={earlier === undefined}
          onPress={() => onStop(earlier)}
        />
        <Figure testID="lasted" variant="hero">
          {share}
        </Figure>
        <StepButton
          label="Stop later"
          step={1}
          disabled={later === undefined}
          onPress={() => onStop(later)}
        />
      </View>
      <AppText variant={variant} tone="muted" center>
        {lastedWords()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.mid, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
