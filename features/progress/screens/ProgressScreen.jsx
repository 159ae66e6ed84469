// The history: ahead of the plan or behind it, how the date has moved, and each month's entry.
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { firstReachedOn, inOrder, isCheckIn } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import BalancesRequest from '@/shared/components/cards/BalancesRequest';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import Stack from '@/shared/components/layout/Stack';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLeave } from '@/shared/hooks/useLeave';
import { usePlanStore } from '@/store/planStore';
import { selectBalancesReason, useHasStopped, usePlan, useToday } from '@/store/selectors';
import EntryRow from '../components/EntryRow';
import HistoryCharts, { Standing } from '../components/HistoryCharts';
import PastCard from '../past/PastCard';

/**
 * The cards above the months are the list's first row, and each row holds the space below it. On the
 * web, a FlatList whose window ends in its header, or in a gap, finds no row there and draws them all.
 */
const TOP = { day: 'top' };

/** What will appear, for one check-in or none. It offers the next step if that is due. */
function Beginning({ entry, hasTotals }) {
  const hasAccounts = usePlan().accounts.length > 0;
  const toCome = `you'll see whether you are ahead of your plan${useHasStopped() ? '' : ', and how your date has moved'}.`;
  const isThisMonth = useToday().startsWith(entry?.day.slice(0, 7));
  const [label, ...route] = hasAccounts
    ? ['Update balances', 'Balances']
    : ['Add account', 'AccountEdit', { id: null }];
  const [first, none] = hasTotals
    ? ['Your first check-in is saved', 'Your earlier months are in']
    : ['Your first month is in', 'Your progress will appear here'];
  const title = entry ? first : none;

  return (
    <Prompt
      icon={TrendingUp}
      title={title}
      text={
        entry
          ? `Update your balances ${isThisMonth ? 'next month' : 'again'}, and ${toCome}`
          : `Save your balances once a month, and ${toCome}`
      }
      isCentred
    >
      {!isThisMonth && <ActionButton label={label} to={route} />}
    </Prompt>
  );
}

/** A total with estimates in it does not show that the target was reached, unless balances had by then. */
const markUnconfirmed = (reachedOn) => (entry) =>
  entry.hasEstimates && !(reachedOn && reachedOn <= entry.day)
    ? { ...entry, isUnconfirmed: true }
    : entry;

export default function ProgressScreen() {
  const history = usePlanStore((state) => state.history);
  const reachedOn = usePlanStore(({ milestones }) => firstReachedOn(milestones, 'full'));
  const entries = useMemo(
    () => inOrder(history).map(markUnconfirmed(reachedOn)),
    [history, reachedOn],
  );
  const checkIns = useMemo(() => entries.filter(isCheckIn), [entries]);
  const rows = useMemo(() => [...entries, TOP].reverse(), [entries]);
  const [hasScrolled, setScrolled] = useState(false);
  const reason = usePlanStore(selectBalancesReason);
  const hasStanding = Boolean(usePlan().profile.books.standing) || checkIns.length > 1;
  const hasTotals = checkIns.length < entries.length;

  const top = (
    <Stack>
      {hasStanding ? (
        <Standing entries={checkIns} />
      ) : (
        <Beginning entry={checkIns[0]} hasTotals={hasTotals} />
      )}
      {hasStanding && reason && <BalancesRequest reason={reason} />}
      {entries.length > 1 && <HistoryCharts entries={entries} checkIns={checkIns} />}
      <PastCard hasHistory={entries.length > 0} />
      {entries.length > 0 && (
        <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
          {hasTotals ? 'Your months' : 'Your check-ins'}
        </AppText>
      )}
    </Stack>
  );

  return (
    <Page>
      <PageHeader title="Progress" onBack={useLeave()} />
      <FlatList
        testID="entries"
        {...useScrollProps({ reachesFoot: true, gap: 0 })}
        data={rows}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item === TOP ? (
              top
            ) : (
              <EntryRow entry={item} before={checkIns[checkIns.indexOf(item) - 1]} />
            )}
          </View>
        )}
        // Few rows are drawn until the list moves, so that a long history opens as fast as a short one.
        initialNumToRender={7}
        windowSize={hasScrolled ? 5 : 2}
        onScroll={() => setScrolled(true)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE.sm },
  heading: { marginTop: SPACE.sm, marginLeft: SPACE.md },
});
