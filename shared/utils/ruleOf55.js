// In the US, a work plan opens to someone who leaves that job in or after the year in which they turn 55.
import { unlockMonthOf, yearOf } from '@/engine';
import { ownerBirthDateOf } from './owners';

/** A note for an account that opens on stopping, if that is too soon for the rule; else null. */
export function ruleOf55Note(account, projection, { isUS }) {
  const { profile } = projection.plan;
  const stopDay = profile.stoppedOn ?? projection.fiDate;
  if (!isUS || account.opensYearsAfterStop !== 0 || !stopDay) return null;
  const isOpenByAge = unlockMonthOf(account, projection, null) <= (projection.fiMonthIndex ?? 0);
  const firstYear = yearOf(ownerBirthDateOf(account, profile)) + 55;
  if (isOpenByAge || yearOf(stopDay) >= firstYear) return null;
  return {
    text: `If you are counting on the rule of 55, it doesn't cover stopping before ${firstYear}.`,
    brief: 'Too soon for the rule of 55',
    tone: 'caution',
  };
}
