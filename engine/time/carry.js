// Takes a plan's balances from one month to a later one, through the projection's own ledger.
import { leverOf, monthlyGrowthOf, monthsBetween } from '../plan';
import { drawMonth, needIn, openLedger, scheduleOf, taxedShareOf, work } from '../projection';
import { atPricesOf, monthsOfGrowth, priceRise, savingRise } from './prices';

/**
 * @typedef {Record<string, number>} Balances By account id. They also have `OTHER`, and under `paidInKey` the
 *   sum paid into each account that keeps one.
 */

/** The key of other savings, which no account's id can be. Below 0, they are a shortfall. */
export const OTHER = '';

export const paidInKey = ({ id }) => `paidIn ${id}`;

/** @returns {Balances} */
export const balancesOf = (accounts, other = 0) =>
  Object.fromEntries([
    [OTHER, other],
    ...accounts.map(({ id, balance }) => [id, balance]),
    ...accounts
      .filter(({ paidIn }) => typeof paidIn === 'number')
      .map((account) => [paidInKey(account), account.paidIn]),
  ]);

export const mapBalances = (balances, change) =>
  Object.fromEntries(Object.entries(balances).map(([key, amount]) => [key, change(amount, key)]));

export const totalOf = (balances, accounts) =>
  accounts.reduce((sum, { id }) => sum + balances[id], balances[OTHER]);

/** A saved plan as the ledger takes it from a day, with some balances that are in the money of `moneyDay`. */
export const planFrom = (saved, balances, startDay, moneyDay) => ({
  ...saved,
  accounts: saved.accounts.map((account) => ({
    ...account,
    balance: balances[account.id] ?? account.balance,
    paidIn: balances[paidInKey(account)] ?? account.paidIn,
    monthlyContribution:
      account.monthlyContribution * savingRise(saved, account.pricedOn, startDay),
  })),
  otherSavings: balances[OTHER],
  startDay,
  moneyDay,
  priceRise: priceRise(saved, moneyDay, startDay),
  monthsSinceRaise: monthsOfGrowth(saved, startDay) % 12,
});

/**
 * Goes on exactly as the projection does, in the money of `moneyDay`.
 * @returns {{ balances: Balances, unplaced: number }} `unplaced` came or went with no account of its own.
 */
export function carry(saved, balances, from, to, moneyDay) {
  const months = monthsBetween(from, to);
  if (months <= 0) return { balances, unplaced: 0 };
  const { stoppedOn } = saved.profile;
  if (stoppedOn && monthsBetween(from, stoppedOn) > 0) {
    const working = { ...saved, profile: { ...saved.profile, stoppedOn: null } };
    const day = stoppedOn < to ? stoppedOn : to;
    const first = carry(working, balances, from, day, moneyDay);
    const rest = carry(saved, first.balances, day, to, moneyDay);
    return { balances: rest.balances, unplaced: first.unplaced + rest.unplaced };
  }

  const plan = planFrom(saved, balances, from, moneyDay);
  const schedule = scheduleOf(plan);
  const ledger = openLedger(plan.accounts, plan, schedule);
  const growth = monthlyGrowthOf(plan.assumptions.nominalReturnPct, plan.assumptions.inflationPct);
  if (!stoppedOn) work(ledger, months, [growth], 0);
  for (let month = 0, stretch = schedule.first; stoppedOn && month < months; month++) {
    if (month === stretch.to) stretch = stretch.next;
    const tax = (leverOf(plan, 'retirementTaxPct') / 100) * taxedShareOf(ledger.rows);
    drawMonth(ledger, growth, needIn(schedule, stretch, month, leverOf(plan, 'spending'), tax));
  }

  const { rows, shortfall, unplaced } = ledger;
  const other = (rows[plan.accounts.length]?.balance ?? 0) - (stoppedOn ? 0 : shortfall);
  const accounts = plan.accounts.map(({ id }, at) => ({ ...rows[at], id }));
  return { balances: balancesOf(accounts, other), unplaced };
}

/** The same as statements would show it: every amount rises with prices, and so do the balances. */
export function carryWithPrices(saved, balances, from, to) {
  const carried = carry(atPricesOf(saved, from), balances, from, to, from);
  const rise = priceRise(saved, from, to);
  return {
    balances: mapBalances(carried.balances, (amount) => amount * rise),
    unplaced: carried.unplaced * rise,
  };
}
