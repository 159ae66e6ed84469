// What a save must settle with the user: events that have arrived, and amounts that prices have passed.
import memoizeOne from 'memoize-one';
import {
  FINAL_AGE,
  isWithin,
  kindOf,
  LIMITS,
  monthNumberOf,
  monthsBetween,
  roundToCents,
} from '../plan';
import { project } from '../projection';
import { arrivedOneOffs, lastingChanges, movedTo } from './arrivals';
import { expectedBalances } from './expected';
import { folded, savingToMove, typedIn } from './fold';
import { keptFigures, pricedPlanOf } from './keptPlans';
import { amountsOf, isAYearOld, priceRise, raisesOf, withAmounts, withPriceDays } from './prices';
import { startingPlanOf, withEstimates } from './standing';

/**
 * @typedef {object} Review
 * @property {object[]} oneOffs Events of which to ask whether they happened.
 * @property {object[]} lasting Events that become part of spending and extra saving, and leave the plan.
 * @property {number} movedSaving Extra saving that a higher contribution now holds.
 * @property {{ since: string, risePct: number } | null} prices Set if amounts are raised.
 * @property {Figure[]} figures
 *
 * @typedef {import('./prices').Amount & { raised: number, kept: number, isFolded: boolean }} Figure
 *   An amount that changes: to `raised` if the user keeps up with prices, and else to `kept`.
 *
 * @typedef {object} Answers Whatever is left out takes its default.
 * @property {string[]} [notYet] The ids of the one-offs that have not happened.
 * @property {boolean} [keepsUp]
 * @property {Record<string, number>} [corrected] Figures that the user typed, by key.
 */

const MOST_DRIFT_MONTHS = 2;

const changesOf = (raises, today) =>
  new Map(
    raises.map(({ key, raised, growsFrom }) => [key, { value: raised, day: today, growsFrom }]),
  );

const NO_PLANS = [];

/**
 * Whether amounts are a year old, or leaving them would move the date. It goes by the expected balances,
 * so that the answer does not change while someone is typing.
 */
function arePricesDueIn(saved, today) {
  const raises = raisesOf(saved, today, arrivedOneOffs(saved, today)).filter(
    ({ value, raised }) => raised !== value,
  );
  if (raises.length === 0) return false;
  if (raises.some(({ day }) => isAYearOld(day, today))) return true;

  const expected = expectedBalances(saved, today);
  const accounts = saved.accounts.map((one) => ({
    ...one,
    balance: expected.get(one.id),
    balanceDay: today,
  }));
  const fresh = withPriceDays(saved, withEstimates({ ...saved, accounts }, undefined), today);
  const [left, raised] = [fresh, withAmounts(fresh, changesOf(raises, today))].map(
    (plan) => project(startingPlanOf(plan, today)).fiMonthIndex,
  );
  // Old prices must never be what makes a target look reached, or within reach.
  if (!left || !raised) return left !== raised;
  return Math.abs(left - raised) >= MOST_DRIFT_MONTHS;
}

/** A kept plan's date can be further off, and so drift sooner. */
const arePricesDue = memoizeOne(
  (saved, plans, today) =>
    arePricesDueIn(saved, today) ||
    plans.some((kept) => arePricesDueIn(pricedPlanOf(kept, saved), today)),
);

const isStorable = (figures) =>
  [...figures].every(([key, value]) =>
    isWithin(value, key === 'extraMonthlySaving' ? LIMITS.amount : LIMITS.spending),
  );

/**
 * What a change from one saved plan to another has to settle; or null for nothing. Saving balances settles
 * everything. Typing spending or a contribution settles the lasting events, which it may repeat. And an
 * amount that is typed beside others a year old raises those, since one plan cannot be in two years' prices.
 * @returns {Review | null}
 */
export function reviewOf(before, after, today, { hasBalances, moved = [], plans = NO_PLANS }) {
  const typed = typedIn(before, after, today, moved);
  if (!hasBalances && !typed.isAny) return null;

  const oneOffs = hasBalances ? arrivedOneOffs(before, today) : [];
  const amounts = amountsOf(after);
  const values = new Map(amounts.map(({ key, value }) => [key, value]));
  const allRaises = raisesOf(after, today, oneOffs).filter(({ value, raised }) => raised !== value);
  const raisedValues = new Map([...values, ...allRaises.map(({ key, raised }) => [key, raised])]);
  const movedSaving = savingToMove(after, today, typed);
  function foldedWith(events, figures) {
    const key = 'extraMonthlySaving';
    const moves = movedSaving > 0 ? [[key, roundToCents(figures.get(key) - movedSaving)]] : [];
    const rest = { ...typed, saving: typed.saving - movedSaving };
    return new Map([
      ...moves,
      ...folded(events, after, { today, typed: rest, values: new Map([...figures, ...moves]) }),
    ]);
  }

  const canAllHold = (lasting) =>
    [values, raisedValues].every((figures) => isStorable(foldedWith(lasting, figures))) &&
    plans.every((kept) =>
      [false, true].every((keepsUp) =>
        isStorable(keptFigures(kept, after, { today, lasting, typed, movedSaving, keepsUp })),
      ),
    );

  // Money in comes first, since it may be what lets extra saving hold a cost. One that it cannot hold, here
  // or in a kept plan, stays an event.
  const arrived = hasBalances || typed.isOfBudget ? lastingChanges(after, today) : [];
  const lasting = [];
  for (const event of arrived.sort((a, b) => kindOf(b).sign - kindOf(a).sign))
    if (canAllHold([...lasting, event])) lasting.push(event);

  // Folding dates spending and extra saving anew, so they must first be brought up to today's prices.
  const isDue = hasBalances
    ? arePricesDue(before, plans, today)
    : allRaises.some(({ day }) => isAYearOld(day, today));
  const leaving = new Set(lasting);
  const raises =
    isDue || lasting.length > 0 || movedSaving > 0
      ? allRaises.filter(({ item }) => !leaving.has(item))
      : [];
  if (oneOffs.length + lasting.length + raises.length + movedSaving === 0) return null;

  const [foldedKept, foldedRaised] = [values, raisedValues].map((figures) =>
    foldedWith(lasting, figures),
  );
  const raiseByKey = new Map(raises.map((raise) => [raise.key, raise]));
  const figures = amounts
    .filter(({ key }) => raiseByKey.has(key) || foldedKept.has(key))
    .map((amount) => ({
      ...amount,
      ...raiseByKey.get(amount.key),
      ...(foldedKept.has(amount.key) && { raised: foldedRaised.get(amount.key) }),
      kept: foldedKept.get(amount.key) ?? amount.value,
      isFolded: foldedKept.has(amount.key),
    }));
  const since = raises.map(({ day }) => day).sort()[0];
  const prices = since
    ? { since, risePct: (priceRise(after, monthsBetween(since, today)) - 1) * 100 }
    : null;
  return { oneOffs, lasting, movedSaving, prices, figures };
}

/** The value that a figure of a review takes under some answers. */
export const answeredValue = ({ key, raised, kept }, { keepsUp = true, corrected = {} }) =>
  corrected[key] ?? (keepsUp ? raised : kept);

/** Notes how much of the extra saving has just come from events, for `savingToMove`. */
function withFoldedSaving(plan, figures, today) {
  const extra = figures.find(({ key, isFolded }) => isFolded && key === 'extraMonthlySaving');
  if (!extra) return plan;
  const { foldedSaving: old, ...profile } = plan.profile;
  const recent = old && !isAYearOld(old.day, today) ? old.amount : 0;
  const amount = roundToCents(recent + profile.extraMonthlySaving - extra.value);
  return {
    ...plan,
    profile: amount > 0 ? { ...profile, foldedSaving: { amount, day: today } } : profile,
  };
}

/** A plan once its review is answered. A one-off that has not happened moves to next month. */
export function settled(saved, { oneOffs, lasting, figures }, answers, today) {
  const { notYet = [] } = answers;
  const changes = figures.map((figure) => {
    const value = answeredValue(figure, answers);
    // A figure that the user kept or corrected is a new one, and its saving growth starts afresh.
    return [
      figure.key,
      { value, day: today, growsFrom: value === figure.raised ? figure.growsFrom : undefined },
    ];
  });
  const plan = withFoldedSaving(withAmounts(saved, new Map(changes)), figures, today);

  const arrived = new Set([...oneOffs, ...lasting].map(({ id }) => id));
  if (arrived.size === 0) return plan;
  const events = plan.events.flatMap((event) => {
    if (!arrived.has(event.id)) return event;
    const putOff = movedTo(event, saved, monthNumberOf(today) + 1);
    return notYet.includes(event.id) && putOff.fromAge <= FINAL_AGE ? putOff : [];
  });
  return { ...plan, events };
}
