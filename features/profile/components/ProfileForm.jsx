// The Profile screen, and Setup's form: birth date, income and spending, and after Setup, the rest.
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import { birthDateLimit, completedYears, shiftMonths } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import NoteCard from '@/shared/components/cards/NoteCard';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import FormScroll from '@/shared/forms/FormScroll';
import {
  amountRule,
  birthDateRule,
  optionalRule,
  spendingRule,
} from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { extraSavingNote, spendingNote } from '@/shared/utils/countedNotes';
import { setProfile } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, usePlan, useToday } from '@/store/selectors';
import DayField from './DayField';

const STARTING_AGE = 30;

function partnerHelp(day, { profile, accounts, events }, today) {
  if (day) return `They are ${completedYears(day, today)}. Locks and events can go by their age`;
  const hasTheirs = [...accounts, ...events].some(({ isPartners }) => isPartners);
  return profile.partnerBirthDate && hasTheirs
    ? 'When you save, their ages on locks and events become yours, so every date stays'
    : 'Optional. If you plan together, locks and events can go by their age';
}

const ownSpendingWords = (willFollow, amount, onPress) =>
  willFollow
    ? {
        title: 'Your target will use the spending above',
        text: 'That starts when you save.',
        action: { label: `Keep ${amount} instead`, onPress },
      }
    : {
        title: 'Your target uses a different figure',
        text: `It uses retirement spending of ${amount} a year, not the figure above.`,
        action: { label: 'Follow current spending', onPress },
      };

/** Setup passes an `intro` in place of the title, and `onLeave` for its way back. */
export default function ProfileForm({ intro, onLeave }) {
  const plan = usePlan();
  const { profile, assumptions } = plan;
  const today = useToday();
  const format = useFormat();
  const leave = useLeave();
  const isSetup = Boolean(intro);

  const rules = useMemo(
    () => ({
      birthDate: birthDateRule('Birth date', today),
      annualIncome: amountRule(format, 'Annual take-home income'),
      annualSpending: spendingRule(format, 'Annual spending'),
      ...(!isSetup && {
        extraMonthlySaving: amountRule(format, 'Extra monthly saving', 0),
        partnerBirthDate: optionalRule(birthDateRule("Partner's birth date", today)),
      }),
    }),
    [format, isSetup, today],
  );
  const form = useEntryForm(rules, profile);
  const [willFollow, setWillFollow] = useState(false);

  const editFor = (values) => setProfile(values, willFollow ? { retirementSpending: null } : {});
  const submit = () => form.submit((values) => save(editFor(values)), isSetup ? undefined : leave);
  const withMonthly = (text) => (amount) =>
    amount ? `${text} · ${format.wholeMoney(amount / 12)} a month` : text;

  return (
    <Page footer={<ActionButton label="Save" onPress={submit} />}>
      <EditHeader
        title={isSetup ? null : 'Profile'}
        hasEdits={() => willFollow || form.hasEdits()}
        onLeave={onLeave}
      />
      <FormScroll>
        {intro}
        <DayField
          form={form}
          name="birthDate"
          limit={birthDateLimit(today)}
          start={shiftMonths(today, -12 * STARTING_AGE)}
          help={(day) =>
            day
              ? `You are ${completedYears(day, today)}`
              : 'So you can see how old you will be at each milestone'
          }
        />
        <EntryField
          form={form}
          name="annualIncome"
          next="annualSpending"
          help={(amount) =>
            `${withMonthly('After tax')(amount)}\nIt shows how much you could save, and doesn't move your date.`
          }
        />
        <EntryField
          form={form}
          name="annualSpending"
          next={isSetup ? undefined : 'extraMonthlySaving'}
          help={(amount) =>
            [withMonthly('Everything you spend in a year')(amount), spendingNote(plan, today)]
              .filter(Boolean)
              .join('\n')
          }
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
            help={[
              'What you save on top of your accounts. The dial sets this too',
              extraSavingNote(plan, today),
            ]
              .filter(Boolean)
              .join('\n')}
          />
        )}
        {!isSetup && (
          <DayField
            form={form}
            name="partnerBirthDate"
            limit={birthDateLimit(today)}
            start={profile.birthDate}
            clearLabel="Remove partner"
            help={(day) => partnerHelp(day, plan, today)}
          />
        )}
      </FormScroll>
    </Page>
  );
}
