// The question that an account's type raises, and then all the rest under "More".
import { useWatch } from 'react-hook-form';
import { leverOf } from '@/engine';
import MoreCard from '@/shared/components/cards/MoreCard';
import EntryField from '@/shared/forms/fields/EntryField';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import { useSavedPlan } from '@/store/selectors';
import { asksLock } from '../services/accountForm';
import LockFields from './LockFields';
import QuestionField from '@/shared/forms/fields/QuestionField';

const GROWTH_OPTIONS = [
  { value: 'invested', label: 'Invested', help: 'It earns the annual return in Assumptions.' },
  {
    value: 'cash',
    label: 'Keeps pace with inflation',
    help: 'It holds its value, and earns nothing more.',
  },
  { value: 'own', label: 'Its own rate', help: 'It earns a steady rate, whatever markets do.' },
];

const taxHelp = (taxPct, { percent }) =>
  taxPct > 0
    ? `The part of a withdrawal that your ${percent(taxPct)} tax falls on.`
    : 'It counts once you set a tax rate in Assumptions.';

export default function TypeFields({ form, showsMore, onShowMore }) {
  const { plan, format } = useSavedPlan();
  const texts = useWatch({ control: form.methods.control });
  if (!texts.type) return null;

  const { rules } = form;
  const isWorking = !plan.profile.stoppedOn;
  const [isLockAsked, isLimitAsked] = [asksLock(texts), texts.type === 'cash'];
  const lock = <LockFields form={form} texts={texts} />;
  const limit = rules.keepUpTo.isAsked(texts) && (
    <EntryField
      form={form}
      name="keepUpTo"
      placeholder="No limit"
      help={`Your plan invests anything above this${texts.isLocked ? ', once it opens' : ''}.`}
    />
  );
  const topics = [!isLockAsked && 'Lock', 'Growth', 'Tax', isWorking && 'How it is paid'];

  return (
    <>
      {isLockAsked && lock}
      {isLimitAsked && limit}
      <MoreCard
        summary={topics.filter(Boolean).join(' · ')}
        isOpen={showsMore}
        onPress={() => onShowMore(!showsMore)}
      />
      {showsMore && (
        <>
          {!isLockAsked && lock}
          <QuestionField
            form={form}
            name="growth"
            columns={3}
            options={GROWTH_OPTIONS}
            help={GROWTH_OPTIONS.find(({ value }) => value === texts.growth).help}
          />
          {rules.returnPct.isAsked(texts) && (
            <EntryField form={form} name="returnPct" unit="%" help="Before inflation." />
          )}
          {!isLimitAsked && limit}
          <EntryField
            form={form}
            name="taxedPct"
            unit="%"
            help={taxHelp(leverOf(plan, 'retirementTaxPct'), format)}
          />
          {isWorking && (
            <SwitchRow
              title={rules.isBeforePay.label}
              help="It changes your savings rate, not your date."
              isOn={texts.isBeforePay}
              onChange={(isOn) => form.methods.setValue('isBeforePay', isOn)}
            />
          )}
        </>
      )}
    </>
  );
}
