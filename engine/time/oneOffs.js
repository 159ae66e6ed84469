// One-offs whose month has come. The books count each until the user says whether it happened.
import {
  ageOfMonths,
  countedEvents,
  FINAL_AGE,
  kindOf,
  monthsOf,
  ownerAgeOf,
  timelineOf,
} from '../plan';
import { inCents, withBooks } from './books';
import { mapBalances } from './carry';
import { priceRise } from './prices';

const monthOf = (event, { profile }, today) => monthsOf(event, timelineOf(profile, today)).from;

export const hasCome = (event, saved, today) =>
  Boolean(kindOf(event).isOnce) && monthOf(event, saved, today) <= 0;

/** The one-offs that a check-in asks about, soonest first. */
export function arrivedOneOffs(saved) {
  const { oneOffs, day } = saved.profile.books;
  return countedEvents(saved)
    .filter((event) => Object.hasOwn(oneOffs, event.id) && hasCome(event, saved, day))
    .sort((a, b) => monthOf(a, saved, day) - monthOf(b, saved, day));
}

const MOST_MONTHS_EARLY = 3;
const ABOUT = 0.25;

/** The coming one-off that would explain why balances are off by a `surprise`; or undefined. */
export function oneOffBehind(saved, today, surprise) {
  const missOf = (event) => Math.abs(surprise / (kindOf(event).sign * event.amount) - 1);
  const isSoon = (month) => month > 0 && month <= MOST_MONTHS_EARLY;
  return countedEvents(saved)
    .filter((event) => kindOf(event).isOnce && isSoon(monthOf(event, saved, today)))
    .filter((event) => missOf(event) <= ABOUT)
    .sort((a, b) => missOf(a) - missOf(b))[0];
}

/** The books follow an arrived one-off that is moved, resized, switched or deleted. */
export function followOneOffs(before, after, today) {
  const { books } = after.profile;
  const countedIn = (plan, id) =>
    countedEvents(plan).find((event) => event.id === id && hasCome(event, plan, today))?.amount ??
    0;
  const changes = Object.entries(books.oneOffs)
    .map(([id, effect]) => ({ effect, amount: countedIn(after, id) - countedIn(before, id) }))
    .filter(({ amount }) => amount !== 0);
  if (changes.length === 0) return after;

  const changeIn = (key) =>
    changes.reduce((sum, { effect, amount }) => sum + amount * (effect[key] ?? 0), 0);
  const changed = (balances, rise = 1) =>
    inCents(mapBalances(balances, (one, key) => one + changeIn(key) / rise));
  return withBooks(after, {
    unplaced: changes.reduce((sum, { amount }) => Math.max(0, sum + amount), books.unplaced),
    expected: changed(books.expected),
    planned: changed(books.planned),
    estimated: changed(books.estimated, priceRise(after, books.pricedOn, today)),
  });
}

/** A price that is only raised changes nothing of what an arrived one-off has done to the books. */
export function withSameEffects(before, after) {
  const amountIn = ({ events }, id) => events.find((event) => event.id === id)?.amount;
  const oneOffs = Object.entries(after.profile.books.oneOffs).map(([id, effect]) => {
    const [was, is] = [before, after].map((plan) => amountIn(plan, id));
    return [id, is > 0 ? mapBalances(effect, (each) => (each * was) / is) : {}];
  });
  return withBooks(after, { oneOffs: Object.fromEntries(oneOffs) });
}

/** Those that have happened leave the plan. Those whose ids are in `notYet` are undone, and move to next month. */
export function settleOneOffs(saved, notYet, today) {
  if (Object.keys(saved.profile.books.oneOffs).length === 0) return saved;
  const arrived = arrivedOneOffs(saved);
  const timeline = timelineOf(saved.profile, today);
  function putOff(event) {
    const fromAge = ageOfMonths(ownerAgeOf(event, timeline) + 1);
    return fromAge <= FINAL_AGE ? { ...event, fromAge } : [];
  }
  const staying = saved.events.filter(
    (event) => !arrived.includes(event) || notYet.includes(event.id),
  );
  const events = staying.flatMap((event) => (arrived.includes(event) ? putOff(event) : event));
  return withBooks(followOneOffs({ ...saved, events: staying }, { ...saved, events }, today), {
    oneOffs: {},
  });
}
