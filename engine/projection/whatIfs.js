// Small changes to the saved plan, and the projection that each gives.
import { clampTo, holdsLoans, leverOf, LEVERS, roundToCents, withLever } from '../plan';
import { dialScale, moneyScaleOf } from './dial';
import { project } from './project';

const NUDGE = 0.05;
const ROUND_SAVINGS = [5000, 2000, 1000, 500, 200, 100, 50];
const RETURN_SPREAD = 2;

// Ten places undo float noise (8.2 − 1 is 7.199999999999999) and keep every typed digit.
const tidy = (number) => +number.toFixed(10);

function whatIf(plan, mode, change) {
  const baseline = leverOf(plan, mode);
  const round = mode.endsWith('Pct') ? tidy : roundToCents;
  const dial = { mode, value: clampTo(round(baseline + change), LEVERS[mode].limit) };
  return { dial, change: round(dial.value - baseline), projection: project({ ...plan, dial }) };
}

/** About a twentieth of what is saved. A plan that saves little is sized by its spending instead. */
function savingNudge(plan, { monthlySaving }) {
  const size = Math.max(monthlySaving, leverOf(plan, 'spending') / 24) * NUDGE;
  const amounts = ROUND_SAVINGS.map((amount) => amount * moneyScaleOf(plan));
  return amounts.find((amount) => amount <= size) ?? amounts.at(-1);
}

/** About 5%, on one of the dial's stops if it has any below the baseline. */
function spendingNudge(plan) {
  const { baseline, step, originStop } = dialScale(plan, 'spending');
  const unit = originStop > 0 ? step : 1;
  return Math.max(1, Math.round((baseline * NUDGE) / unit)) * unit;
}

/**
 * Saving a little more, a point more and less return, spending 5% less, and withdrawing half a point
 * less. A change is cut short at its limit, and left out if that leaves nothing.
 * @returns {{ dial: { mode: string, value: number }, change: number, projection: object }[]}
 */
export const dateMovers = (plan, projection) =>
  [
    whatIf(plan, 'extraMonthly', savingNudge(plan, projection)),
    whatIf(plan, 'returnPct', 1),
    whatIf(plan, 'returnPct', -1),
    whatIf(plan, 'spending', -spendingNudge(plan)),
    whatIf(plan, 'withdrawalRatePct', -0.5),
  ].filter(
    ({ dial, change }) =>
      change !== 0 && (dial.mode !== 'spending' || holdsLoans(plan, dial.value)),
  );

/** Two points more, the saved return and two points less, within the limits and without repeats. */
export const returnSpread = (plan) =>
  [RETURN_SPREAD, 0, -RETURN_SPREAD]
    .map((change) => whatIf(plan, 'returnPct', change))
    .filter(({ change }, index) => change !== 0 || index === 1);

/** The projection with a new spending that starts today, so that the difference is saved, or is not. */
export function withSpendingFromToday(plan, value) {
  const extra = leverOf(plan, 'extraMonthly') + (leverOf(plan, 'spending') - value) / 12;
  return project({
    ...withLever(plan, { mode: 'spending', value }),
    dial: { mode: 'extraMonthly', value: extra },
  });
}
