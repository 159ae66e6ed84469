// The Dashboard of the saved plan, as it is exported.
import { StyleSheet, View } from 'react-native';
import { newestDayOf, startsFromEstimates } from '@/engine';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { APP_NAME } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import LiveScope from '@/shared/live/LiveScope';
import { longDay } from '@/shared/utils/timeFormat';
import { backtestOnDate } from '@/store/odds';
import { usePlanStore } from '@/store/planStore';
import { selectSavedPreview, useHasSavings, useHasStopped, useToday } from '@/store/selectors';
import { riskWords } from '../odds/oddsWords';
import Disclaimer from './Disclaimer';
import Outlook from './Outlook';
import { useOutlookWords } from './outlookWords';

export default function SnapshotCard() {
  const { pageWidth } = useLook();
  const saved = usePlanStore(selectSavedPreview);
  const today = useToday();
  const balanceDay = newestDayOf(saved.plan.accounts) ?? today;
  const hasDate = useHasSavings();
  const wordsOf = useOutlookWords();
  const risk = riskWords(backtestOnDate(saved), useHasStopped());
  return (
    <View style={[styles.card, { width: pageWidth + 2 * SPACE.md }]}>
      <AppText variant="tag" tone="muted" center>
        {`${APP_NAME} · ${longDay(today)}`}
        {balanceDay !== today && `\nBalances from ${longDay(balanceDay)}`}
        {startsFromEstimates(saved.projection) && '\nOlder balances count as estimates'}
      </AppText>
      {risk && (
        <AppText variant="tag" tone="caution" center>
          {`${risk} (US history)`}
        </AppText>
      )}
      {hasDate && (
        <AppText variant="lead" tone="muted" center style={styles.lead}>
          {wordsOf(saved).lead}
        </AppText>
      )}
      <LiveScope resting={saved}>
        <Outlook isPicture />
      </LiveScope>
      <Disclaimer />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
  lead: { marginBottom: -SPACE.sm },
});
