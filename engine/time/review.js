// What a save must settle with the user: events that have arrived, and amounts that prices have passed.
import memoizeOne from 'memoize-one';
import {
  ageInMonths,
  clampTo,
  FINAL_AGE,
  isWithin,
  kindOf,
  LIMITS,
  monthNumberOf,
  monthsBetween,
  roundToCents,
  sumAccounts,
  yearlyAmountOf,
} from '../plan';
import { project } from '../projection';
import { arrivedOneOffs, calendarMonthsOf, lastingChanges } from './arrivals';
import { expectedBalances } from './expected';
import { amountsOf, keyOf, priceRise, raisesOf, withAmounts, withPriceDays } from './prices';
import { startingPlanOf, withEstimates } from './standing';

/**
 * @typedef {object} Review
 * @property {object[]} oneOffs Events of which to ask whether they happened.
 * @property {object[]} lasting Events that become part of spending and extra saving, and leave the plan.
 * @property {{ since: string, risePct: number } | null} prices Set if amounts are raised.
 * @property {Figure[]} figures
 *
 * @typedef {import('./prices').Amount & { raised: number, kept: number, isFolded: boolean }} Figure
 *   An amount that changes: to `raised` if the user keeps up with prices, and else to `kept`. Its `day`
 *   is the one whose prices it is in afterwards.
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

/**
 * Whether amounts are a year old, or leaving them would move the date. It goes by the expected balances,
 * so that the answer does not change while someone is typing.
 */
const arePricesDue = memoizeOne((saved, today) => {
  const raises = raisesOf(saved, today).filter(({ value, raised }) => raised !== value);
  if (raises.length === 0) return false;
  if (raises.some(({ day }) => monthsBetween(day, today) >= 12)) return true;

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
});

/** What a change typed in itself, which may already allow for a lasting event. */
function typedIn(before, after) {
  const spending = after.profile.annualSpending - before.profile.annualSpending;
  // Every step of a drag comes through here, and must not pay for each account.
  if (before.accounts === after.accounts) return { spending, saving: 0 };
  const ids = new Set(before.accounts.map(({ id }) => id));
  const kept = after.accounts.filter(({ id }) => ids.has(id));
  const saving = sumAccounts(kept).contributions - sumAccounts(before.accounts).contributions;
  return { spending, saving: kept.length < ids.size ? 0 : saving };
}

/**
 * The spending and extra saving that follow once some lasting events are part of them.
 * @param {(key: string) => number | undefined} valueOf Each amount before that.
 */
function folded(events, saved, { today, typed, valueOf }) {
  let [spentLess, savedAYear] = [0, 0];
  for (const event of events) {
    const { sign, changes } = kindOf(event);
    const yearly =
      sign * yearlyAmountOf({ ...event, amount: valueOf(keyOf('amount', event)) ?? event.amount });
    // A fixed payment has been saved since it ended, and saving rises with prices.
    const monthsSaved =
      event.risesWithInflation === false
        ? monthNumberOf(today) - calendarMonthsOf(event, saved).from
        : 0;
    savedAYear += yearly * priceRise(saved, monthsSaved);
    if (changes === 'spending') spentLess += yearly;
  }
  const savedMore = savedAYear / 12;
  // Whoever types their true figure has allowed for the event already, so it is not counted again.
  const isInSpending = Math.abs(typed.spending + spentLess) < Math.abs(typed.spending);
  const inContributions = clampTo(typed.saving, {
    min: Math.min(0, savedMore),
    max: Math.max(0, savedMore),
  });
  const less = (key, sum) =>
    valueOf(key) === undefined ? [] : [[key, roundToCents(valueOf(key) - sum)]];
  return new Map([
    ...(spentLess === 0
      ? []
      : [
          ...less('annualSpending', isInSpending ? 0 : spentLess),
          ...less('retirementSpending', spentLess),
        ]),
    ...(saved.profile.stoppedOn ? [] : less('extraMonthlySaving', inContributions - savedMore)),
  ]);
}

const isStorable = (figures) =>
  [...figures].every(([key, value]) =>
    isWithin(value, key === 'extraMonthlySaving' ? LIMITS.amount : LIMITS.spending),
  );

/**
 * What a change from one saved plan to another has to settle; or null for nothing. Saving balances settles
 * everything. Typing spending or a contribution settles the lasting events, which it may repeat.
 * @returns {Review | null}
 */
export function reviewOf(before, after, today, hasBalances) {
  const typed = typedIn(before, after);
  if (!hasBalances && !typed.spending && !typed.saving) return null;

  const amounts = amountsOf(after);
  const values = new Map(amounts.map(({ key, value }) => [key, value]));
  const allRaises = hasBalances ? raisesOf(after, today) : [];
  const raisedValues = new Map([...values, ...allRaises.map(({ key, raised }) => [key, raised])]);
  const foldedWith = (events, figures) =>
    folded(events, after, { today, typed, valueOf: (key) => figures.get(key) });

  // Money in comes first, since it may be what lets extra saving hold a cost. One that it cannot hold stays.
  const lasting = [];
  for (const event of lastingChanges(after, today).sort((a, b) => kindOf(b).sign - kindOf(a).sign))
    if (
      [values, raisedValues].every((figures) =>
        isStorable(foldedWith([...lasting, event], figures)),
      )
    )
      lasting.push(event);

  // Folding dates spending and extra saving anew, so they must first be brought up to today's prices.
  const isRaising = hasBalances && (lasting.length > 0 || arePricesDue(before, today));
  const leaving = new Set(lasting);
  const raises = isRaising
    ? allRaises.filter(({ item, value, raised }) => !leaving.has(item) && raised !== value)
    : [];
  const oneOffs = hasBalances ? arrivedOneOffs(before, today) : [];
  if (oneOffs.length + lasting.length + raises.length === 0) return null;

  const [foldedKept, foldedRaised] = [values, raisedValues].map((figures) =>
    lasting.length > 0 ? foldedWith(lasting, figures) : new Map(),
  );
  const raiseByKey = new Map(raises.map((raise) => [raise.key, raise]));
  // Without balances nothing is raised, so a figure stays in its old prices, or takes the event's.
  const eventDay = amounts.find(({ item }) => leaving.has(item))?.day ?? today;
  const dayOf = ({ value, day }) => (hasBalances ? today : value > 0 ? day : eventDay);
  const figures = amounts
    .filter(({ key }) => raiseByKey.has(key) || foldedKept.has(key))
    .map((amount) => ({
      ...amount,
      ...raiseByKey.get(amount.key),
      ...(foldedKept.has(amount.key) && { raised: foldedRaised.get(amount.key) }),
      kept: foldedKept.get(amount.key) ?? amount.value,
      isFolded: foldedKept.has(amount.key),
      day: dayOf(amount),
    }));
  const since = raises.map(({ day }) => day).sort()[0];
  const prices = since
    ? { since, risePct: (priceRise(after, monthsBetween(since, today)) - 1) * 100 }
    : null;
  return { oneOffs, lasting, prices, figures };
}

/** The value that a figure of a review takes under some answers. */
export const answeredValue = ({ key, raised, kept }, { keepsUp = true, corrected = {} }) =>
  corrected[key] ?? (keepsUp ? raised : kept);

/** A plan once its review is answered. A one-off that has not happened moves to next month. */
export function settled(saved, { oneOffs, lasting, figures }, answers, today) {
  const { notYet = [] } = answers;
  const changes = figures.map((figure) => {
    const value = answeredValue(figure, answers);
    // A figure that the user kept or corrected is a new one, and its saving growth starts afresh.
    const { day, growsFrom } = value === figure.raised ? figure : { day: today };
    return [figure.key, { value, day, growsFrom }];
  });
  const plan = withAmounts(saved, new Map(changes));

  const arrived = new Set([...oneOffs, ...lasting].map(({ id }) => id));
  if (arrived.size === 0) return plan;
  const nextMonthAge = +((ageInMonths(saved.profile.birthDate, today) + 1) / 12).toFixed(2);
  const events = plan.events.flatMap((event) => {
    if (!arrived.has(event.id)) return event;
    return notYet.includes(event.id) && nextMonthAge <= FINAL_AGE
      ? { ...event, fromAge: nextMonthAge }
      : [];
  });
  return { ...plan, events };
}
