// The books: where the ledger has brought each balance since it was entered. They are stored in the profile,
// and brought up to this month before anything is shown or changed. So a change counts from its own month.
import memoizeOne from 'memoize-one';
import {
  countedEvents,
  dayOfMonth,
  kindOf,
  monthsBetween,
  monthsOf,
  poolsOf,
  roundToCents,
  timelineOf,
} from '../plan';
import { isFromBefore, newestDayOf, presentDayOf } from './balances';
import { balancesOf, carry, carryWithPrices, mapBalances, OTHER, planFrom, totalOf } from './carry';
import { priceRise } from './prices';

/**
 * @typedef {import('./carry').Balances} Balances
 *
 * @typedef {object} Books
 * @property {string} day They stand at this day's month, and at `dayOfMonth` within it.
 * @property {Balances | null} expected What statements should show. Null until it is worked out from the
 *   entered balances, as are the next two.
 * @property {Balances | null} estimated The same in the money of `pricedOn`, as the plan's amounts are. The
 *   projection starts from these, so that with nothing saved its date never moves.
 * @property {Balances | null} planned As `expected`, but no check-in changes them. They run from `since`.
 * @property {{ day: string, total: number, ahead: number } | null} standing As of the last check-in.
 * @property {number} unplaced What has come or gone with no account of its own, since all open balances
 *   were last entered together.
 * @property {Record<string, Balances>} oneOffs By the id of each one-off whose month has come and that is still
 *   to be settled: what each 1 of it has done to the expected balances.
 * @property {string} startedOn The day of the first account.
 * @property {string} [growsFrom] The day from which saving growth counts its years.
 * @property {Books} [whileWorking] The books as they were just before work stopped, until they next change.
 */

const NOT_WORKED_OUT = { expected: null, estimated: null, planned: null, unplaced: 0, oneOffs: {} };

/** @returns {Books} */
export const newBooks = (day) => ({
  ...NOT_WORKED_OUT,
  day,
  dayOfMonth: dayOfMonth(day),
  pricedOn: day,
  startedOn: day,
  since: day,
  standing: null,
});

/** Books that have changed cannot go back to `whileWorking`, which would lose the change. */
export function withBooks(saved, changes) {
  const { whileWorking, ...books } = saved.profile.books;
  return { ...saved, profile: { ...saved.profile, books: { ...books, ...changes } } };
}

export const inCents = (balances) => mapBalances(balances, (amount) => roundToCents(amount) + 0);

/** Adds an amount to the accounts in proportion to their balances. What they cannot hold goes to other savings. */
export function spread(balances, accounts, amount) {
  const held = totalOf(balances, accounts) - balances[OTHER];
  const moved = held > 0 ? Math.max(-held, amount) : 0;
  const shares = accounts.map(({ id }) => [id, balances[id] * (1 + (moved && moved / held))]);
  return { ...balances, ...Object.fromEntries(shares), [OTHER]: balances[OTHER] + amount - moved };
}

/** Carries each entered balance from its own month to the books'. */
function carryEntered(saved) {
  const { accounts, profile } = saved;
  const days = accounts.map(({ balanceDay }) => `${balanceDay.slice(0, 7)}-01`);
  const stops = [...new Set(days)].filter((day) => day < profile.books.day).sort();
  let [balances, unplaced] = [balancesOf(accounts), 0];
  stops.forEach((from, at) => {
    const to = stops[at + 1] ?? profile.books.day;
    const carried = carryWithPrices(saved, balances, from, to);
    const known = accounts.filter((account) => !isFromBefore(to)(account));
    balances = { ...carried.balances, ...balancesOf(known) };
    unplaced += carried.unplaced;
  });
  return { balances, unplaced };
}

/** Works out whatever the books lack. */
function filledIn(saved) {
  const { accounts } = saved;
  const { books } = saved.profile;
  const keys = Object.keys(balancesOf(accounts));
  const isWhole = (balances) => balances && keys.every((key) => Object.hasOwn(balances, key));
  if ([books.expected, books.estimated, books.planned].every(isWhole)) return saved;

  const { balances, unplaced } = carryEntered(saved);
  const expected = inCents({ ...balances, ...books.expected });
  const rise = priceRise(saved, books.pricedOn, books.day);
  return withBooks(saved, {
    expected,
    estimated: inCents({ ...mapBalances(expected, (amount) => amount / rise), ...books.estimated }),
    planned: inCents(spread(expected, accounts, -(books.standing?.ahead ?? 0))),
    unplaced: roundToCents(unplaced),
  });
}

function carriedTo(saved, today) {
  const { growsFrom, whileWorking, ...books } = saved.profile.books;
  const onward = (plan, balances) => carryWithPrices(plan, balances, books.day, today);
  const { balances: expected, unplaced } = onward(saved, books.expected);

  const months = monthsBetween(books.day, today);
  const timeline = timelineOf(saved.profile, books.day);
  const monthOf = (event) => monthsOf(event, timeline).from;
  const isUnsettled = (event) =>
    monthOf(event) > 0 ? monthOf(event) <= months : Object.hasOwn(books.oneOffs, event.id);
  function effectOf(event) {
    const { id, amount } = event;
    // One that was moved to a later month has been undone already.
    const soFar = monthOf(event) > 0 ? {} : books.oneOffs[id];
    const undone = mapBalances(books.expected, (one, key) => one - amount * (soFar[key] ?? 0));
    const without = onward(
      { ...saved, events: saved.events.filter((one) => one !== event) },
      undone,
    );
    const effect = mapBalances(expected, (one, key) => (one - without.balances[key]) / amount);
    return [id, Object.fromEntries(Object.entries(effect).filter(([, share]) => share))];
  }
  const oneOffs = countedEvents(saved).filter(
    (event) => kindOf(event).isOnce && isUnsettled(event),
  );

  // Money in the wrong account has been growing there.
  const growth = (1 + Math.max(0, saved.assumptions.nominalReturnPct) / 100) ** (months / 12);
  const carried = {
    ...books,
    ...(saved.assumptions.savingGrowthPct > 0 && { growsFrom }),
    day: today,
    expected: inCents(expected),
    estimated: inCents(carry(saved, books.estimated, books.day, today, books.pricedOn).balances),
    planned: inCents(onward(saved, books.planned).balances),
    unplaced: roundToCents((books.unplaced + unplaced) * growth),
    oneOffs: Object.fromEntries(oneOffs.map(effectOf)),
  };
  return { ...saved, profile: { ...saved.profile, books: carried } };
}

/** A plan whose books start again from its entered balances. It keeps its standing. */
export function reopened(saved, today) {
  const { pricedOn } = saved.profile.books;
  const day = newestDayOf(saved.accounts) ?? today;
  return withBooks(saved, {
    ...NOT_WORKED_OUT,
    day,
    dayOfMonth: dayOfMonth(day),
    pricedOn: pricedOn > today ? day : pricedOn,
  });
}

/** A plan with its books at this month. Nothing is carried until there is an account. */
export function withBooksUpTo(saved, today) {
  // Books that are ahead of the clock, with no balance to show for it, were carried under a wrong one.
  const isAhead =
    monthsBetween(today, saved.profile.books.day) > 0 && newestDayOf(saved.accounts) <= today;
  const plan = filledIn(isAhead || saved.accounts.length === 0 ? reopened(saved, today) : saved);
  return monthsBetween(plan.profile.books.day, today) > 0 ? carriedTo(plan, today) : plan;
}

/** A plan whose estimates are in today's prices. A balance of this month is in them already. */
export const withEstimatesRaised = (saved, today) =>
  withBooks(saved, {
    pricedOn: today,
    estimated: {
      ...saved.profile.books.expected,
      ...balancesOf(
        saved.accounts.filter((account) => !isFromBefore(today)(account)),
        saved.profile.books.expected[OTHER],
      ),
    },
  });

// Every step of a drag asks about the same accounts.
const startOf = memoizeOne((accounts, books, savingGrowthPct, inflationPct, day) => {
  const saved = { accounts, profile: { books }, assumptions: { savingGrowthPct, inflationPct } };
  const start = planFrom(saved, books.estimated, day, books.pricedOn < day ? books.pricedOn : day);
  const hasEstimates = accounts.some(isFromBefore(day)) || books.estimated[OTHER] !== 0;
  const newest = newestDayOf(accounts);
  const entered = {
    accounts: poolsOf(accounts),
    otherSavings: 0,
    startDay: newest < day ? newest : day,
  };
  return { ...start, accounts: poolsOf(start.accounts), entered: hasEstimates ? entered : null };
});

/** The plan that is projected. It starts today, with older balances as estimates. */
export function startingPlanOf(saved, today) {
  const { profile, accounts, assumptions, events } = saved;
  const { savingGrowthPct, inflationPct } = assumptions;
  const start = startOf(
    accounts,
    profile.books,
    savingGrowthPct,
    inflationPct,
    presentDayOf(saved, today),
  );
  return { ...start, profile, assumptions, events };
}
