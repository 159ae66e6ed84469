// The ledger: every account's balance, a month at a time. It follows "The ledger" in docs/model.md, whose
// steps are numbered here. The projection, the range of dates and the carrying of old balances all use it.
//
// The range of dates takes it through some 90,000 months, so its loops are plain and allocate nothing.
import { isSteady, monthlyGrowthOf, roundToCents, unlockMonthOf } from '../plan';
import { fixedWorthIn } from './schedule';

/** Takes the loose money of a plan that has no open invested account. It is none of the user's own. */
export const OTHER_SAVINGS = { monthlyContribution: 0, taxedPct: 50 };

/** An account, or a pool of `count` accounts that behave alike. */
function rowOf(account, { inflationPct }, timeline) {
  const steady = isSteady(account);
  return {
    balance: account.balance,
    contribution: account.monthlyContribution,
    count: account.count ?? 1,
    /** Null for an invested account, which grows as the markets do. */
    ownGrowth: steady ? monthlyGrowthOf(account.returnPct ?? inflationPct, inflationPct) : null,
    keepUpTo: steady ? (account.keepUpTo ?? Infinity) : Infinity,
    taxedShare: (account.taxedPct ?? 100) / 100,
    paidIn: account.paidIn ?? null,
    opensIn: unlockMonthOf(account, timeline),
    /** It opens this many months after stopping, if that is sooner. */
    wait: 12 * (account.opensYearsAfterStop ?? Infinity),
  };
}

/** Sorts out the rows that are open in a month. */
function openRows(ledger, month) {
  const open = ledger.rows.filter(({ opensIn }) => opensIn <= month);
  ledger.open = open;
  ledger.invested = open.filter(({ ownGrowth }) => ownGrowth === null);
  ledger.steady = open.filter(({ ownGrowth }) => ownGrowth !== null);
  ledger.nextOpening = Math.min(
    ...ledger.rows.map(({ opensIn }) => (opensIn > month ? opensIn : Infinity)),
  );
}

/**
 * Adds an amount to some rows in proportion to their balances, or takes a negative one from them.
 * @returns What they could not give, as a negative amount; or 0.
 */
function share(rows, amount) {
  if (rows.length === 1) {
    const row = rows[0];
    const balance = row.balance + amount;
    row.balance = balance > 0 ? balance : 0;
    return balance > 0 ? 0 : balance;
  }
  let held = 0;
  let count = 0;
  for (let at = 0; at < rows.length; at++) {
    if (rows[at].balance > 0) held += rows[at].balance;
    count += rows[at].count;
  }
  const moved = amount < -held ? -held : amount;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    // With nothing to go by, the user's own accounts take equal parts.
    if (held === 0) row.balance += (moved * row.count) / count;
    else if (row.balance > 0) row.balance *= 1 + moved / held;
  }
  return amount - moved;
}

/**
 * The ledger in month 0.
 * @param {object[]} accounts Each gets a row, in this order. Other savings follow, if they can ever hold anything.
 * @param {number} [plan.otherSavings] What they hold already. Below 0, it is a shortfall.
 */
export function openLedger(accounts, { assumptions, otherSavings = 0 }, schedule) {
  const rows = accounts.map((account) => rowOf(account, assumptions, schedule.timeline));
  const total = roundToCents(rows.reduce((sum, { balance }) => sum + balance, otherSavings));
  if (otherSavings > 0 || !rows.some((row) => row.ownGrowth === null && row.opensIn <= 0)) {
    const other = { ...OTHER_SAVINGS, balance: Math.max(0, otherSavings), count: 0 };
    rows.push(rowOf(other, assumptions, schedule.timeline));
  }
  const ledger = {
    schedule,
    stretch: schedule.first,
    month: 0,
    rows,
    firstTotal: total,
    shortfall: 0,
    contributions: rows.reduce((sum, { contribution }) => sum + contribution, 0),
    /** All that has come or gone so far with no account of its own. */
    unplaced: 0,
  };
  openRows(ledger, 0);
  if (otherSavings < 0)
    ledger.shortfall = 0 - share(ledger.steady, share(ledger.invested, otherSavings));
  return ledger;
}

/**
 * Takes a ledger through months of work, up to `lastMonth`.
 * @param {number[]} growths What invested money is multiplied by, month after month from the place `start`.
 *   After its end, the list begins again.
 * @param {(month: number, total: number, putIn: number, events: number) => boolean | void} [visit] Is given each
 *   month, with its contributions and extra saving, and its recurring events. True abandons the ledger there.
 * @param {number[]} [floors] By month: a total below this is of no interest, and is not visited.
 */
export function work(ledger, lastMonth, growths, start, visit, floors = []) {
  const { schedule, rows } = ledger;
  const rowCount = rows.length;
  const growthCount = growths.length;
  const leftByInflation = fixedWorthIn(schedule, 1);
  let { month, shortfall, unplaced } = ledger;
  let next = (start + month) % growthCount;

  // Each round is some months in which no event, lock or raise changes what is paid.
  while (month < lastMonth) {
    if (month === ledger.stretch.to) ledger.stretch = ledger.stretch.next;
    if (month + 1 === ledger.nextOpening) openRows(ledger, month + 1);
    const { to, saves, working, workingFixed, windfall, purchase } = ledger.stretch;
    const { invested, steady } = ledger;
    const hasSteady = steady.length > 0;
    const { savingGrowth, monthsSinceRaise } = schedule;
    const years = Math.floor((month + monthsSinceRaise) / 12);
    const nextRaise = savingGrowth === 1 ? Infinity : 12 * (years + 1) - monthsSinceRaise;
    const end = Math.min(lastMonth, to, ledger.nextOpening - 1, nextRaise);
    const raise = saves * savingGrowth ** years;
    const extra = saves * schedule.extraSaving;
    const putIn = ledger.contributions * raise + extra;
    let fixed = workingFixed && workingFixed * fixedWorthIn(schedule, month);

    while (month < end) {
      month++;
      if (next === growthCount) next = 0;
      const growth = growths[next++];
      const events = working + fixed;
      fixed *= leftByInflation;

      // Steps 1 to 3: growth, contributions, and loose money.
      let loose = extra + events;
      let total = 0;
      for (let at = 0; at < rowCount; at++) {
        const row = rows[at];
        let balance = row.balance * (row.ownGrowth || growth) + row.contribution * raise;
        if (row.paidIn !== null)
          row.paidIn = row.paidIn * leftByInflation + row.contribution * raise;
        if (balance > row.keepUpTo && row.opensIn <= month) {
          loose += balance - row.keepUpTo;
          balance = row.keepUpTo;
        }
        total += row.balance = balance;
      }

      if (loose !== 0 || shortfall !== 0 || month === to) {
        unplaced += loose < 0 ? -loose : loose;
        total += loose -= shortfall;
        // Step 4: one-offs. A purchase takes steady money first.
        if (month === to) {
          loose += windfall + share(steady, -purchase);
          total += windfall - purchase;
          unplaced += windfall + purchase;
        }
        // Step 5: the open accounts take the loose money, or give it. What is missing is the shortfall.
        const missing = share(invested, loose);
        ledger.shortfall = shortfall =
          0 - (missing < 0 && hasSteady ? share(steady, missing) : missing);
      }
      if (!(total < floors[month]) && visit?.(month, total, putIn, events)) return;
    }
    ledger.month = month;
    ledger.unplaced = unplaced;
  }
}

/**
 * Moves a ledger on by a month once work has stopped. Nothing is saved, and the open accounts pay the month's `need` as far as
 * they can: there is no later pay to make up a shortfall from.
 */
export function drawMonth(ledger, growth, need) {
  if (++ledger.month === ledger.nextOpening) openRows(ledger, ledger.month);
  for (const row of ledger.rows) {
    row.balance *= row.ownGrowth ?? growth;
    if (row.paidIn !== null) row.paidIn *= fixedWorthIn(ledger.schedule, 1);
  }
  ledger.unplaced += Math.abs(need);
  let missing = -share(ledger.open, -need);
  // What was paid into a locked account can be taken out early.
  for (const row of ledger.rows) {
    const taken = Math.max(0, Math.min(missing, row.paidIn ?? 0, row.balance));
    if (taken === 0) continue;
    row.balance -= taken;
    row.paidIn -= taken;
    missing -= taken;
  }
}

/** The part of a locked row that cannot be taken out early. */
export const lockedPartOf = ({ balance, paidIn }) => (balance > paidIn ? balance - paidIn : 0);

/** The share of what some rows hold that is taxed when it is drawn: all of it, if they hold nothing. */
export function taxedShareOf(rows) {
  let held = 0;
  let taxed = 0;
  for (let at = 0; at < rows.length; at++) {
    held += rows[at].balance;
    taxed += rows[at].balance * rows[at].taxedShare;
  }
  return held > 0 ? taxed / held : 1;
}
