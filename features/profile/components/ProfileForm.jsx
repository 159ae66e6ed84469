// The Profile screen, and Setup's form: birth date, income and spending, and after Setup, the rest.
import Target from 'lucide-react-native/icons/target';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { birthDateLimit, completedYears, LIMITS, shiftMonths } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import NoteCard from '@/shared/components/cards/NoteCard';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import FormScroll from '@/shared/forms/FormScroll';
import {
  amountRule,
  birthDateRule,
  choiceRule,
  dayRule,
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
const LIKELY_STOPPED_AGE = 55;

/** Someone who has stopped is not asked about pay or saving. What they entered stays stored. */
const whileWorking = (rule) => ({ ...rule, isAsked: ({ hasStopped }) => !hasStopped });

/** Setup stays three fields for everyone else. */
const mayHaveStopped = ({ birthDate, annualIncome, annualSpending }, today) =>
  annualIncome < annualSpending ||
  Boolean(birthDate && completedYears(birthDate, today) >= LIKELY_STOPPED_AGE);

const stopLimit = (birthDate, today) => ({
  min: shiftMonths(birthDate, 12 * LIMITS.age.min),
  max: today,
});

function partnerHelp(day, { profile, accounts, events }, today) {
  if (day) return `They are ${completedYears(day, today)}. Locks and events can go by their age`;
  const hasTheirs = [...accounts, ...events].some(({ isPartners }) => isPartners);
  return profile.partnerBirthDate && hasTheirs
    ? 'When you save, their ages on locks and events become yours, so each keeps its month'
    : 'Optional. Locks and events can go by their age, and the money must last until you are both 100';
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
  const hasOwnSpending = assumptions.retirementSpending !== null;

  const rules = useMemo(
    () => ({
      birthDate: birthDateRule('Birth date', today),
      hasStopped: choiceRule('I have stopped working'),
      ...(!isSetup && {
        stoppedOn: {
          ...dayRule('Day you stopped', stopLimit(profile.birthDate, today)),
          isAsked: ({ hasStopped }) => hasStopped,
        },
      }),
      annualIncome: whileWorking(amountRule(format, 'Annual take-home income')),
      // Someone who has stopped sees one spending, as the engine's `spendingFieldOf` picks it.
      annualSpending: {
        ...spendingRule(format, 'Annual spending'),
        isAsked: ({ hasStopped }) => !(hasStopped && hasOwnSpending),
      },
      retirementSpending: {
        ...spendingRule(format, 'Annual spending'),
        isAsked: ({ hasStopped }) => hasStopped && hasOwnSpending,
      },
      ...(!isSetup && {
        extraMonthlySaving: whileWorking(amountRule(format, 'Extra monthly saving', 0)),
        partnerBirthDate: optionalRule(birthDateRule("Partner's birth date", today)),
      }),
    }),
    [format, hasOwnSpending, isSetup, profile.birthDate, today],
  );
  const shown = useMemo(
    () => ({
      ...profile,
      retirementSpending: assumptions.retirementSpending,
      hasStopped: Boolean(profile.stoppedOn),
      stoppedOn: profile.stoppedOn ?? today,
    }),
    [assumptions, profile, today],
  );
  const form = useEntryForm(rules, shown);
  const texts = useWatch({ control: form.methods.control });
  const { hasStopped } = texts;
  const spendingField = hasStopped && hasOwnSpending ? 'retirementSpending' : 'annualSpending';
  const isSaving = !isSetup && !hasStopped;
  const [willFollow, setWillFollow] = useState(false);

  function editFor({ hasStopped: _, stoppedOn = null, retirementSpending, ...values }) {
    if (isSetup && hasStopped) {
      const { value: annualIncome = 0 } = form.read('annualIncome', texts.annualIncome);
      return setProfile({ ...values, annualIncome, stoppedOn: today });
    }
    const own = retirementSpending ?? (willFollow ? null : assumptions.retirementSpending);
    return setProfile(
      { ...values, stoppedOn },
      own === assumptions.retirementSpending ? {} : { retirementSpending: own },
    );
  }
  const submit = () => form.submit((values) => save(editFor(values)), isSetup ? undefined : leave);
  const withMonthly = (text) => (amount) =>
    amount ? `${text} · ${format.wholeMoney(amount / 12)} a month` : text;
  const stoppedSwitch = (
    <SwitchRow
      title={rules.hasStopped.label}
      help={
        isSetup && hasStopped
          ? 'Add any pension or other income later, in Events'
          : 'See what you can spend. Switching back loses nothing'
      }
      isOn={hasStopped}
      onChange={(isOn) => form.methods.setValue('hasStopped', isOn)}
    />
  );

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
        {!isSetup && stoppedSwitch}
        {hasStopped && !isSetup && (
          <DayField
            form={form}
            name="stoppedOn"
            limit={stopLimit(profile.birthDate, today)}
            start={today}
            help={() =>
              'Your plan now draws your spending from your accounts. Add any pension or other income in Events'
            }
          />
        )}
        {!hasStopped && (
          <EntryField
            form={form}
            name="annualIncome"
            next="annualSpending"
            help={(amount) =>
              `${withMonthly('After tax')(amount)}\nIt shows what you could save, and moves no date.`
            }
          />
        )}
        <EntryField
          form={form}
          key={spendingField}
          name={spendingField}
          next={isSaving ? 'extraMonthlySaving' : undefined}
          help={(amount) =>
            [withMonthly('Everything you spend in a year')(amount), spendingNote(plan, today)]
              .filter(Boolean)
              .join('\n')
          }
        />
        {isSetup &&
          (hasStopped || mayHaveStopped(form.readAll(texts).values, today)) &&
          stoppedSwitch}
        {hasOwnSpending && !hasStopped && (
          <NoteCard
            icon={Target}
            {...ownSpendingWords(willFollow, format.money(assumptions.retirementSpending), () =>
              setWillFollow(!willFollow),
            )}
          />
        )}
        {isSaving && (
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
