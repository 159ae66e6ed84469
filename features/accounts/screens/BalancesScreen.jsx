// Every balance in one pass, and annual spending for review.
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { balanceDayOf } from '@/engine/finances';
import Page from '@/shared/components/layout/Page';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import { amountRule, spendingRule } from '@/shared/forms/rules/entryRules';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useFieldReveal } from '@/shared/forms/useFieldReveal';
import { useLeave } from '@/shared/hooks/useLeave';
import { shortDay } from '@/shared/utils/timeFormat';
import { setBalances } from '@/store/edits';
import { usePaymentsNote } from '@/store/payments';
import { useFormat, usePlan } from '@/store/selectors';
import { useDraftResult } from '@/store/useDraftResult';
import BalanceField from '../components/BalanceField';
import { TYPE_LOOKS } from '../services/accountTypes';

// By position, since react-hook-form reads a dot or a bracket in a name as a path.
const fieldName = (index) => `balance${index}`;

export default function BalancesScreen() {
  const plan = usePlan();
  const { profile, assumptions } = plan;
  // The fields keep their order, whatever another browser tab does to the accounts.
  const [opened] = useState(plan.accounts);
  const accounts = useMemo(() => {
    const byId = new Map(plan.accounts.map((account) => [account.id, account]));
    return opened.map((account) => byId.get(account.id) ?? account);
  }, [opened, plan.accounts]);
  const leave = useLeave();
  const format = useFormat();

  const [rules, saved] = useMemo(() => {
    const perAccount = (pick) =>
      Object.fromEntries(accounts.map((account, index) => [fieldName(index), pick(account)]));
    return [
      {
        ...perAccount(({ name }) => amountRule(format, name)),
        annualSpending: spendingRule(format, 'Annual spending'),
      },
      { ...perAccount(({ balance }) => balance), annualSpending: profile.annualSpending },
    ];
  }, [accounts, format, profile]);
  const form = useEntryForm(rules, saved);

  const editFor = (values) =>
    setBalances(
      new Map(accounts.map(({ id }, index) => [id, values[fieldName(index)]])),
      values.annualSpending,
    );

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

  const review =
    assumptions.retirementSpending === null
      ? 'Prices rise too. Is this still what a year costs you?'
      : `Prices rise too. Your target uses retirement spending of ${format.money(assumptions.retirementSpending)}, set in Assumptions.`;
  const spendingHelp = [review, usePaymentsNote()].filter(Boolean).join(' ');

  return (
    <Page
      footer={
        <SaveFooter
          form={form}
          {...useDraftResult(editFor)}
          onSaved={leave}
          onRefused={scrollToField}
        />
      }
    >
      <EditHeader title="Update balances" hasEdits={form.hasEdits} />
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
          <AppText variant="small" tone="muted">
            Change the ones that have moved. Saving dates them all today.
          </AppText>
        }
        renderItem={({ item, index }) => (
          <BalanceField
            form={form}
            name={fieldName(index)}
            next={index + 1 < accounts.length ? fieldName(index + 1) : 'annualSpending'}
            help={`${TYPE_LOOKS[item.type].label} · ${format.money(item.balance)} on ${shortDay(balanceDayOf(item))}`}
          />
        )}
        ListFooterComponent={<EntryField form={form} name="annualSpending" help={spendingHelp} />}
      />
    </Page>
  );
}
