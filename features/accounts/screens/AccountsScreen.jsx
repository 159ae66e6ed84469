// The total, and the list of accounts.
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isUndecidedCash, staleTest } from '@/engine/finances';
import { MAX_ACCOUNTS } from '@/engine/limits';
import ActionButton from '@/shared/components/buttons/ActionButton';
import LinkCard from '@/shared/components/cards/LinkCard';
import NoteCard from '@/shared/components/cards/NoteCard';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useNewRowReveal } from '@/shared/components/layout/useNewRowReveal';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { SPACE } from '@/shared/constants/theme';
import { BALANCES_REASON } from '@/shared/constants/wording';
import { tellProblem } from '@/shared/services/messages';
import { useBalancesNotice, useSavedPlanNote } from '@/store/notices';
import { usePlanStore } from '@/store/planStore';
import { selectNeedsAccount, usePlan, useToday } from '@/store/selectors';
import AccountRow from '../components/AccountRow';
import CashOffer from '../components/CashOffer';
import ExtraSavingRow from '../components/ExtraSavingRow';
import SavingsRateCard from '../components/SavingsRateCard';
import TotalCard from '../components/TotalCard';

// Few rows are drawn at first, so that a long list opens as fast as a short one. Then many are kept,
// so that a fling never outruns them.
const SCREENS_DRAWN = { atFirst: 2, scrolled: 21 };

export default function AccountsScreen({ navigation }) {
  const { accounts } = usePlan();
  const undecided = accounts.filter(isUndecidedCash);
  const hasSavings = !usePlanStore(selectNeedsAccount);
  const notice = useBalancesNotice();
  const isStale = staleTest(useToday());
  const [hasScrolled, setScrolled] = useState(false);

  const swiped = useRef(null);
  const closeOtherRow = useCallback((swipeable) => {
    if (swiped.current !== swipeable) swiped.current?.current?.close();
    swiped.current = swipeable;
  }, []);

  const open = useCallback(({ id }) => navigation.navigate('AccountEdit', { id }), [navigation]);
  const update = { label: 'Update balances', onPress: () => navigation.navigate('Balances') };

  function add() {
    if (accounts.length < MAX_ACCOUNTS) open({ id: null });
    else
      tellProblem(
        `${MAX_ACCOUNTS} accounts is the limit`,
        'Combine or delete some to add another.',
      );
  }

  const top = hasSavings && (
    <View style={styles.stack}>
      <TotalCard />
      {notice && (
        <NoteCard
          icon={Clock}
          tone="caution"
          title={notice}
          text={BALANCES_REASON}
          action={update}
        />
      )}
      {!notice && accounts.length > 0 && <ActionButton kind="secondary" {...update} />}
      {accounts.length > 0 && (
        <LinkCard label="See your progress" onPress={() => navigation.navigate('Progress')} />
      )}
      {undecided.length > 0 && <CashOffer accounts={undecided} />}
      <ExtraSavingRow />
    </View>
  );

  const empty = (
    <Prompt
      icon={Wallet}
      title="Add your first account"
      text="Retirement, health savings, brokerage or cash: they all count towards one total."
      style={styles.empty}
    >
      <ActionButton label="Add account" onPress={add} />
    </Prompt>
  );

  return (
    <Page>
      <PageHeader
        title="Accounts"
        note={useSavedPlanNote()}
        action={
          accounts.length > 0 && { label: 'Add account', icon: Plus, filled: true, onPress: add }
        }
      />
      <FlatList
        testID="accounts"
        {...useScrollProps({ hasBar: true })}
        {...useNewRowReveal(accounts.length)}
        data={accounts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AccountRow
            account={item}
            isStale={isStale(item)}
            onOpen={open}
            onSwipe={closeOtherRow}
          />
        )}
        initialNumToRender={7}
        maxToRenderPerBatch={6}
        windowSize={hasScrolled ? SCREENS_DRAWN.scrolled : SCREENS_DRAWN.atFirst}
        onScroll={() => setScrolled(true)}
        ListHeaderComponent={top || null}
        ListEmptyComponent={empty}
        ListFooterComponent={hasSavings ? SavingsRateCard : null}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  empty: { marginVertical: 'auto', paddingBottom: SPACE.lg },
});
