// When a save raises a plan's amounts to today's prices, and what that makes of them and of the kept plans.
import { monthsBetween, withKept } from '../plan';
import { searchFor } from '../projection';
import { startingPlanOf, withBooks, withEstimatesRaised } from './books';
import { choicesOf } from './keptPlans';
import { withSameEffects } from './oneOffs';
import { amountsOf, raisesOf, valuesOf, withAmounts } from './prices';
import { expectedBalances } from './standing';

const MOST_DRIFT_MONTHS = 2;

/** @param {(raise: object) => number} valueOf Picks each amount's new value. */
function raised(saved, today, valueOf) {
  const values = new Map(raisesOf(saved, today).map((raise) => [raise.key, valueOf(raise)]));
  return withEstimatesRaised(withAmounts(saved, values, today), today);
}

/** All plans share their prices, which rise by the saved plan's inflation. */
const atSharedPrices = (saved, kept) =>
  withKept(saved, {
    ...kept,
    assumptions: { ...kept.assumptions, inflationPct: saved.assumptions.inflationPct },
  });

/**
 * Whether amounts are a year old, or leaving them would move the date, or a kept plan's. It goes by the
 * expected balances, so that the answer does not change while someone is typing theirs.
 * @param {boolean} hasBalances A balance is in today's prices, and so takes the estimates there too.
 */
export function arePricesDue(saved, plans, today, hasBalances) {
  return [saved, ...plans.map((kept) => atSharedPrices(saved, kept))].some((plan) => {
    const raises = raisesOf(plan, today).filter((raise) => raise.raised !== raise.value);
    const days = [plan.profile.books.pricedOn, ...raises.map(({ day }) => day)];
    const months = monthsBetween(days.sort()[0], today);
    if (months <= 0 || months >= 12) return months > 0;

    const kept = raised(plan, today, (raise) => raise.raised);
    const dateOf = (one, estimated = one.profile.books.estimated) =>
      searchFor(startingPlanOf(withBooks(one, { estimated }), today)).fiMonthIndex;
    // A balance from late in a month has most of the next one's growth in it, which adds to the drift.
    const [left, right] = hasBalances
      ? [
          dateOf(withEstimatesRaised(plan, today), expectedBalances(plan, today)),
          dateOf(kept, plan.profile.books.expected),
        ]
      : [dateOf(plan), dateOf(kept)];
    // Old prices must never be what makes a target look reached, or within reach.
    return left && right ? Math.abs(left - right) >= MOST_DRIFT_MONTHS : left !== right;
  });
}

/**
 * The `plan` and the kept `plans` in today's prices.
 * @param {{ keepsUp?: boolean, corrected?: Record<string, number> }} answer Whether the user takes the raised
 *   figures or keeps the old ones, and by key any that they typed.
 */
export function withPricesRaised(saved, plans, today, { keepsUp = true, corrected = {} }) {
  const usual = (raise) => (keepsUp ? raise.raised : raise.value);
  const plan = withSameEffects(
    saved,
    raised(saved, today, (raise) => corrected[raise.key] ?? usual(raise)),
  );

  // An amount that was the same as the saved plan's stays so, even if the user corrected that one.
  const [was, is] = [saved, plan].map((one) => valuesOf(amountsOf(one)));
  const following = (raise) =>
    raise.value === was.get(raise.key) ? is.get(raise.key) : usual(raise);
  function keptRaised(kept) {
    const { assumptions, extraMonthlySaving, pricedOn } = choicesOf(
      raised(atSharedPrices(saved, kept), today, following),
    );
    const { retirementSpending } = assumptions;
    return {
      ...kept,
      assumptions: { ...kept.assumptions, retirementSpending },
      extraMonthlySaving,
      pricedOn,
    };
  }
  return { plan, plans: plans.length > 0 ? plans.map(keptRaised) : plans };
}
