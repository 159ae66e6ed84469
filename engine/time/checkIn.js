// What a plan expected by today, and what its spending would now cost. A statement is not in the money
// of the last balances, so these figures have the plan's inflation since then put back in.
import { balanceDayOf, clampTo, localDayOf, MAX_AMOUNT, monthsBetween, shiftMonths } from '../plan';
import { balanceAt, project } from '../projection';

/** A total this close to the expected one, as a share of it, is on plan. */
const ON_PLAN = 0.001;

const monthsSince = (day, today) => Math.max(0, monthsBetween(day, today));

const priceRise = ({ assumptions }, months) =>
  (1 + assumptions.inflationPct / 100) ** (months / 12);

/** A plan's total, carried from its own day to `today`. */
function carried(plan, today) {
  const projection = project(plan);
  const months = Math.min(monthsSince(plan.startDay, today), projection.lastMonthIndex);
  return balanceAt(projection, months) * priceRise(plan, months);
}

/** A plan of some accounts alone, from a day. */
const accountsAlone = (plan, accounts, startDay) => ({
  ...plan,
  profile: { ...plan.profile, extraMonthlySaving: 0 },
  accounts,
  events: [],
  startDay,
});

/** What an account should hold by `today`; or null if its balance is from this month. */
export function expectedBalance(plan, account, today) {
  const day = balanceDayOf(account);
  return monthsSince(day, today) > 0 ? carried(accountsAlone(plan, [account], day), today) : null;
}

/**
 * The `total` that the plan expected by `today`; or null if every balance is from this month. It
 * includes what is in `noAccount`: extra saving and events, since the day that the plan starts from.
 */
export function expectedTotal(plan, today) {
  const byAge = new Map();
  for (const account of plan.accounts) {
    const months = monthsSince(balanceDayOf(account), today);
    if (!byAge.has(months)) byAge.set(months, []);
    byAge.get(months).push(account);
  }
  if (![...byAge.keys()].some((months) => months > 0)) return null;

  const noAccount =
    carried(plan, today) - carried(accountsAlone(plan, plan.accounts, plan.startDay), today);
  let total = noAccount;
  for (const accounts of byAge.values())
    total += carried(accountsAlone(plan, accounts, balanceDayOf(accounts[0])), today);
  // A shortfall is no balance that anyone could enter.
  return { total: Math.max(0, total), noAccount };
}

/** Whole units above or, if negative, below an expected total; and 0 for one that is on plan. */
export function aheadBy(total, expected) {
  const gap = Math.round(total - Math.round(expected));
  return Math.abs(gap) <= expected * ON_PLAN ? 0 : gap;
}

/** Without a date of its own, spending is at least as old as the profile's last change. */
export const spendingMomentOf = (profile) => profile.spendingUpdatedAt ?? profile.updatedAt;

/**
 * Spending that is over a year old, `raised` by inflation `since` its day; or null if it is newer, or
 * would not rise. Retirement spending has no date of its own, and rises with it if it is set.
 */
export function spendingRaise(plan, today) {
  const { profile, assumptions } = plan;
  const since = localDayOf(new Date(spendingMomentOf(profile)));
  const rise = priceRise(plan, monthsSince(since, today));
  if (since >= shiftMonths(today, -12) || rise === 1) return null;

  const raise = (amount) => clampTo(Math.round(amount * rise), { min: amount, max: MAX_AMOUNT });
  const raised = { annualSpending: raise(profile.annualSpending) };
  if (raised.annualSpending === profile.annualSpending) return null;
  if (assumptions.retirementSpending !== null)
    raised.retirementSpending = raise(assumptions.retirementSpending);
  return { since, raised };
}
