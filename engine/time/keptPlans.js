// Kept plans as time passes. They follow each review unasked, so that on plan each one's date holds.
import {
  clampTo,
  countedIdsOf,
  differingLevers,
  isOverBy,
  LIMITS,
  roundToCents,
  timelineOf,
  withKept,
} from '../plan';
import { checkInDayOf } from './balances';
import { folded, NOTHING_TYPED } from './fold';
import { amountsOf, isAYearOld, profileAmountDayOf, raisesOf } from './prices';

const OWN_AMOUNTS = { retirementSpending: LIMITS.spending, extraMonthlySaving: LIMITS.amount };

const daysOf = (dayOf) =>
  Object.fromEntries(Object.keys(OWN_AMOUNTS).map((field) => [field, dayOf(field)]));

const valuesOf = (saved) => new Map(amountsOf(saved).map(({ key, value }) => [key, value]));

/** All that a kept plan holds of a saved one. */
export const choicesOf = (saved) => ({
  assumptions: saved.assumptions,
  extraMonthlySaving: saved.profile.extraMonthlySaving,
  eventIds: countedIdsOf(saved),
  pricedOn: daysOf((field) => profileAmountDayOf(saved.profile, field)),
});

/**
 * The `levers` and the `eventIds` on which some saved plans of one person differ. An event that was over
 * by the last check-in is in the balances or it is not, whatever a plan says.
 */
export function differencesOf(plans) {
  const [first] = plans;
  const day = checkInDayOf(first);
  const isOver = (event) => day && isOverBy(event, timelineOf(first.profile, day), 0);
  const differs = (event, at) =>
    plans.some(({ events }) => events[at].isCounted !== event.isCounted) && !isOver(event);
  return {
    levers: differingLevers(plans),
    eventIds: first.events.filter(differs).map(({ id }) => id),
  };
}

/** Whether using a kept plan would change nothing. */
export function isInUse(kept, saved) {
  const { levers, eventIds } = differencesOf([saved, withKept(saved, kept)]);
  return levers.length + eventIds.length === 0;
}

/** A kept plan as its amounts keep up. All plans share their prices, which rise by the saved plan's inflation. */
export function pricedPlanOf(kept, saved) {
  const { profile, assumptions, ...rest } = withKept(saved, kept);
  return {
    ...rest,
    profile: { ...profile, pricedOn: { ...profile.pricedOn, ...kept.pricedOn } },
    assumptions: { ...assumptions, inflationPct: saved.assumptions.inflationPct },
  };
}

/** Each amount of a kept plan, by key. */
function keptValues(kept, saved, today, keepsUp) {
  const plan = pricedPlanOf(kept, saved);
  const raises = keepsUp ? raisesOf(plan, today) : [];
  return new Map([...valuesOf(plan), ...raises.map(({ key, raised }) => [key, raised])]);
}

const isCountedBy = (kept) => (event) => kept.eventIds.includes(event.id);

/** A kept plan's own amounts, by field, once those that it counts of some `lasting` events are part of them. */
export function keptFigures(kept, saved, { today, lasting, typed, movedSaving, keepsUp }) {
  const values = keptValues(kept, saved, today, keepsUp);
  const extra = Math.max(0, roundToCents(values.get('extraMonthlySaving') - movedSaving));
  values.set('extraMonthlySaving', extra);
  const changes = folded(lasting.filter(isCountedBy(kept)), saved, {
    today,
    typed: { ...typed, saving: typed.saving - movedSaving },
    values,
  });
  return new Map([...values, ...changes].filter(([key]) => key in OWN_AMOUNTS));
}

/** How much less is spent in a year because of some lasting events. */
function spentLessBy(events, saved, { today, keepsUp }) {
  const values = keptValues(choicesOf(saved), saved, today, keepsUp);
  const key = 'annualSpending';
  const after = folded(events, saved, { today, typed: NOTHING_TYPED, values });
  return values.get(key) - (after.get(key) ?? values.get(key));
}

function reviewed(kept, { edited, settled, ...review }) {
  const figures = keptFigures(kept, edited, review);
  const leftOut = review.lasting.filter((event) => !isCountedBy(kept)(event));

  if (leftOut.length === 0) {
    // An amount that was the same as the saved plan's stays so, even if the user corrected that one.
    const [own, was, is] = [withKept(edited, kept), edited, settled].map(valuesOf);
    for (const key of figures.keys())
      if (own.get(key) === was.get(key)) figures.set(key, is.get(key));
  } else if (!figures.has('retirementSpending')) {
    // It followed the shared spending, which now has a change in it that this plan does not count.
    const spentLess = spentLessBy(leftOut, edited, review);
    if (spentLess !== 0)
      figures.set('retirementSpending', roundToCents(settled.profile.annualSpending + spentLess));
  }

  const valueOf = (field) =>
    figures.has(field) ? clampTo(figures.get(field), OWN_AMOUNTS[field]) : null;
  return {
    ...kept,
    assumptions: { ...kept.assumptions, retirementSpending: valueOf('retirementSpending') },
    extraMonthlySaving: valueOf('extraMonthlySaving'),
    pricedOn: daysOf(() => review.today),
  };
}

/**
 * The kept plans after a save that had balances or a review; the same array if none changed. They keep up
 * with prices when the saved plan does, and by themselves once they are a year old.
 * @param change The saved plan as it was `edited` and as it was then `settled`, the `review` between the
 *   two, and what the change `typed`.
 */
export function keptPlansAfter(plans, { review, ...change }) {
  const { lasting = [], movedSaving = 0, prices } = review ?? {};
  const isDue = ({ pricedOn = {} }) =>
    prices ||
    lasting.length + movedSaving > 0 ||
    Object.values(pricedOn).some((day) => isAYearOld(day, change.today));
  if (!plans.some(isDue)) return plans;
  return plans.map((kept) =>
    isDue(kept) ? reviewed(kept, { ...change, lasting, movedSaving }) : kept,
  );
}
