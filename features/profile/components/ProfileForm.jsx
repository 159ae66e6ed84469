// Birth date, income and spending; and after Setup, the applied extra saving too.
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import ActionButton from '../../../shared/components/ActionButton';
import EditHeader from '../../../shared/components/EditHeader';
import EntryField from '../../../shared/components/EntryField';
import FormScroll from '../../../shared/components/FormScroll';
import NoteCard from '../../../shared/components/NoteCard';
import Page from '../../../shared/components/Page';
import { useEntryForm } from '../../../shared/hooks/useEntryForm';
import { amountRule, birthDateRule, spendingRule } from '../../../shared/utils/entryRules';
import { setProfile } from '../../../store/edits';
import { save } from '../../../store/planStore';
import { useFormat, usePlan, useToday } from '../../../store/selectors';
import BirthDateField from './BirthDateField';

const ownSpendingWords = (willFollow, amount, onPress) =>
  willFollow
    ? {
        title: 'Your target will follow this spending',
        text: 'That starts when you save.',
        action: { label: `Keep ${amount} instead`, onPress },
      }
    : {
        title: 'Your target has its own spending',
        text: `It uses retirement spending of ${amount} a year, not the figure above.`,
        action: { label: 'Follow current spending', onPress },
      };

/** Setup passes an `intro`, which takes the header's place. */
export default function ProfileForm({ intro, onSaved }) {
  const { profile, assumptions } = usePlan();
  const today = useToday();
  const format = useFormat();
  const isSetup = Boolean(intro);

  const rules = useMemo(
    () => ({
      birthDate: birthDateRule('Birth date', today),
      annualIncome: amountRule(format, 'Annual take-home income'),
      annualSpending: spendingRule(format, 'Annual spending'),
      ...(!isSetup && { extraMonthlySaving: amountRule(format, 'Extra monthly saving', 0) }),
    }),
    [format, isSetup, today],
  );
  const form = useEntryForm(rules, profile);
  const [willFollow, setWillFollow] = useState(false);

  const editFor = (values) => setProfile(values, willFollow ? { retirementSpending: null } : {});
  const submit = () => form.submit((values) => save(editFor(values)), onSaved);
  const withMonthly = (text) => (amount) =>
    amount ? `${text} · ${format.wholeMoney(amount / 12)} a month` : text;

  return (
    <Page footer={<ActionButton label="Save" onPress={submit} />}>
      {!isSetup && <EditHeader title="Profile" hasEdits={() => willFollow || form.hasEdits()} />}
      <FormScroll>
        {intro}
        <BirthDateField form={form} today={today} />
        <EntryField
          form={form}
          name="annualIncome"
          next="annualSpending"
          help={withMonthly('After tax')}
        />
        <EntryField
          form={form}
          name="annualSpending"
          next={isSetup ? undefined : 'extraMonthlySaving'}
          help={withMonthly('All that you spend in a year')}
        />
        {assumptions.retirementSpending !== null && (
          <NoteCard
            icon={Target}
            {...ownSpendingWords(willFollow, format.money(assumptions.retirementSpending), () =>
              setWillFollow(!willFollow),
            )}
          />
        )}
        {!isSetup && (
          <EntryField
            form={form}
            name="extraMonthlySaving"
            help="Applied from the dial, on top of what goes into your accounts"
          />
        )}
      </FormScroll>
    </Page>
  );
}
