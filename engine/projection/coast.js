// Coast: the total from which growth alone, with no more saving, meets the target at the coast age.
import { covers, monthAtAge } from '../plan';
import { eventsIn, savingIn } from './schedule';
import { allCashOf, MARGIN } from './simulation';
import { requiredIn, targetIn } from './target';

/**
 * For each month up to the coast age: what savings must grow to by that age. It is the target then, plus
 * whatever the plan still takes out on the way and less its windfalls, each with the growth that it misses.
 */
function wantedByMonth(schedule, coastMonth, target, growth) {
  const wanted = new Float64Array(coastMonth + 1).fill(target);
  let amount = target;
  for (let index = schedule.stretches.length - 1; index >= 0; index--) {
    const stretch = schedule.stretches[index];
    const { from, to, working, workingFixed, windfall, purchase } = stretch;
    if (from >= coastMonth) continue;
    if (to <= coastMonth) amount += (purchase - windfall) * growth ** (coastMonth - to);

    // Coasting drops the saving, and keeps only what the plan takes out.
    const last = Math.min(to, coastMonth);
    wanted.fill(amount, from, last);
    if (savingIn(schedule, stretch, from) + working + Math.min(0, workingFixed) >= 0) continue;
    for (let month = last - 1; month >= from; month--) {
      const flow = savingIn(schedule, stretch, month) + eventsIn(schedule, stretch, month);
      if (flow < 0) amount -= flow * growth ** (coastMonth - month - 1);
      wanted[month] = amount;
    }
  }
  return wanted;
}

/**
 * @returns A goal for the simulation that holds up to `lastMonth`, the last before the coast age,
 *   with `numberOf`, the coast number of a state, which is never more than it takes to stop.
 */
export function coastGoal(schedule, targets, coastAge, monthlyGrowth) {
  const coastMonth = Math.max(0, monthAtAge(coastAge, schedule.timeline.ageMonths));
  const growth = Math.max(1, monthlyGrowth);
  const wanted = wantedByMonth(schedule, coastMonth, targetIn(targets, coastMonth), growth);

  const { open, locked } = schedule.first;
  const hasCash = open.cash + open.cashContribution + locked.cash + locked.cashContribution > 0;

  // Cash counts as it is, and the rest has time to grow.
  const numberFor = (amount, cash, month) =>
    amount <= cash ? Math.max(0, amount) : cash + (amount - cash) / growth ** (coastMonth - month);
  const numberOf = (state) => numberFor(wanted[state.month], allCashOf(state), state.month);

  return {
    lastMonth: coastMonth - 1,
    numberOf: (state) =>
      Math.min(state.month < coastMonth ? numberOf(state) : Infinity, requiredIn(targets, state)),
    isMet: (state) => state.month < coastMonth && covers(state.total, numberOf(state)),
    mayBeMet(before, after) {
      const last = after.month < coastMonth ? after.month : coastMonth;
      const amount = wanted[last] < wanted[last - 1] ? wanted[last] : wanted[last - 1];
      const cash = hasCash ? Math.min(allCashOf(before), allCashOf(after)) : 0;
      return after.ceiling + MARGIN >= numberFor(amount, cash, before.month + 1);
    },
  };
}
