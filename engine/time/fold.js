// Moving an event that time has reached into the plan's own figures, so that it is counted once.
import {
  ageInMonths,
  FINAL_AGE,
  isWithin,
  kindOf,
  LIMITS,
  MAX_NAME_LENGTH,
  roundToCents,
  statusOf,
  yearlyAmountOf,
} from '../plan';

const OPPOSITES = { saveMore: 'saveLess', saveLess: 'saveMore' };

/** Whether, on a day, a counted payment has ended or a counted change in saving has begun. */
export const isDueToFold = (event, { birthDate }, day) =>
  event.isCounted &&
  Boolean(kindOf(event).isLoan || kindOf(event).needsWork) &&
  event.fromAge !== null &&
  statusOf(event, ageInMonths(birthDate, day)) === 'begun';

/** Takes an amount off the contributions: open accounts' first, as the event did. Null if they are too small. */
function withLessContributed(accounts, amount) {
  const rank = ({ lockedUntilAge, isCash }) => (lockedUntilAge ? 2 : 0) + (isCash ? 1 : 0);
  const lowered = new Map();
  let left = amount;
  for (const account of [...accounts].sort((a, b) => rank(a) - rank(b))) {
    const cut = Math.min(left, account.monthlyContribution);
    const monthlyContribution = roundToCents(account.monthlyContribution - cut);
    if (cut > 0) lowered.set(account, { ...account, monthlyContribution });
    left = roundToCents(left - cut);
  }
  return left > 0 ? null : accounts.map((account) => lowered.get(account) ?? account);
}

/**
 * The parts of a plan with an event folded in, or null if its figures cannot hold it. A payment that
 * has ended leaves spending and becomes extra saving, as the projection already took it to. A change in
 * saving that will end leaves the opposite change behind, from that age.
 */
export function foldedIn({ profile, accounts, assumptions, events }, event) {
  const yearly = yearlyAmountOf(event);
  const monthly = roundToCents(yearly / 12);
  const extra = roundToCents(profile.extraMonthlySaving + kindOf(event).sign * monthly);
  const less = (spending) =>
    kindOf(event).isLoan && spending !== null ? roundToCents(spending - yearly) : spending;
  const [annualSpending, retirementSpending] = [
    profile.annualSpending,
    assumptions.retirementSpending,
  ].map(less);
  const undoing = {
    ...event,
    name: [...`After ${event.name}`].slice(0, MAX_NAME_LENGTH).join(''),
    kind: OPPOSITES[event.kind],
    fromAge: event.untilAge,
    untilAge: null,
  };
  const endsLater = event.untilAge !== null && event.untilAge < FINAL_AGE;

  const parts = {
    profile: { ...profile, annualSpending, extraMonthlySaving: Math.max(0, extra) },
    accounts: extra < 0 ? withLessContributed(accounts, -extra) : accounts,
    assumptions: { ...assumptions, retirementSpending },
    events: events.flatMap((one) => (one.id !== event.id ? [one] : endsLater ? [undoing] : [])),
  };
  const isHeld =
    parts.accounts !== null &&
    extra <= LIMITS.amount.max &&
    [annualSpending, retirementSpending ?? annualSpending].every((one) =>
      isWithin(one, LIMITS.spending),
    );
  return isHeld ? parts : null;
}
