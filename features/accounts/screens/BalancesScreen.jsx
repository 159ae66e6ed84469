// The check-in: every balance in one pass, beside what the plan expected, and all that time has brought.
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  aroundMonth,
  expectedBalances,
  isCheckIn,
  isFromBefore,
  presentDayOf,
  reviewOf,
} from '@/engine';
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
import { spendingNote } from '@/shared/utils/countedNotes';
import { answered, inOneEdit, setBalances, setProfile } from '@/store/edits';
import { usePlanStore } from '@/store/planStore';
import { selectSaved, useDraft, useSavedPlan } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import { FigureCards, OneOffCards } from '../review/ReviewCards';
import { oneOffField, useReview } from '../review/useReview';
import { balanceHelp, checkInSentence, gapNote, introOf } from '../services/checkInWords';

// By position, since react-hook-form reads a dot or a bracket in a name as a path.
const fieldName = (index) => `balance${index}`;

/** The plan's accounts in the order that they had on opening, whatever another browser tab does to them. */
function useSteadyAccounts(plan) {
  const [opened] = useState(plan.accounts);
  return useMemo(() => {
    const byId = new Map(plan.accounts.map((account) => [account.id, account]));
    return opened.map((account) => byId.get(account.id) ?? account);
  }, [opened, plan.accounts]);
}

/** What each account should hold, with the one-offs that the user has not put off. */
function useExpected(form, plan, today, oneOffs) {
  const putOff = useWatch({
    control: form.methods.control,
    compute: (values) => Object.keys(values).filter((name) => values[name] === false),
  });
  return useMemo(() => {
    const happened = oneOffs.filter((event) => !putOff.includes(oneOffField(event)));
    return { happened, balances: expectedBalances(plan, today, happened) };
  }, [oneOffs, putOff, plan, today]);
}

/** A far-off field is not mounted, so the form cannot focus it. The list gets there in leaps. */
function useFieldScroll(accounts) {
  const reveal = useFieldReveal();
  const list = reveal.ref;
  const retry = useRef(null);
  useEffect(() => () => clearTimeout(retry.current), []);

  function scrollToField(name) {
    const index = accounts.findIndex((_, at) => fieldName(at) === name);
    if (index >= 0) list.current.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    else if (name.startsWith('oneOff')) list.current.scrollToOffset({ offset: 0, animated: false });
    else list.current.scrollToEnd({ animated: false });
  }

  function onScrollToIndexFailed({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retry.current = setTimeout(() => scrollToField(fieldName(index)), 100);
  }

  return { scrollToField, listProps: { ...reveal, onScrollToIndexFailed } };
}

export default function BalancesScreen() {
  const { plan, today: realToday, format } = useSavedPlan();
  const today = presentDayOf(plan, realToday);
  const accounts = useSteadyAccounts(plan);
  const plans = usePlanStore((state) => state.plans);
  const hasCheckedIn = usePlanStore(({ history }) =>
    isCheckIn(aroundMonth(history, today).own ?? {}),
  );
  const leave = useLeave();
  const review = useReview(
    useMemo(() => reviewOf(plan, plan, today, { hasBalances: true, plans }), [plan, plans, today]),
  );
  const hasSpendingField = !review.figures.some(({ key }) => key === 'annualSpending');
  const { annualSpending } = plan.profile;

  const [rules, saved] = useMemo(() => {
    const perAccount = (pick) =>
      Object.fromEntries(accounts.map((account, index) => [fieldName(index), pick(account)]));
    return [
      {
        ...review.oneOffRules,
        ...perAccount(({ name }) => accountAmountRule(format, name)),
        ...(hasSpendingField && { annualSpending: spendingRule(format, 'Annual spending') }),
        ...review.figureRules,
      },
      { ...review.saved, ...perAccount(({ balance }) => balance), annualSpending },
    ];
  }, [accounts, annualSpending, format, hasSpendingField, review]);
  const form = useEntryForm(rules, saved);
  const expected = useExpected(form, plan, today, review.oneOffs);

  /** The ids of the accounts whose balance the user has said is unchanged. */
  const [confirmed, setConfirmed] = useState([]);
  const confirm = (id, isOn) =>
    setConfirmed((ids) => (isOn ? [...ids, id] : ids.filter((one) => one !== id)));

  function editFor(values) {
    const all = accounts.map(({ id }, index) => [id, values[fieldName(index)]]);
    const touched = all.filter(
      ([id, value], index) => value !== accounts[index].balance || confirmed.includes(id),
    );
    const balances = setBalances(new Map(touched));
    const edit = hasSpendingField
      ? inOneEdit(balances, setProfile({ annualSpending: values.annualSpending }))
      : balances;
    return answered(edit, review.answersOf(values));
  }

  // Above the tabs, so that it hides neither the new date nor the total. Large text needs the whole height.
  const aboveTabs = { bottom: useBarLift() + BOTTOM_BAR_HEIGHT + SPACE.sm };
  const position = useLook().isCramped ? 'top' : aboveTabs;

  // `plan` is still that of the render in which Save was pressed.
  function tellAndLeave() {
    const state = usePlanStore.getState();
    const hasNewSpending = hasSpendingField && state.plan.profile.annualSpending !== annualSpending;
    const checkIn = {
      projection: selectSaved(state),
      history: state.history,
      today,
      hasNewSpending,
    };
    if (hasEntered()) tellNews('Balances saved', checkInSentence(checkIn, format), position);
    else if (accounts.some(isOld))
      tellNews('Saved, with no new balance', 'Your plan goes on estimating them.', position);
    leave();
  }

  const { scrollToField, listProps } = useFieldScroll(accounts);
  const isOld = isFromBefore(today);
  const hasEdits = () => confirmed.length > 0 || !review.keepsUp || form.hasEdits();
  const hasEntered = () =>
    confirmed.length > 0 ||
    accounts.some((_, at) => form.methods.getValues(fieldName(at)) !== form.written[fieldName(at)]);
  const lastField = hasSpendingField ? 'annualSpending' : undefined;

  return (
    <Page
      footer={
        <SaveFooter
          form={form}
          draft={useDraft(editFor)}
          noteOn={(preview) => gapNote(preview, format)}
          onSaved={tellAndLeave}
          onRefused={scrollToField}
        />
      }
    >
      <EditHeader title="Update balances" hasEdits={hasEdits} />
      <FlatList
        testID="balances"
        {...useScrollProps({ gap: SPACE.md })}
        {...listProps}
        data={accounts}
        keyExtractor={({ id }) => id}
        // On Android, a clipped input loses its focus and the keyboard closes.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={styles.stack}>
            <OneOffCards form={form} review={review} />
            <HelpText testID="check-in-intro">
              {introOf(accounts, accounts.some(isOld) && expected, format)}
            </HelpText>
          </View>
        }
        renderItem={({ item, index }) => (
          <BalanceField
            form={form}
            name={fieldName(index)}
            next={index + 1 < accounts.length ? fieldName(index + 1) : lastField}
            help={balanceHelp(item, isOld(item) && expected, format)}
            isConfirmed={confirmed.includes(item.id)}
            onConfirm={(isOld(item) || !hasCheckedIn) && ((isOn) => confirm(item.id, isOn))}
          />
        )}
        ListFooterComponent={
          <View style={styles.stack}>
            {hasSpendingField && (
              <EntryField
                form={form}
                name="annualSpending"
                help={['Is this still what a year costs you?', spendingNote(plan, today)]
                  .filter(Boolean)
                  .join(' ')}
              />
            )}
            <FigureCards form={form} review={review} />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
