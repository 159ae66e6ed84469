// Adds an earlier month's total, or corrects one. The route's `day` is null for a month still to be named.
import Replace from 'lucide-react-native/icons/replace';
import { useMemo, useState } from 'react';
import {
  aroundMonth,
  compareTotals,
  dayOfMonthIndex,
  isCheckIn,
  MAX_ENTRIES,
  monthsBetween,
  finish,
} from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import FormScroll from '@/shared/forms/FormScroll';
import { amountRule } from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { tellProblem, tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { longMonth } from '@/shared/utils/timeFormat';
import { putTotals } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { useFormat, useToday } from '@/store/selectors';
import { possibleOrders } from './dateCells';
import { limitText } from './importWords';

function monthRule(today) {
  const example = longMonth(dayOfMonthIndex(today, -1));
  const write = (day) => (day ? longMonth(day) : '');
  function read(text) {
    const [day, other] = finish(possibleOrders([text], today)).map(({ days }) => days[0]);
    if (!day) return { error: `Enter a month and its year, such as ${example}` };
    if (other)
      return {
        error: `That could mean ${longMonth(day)} or ${longMonth(other)}. Type the month's name`,
      };
    return monthsBetween(day, today) > 0
      ? { value: day }
      : { error: `Enter ${example} or earlier. Update your balances for this month` };
  }
  return { label: 'Month', read, write, show: write, example };
}

const askToReplace = ({ day, total, was }, format) =>
  ask({
    icon: Replace,
    tone: 'caution',
    title: `Replace ${longMonth(day)}?`,
    text: `Its total of ${format.money(was.total)} becomes ${format.money(total)}.${isCheckIn(was) ? ' That check-in is left with a total only, and is no longer compared with your plan.' : ''}`,
    confirmLabel: 'Replace',
  });

export default function MonthEditScreen({ route }) {
  const { day } = route.params;
  const format = useFormat();
  const today = useToday();
  const leave = useLeave();
  const [opened] = useState(
    () => (day && aroundMonth(usePlanStore.getState().history, day).own) ?? {},
  );
  const rules = useMemo(
    () => ({ ...(!day && { day: monthRule(today) }), total: amountRule(format, 'Total') }),
    [day, format, today],
  );
  const form = useEntryForm(rules, opened);

  async function saveMonth(values) {
    const { history } = usePlanStore.getState();
    const month = { day, ...values };
    const { added, different } = compareTotals(history, [month], today);
    if (history.length + added.length > MAX_ENTRIES) {
      tellProblem('Not saved', `${limitText(format)} Delete one first.`);
      return false;
    }
    // A month that was opened from its row shows the total that it replaces.
    if (!day && different.length > 0 && !(await askToReplace(different[0], format))) return false;
    const isSaved = await save(putTotals([month], { replaces: different.length > 0 }));
    if (isSaved) tellSuccess(`${longMonth(month.day)} is saved`);
    return isSaved;
  }

  return (
    <Page footer={<ActionButton label="Save" onPress={() => form.submit(saveMonth, leave)} />}>
      <EditHeader title={day ? longMonth(day) : 'An earlier month'} hasEdits={form.hasEdits} />
      <FormScroll>
        {!day && <EntryField form={form} name="day" next="total" placeholder={rules.day.example} />}
        <EntryField
          form={form}
          name="total"
          help="What all your accounts held then. It joins your chart, and leaves your plan as it is."
        />
      </FormScroll>
    </Page>
  );
}
