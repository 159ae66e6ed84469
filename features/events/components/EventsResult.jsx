// The plan with the events and without them, and their timeline.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { lockDelayOf, shortfallOf } from '@/engine';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import {
  describeShift,
  resultTitle,
  shiftPhrase,
  shortfallSentence,
} from '@/shared/utils/resultWords';
import { useSavedPlan } from '@/store/selectors';
import { compareSpending, compareWithout } from '../services/eventEffect';
import Timeline from './Timeline';

function DateResult() {
  const { plan, projection: saved, today, format } = useSavedPlan();
  const shortfall = shortfallOf(saved);
  const { without, shift } = useMemo(() => compareWithout(plan.events, plan, today), [plan, today]);

  return (
    <>
      <Caption center>With these events</Caption>
      <Figure testID="events-date" variant="display" role="status" center>
        {resultTitle(saved)}
      </Figure>
      <AppText variant="small" center style={styles.comparison}>
        {shift.months > 0 && (
          <AppText variant="label" tone={describeShift(shift).tone}>
            {shiftPhrase(shift)}
          </AppText>
        )}
        {shift.months > 0 ? ' than without them\n' : ''}
        <AppText variant={shift.months > 0 ? 'caption' : 'small'} tone="muted">
          {!shift.months && !['gained', 'lost'].includes(shift.kind)
            ? 'The same as without them'
            : `Without them: ${resultTitle(without)}`}
        </AppText>
      </AppText>
      {shortfall && (
        <Caption tone="caution" center style={styles.comparison}>
          {shortfallSentence(shortfall, format)}
        </Caption>
      )}
      {lockDelayOf(saved) && (
        <Caption center style={styles.comparison}>
          {
            "Locked accounts set your date, so more income after they open wouldn't bring it forward."
          }
        </Caption>
      )}
    </>
  );
}

/** Someone who has stopped has no date. */
function SpendingResult() {
  const { plan, today, format } = useSavedPlan();
  const { counted, without } = useMemo(
    () => compareSpending(plan.events, plan, today),
    [plan, today],
  );
  const yearly = (spending) => `${format.money(spending ?? 0)} a year`;

  return (
    <>
      <Caption center>With these events, you can spend</Caption>
      <Figure testID="events-spending" variant="display" role="status" center>
        {yearly(counted)}
      </Figure>
      <AppText variant="small" tone="muted" center style={styles.comparison}>
        {counted === without ? 'The same as without them' : `Without them: ${yearly(without)}`}
      </AppText>
    </>
  );
}

export default function EventsResult() {
  const { plan, projection } = useSavedPlan();
  return (
    <Card tinted testID="events-result" style={styles.card}>
      {plan.profile.stoppedOn ? <SpendingResult /> : <DateResult />}
      <Timeline events={plan.events.filter(({ isCounted }) => isCounted)} projection={projection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.mid },
  comparison: { marginBottom: SPACE.xs },
});
