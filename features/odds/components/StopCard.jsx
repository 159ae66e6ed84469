// A view's answer, between the buttons that step the age of stopping. Someone who has stopped has none.
import { StyleSheet, View } from 'react-native';
import LinkButton from '@/shared/components/buttons/LinkButton';
import StepButton from '@/shared/components/buttons/StepButton';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { SPACE, STALE_OPACITY, TOUCH_SIZE } from '@/shared/constants/theme';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf, workSentence } from '@/shared/utils/dateMeaning';
import { capitalised } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';
import { stopWords, totalWords } from '../services/oddsWords';
import { stopsAround } from '../services/stops';

const NARROW = 300;

/**
 * @param {{ testID: string, variant: string, text: string, spoken: string, caption?: string, detail?: string }} props.answer
 * @param {(month: number | null) => void} props.onStop Null is the plan's own month.
 */
export default function StopCard({ stop, answer, isStale, onStop }) {
  const { projection, monthIndex, hasStopped } = stop;
  const format = useFormat();
  const { isCramped, cardWidth } = useLook();
  const variant = isCramped || cardWidth < NARROW ? 'caption' : 'small';
  const { earlier, later } = stopsAround(projection, monthIndex);
  const when = stopWords(stop);
  const verb = capitalised(stepOf(projection, monthIndex).verb);
  const total = totalWords(stop, format);
  useAnnouncement(isStale ? null : `${when.join(' ')}, ${total}, ${answer.spoken}`);

  const fade = isStale && styles.stale;
  const line = (text, testID) =>
    text && (
      <AppText testID={testID} variant={variant} tone="muted" center style={fade}>
        {text}
      </AppText>
    );
  const stepTo = (target, label, step) =>
    !hasStopped && (
      <StepButton
        {...{ label, step }}
        disabled={target === undefined}
        onPress={() => onStop(target)}
      />
    );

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
        {stepTo(earlier, `${verb} earlier`, -1)}
        <Figure
          testID={answer.testID}
          variant={answer.variant}
          width={hasStopped ? cardWidth : cardWidth - 2 * TOUCH_SIZE}
          center
          style={[styles.answer, fade]}
        >
          {answer.text}
        </Figure>
        {stepTo(later, `${verb} later`, 1)}
      </View>
      {line(answer.caption)}
      {!hasStopped && (
        <View style={styles.jumps}>
          <LinkButton repeats title="Now" style={styles.jump} onPress={() => onStop(0)} />
          {projection.fiMonthIndex !== null && (
            <LinkButton repeats title="My date" style={styles.jump} onPress={() => onStop(null)} />
          )}
        </View>
      )}
      {line(workSentence(projection, monthIndex) || null)}
      {line(answer.detail, 'stop-detail')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.mid, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_SIZE },
  answer: { flex: 1 },
  jumps: { flexDirection: 'row', justifyContent: 'center', marginVertical: -2 },
  jump: { paddingHorizontal: SPACE.mid },
  stale: { opacity: STALE_OPACITY },
});
