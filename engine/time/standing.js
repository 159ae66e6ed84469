// From a saved plan, whose balances are of many days, to the plan of one day that is projected.
import memoizeOne from 'memoize-one';
import { monthNumberOf, monthsBetween, poolsOf, roundToCents, unlockMonthOf } from '../plan';
import { arrivedOneOffs, calendarOf } from './arrivals';
import { checkInDayOf, isFromBefore, knownUntil, newestDayOf, presentDayOf } from './balances';
import { carry, NO_ACCOUNT, payOneOff } from './carry';
import { growthDayOf, priceRise } from './prices';

/**
 * @typedef {object} Estimates Stored in the profile, for accounts whose balance is from an earlier month.
 * @property {string} day
 * @property {Record<string, number>} balances What each should hold in that day's month, by id.
 * @property {string} checkInDay When balances were last saved.
 * @property {number} priceRise How far prices rose between the two days.
 * @property {import('./expected').OneOffShares} [oneOffs]
 */

/** @returns {Estimates} */
export const estimatesFrom = (holdings, days) => ({
  ...days,
  balances: Object.fromEntries(
    holdings
      .filter(({ id, amount }) => id !== NO_ACCOUNT || amount !== 0)
      .map(({ id, amount }) => [id, roundToCents(amount)]),
  ),
});

/**
 * Where the plan as it stands has brought each older balance by a day. Storing this with a change is what
 * makes the change count from that day. It is undefined if no balance is older.
 */
export const estimatesOn = memoizeOne((saved, day) => {
  const { estimates } = saved.profile;
  const older = saved.accounts.filter(isFromBefore(day));
  const months = monthsBetween(knownUntil(saved) ?? day, day);
  if (older.length === 0 || months < 0 || (estimates && months === 0)) return estimates;

  const ids = new Set([NO_ACCOUNT, ...older.map(({ id }) => id)]);
  return estimatesFrom(
    carry(saved, monthNumberOf(day)).filter(({ id }) => ids.has(id)),
    {
      day,
      checkInDay: checkInDayOf(saved),
      priceRise: (estimates?.priceRise ?? 1) * priceRise(saved, months),
    },
  );
});

const enteredPools = memoizeOne(poolsOf);

/**
 * The projection raises every contribution in the same month of the year. One whose raise comes sooner is
 * given its average over the next twelve months, which has the same sum by the end of each year.
 */
function levelContribution(account, savingGrowthPct, day) {
  const months = Math.max(0, monthsBetween(growthDayOf(account), day));
  const rate = savingGrowthPct / 100;
  return (
    account.monthlyContribution *
    (1 + rate) ** Math.floor(months / 12) *
    (1 + (rate * (months % 12)) / 12)
  );
}

const estimatedPools = memoizeOne((accounts, balances, savingGrowthPct, day) => {
  const unheld = { id: NO_ACCOUNT, balance: 0, monthlyContribution: 0, pricedOn: day };
  return poolsOf(
    [...accounts, unheld].map((account) => ({
      ...account,
      balance:
        balances && Object.hasOwn(balances, account.id) ? balances[account.id] : account.balance,
      monthlyContribution: levelContribution(account, savingGrowthPct, day),
    })),
  );
});

/** Until the user says otherwise, a one-off whose month has come is taken to have happened. */
function afterOneOffs(pools, saved, day) {
  const oneOffs = arrivedOneOffs(saved, day);
  if (oneOffs.length === 0) return pools;
  const calendar = calendarOf(saved.profile);
  const holdings = pools.map((pool) => ({
    isCash: pool.isCash,
    amount: pool.balance,
    opensIn: unlockMonthOf(pool, calendar),
  }));
  for (const event of oneOffs) payOneOff(holdings, event, saved, monthNumberOf(day));
  return pools.map((pool, at) => ({ ...pool, balance: holdings[at].amount }));
}

/** A saved plan with its balances as they were entered, from the day of the newest. */
export function enteredPlanOf(saved, today) {
  const { profile, accounts, assumptions, events } = saved;
  const day = newestDayOf(accounts) ?? today;
  const startDay = day > presentDayOf(saved, today) ? today : day;
  return { profile, accounts: enteredPools(accounts), assumptions, events, startDay };
}

const hasOlder = memoizeOne((accounts, day) => accounts.some(isFromBefore(day)));

/**
 * The plan that is projected. It starts on the day of the newest balance, or of a later change, so the
 * date holds still in between. Older balances enter as estimates. It is in the money of the last
 * check-in, as its other amounts are, so that starting later does not move the date by itself.
 */
export function startingPlanOf(stored, today) {
  const saved = withoutLaterEstimates(stored, today);
  const entered = enteredPlanOf(saved, today);
  const { profile, accounts, assumptions, events } = saved;
  const known = knownUntil(saved) ?? today;
  const startDay = known > presentDayOf(saved, today) ? today : known;
  const estimates =
    profile.estimates ?? (hasOlder(accounts, startDay) ? estimatesOn(saved, startDay) : null);
  const { savingGrowthPct = 0 } = assumptions;
  if (!estimates && savingGrowthPct === 0) return entered;

  const rise = estimates?.priceRise ?? 1;
  const pools = estimatedPools(accounts, estimates?.balances, savingGrowthPct, startDay);
  return {
    profile,
    accounts: afterOneOffs(pools, saved, startDay).map((pool) => ({
      ...pool,
      balance: (profile.stoppedOn ? Math.max(0, pool.balance) : pool.balance) / rise,
    })),
    assumptions,
    events,
    startDay,
    priceRise: rise,
    entered: estimates ? { accounts: entered.accounts, startDay: entered.startDay } : null,
  };
}

export function withEstimates(saved, estimates) {
  if (estimates === saved.profile.estimates) return saved;
  const { estimates: _, ...profile } = saved.profile;
  return { ...saved, profile: estimates ? { ...profile, estimates } : profile };
}

/** Estimates for a month that has not come were made under a wrong clock, and would count that time twice. */
export function withoutLaterEstimates(saved, today) {
  const day = saved.profile.estimates?.day;
  const isLater = day && monthsBetween(presentDayOf(saved, today), day) > 0;
  return isLater ? withEstimates(saved, undefined) : saved;
}

/** The same date from this month, for suggestions and solvers: what they change counts from now. */
export function planFromNow(stored, today) {
  const saved = withoutLaterEstimates(stored, today);
  const estimates = estimatesOn(saved, presentDayOf(saved, today));
  return startingPlanOf(withEstimates(saved, estimates), today);
}

/** How many of a saved plan's balances enter its projection as estimates. */
export const estimateCountOf = (saved, today) =>
  saved.accounts.filter(isFromBefore(knownUntil(withoutLaterEstimates(saved, today)))).length;
