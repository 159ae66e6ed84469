// Whether an account is locked. If so: until what age, whose age that is, and any way in before then.
import EntryField from '@/shared/forms/fields/EntryField';
import OwnerField from '@/shared/forms/fields/OwnerField';
import { useSavedPlan } from '@/store/selectors';
import { asksLock } from '../services/accountForm';
import { earlyAccessHelp, lockAgeHelp, usualLockHelp } from '../services/lockWords';
import QuestionField from '@/shared/forms/fields/QuestionField';

const OPTIONS = [
  { value: false, label: 'Any time' },
  { value: true, label: 'From an age' },
];

export default function LockFields({ form, texts }) {
  const { plan, today, format } = useSavedPlan();
  const { values } = form.readAll(texts);

  return (
    <>
      <QuestionField
        form={form}
        name="isLocked"
        columns={2}
        options={OPTIONS}
        whenEmpty={asksLock(texts) ? null : false}
        help={asksLock(texts) && usualLockHelp(texts, format)}
      />
      {texts.isLocked && (
        <>
          <EntryField
            form={form}
            name="lockedUntilAge"
            help={lockAgeHelp(values, plan.profile, today)}
          />
          {form.rules.isPartners && <OwnerField form={form} />}
          <EntryField
            form={form}
            name="opensYearsAfterStop"
            placeholder="No early access"
            help={earlyAccessHelp(values, plan.profile, format)}
          />
        </>
      )}
      {form.rules.paidIn.isAsked(texts) && (
        <EntryField
          form={form}
          name="paidIn"
          placeholder="Optional"
          help="Only if you may take out early what you paid in."
        />
      )}
    </>
  );
}
