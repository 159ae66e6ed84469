// Makes lasting events part of a plan's own spending and extra saving, without counting any twice.
import { clampTo, kindOf, monthNumberOf, roundToCents, yearlyAmountOf } from '../plan';
import { calendarMonthsOf } from './arrivals';
import { amountListerFor, isAYearOld, keyOf, priceRise, raisesOf } from './prices';

/**
 * @typedef {object} Typed What a change typed in itself, which may already allow for a lasting event. Each
 *   sum is the difference from what the old figures come to in today's prices.
 * @property {boolean} isAny Whether any amount that enters the projection was typed.
 * @property {boolean} isOfBudget Whether spending or a contribution was.
 * @property {number} spending A year.
 * @property {number} saving A month, in contributions.
 */

/** @type {Typed} */
export const NOTHING_TYPED = { isAny: false, isOfBudget: false, spending: 0, saving: 0 };

/** A contribution that holds this share of a change in saving is taken to hold all of it. */
const NEARLY_ALL = 0.85;

/**
 * @param {string[]} moved The ids of new accounts whose money came from another one.
 * @returns {Typed}
 */
export function typedIn(before, after, today, moved) {
  const listOf = amountListerFor(before, after);
  const olds = new Map(listOf(before).map(({ key, value }) => [key, value]));
  const changed = listOf(after).filter(
    ({ key, field, value, item }) =>
      value !== (olds.get(key) ?? 0) && field !== 'annualIncome' && !moved.includes(item?.id),
  );
  const raised = new Map(
    changed.length > 0 ? raisesOf(before, today).map((one) => [one.key, one.raised]) : [],
  );
  const riseIn = (name) =>
    changed
      .filter(({ field }) => field === name)
      .reduce((sum, { key, value }) => sum + value - (raised.get(key) ?? olds.get(key) ?? 0), 0);
  return {
    isAny: changed.length > 0,
    isOfBudget: changed.some(
      ({ field }) => field === 'annualSpending' || field === 'monthlyContribution',
    ),
    spending: riseIn('annualSpending'),
    saving: riseIn('monthlyContribution'),
  };
}

/** The part of a monthly sum, signed, that a rise in contributions is taken to hold. */
function inContributions(sum, { saving }) {
  const part = clampTo(saving, { min: Math.min(0, sum), max: Math.max(0, sum) });
  return part / sum >= NEARLY_ALL ? sum : part;
}

/**
 * The spending and extra saving that follow once some lasting events are part of them, by key.
 * @param {Map<string, number>} values Each amount before that.
 */
export function folded(events, saved, { today, typed, values }) {
  let [spentLess, savedAYear] = [0, 0];
  for (const event of events) {
    const { sign, changes } = kindOf(event);
    const yearly =
      sign *
      yearlyAmountOf({ ...event, amount: values.get(keyOf('amount', event)) ?? event.amount });
    // A fixed payment has been saved since it ended, and saving rises with prices.
    const monthsSaved =
      event.risesWithInflation === false
        ? monthNumberOf(today) - calendarMonthsOf(event, saved).from
        : 0;
    savedAYear += yearly * priceRise(saved, monthsSaved);
    if (changes === 'spending') spentLess += yearly;
  }

  const figures = new Map();
  const add = (key, sum) =>
    values.has(key) && figures.set(key, roundToCents(values.get(key) + sum));
  if (spentLess !== 0) {
    // Whoever types their true spending has allowed for the event. In doubt, the higher figure is the careful one.
    const isInSpending = spentLess > 0 ? typed.spending < 0 : typed.spending > -spentLess / 2;
    add('annualSpending', isInSpending ? 0 : -spentLess);
    add('retirementSpending', -spentLess);
  }
  const savedMore = savedAYear / 12;
  if (events.length > 0 && !saved.profile.stoppedOn)
    add('extraMonthlySaving', savedMore - inContributions(savedMore, typed));
  return figures;
}

/**
 * How much of a rise in contributions is saving that an event brought into extra saving in the last year.
 * People often check in first and put the true contribution in afterwards.
 */
export function savingToMove({ profile }, today, typed) {
  const { foldedSaving, extraMonthlySaving = 0 } = profile;
  if (!foldedSaving || isAYearOld(foldedSaving.day, today)) return 0;
  const left = Math.min(foldedSaving.amount, extraMonthlySaving);
  return left > 0 ? inContributions(left, typed) : 0;
}
