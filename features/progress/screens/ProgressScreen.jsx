// The history: ahead of the plan or behind it, how the date has moved, and each month's entry.
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { inOrder } from '@/engine';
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

/** What will appear, for a history of one entry or none. It offers the next step if that is due. */
function Beginning({ entry }) {
  const hasAccounts = usePlan().accounts.length > 0;
  const toCome = `you'll see whether you are ahead of your plan${useHasStopped() ? '' : ', and how your date has moved'}.`;
  const isThisMonth = useToday().startsWith(entry?.day.slice(0, 7));
  const [label, ...route] = hasAccounts
    ? ['Update balances', 'Balances']
    : ['Add account', 'AccountEdit', { id: null }];

  return (
    <Prompt
      icon={TrendingUp}
      title={entry ? 'Your first month is in' : 'Your progress will appear here'}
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

export default function ProgressScreen() {
  const history = usePlanStore((state) => state.history);
  const entries = useMemo(() => inOrder(history), [history]);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);
  const [hasScrolled, setScrolled] = useState(false);
  const reason = usePlanStore(selectBalancesReason);
  const hasStanding = entries.length > 1 || entries[0]?.gap !== undefined;

  const top = entries.length > 0 && (
    <Stack>
      {hasStanding ? <Standing entries={entries} /> : <Beginning entry={entries[0]} />}
      {hasStanding && reason && <BalancesRequest reason={reason} />}
      {entries.length > 1 && <HistoryCharts entries={entries} />}
      <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
        Your check-ins
      </AppText>
    </Stack>
  );

  return (
    <Page>
      <PageHeader title="Progress" onBack={useLeave()} />
      <FlatList
        testID="entries"
        {...useScrollProps({ reachesFoot: true })}
        data={newestFirst}
        keyExtractor={({ day }) => day}
        renderItem={({ item, index }) => <EntryRow entry={item} before={newestFirst[index + 1]} />}
        // Few rows are drawn until the list moves, so that a long history opens as fast as a short one.
        initialNumToRender={6}
        windowSize={hasScrolled ? 21 : 2}
        onScroll={() => setScrolled(true)}
        ListHeaderComponent={top || null}
        ListEmptyComponent={<Beginning />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm, marginLeft: SPACE.md } });
