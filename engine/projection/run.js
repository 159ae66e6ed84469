// A plan's ledger at its own return, with a record of every month so far. It goes only as far as it is asked.
import { covers, leverOf, monthlyGrowthOf, poolsOf } from '../plan';
import { openLedger, taxedShareOf, work } from './ledger';
import { scheduleOf } from './schedule';

/**
 * @typedef {object} State The ledger in a month.
 * @property {number} total
 * @property {number} shortfall
 * @property {number} tax The one rate, as a fraction, on all that would be drawn after stopping then.
 * @property {number} putIn Contributions and extra saving in the step that led here; and recurring `events`.
 */

export function runOf(plan, schedule = scheduleOf(plan)) {
  const { nominalReturnPct, inflationPct } = plan.assumptions;
  const ledger = openLedger(poolsOf(plan.accounts), plan, schedule);
  const { rows } = ledger;
  const run = {
    schedule,
    ledger,
    growth: monthlyGrowthOf(nominalReturnPct, inflationPct),
    taxRate: leverOf(plan, 'retirementTaxPct') / 100,
    /** @type {State[]} */
    states: [],
    firstShortMonth: Infinity,
    /** Each row's balance, and any paid-in sum, month after month. */
    amounts: [],
    rows: rows.map((row) => ({ ...row })),
  };
  recorderOf(run)(0, ledger.firstTotal, 0, 0);
  return run;
}

function recorderOf(run) {
  const { ledger, states, amounts, taxRate } = run;
  const { rows } = ledger;
  return (month, total, putIn, events) => {
    const { shortfall } = ledger;
    if (shortfall > 0 && month < run.firstShortMonth && !covers(0, shortfall))
      run.firstShortMonth = month;
    const tax = taxRate && taxRate * taxedShareOf(rows);
    let next = amounts.length;
    states[month] = { total, shortfall, tax, putIn, events, firstAmount: next };
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at];
      amounts[next++] = row.balance;
      if (row.paidIn !== null) amounts[next++] = row.paidIn;
    }
  };
}

/** A search asks for one month after another, and the ledger is quicker over many at once. */
const MONTHS_AHEAD = 24;

/** @returns {State} */
export function stateAt(run, month) {
  if (month >= run.states.length)
    work(run.ledger, month + MONTHS_AHEAD, [run.growth], 0, recorderOf(run));
  return run.states[month];
}

/** The ledger's rows as they stood in a month. The next call reuses them, so read them at once. */
export function rowsAt(run, month) {
  const { rows, amounts } = run;
  for (let at = 0, next = stateAt(run, month).firstAmount; at < rows.length; at++) {
    const row = rows[at];
    row.balance = amounts[next++];
    if (row.paidIn !== null) row.paidIn = amounts[next++];
  }
  return rows;
}

export const taxIn = (run, month) => run.taxRate && stateAt(run, month).tax;
