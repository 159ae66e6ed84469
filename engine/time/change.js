// The two ways in which a saved plan changes: by itself as months pass, and by an edit.
import { kindOf, monthsBetween } from '../plan';
import { presentDayOf } from './balances';
import { reopened, withBooks, withBooksUpTo } from './books';
import { OTHER } from './carry';
import { checkIn } from './checkIn';
import { countedOnce } from './doubleCounts';
import { withEndings } from './endings';
import { arrivedOneOffs, followOneOffs, oneOffBehind, settleOneOffs } from './oneOffs';
import { priceRise, raisesOf, typedAmounts, valuesOf, withAmounts } from './prices';
import { arePricesDue, withPricesRaised } from './raise';
import { hasPast, measuredFrom, neededBalanceIds } from './standing';

/** The `plan` and the kept `plans` as they stand this month. All that is shown or edited has been through this. */
export function caughtUp(stored, plans, realToday) {
  const today = presentDayOf(stored, realToday);
  const plan = withBooksUpTo(stored, today);
  // An ending cannot be undone, so only a new month brings one, and never a slip in an age or a birth date.
  const isNewMonth = monthsBetween(stored.profile.books.day, today) > 0;
  return isNewMonth ? withEndings(plan, plans, today) : { plan, plans };
}

/**
 * Unlike other changes, a day of stopping can be in the past, and the months since are then lived again.
 * Taking it back in the same month restores the books that there were.
 */
function followStop(before, after, today) {
  const [was, is] = [before, after].map(({ profile }) => profile.stoppedOn ?? null);
  if (was === is) return after;
  const { whileWorking, ...books } = after.profile.books;
  const working = { ...after, profile: { ...after.profile, books: whileWorking ?? books } };
  if (!is) return working;

  const isPast = [is, !whileWorking && was].some((day) => day && monthsBetween(day, today) > 0);
  const stopped = measuredFrom(
    isPast ? withBooksUpTo(reopened(working, today), today) : working,
    today,
  );
  return was && !whileWorking
    ? stopped
    : withBooks(stopped, { whileWorking: working.profile.books });
}

/**
 * @typedef {object} Review What the user must see before a save.
 * @property {object[]} oneOffs Events of which to ask whether they happened.
 * @property {string[]} neededIds Balances that must be entered too.
 * @property {{ since: string, risePct: number, figures: object[] } | null} prices The amounts that are raised,
 *   as `raisesOf` gives them.
 */

function pricesOf(saved, today) {
  const figures = raisesOf(saved, today).filter(({ value, raised }) => raised !== value);
  const [since] = figures.map(({ day }) => day).sort();
  return since ? { since, risePct: (priceRise(saved, since, today) - 1) * 100, figures } : null;
}

/** @returns {Review} That of a check-in, before anything is entered. */
export const reviewOf = (saved, plans, today) => ({
  oneOffs: arrivedOneOffs(saved),
  neededIds: neededBalanceIds(saved, today),
  prices: arePricesDue(saved, plans, today, true) ? pricesOf(saved, today) : null,
});

/** The accounts whose first update moves the standing by over a tenth of their balance. */
function mayBeCorrections(before, after, gaps) {
  const change = [...gaps.values()].reduce((sum, gap) => sum + gap, 0);
  const isFirst = new Set(
    before.accounts.filter(({ isUnchecked }) => isUnchecked).map(({ id }) => id),
  );
  return after.accounts.filter(
    ({ id, balance }) =>
      isFirst.has(id) &&
      Math.min(Math.abs(gaps.get(id) ?? 0), Math.abs(change)) > Math.max(1, balance / 10),
  );
}

/**
 * @typedef {object} Answers Whatever is left out takes its default, as it does in a preview.
 * @property {string[]} [notYet] The ids of the arrived one-offs that have not happened.
 * @property {object} [prices] As for `withPricesRaised`.
 * @property {string} [earlyId] A one-off that has happened before its month.
 * @property {string[]} [corrections] The ids of the accounts whose old balance was a mistake.
 * @property {string} [movedWith] The account that a new one's money came from, or a deleted one's went to.
 * @property {string} [savingEventId] The running event that a change in saving is the money of.
 */

/**
 * Brings the rules of time to bear on an edit from one plan to another.
 * @param {object[]} change.plans The kept plans.
 * @param {string[]} [change.entered] The ids of the accounts whose balances were typed or confirmed.
 * @param {string} [change.otherId] The new account that other savings have become.
 * @param {boolean} [change.isNudge] Whether it works in the prices on the screen, as the dial does.
 * @param {Answers} [change.answers]
 * @returns The `plan` and the `plans` to save; the `review` that is still unanswered, or null; and what balances
 *   suggest: a one-off that `mayHaveCome` early, and accounts that `mayBeCorrected`.
 */
export function applyChange(
  before,
  edited,
  today,
  { plans = [], entered = [], otherId, isNudge, answers = {} },
) {
  // A move takes the other account's balance in the same save.
  const movedIds = answers.movedWith ? [answers.movedWith] : [];
  const hasBalances = entered.length + movedIds.length > 0;
  const typed = isNudge ? [] : typedAmounts(before, edited);
  let plan = typed.length > 0 ? withAmounts(edited, valuesOf(typed), today) : edited;
  plan = followStop(before, followOneOffs(before, plan, today), today);
  if (plan.assumptions.savingGrowthPct > 0 && !plan.profile.books.growsFrom)
    plan = withBooks(plan, { growsFrom: today });

  const isGone = (id) => id !== OTHER && !edited.accounts.some((account) => account.id === id);
  const review = {
    oneOffs: hasBalances && !answers.notYet ? arrivedOneOffs(plan) : [],
    neededIds: hasBalances
      ? [...new Set([...movedIds, ...neededBalanceIds(before, today)])].filter(
          (id) => !entered.includes(id) && !isGone(id),
        )
      : [],
    prices: null,
  };
  const isInTodaysMoney = hasBalances || typed.some(({ value }) => value > 0);
  if (answers.prices || (isInTodaysMoney && arePricesDue(plan, plans, today, hasBalances))) {
    if (!answers.prices) review.prices = pricesOf(plan, today);
    ({ plan, plans } = withPricesRaised(plan, plans, today, answers.prices ?? {}));
  }
  if (hasBalances || answers.notYet) plan = settleOneOffs(plan, answers.notYet ?? [], today);

  let [mayHaveCome, mayBeCorrected] = [undefined, []];
  if (hasBalances || edited.accounts !== before.accounts) {
    const early = plan.events.find(({ id }) => id === answers.earlyId);
    if (early) plan = { ...plan, events: plan.events.filter((event) => event !== early) };
    const { gaps, joined, ...checked } = checkIn(before, plan, today, {
      entered,
      otherId,
      movedWith: answers.movedWith,
      corrections: answers.corrections ?? [],
      early: early ? kindOf(early).sign * early.amount * priceRise(plan, early.pricedOn, today) : 0,
    });
    plan = checked.plan;
    if (!early) {
      mayHaveCome = oneOffBehind(
        before,
        today,
        [...gaps.values()].reduce((sum, gap) => sum + gap, joined),
      );
      if (hasPast(before, today)) mayBeCorrected = mayBeCorrections(before, plan, gaps);
    }
  }

  if (answers.savingEventId)
    ({ plan, plans } = countedOnce(before, plan, plans, today, answers.savingEventId));
  if (answers.paidOffId) ({ plan, plans } = withEndings(plan, plans, today, answers.paidOffId));
  const isOpen = review.prices || review.oneOffs.length + review.neededIds.length > 0;
  return { plan, plans, review: isOpen ? review : null, mayHaveCome, mayBeCorrected };
}
