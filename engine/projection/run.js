// A plan's ledger at its own return, with a record of every month so far. It goes only as far as it is asked.
import { covers, leverOf, monthlyGrowthOf, poolsOf } from '../plan';
import { openLedger, taxedShareOf, workMonth } from './ledger';
import { scheduleOf } from './schedule';

/**
 * @typedef {object} State The ledger in a month.
 * @property {number} total
 * @property {number} shortfall
 * @property {number} putIn Contributions and extra saving in the step that led here; and recurring `events`.
 */

function record(run) {
  const { ledger, states, amounts } = run;
  const { rows, total, shortfall, putIn, events } = ledger;
  if (shortfall > 0 && !covers(0, shortfall))
    run.firstShortMonth = Math.min(run.firstShortMonth, ledger.month);
  states[states.length] = { total, shortfall, putIn, events };
  for (let at = 0, next = amounts.length; at < rows.length; at++) {
    amounts[next++] = rows[at].balance;
    amounts[next++] = rows[at].paidIn;
  }
}

export function runOf(plan, schedule = scheduleOf(plan)) {
  const { nominalReturnPct, inflationPct } = plan.assumptions;
  const ledger = openLedger(poolsOf(plan.accounts), plan, schedule);
  const run = {
    schedule,
    ledger,
    growth: monthlyGrowthOf(nominalReturnPct, inflationPct),
    taxRate: leverOf(plan, 'retirementTaxPct') / 100,
    states: [],
    firstShortMonth: Infinity,
    /** Each row's balance and paid-in sum, month after month. */
    amounts: [],
    rows: ledger.rows.map((row) => ({ ...row })),
  };
  record(run);
  return run;
}

/** @returns {State} */
export function stateAt(run, month) {
  while (run.states.length <= month) {
    workMonth(run.ledger, run.growth);
    record(run);
  }
  return run.states[month];
}

/** The ledger's rows as they stood in a month. The next call reuses them, so read them at once. */
export function rowsAt(run, month) {
  const { rows, amounts } = run;
  stateAt(run, month);
  for (let at = 0, next = 2 * month * rows.length; at < rows.length; at++) {
    rows[at].balance = amounts[next++];
    rows[at].paidIn = amounts[next++];
  }
  return rows;
}

/** The one rate of tax, as a fraction, on all that is drawn after stopping in a month. */
export const taxIn = (run, month) => run.taxRate && run.taxRate * taxedShareOf(rowsAt(run, month));
