// The total, and the list of accounts.
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { staleTest } from '../../../engine/finances';
import { MAX_ACCOUNTS } from '../../../engine/limits';
import ActionButton from '../../../shared/components/ActionButton';
import NoteCard from '../../../shared/components/NoteCard';
import Page from '../../../shared/components/Page';
import PageHeader from '../../../shared/components/PageHeader';
import Prompt from '../../../shared/components/Prompt';
import { SPACE } from '../../../shared/constants/theme';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import { tellProblem } from '../../../shared/services/messages';
import { usePlanStore } from '../../../store/planStore';
import { selectHasSavings, selectHasStaleBalances, usePlan } from '../../../store/selectors';
import AccountRow from '../components/AccountRow';
import DeleteAccountSheet from '../components/DeleteAccountSheet';
import ExtraSavingRow from '../components/ExtraSavingRow';
import SavingsRateCard from '../components/SavingsRateCard';
import TotalCard from '../components/TotalCard';

export default function AccountsScreen({ navigation }) {
  const { accounts, today } = usePlan();
  const hasSavings = usePlanStore(selectHasSavings);
  const hasStale = usePlanStore(selectHasStaleBalances);
  const [doomed, setDoomed] = useState(null);
  const isStale = staleTest(today);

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
      {hasStale && (
        <NoteCard
          icon={Clock}
          tone="caution"
          title="Some balances are over a month old"
          text="Old balances push your date later."
          action={update}
        />
      )}
      {!hasStale && accounts.length > 0 && <ActionButton kind="secondary" {...update} />}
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
        action={
          accounts.length > 0 && { label: 'Add account', icon: Plus, filled: true, onPress: add }
        }
      />
      <FlatList
        {...useScrollProps({ hasBar: true })}
        data={accounts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AccountRow account={item} isStale={isStale(item)} onOpen={open} onDelete={setDoomed} />
        )}
        initialNumToRender={7}
        maxToRenderPerBatch={6}
        windowSize={2}
        ListHeaderComponent={top || null}
        ListEmptyComponent={empty}
        ListFooterComponent={hasSavings ? SavingsRateCard : null}
      />
      {doomed && <DeleteAccountSheet account={doomed} onClose={() => setDoomed(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  empty: { marginVertical: 'auto', paddingBottom: SPACE.lg },
});
