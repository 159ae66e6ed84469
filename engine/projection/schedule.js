// A plan as money flows over time, cut into stretches in which nothing changes. Amounts are summed
// in cents, so that the order and number of accounts and events add no error.
import {
  ageInMonths,
  countedEvents,
  FINAL_AGE,
  kindOf,
  leverOf,
  monthAtAge,
  monthsOf,
  yearlyAmountOf,
} from '../plan';

/**
 * @typedef {{ balance: number, contribution: number, cash: number, cashContribution: number }} Pool
 *   Accounts taken together: the invested ones, and those that only keep pace with inflation.
 *
 * @typedef {object} Stretch The steps that lead from month `from` to month `to`.
 * @property {Pool} open The accounts that are not locked during it.
 * @property {Pool} locked Those that are, and in `lockedAfter` those that still are in month `to`.
 * @property {number} working Recurring events a month while working, signed; `stopped` once not.
 * @property {number} workingFixed The same for events that do not rise with inflation, in the money
 *   of month 0; and `stoppedFixed`.
 * @property {Stretch | null} next
 * @property {number} windfall One-off money in, paid in its last step; and `purchase`, money out.
 */

const blankPool = () => ({ balance: 0, contribution: 0, cash: 0, cashContribution: 0 });

export const NO_ACCOUNTS = blankPool();

const cents = (amount) => Math.round(amount * 100);

function getOrAdd(map, key, blank) {
  if (!map.has(key)) map.set(key, blank());
  return map.get(key);
}

/** A pool, in cents, for each month in which accounts unlock. Those that are open are in month 0. */
function poolsByMonth(accounts, ageMonths) {
  const open = blankPool();
  const pools = new Map().set(0, open);
  for (let index = 0; index < accounts.length; index++) {
    const { balance, monthlyContribution, isCash, lockedUntilAge } = accounts[index];
    const month = lockedUntilAge ? monthAtAge(lockedUntilAge, ageMonths) : 0;
    const pool = month > 0 ? getOrAdd(pools, month, blankPool) : open;
    if (isCash) {
      pool.cash += cents(balance);
      pool.cashContribution += cents(monthlyContribution);
    } else {
      pool.balance += cents(balance);
      pool.contribution += cents(monthlyContribution);
    }
  }
  return pools;
}

/** `pool` plus `sign` times `other`, which is in cents. */
const combined = (pool, other, sign) => ({
  balance: (cents(pool.balance) + sign * other.balance) / 100,
  contribution: (cents(pool.contribution) + sign * other.contribution) / 100,
  cash: (cents(pool.cash) + sign * other.cash) / 100,
  cashContribution: (cents(pool.cashContribution) + sign * other.cashContribution) / 100,
});

/** A plan can start months after the day whose money it is in. A fixed amount has lost its `priceRise`. */
export const worthAtStart = (event, { priceRise = 1 }) =>
  event.risesWithInflation === false ? 1 / priceRise : 1;

const blankChange = () => ({
  working: 0,
  workingFixed: 0,
  stopped: 0,
  stoppedFixed: 0,
  windfall: 0,
  purchase: 0,
});

/** What the events change in each month: cents a year from then on, and cents paid once. */
function changesByMonth(plan, ageMonths, lastMonth) {
  const events = countedEvents(plan);
  const changes = new Map();
  const changeIn = (month) => getOrAdd(changes, month, blankChange);

  function addRecurring(month, event, yearly) {
    const change = changeIn(month);
    const isFixed = event.risesWithInflation === false;
    if (event.fromAge !== 'stop') change[isFixed ? 'workingFixed' : 'working'] += yearly;
    if (!kindOf(event).needsWork) change[isFixed ? 'stoppedFixed' : 'stopped'] += yearly;
  }

  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const { sign, isOnce } = kindOf(event);
    const { from, until } = monthsOf(event, ageMonths);
    if (isOnce) {
      if (from > 0) changeIn(from)[sign > 0 ? 'windfall' : 'purchase'] += cents(event.amount);
    } else if (until > Math.max(0, from)) {
      const yearly = sign * cents(yearlyAmountOf(event) * worthAtStart(event, plan));
      addRecurring(Math.max(0, from), event, yearly);
      if (until <= lastMonth) addRecurring(until, event, -yearly);
    }
  }
  return changes;
}

const NO_CHANGE = blankChange();

/**
 * @returns The plan's `stretches`, which end with `lastMonth`, the month of turning 100; `after`,
 *   the stretch that would follow them; and `locks`, each month in which accounts unlock, with the
 *   `pool` of those that unlock then or later.
 */
export function scheduleOf(plan) {
  const ageMonths = ageInMonths(plan.profile.birthDate, plan.startDay);
  const lastMonth = Math.max(0, FINAL_AGE * 12 - ageMonths);
  const pools = poolsByMonth(plan.accounts, ageMonths);
  const changes = changesByMonth(plan, ageMonths, lastMonth);
  const months = [...new Set([...pools.keys(), ...changes.keys(), lastMonth])];
  months.sort((a, b) => a - b);

  let open = combined(NO_ACCOUNTS, pools.get(0), 1);
  let locked = NO_ACCOUNTS;
  pools.forEach((pool, month) => {
    if (month > 0) locked = combined(locked, pool, 1);
  });

  const lastUnlock = Math.max(...pools.keys());
  const locks = [];
  const stretches = [];
  let [working, workingFixed, stopped, stoppedFixed] = [0, 0, 0, 0];
  for (let index = 0; index < months.length; index++) {
    const from = months[index];
    const to = months[index + 1] ?? Infinity;
    const change = changes.get(from) ?? NO_CHANGE;
    const { windfall, purchase } = changes.get(to) ?? NO_CHANGE;
    const unlocking = pools.get(to);
    const lockedAfter =
      to >= lastUnlock ? NO_ACCOUNTS : unlocking ? combined(locked, unlocking, -1) : locked;
    stretches.push({
      from,
      to,
      open,
      locked,
      lockedAfter,
      working: (working += change.working) / 1200,
      workingFixed: (workingFixed += change.workingFixed) / 1200,
      stopped: (stopped += change.stopped) / 1200,
      stoppedFixed: (stoppedFixed += change.stoppedFixed) / 1200,
      windfall: windfall / 100,
      purchase: purchase / 100,
      next: null,
    });
    if (index > 0) stretches[index - 1].next = stretches[index];
    if (unlocking) {
      locks.push({ month: to, pool: locked });
      open = combined(open, unlocking, 1);
      locked = lockedAfter;
    }
  }

  const [first] = stretches;
  return {
    ageMonths,
    lastMonth,
    first,
    after: stretches.pop(),
    stretches,
    locks,
    extraSaving: leverOf(plan, 'extraMonthly'),
    savingGrowth: 1 + leverOf(plan, 'savingGrowthPct') / 100,
    inflation: 1 + plan.assumptions.inflationPct / 100,
  };
}

/** What 1 that does not rise with inflation is worth in the step that starts in `month`. */
export const fixedWorthIn = ({ inflation }, month) => inflation ** (-month / 12);

/** Contributions and extra saving in the step that starts in `month`. */
export function savingIn({ extraSaving, savingGrowth }, { open, locked }, month) {
  const contributions =
    open.contribution + open.cashContribution + locked.contribution + locked.cashContribution;
  return contributions * savingGrowth ** Math.floor(month / 12) + extraSaving;
}

/** Recurring events while working, signed, in the step that starts in `month`. */
export const eventsIn = (schedule, { working, workingFixed }, month) =>
  working + (workingFixed && workingFixed * fixedWorthIn(schedule, month));
