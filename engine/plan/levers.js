// The figures of a plan that the dial, a slider or a suggestion can move, one at a time.
import { LIMITS } from './limits';

const assumption = (field, limit = LIMITS[field]) => ({ part: 'assumptions', field, limit });

/** Where each is stored, and what can be saved there. `whenUnset` gives the value of an empty field. */
export const LEVERS = {
  extraMonthly: {
    part: 'profile',
    field: 'extraMonthlySaving',
    limit: LIMITS.amount,
    whenUnset: () => 0,
  },
  returnPct: assumption('nominalReturnPct'),
  spending: {
    ...assumption('retirementSpending', LIMITS.spending),
    whenUnset: ({ profile }) => profile.annualSpending,
  },
  inflationPct: assumption('inflationPct'),
  withdrawalRatePct: assumption('withdrawalRatePct'),
  coastAge: assumption('coastAge', LIMITS.age),
  savingGrowthPct: { ...assumption('savingGrowthPct'), whenUnset: () => 0 },
  retirementTaxPct: { ...assumption('retirementTaxPct'), whenUnset: () => 0 },
  stockSharePct: { ...assumption('stockSharePct'), whenUnset: () => 75 },
  feePct: { ...assumption('feePct'), whenUnset: () => 0 },
  crashCutPct: { ...assumption('crashCutPct'), whenUnset: () => 0 },
};

/** A lever's value in a plan. */
export function leverOf(plan, mode) {
  const { part, field, whenUnset } = LEVERS[mode];
  return plan[part][field] ?? whenUnset(plan);
}

/** The plan with a setting, `{ mode, value }`, in place of the saved value. */
export function withLever(plan, { mode, value }) {
  const { part, field } = LEVERS[mode];
  return { ...plan, [part]: { ...plan[part], [field]: value } };
}

/**
 * The plan that an input stands for, with its `dial`, if it has one, written in.
 *
 * A plan is projected from its `startDay`. Callers from outside give that as `today`. The app does not,
 * because there "today" is the real one, and the balances can be months older.
 */
export function planOf({ today, dial, ...input }) {
  const plan = { ...input, events: input.events ?? [], startDay: today ?? input.startDay };
  return dial ? withLever(plan, dial) : plan;
}

/**
 * The field that holds what is being spent now. Someone who has stopped has one spending: if that is their
 * retirement spending, the figure from their working years waits unseen in case they go back.
 */
export const spendingFieldOf = ({ profile, assumptions }) =>
  profile.stoppedOn && assumptions.retirementSpending !== null
    ? 'retirementSpending'
    : 'annualSpending';

export const currentSpendingOf = (plan) =>
  plan.profile.stoppedOn ? leverOf(plan, 'spending') : plan.profile.annualSpending;
