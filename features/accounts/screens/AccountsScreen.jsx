// The total, and the list of accounts.
import { useNavigationState } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { MAX_ACCOUNTS, staleTest } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import BalancesRequest from '@/shared/components/cards/BalancesRequest';
import LinkCard from '@/shared/components/cards/LinkCard';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import RowList from '@/shared/components/layout/RowList';
import Stack from '@/shared/components/layout/Stack';
import { tellProblem } from '@/shared/services/messages';
import { planStore, usePlanStore } from '@/store/planStore';
import {
  selectBalancesReason,
  selectNeedsAccount,
  useHasPreview,
  usePlan,
  useToday,
} from '@/store/selectors';
import AccountRow from '../components/AccountRow';
import ExtraSavingRow from '../components/ExtraSavingRow';
import SavingsRateCard from '../components/SavingsRateCard';
import TotalCard from '../components/TotalCard';

// Few rows are drawn at first, so that a long list opens as fast as a short one. Then many are kept,
// so that a fling never outruns them.
const SCREENS_DRAWN = { atFirst: 2, scrolled: 21 };

/** True from the saving of a first account until the Dashboard is next shown. */
function useIsDateUnseen() {
  // From the real store, since that account can be added while this screen is hidden.
  const hasAccounts = useStore(planStore, ({ plan }) => plan.accounts.length > 0);
  const isOnDashboard = useNavigationState(
    ({ routes, index }) => routes[index].name === 'Dashboard',
  );
  const [isUnseen, setUnseen] = useState(!hasAccounts);
  const next = !hasAccounts || (isUnseen && !isOnDashboard);
  if (next !== isUnseen) setUnseen(next);
  return hasAccounts && next;
}

export default function AccountsScreen({ navigation }) {
  const { accounts, profile } = usePlan();
  const isWorking = !profile.stoppedOn;
  const hasTotal = !usePlanStore(selectNeedsAccount);
  const balancesReason = usePlanStore(selectBalancesReason);
  const isStale = staleTest(useToday());
  const [hasScrolled, setScrolled] = useState(false);
  const isDateUnseen = useIsDateUnseen();

  const swiped = useRef(null);
  const closeOtherRow = useCallback((swipeable) => {
    if (swiped.current !== swipeable) swiped.current?.current?.close();
    swiped.current = swipeable;
  }, []);

  const open = useCallback(({ id }) => navigation.navigate('AccountEdit', { id }), [navigation]);

  function add() {
    if (accounts.length < MAX_ACCOUNTS) open({ id: null });
    else
      tellProblem(
        `${MAX_ACCOUNTS} accounts is the limit`,
        'Combine or delete some to add another.',
      );
  }

  const top = hasTotal && (
    <Stack>
      <TotalCard />
      {balancesReason && <BalancesRequest reason={balancesReason} />}
      {isDateUnseen && (
        <ActionButton label={isWorking ? 'See my date' : 'See what I can spend'} to="Dashboard" />
      )}
      {accounts.length > 0 && !balancesReason && (
        <ActionButton kind="secondary" label="Update balances" to="Balances" />
      )}
      {accounts.length > 0 && !isDateUnseen && <LinkCard label="See your progress" to="Progress" />}
      {isWorking && <ExtraSavingRow />}
    </Stack>
  );

  const empty = (
    <Prompt
      icon={Wallet}
      title="Add your first account"
      text="Retirement, health savings, brokerage or cash: they all count towards one total."
      isCentred
    >
      <ActionButton label="Add account" onPress={add} />
    </Prompt>
  );

  return (
    <Page>
      <PageHeader
        title="Accounts"
        omitsPreview={useHasPreview()}
        action={
          accounts.length > 0 && { label: 'Add account', icon: Plus, filled: true, onPress: add }
        }
      />
      <RowList
        testID="accounts"
        rows={accounts}
        renderItem={({ item }) => (
          <AccountRow
            account={item}
            isStale={isStale(item)}
            onOpen={open}
            onSwipe={closeOtherRow}
          />
        )}
        windowSize={hasScrolled ? SCREENS_DRAWN.scrolled : SCREENS_DRAWN.atFirst}
        onScroll={() => setScrolled(true)}
        ListHeaderComponent={top || null}
        ListEmptyComponent={empty}
        ListFooterComponent={hasTotal && isWorking ? SavingsRateCard : null}
      />
    </Page>
  );
}
