// When a partner leaves the plan, whatever went by their age keeps its month.
import { monthsBetween } from './calendar';
import { kindOf } from './events';
import { clampTo, FINAL_AGE, LIMITS } from './limits';
import { ageOfMonths } from './timeline';

const EVENT_AGES = { min: 0, max: FINAL_AGE };

const isFinal = (age) => Math.round(age * 12) >= FINAL_AGE * 12;

const agePlus = (age, months) => ageOfMonths(Math.round(age * 12) + months);

function ownAccount({ isPartners, ...account }, monthsOlder) {
  if (!account.lockedUntilAge) return account;
  const age = agePlus(account.lockedUntilAge, monthsOlder);
  return { ...account, lockedUntilAge: clampTo(age, LIMITS.lockedUntilAge) };
}

function ownEvent({ isPartners, ...event }, monthsOlder) {
  const { fromAge, untilAge } = event;
  const ownAge = (age) => clampTo(agePlus(age, monthsOlder), EVENT_AGES);
  const hasStart = typeof fromAge === 'number';
  // No age above 100 can be stored. Moved to 100, an event that starts later would begin to count.
  const startsTooLate =
    hasStart && agePlus(fromAge, monthsOlder) > FINAL_AGE && !kindOf(event).isLoan;
  return {
    ...event,
    fromAge: hasStart ? ownAge(fromAge) : fromAge,
    // Until 100 is for life, whoever's 100 it was.
    untilAge: untilAge === null || isFinal(untilAge) ? untilAge : ownAge(untilAge),
    isCounted: event.isCounted && !startsTooLate,
  };
}

/** A plan's `accounts` and `events`, with each of the partner's ages turned into the user's own. */
export function inOwnAges({ accounts, events }, { birthDate, partnerBirthDate }) {
  const monthsOlder = monthsBetween(birthDate, partnerBirthDate);
  const turned = (items, own) =>
    items.some((item) => item.isPartners)
      ? items.map((item) => (item.isPartners ? own(item, monthsOlder) : item))
      : items;
  return { accounts: turned(accounts, ownAccount), events: turned(events, ownEvent) };
}
