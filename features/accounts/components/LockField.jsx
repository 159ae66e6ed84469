// The age until which an account is locked, with the month that it falls in.
import { isStillLocked } from '@/engine';
import EntryField from '@/shared/forms/fields/EntryField';
import { monthAtAgeText } from '@/shared/utils/timeFormat';
import { usePlan, useToday } from '@/store/selectors';
import { TYPE_LOOKS } from '../services/accountTypes';

export default function LockField({ form, type }) {
  const { birthDate } = usePlan().profile;
  const today = useToday();

  function helpFor(age) {
    if (!age) {
      return TYPE_LOOKS[type].isForRetirement
        ? 'Often 59½ in the US, and 57 in the UK from 2028. Leave it empty if you can draw on it at any age.'
        : 'Leave it empty if you can draw on it at any age.';
    }
    return isStillLocked(age, birthDate, today)
      ? `Opens in ${monthAtAgeText(birthDate, age)}. Until then, you would live on your other accounts.`
      : 'You have reached that age, so this account is open.';
  }

  return <EntryField form={form} name="lockedUntilAge" placeholder="Not locked" help={helpFor} />;
}
