// Coast: the total from which growth alone, with no more saving, meets the target at the coast age.
import { covers, monthAtAge, workOf } from '../plan';
import { rowsAt, stateAt } from './run';
import { scheduleOf } from './schedule';
import { firstMonth } from './search';
import { requiredIn, targetIn, targetsOf } from './target';

/** Coast promises that no one works after its age, so this leaves out pay that starts on stopping. */
function targetWithoutPay(plan, targets, month) {
  if (!plan.events.some(workOf)) return targetIn(targets, month);
  const schedule = scheduleOf({ ...plan, events: plan.events.filter((event) => !workOf(event)) });
  return targetIn(
    targetsOf({ ...targets.run, schedule }, targets.spending, plan.assumptions),
    month,
  );
}

/**
 * For each month up to the coast age: what savings must grow to by that age. It is the target then, plus
 * whatever the plan still takes out on the way and less its windfalls, each with the growth that it misses.
 */
function wantedByMonth(run, coastMonth, target, growth) {
  const wanted = new Float64Array(coastMonth);
  let amount = target;
  for (const stretch of run.schedule.stretches.filter(({ from }) => from < coastMonth).reverse()) {
    const { from, to, working, workingFixed, windfall, purchase } = stretch;
    if (to <= coastMonth) amount += (purchase - windfall) * growth ** (coastMonth - to);
    const last = Math.min(to, coastMonth);
    wanted.fill(amount, from, last);
    if (working + Math.min(0, workingFixed) >= 0) continue;

    // Coasting drops the saving, and keeps only what the plan takes out.
    for (let month = last; month > from; month--) {
      const { putIn, events } = stateAt(run, month);
      if (putIn + events < 0) amount -= (putIn + events) * growth ** (coastMonth - month);
      wanted[month - 1] = amount;
    }
  }
  return wanted;
}

/**
 * @returns The coast `number` of month 0, which is never more than it takes to stop; and the first
 *   `monthIndex` before the coast age, and up to `lastMonth`, that meets its own number, or null.
 */
export function coastOf(plan, targets, lastMonth) {
  const { run, schedule } = targets;
  const coastMonth = monthAtAge(plan.assumptions.coastAge, schedule.timeline.ageMonths);
  if (coastMonth <= 0) return { number: requiredIn(targets, 0), monthIndex: null };
  const growth = Math.max(1, run.growth);
  const wanted = wantedByMonth(
    run,
    coastMonth,
    targetWithoutPay(plan, targets, coastMonth),
    growth,
  );
  const hasSteady = run.rows.some(({ ownGrowth }) => ownGrowth !== null);

  // Steady money grows at its own rates, and whatever else is wanted is taken to be invested.
  function numberIn(month) {
    const amount = wanted[month];
    if (amount <= 0) return 0;
    const months = coastMonth - month;
    let steady = 0;
    let grown = 0;
    const rows = hasSteady ? rowsAt(run, month) : [];
    for (let at = 0; at < rows.length; at++) {
      const { balance, ownGrowth } = rows[at];
      if (ownGrowth === null) continue;
      steady += balance;
      grown += ownGrowth > 1 ? balance * ownGrowth ** months : balance;
    }
    return amount <= grown
      ? (steady * amount) / grown
      : steady + (amount - grown) / growth ** months;
  }

  // Going through the rows is slow, so it waits until the total could do it at the best of their rates.
  const bestGrowth = Math.max(growth, ...run.rows.map(({ ownGrowth }) => ownGrowth));
  function isMetIn(month) {
    const { total } = stateAt(run, month);
    return (
      covers(total, wanted[month] / bestGrowth ** (coastMonth - month)) &&
      covers(total, numberIn(month))
    );
  }

  return {
    number: Math.min(numberIn(0), requiredIn(targets, 0)),
    monthIndex: firstMonth(0, Math.min(coastMonth - 1, lastMonth), isMetIn),
  };
}
