// Changes to the saved plan that are worth trying, and how far advice may go.
import {
  clampTo,
  isAboveFloor,
  leftForExtraSaving,
  leverOf,
  LEVERS,
  planOf,
  roundToCents,
  withLever,
} from '../plan';
import { dialScale, moneyScaleOf } from './dial';
import { searchFor } from './project';

const NUDGE = 0.05;
const TRIAL_TAX_PCT = 15;
const ROUND_SAVINGS = [5000, 2000, 1000, 500, 200, 100, 50];

// Ten places undo float noise (8.2 − 1 is 7.199999999999999) and keep every typed digit.
const tidy = (number) => +number.toFixed(10);

function whatIf(plan, mode, change) {
  const baseline = leverOf(plan, mode);
  const round = mode.endsWith('Pct') ? tidy : roundToCents;
  const dial = { mode, value: clampTo(round(baseline + change), LEVERS[mode].limit) };
  return { dial, change: round(dial.value - baseline) };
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
 * Whether a person could live with a setting of the dial. None may ask them to live on less than half of
 * what they do, before stopping or after, or count on a return beyond the dial's end. A setting that is no
 * harder than the saved one always passes.
 */
export function isLivable(plan, { mode, value }) {
  const { annualIncome, annualSpending } = plan.profile;
  const saved = leverOf(plan, mode);
  if (mode === 'extraMonthly') {
    const cutBack = Math.min(annualIncome, annualSpending) / 2 / 12;
    return value <= Math.max(saved, leftForExtraSaving(plan, plan.startDay) + cutBack);
  }
  if (mode === 'spending')
    return value >= Math.min(saved, annualSpending) / 2 && isAboveFloor(plan, value);
  return mode !== 'returnPct' || value <= Math.max(saved, dialScale(plan, mode).max);
}

/**
 * Saving a little more, a point more and less return, spending 5% less, and withdrawing half a point
 * less. A change is cut short at its limit, and left out if that leaves nothing or it is not livable.
 * @returns {{ dial: { mode: string, value: number }, change: number }[]}
 */
export const dateMovers = (plan, projection) =>
  [
    whatIf(plan, 'extraMonthly', savingNudge(plan, projection)),
    whatIf(plan, 'returnPct', 1),
    whatIf(plan, 'returnPct', -1),
    whatIf(plan, 'spending', -spendingNudge(plan)),
    whatIf(plan, 'withdrawalRatePct', -0.5),
  ].filter(({ dial, change }) => change !== 0 && isLivable(plan, dial));

const holdsPreTax = ({ type, taxedPct = 100, balance, monthlyContribution }) =>
  type === 'pretax' && taxedPct > 0 && balance + monthlyContribution > 0;

/** A tax rate to try, in the same shape, for a saved plan with pre-tax money and no rate; else none. */
export const taxMovers = (plan) =>
  leverOf(plan, 'retirementTaxPct') === 0 && plan.accounts.some(holdsPreTax)
    ? [whatIf(plan, 'retirementTaxPct', TRIAL_TAX_PCT)]
    : [];

/** The date, for `shiftBetween`, with a new spending that starts today, so that the difference is saved, or is not. */
export function withSpendingFromToday(plan, value) {
  const extra = leverOf(plan, 'extraMonthly') + (leverOf(plan, 'spending') - value) / 12;
  const changed = planOf({
    ...withLever(plan, { mode: 'spending', value }),
    dial: { mode: 'extraMonthly', value: extra },
  });
  return { fiMonthIndex: searchFor(changed).fiMonthIndex, startDay: changed.startDay };
}
