// The age until which an account is locked. Once it has one: whose age that is, and any early access.
import { useWatch } from 'react-hook-form';
import { LIMITS } from '@/engine';
import EntryField from '@/shared/forms/fields/EntryField';
import OwnerField from '@/shared/forms/fields/OwnerField';
import { choiceRule, exactAgeRule, yearsRule } from '@/shared/forms/rules/entryRules';
import { usePlan, useToday } from '@/store/selectors';
import { earlyAccessHelp, lockAgeHelp } from '../services/lockWords';

const hasLock = ({ lockedUntilAge }) => lockedUntilAge.trim() !== '';

export const lockRules = (format, hasPartner) => ({
  lockedUntilAge: exactAgeRule(format, 'Locked until age', LIMITS.lockedUntilAge, null),
  ...(hasPartner && { isPartners: { ...choiceRule('Whose account is it?'), isAsked: hasLock } }),
  opensYearsAfterStop: {
    ...yearsRule(format, 'Or years after I stop', LIMITS.opensYearsAfterStop, {
      isWhole: true,
      whenEmpty: null,
    }),
    isAsked: hasLock,
  },
});

export default function LockFields({ form, isForRetirement, isAsked }) {
  const { profile } = usePlan();
  const today = useToday();
  const texts = useWatch({ control: form.methods.control });
  const { values } = form.readAll(texts);

  return (
    <>
      <EntryField
        form={form}
        name="lockedUntilAge"
        placeholder="Not locked"
        help={lockAgeHelp(values, profile, today, { isForRetirement, isAsked })}
      />
      {hasLock(texts) && form.rules.isPartners && <OwnerField form={form} />}
      {hasLock(texts) && (
        <EntryField
          form={form}
          name="opensYearsAfterStop"
          placeholder="No early access"
          help={earlyAccessHelp(values, profile)}
        />
      )}
    </>
  );
}
