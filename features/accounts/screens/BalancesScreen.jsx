// The monthly check-in: every balance in one pass, beside what the plan expected, and spending.
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { balanceDayOf, expectedBalance, expectedTotal, leverOf, spendingRaise } from '@/engine';
import Page from '@/shared/components/layout/Page';
import { useBarLift, useScrollProps } from '@/shared/components/layout/useScrollProps';
import HelpText from '@/shared/components/text/HelpText';
import { BOTTOM_BAR_HEIGHT, SPACE } from '@/shared/constants/theme';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import { accountAmountRule, spendingRule } from '@/shared/forms/rules/entryRules';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useFieldReveal } from '@/shared/forms/useFieldReveal';
import { useLeave } from '@/shared/hooks/useLeave';
import { useLook } from '@/shared/hooks/useLook';
import { tellNews } from '@/shared/services/messages';
import { paymentsNote } from '@/shared/utils/paymentsNote';
import { shortDay } from '@/shared/utils/timeFormat';
import { setBalances } from '@/store/edits';
import { usePlanStore } from '@/store/planStore';
import { selectSaved, useDraft, useFormat, usePlan, useToday } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import SpendingOffer from '../components/SpendingOffer';
import { TYPE_LOOKS } from '../services/accountTypes';
import { checkInSentence, introOf } from '../services/checkInWords';

// By position, since react-hook-form reads a dot or a bracket in a name as a path.
const fieldName = (index) => `balance${index}`;

export default function BalancesScreen() {
  const plan = usePlan();
  const { annualSpending } = plan.profile;
  const { retirementSpending } = plan.assumptions;
  const hasRetirementSpending = retirementSpending !== null;
  // The fields keep their order, whatever another browser tab does to the accounts.
  const [opened] = useState(plan.accounts);
  const accounts = useMemo(() => {
    const byId = new Map(plan.accounts.map((account) => [account.id, account]));
    return opened.map((account) => byId.get(account.id) ?? account);
  }, [opened, plan.accounts]);
  const leave = useLeave();
  const format = useFormat();
  const today = useToday();
  const expected = useMemo(() => expectedTotal(plan, today), [plan, today]);
  const raise = useMemo(() => spendingRaise(plan, today), [plan, today]);
  const [confirmsSpending, setConfirmsSpending] = useState(false);

  const [rules, saved] = useMemo(() => {
    const perAccount = (pick) =>
      Object.fromEntries(accounts.map((account, index) => [fieldName(index), pick(account)]));
    return [
      {
        ...perAccount(({ name }) => accountAmountRule(format, name)),
        annualSpending: spendingRule(format, 'Annual spending'),
        ...(retirementSpending !== null && {
          retirementSpending: spendingRule(format, 'Retirement spending'),
        }),
      },
      { ...perAccount(({ balance }) => balance), annualSpending, retirementSpending },
    ];
  }, [accounts, annualSpending, format, retirementSpending]);
  const form = useEntryForm(rules, saved);

  const editFor = (values) =>
    setBalances(
      new Map(accounts.map(({ id }, index) => [id, values[fieldName(index)]])),
      values.annualSpending,
      { retirementSpending: values.retirementSpending, confirmsSpending },
    );

  // Above the tabs, so that it hides neither the new date nor the total. Large text needs the whole height.
  const aboveTabs = { bottom: useBarLift() + BOTTOM_BAR_HEIGHT + SPACE.sm };
  const position = useLook().isCramped ? 'top' : aboveTabs;

  // `plan` and `expected` are still those of the render in which Save was pressed.
  function tellAndLeave() {
    const state = usePlanStore.getState();
    const { history, today } = state;
    const hasNewSpending = leverOf(state.plan, 'spending') !== leverOf(plan, 'spending');
    const checkIn = { projection: selectSaved(state), history, today, expected, hasNewSpending };
    if (accounts.length > 0) tellNews('Balances saved', checkInSentence(checkIn, format), position);
    leave();
  }

  const reveal = useFieldReveal();
  const list = reveal.ref;
  const retry = useRef(null);
  useEffect(() => () => clearTimeout(retry.current), []);

  // A far-off field is not mounted, so the form cannot focus it. The list gets there in leaps.
  function scrollToField(name) {
    const index = accounts.findIndex((_, at) => fieldName(at) === name);
    if (index < 0) list.current.scrollToEnd({ animated: false });
    else list.current.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }

  function helpFor(account) {
    const last = `${TYPE_LOOKS[account.type].label} · ${format.money(account.balance)} on ${shortDay(balanceDayOf(account))}`;
    const amount = expectedBalance(plan, account, today);
    return amount === null ? last : `Expected by now: ${format.wholeMoney(amount)}\n${last}`;
  }

  const review = 'Prices rise too. Is this still what a year costs you?';
  const spendingHelp = [review, paymentsNote(plan, today)].filter(Boolean).join(' ');

  return (
    <Page
      footer={
        <SaveFooter
          form={form}
          draft={useDraft(editFor)}
          onSaved={tellAndLeave}
          onRefused={scrollToField}
        />
      }
    >
      <EditHeader title="Update balances" hasEdits={() => confirmsSpending || form.hasEdits()} />
      <FlatList
        testID="balances"
        {...useScrollProps({ gap: SPACE.md })}
        {...reveal}
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
          retry.current = setTimeout(() => scrollToField(fieldName(index)), 100);
        }}
        data={accounts}
        keyExtractor={({ id }) => id}
        // On Android, a clipped input loses its focus and the keyboard closes.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={styles.stack}>
            {raise && (
              <SpendingOffer
                {...{ form, raise }}
                isKept={confirmsSpending}
                onKeep={setConfirmsSpending}
              />
            )}
            <HelpText testID="check-in-intro">{introOf(expected, format)}</HelpText>
          </View>
        }
        renderItem={({ item, index }) => (
          <BalanceField
            form={form}
            name={fieldName(index)}
            next={index + 1 < accounts.length ? fieldName(index + 1) : 'annualSpending'}
            help={helpFor(item)}
          />
        )}
        ListFooterComponent={
          <View style={styles.stack}>
            <EntryField
              form={form}
              name="annualSpending"
              next={hasRetirementSpending ? 'retirementSpending' : undefined}
              help={spendingHelp}
            />
            {hasRetirementSpending && (
              <EntryField
                form={form}
                name="retirementSpending"
                help="Your target uses this one, so keep it at today's prices too."
              />
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
