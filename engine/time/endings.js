// A loan's end, and a cut with no end, take effect by themselves in their month. Spending falls, and the
// event goes on as "saving more", so that the date does not move.
import {
  clampTo,
  isCountedBy,
  kindOf,
  leverOf,
  LIMITS,
  monthsOf,
  paymentsOf,
  roundToCents,
  shiftMonths,
  timelineOf,
  withKept,
} from '../plan';
import { priceRise } from './prices';

/** The `plan` and the kept `plans` once all such events up to this month have taken effect, or the one with `onlyId`. */
export function withEndings(saved, plans, today, onlyId) {
  const { profile, assumptions } = saved;
  const timeline = timelineOf(profile, today);
  const ended = saved.events.filter((event) => {
    if (onlyId && event.id !== onlyId) return false;
    const { sign, changes } = kindOf(event);
    const { from, until } = monthsOf(event, timeline);
    const isCounted = event.isCounted || plans.some((kept) => isCountedBy(kept, event));
    return changes === 'spending' && sign > 0 && from <= 0 && until === Infinity && isCounted;
  });
  if (ended.length === 0) return { plan: saved, plans };

  const lowered = (spending, counts) =>
    clampTo(roundToCents(spending - paymentsOf(ended.filter(counts))), LIMITS.spending);
  const [annualSpending, retirementSpending] = [
    profile.annualSpending,
    assumptions.retirementSpending,
  ].map((spending) => spending && lowered(spending, ({ isCounted }) => isCounted));

  function asSaving(event) {
    const saving = {
      ...event,
      kind: 'saveMore',
      risesWithInflation: true,
      ...(event.isCounted && { was: event.kind }),
    };
    if (event.risesWithInflation) return saving;
    // A fixed payment is in the money of its last month, and the plan's amounts are in older money.
    const { pricedOn } = profile.books;
    const endDay = shiftMonths(today, monthsOf(event, timeline).from);
    const rise = Math.max(1, priceRise(saved, pricedOn, endDay));
    return { ...saving, amount: roundToCents(event.amount / rise), pricedOn };
  }

  // Current spending is shared. A kept plan goes on following it only if it has fallen alike.
  function keptAfter(kept) {
    const counts = (event) => isCountedBy(kept, event);
    const spending = lowered(leverOf(withKept(saved, kept), 'spending'), counts);
    const followed = kept.assumptions.retirementSpending === null;
    return {
      ...kept,
      assumptions: {
        ...kept.assumptions,
        retirementSpending: followed && spending === annualSpending ? null : spending,
      },
      eventIds: saved.events.filter(counts).map(({ id }) => id),
      pricedOn: {
        ...kept.pricedOn,
        ...(followed && { retirementSpending: profile.pricedOn.annualSpending }),
      },
    };
  }

  return {
    plan: {
      ...saved,
      profile: { ...profile, annualSpending },
      assumptions: { ...assumptions, retirementSpending },
      events: saved.events.map((event) => (ended.includes(event) ? asSaving(event) : event)),
    },
    plans: plans.map(keptAfter),
  };
}
