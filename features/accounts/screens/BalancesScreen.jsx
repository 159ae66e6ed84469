// The check-in: every balance in one pass, beside what the plan expected, and all that time has brought.
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  aroundMonth,
  holdsOtherSavings,
  currentSpendingOf,
  isCheckIn,
  isFromBefore,
  OTHER,
  presentDayOf,
  reviewOf,
  spendingFieldOf,
} from '@/engine';
import Page from '@/shared/components/layout/Page';
import { useBarLift, useScrollProps } from '@/shared/components/layout/useScrollProps';
import HelpText from '@/shared/components/text/HelpText';
import { BOTTOM_BAR_HEIGHT, SPACE } from '@/shared/constants/theme';
import { sentences } from '@/shared/constants/wording';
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
import { answered, inOneEdit, setBalances, setSpending } from '@/store/edits';
import { usePlanStore } from '@/store/planStore';
import { selectSavedPreview, useDraft, useSavedPlan } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import { OneOffCards, PricesCard } from '../review/ReviewCards';
import { useExpected } from '../review/useExpected';
import { useReview } from '../review/useReview';
import {
  balanceHelp,
  checkInSentence,
  introOf,
  OTHER_ROW,
  standingNote,
} from '../services/checkInWords';

// By position, since react-hook-form reads a dot or a bracket in a name as a path.
const fieldName = (index) => `balance${index}`;

/** The plan's accounts in the order that they had on opening, whatever another browser tab does to them; and other savings. */
function useSteadyAccounts(plan) {
  const [opened] = useState(
    holdsOtherSavings(plan) ? [...plan.accounts, OTHER_ROW] : plan.accounts,
  );
  return useMemo(() => {
    const byId = new Map(plan.accounts.map((account) => [account.id, account]));
    return opened.map((account) => byId.get(account.id) ?? account);
  }, [opened, plan.accounts]);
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
  const { plan, projection, today: realToday, format } = useSavedPlan();
  const today = presentDayOf(plan, realToday);
  const accounts = useSteadyAccounts(plan);
  const plans = usePlanStore((state) => state.plans);
  const hasCheckedIn = usePlanStore(({ history }) =>
    isCheckIn(aroundMonth(history, today).own ?? {}),
  );
  const [otherId] = useState(randomUUID);
  const leave = useLeave();
  const review = useReview(useMemo(() => reviewOf(plan, plans, today), [plan, plans, today]));
  const hasSpendingField = !review.figures.some(({ key }) => key === spendingFieldOf(plan));
  const annualSpending = currentSpendingOf(plan);

  const [rules, saved] = useMemo(() => {
    const perAccount = (pick) =>
      Object.fromEntries(accounts.map((account, index) => [fieldName(index), pick(account)]));
    return [
      {
        ...review.oneOffRules,
        ...perAccount(({ id, name }) =>
          accountAmountRule(format, name, id === OTHER ? null : undefined),
        ),
        ...(hasSpendingField && { annualSpending: spendingRule(format, 'Annual spending') }),
        ...review.figureRules,
      },
      { ...review.saved, ...perAccount(({ balance }) => balance), annualSpending },
    ];
  }, [accounts, annualSpending, format, hasSpendingField, review]);
  const form = useEntryForm(rules, saved);
  const expected = useExpected(form, review.oneOffs);

  /** The ids of the accounts whose balance the user has said is unchanged. */
  const [confirmed, setConfirmed] = useState([]);
  const confirm = (id, isOn) =>
    setConfirmed((ids) => (isOn ? [...ids, id] : ids.filter((one) => one !== id)));

  function editFor(values) {
    const all = accounts.map(({ id }, index) => [id, values[fieldName(index)]]);
    const touched = all.filter(
      ([id, value], index) => value !== accounts[index].balance || confirmed.includes(id),
    );
    const balances = setBalances(new Map(touched), otherId);
    const edit = hasSpendingField
      ? inOneEdit(balances, setSpending(values.annualSpending))
      : balances;
    return answered(edit, review.answersOf(values));
  }

  // Above the tabs, so that it hides neither the new date nor the total. Large text needs the whole height.
  const aboveTabs = { bottom: useBarLift() + BOTTOM_BAR_HEIGHT + SPACE.sm };
  const position = useLook().isCramped ? 'top' : aboveTabs;

  // `projection` is still that of the render in which Save was pressed.
  function tellAndLeave() {
    const saved = selectSavedPreview(usePlanStore.getState());
    if (hasEntered())
      tellNews('Balances saved', checkInSentence(projection, saved, format), position);
    else if (accounts.some(isOld))
      tellNews('Saved, with no new balance', 'Your plan goes on estimating them.', position);
    leave();
  }

  const { scrollToField, listProps } = useFieldScroll(accounts);
  const isOld = (row) => row.id === OTHER || isFromBefore(today)(row);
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
          noteOn={(preview) => standingNote(preview, format)}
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
              {introOf(
                accounts,
                accounts.some(isOld) && expected,
                review.neededIds.length > 0,
                format,
              )}
            </HelpText>
          </View>
        }
        renderItem={({ item, index }) => (
          <BalanceField
            form={form}
            name={fieldName(index)}
            next={index + 1 < accounts.length ? fieldName(index + 1) : lastField}
            help={balanceHelp(
              item,
              isOld(item) && (accounts.length > 1 ? { ...expected, happened: [] } : expected),
              format,
            )}
            isConfirmed={confirmed.includes(item.id)}
            onConfirm={
              item.id !== OTHER &&
              (isOld(item) || !hasCheckedIn) &&
              ((isOn) => confirm(item.id, isOn))
            }
          />
        )}
        ListFooterComponent={
          <View style={styles.stack}>
            {hasSpendingField && (
              <EntryField
                form={form}
                name="annualSpending"
                help={sentences('Is this still what a year costs you?', spendingNote(plan, today))}
              />
            )}
            <PricesCard form={form} review={review} />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
