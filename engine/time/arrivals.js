// Events that time has reached, and that are still to be settled.
import { countedEvents, kindOf, monthNumberOf, monthsBetween, monthsOf, ownerAgeOf } from '../plan';
import { checkInDayOf } from './balances';
import { eventDayOf } from './prices';

/** A timeline whose months are those of `monthNumberOf`. */
export const calendarOf = ({ birthDate, partnerBirthDate, stoppedOn }) => ({
  ageMonths: -monthNumberOf(birthDate),
  partnerAgeMonths: -monthNumberOf(partnerBirthDate ?? birthDate),
  stoppedIn: stoppedOn ? monthNumberOf(stoppedOn) : null,
});

/** An event's `from` and `until` as `monthNumberOf` gives months. One from "now" has always been running. */
export function calendarMonthsOf(event, { profile }) {
  const { from, until } = monthsOf(event, calendarOf(profile));
  return { from: event.fromAge === null ? -Infinity : from, until };
}

/** A one-off moved to a month, as `monthNumberOf` gives one. It still goes by its owner's age. */
export const movedTo = (event, { profile }, month) => ({
  ...event,
  fromAge: +((month + ownerAgeOf(event, calendarOf(profile))) / 12).toFixed(2),
});

/** The one-offs whose month has come since balances were last saved, soonest first. */
export function arrivedOneOffs(saved, day) {
  const checkInDay = checkInDayOf(saved);
  if (!checkInDay) return [];
  const monthOf = (event) => calendarMonthsOf(event, saved).from;
  const [since, now] = [checkInDay, day].map(monthNumberOf);
  return countedEvents(saved)
    .filter((event) => kindOf(event).isOnce && monthOf(event) > since && monthOf(event) <= now)
    .sort((a, b) => monthOf(a) - monthOf(b));
}

/**
 * The one-off of the coming year that would explain why balances are off by a `surprise`; or undefined. One
 * for next month, as after "Not yet", may be paid in parts. Any later one must match closely, or the
 * markets' ordinary swings would keep raising the question.
 */
export function oneOffBehind(saved, today, surprise) {
  const missOf = (event) => Math.abs(surprise / (kindOf(event).sign * event.amount) - 1);
  const fits = (event) => {
    const monthsOff = calendarMonthsOf(event, saved).from - monthNumberOf(today);
    return monthsOff > 0 && monthsOff <= 12 && missOf(event) <= (monthsOff === 1 ? 0.5 : 0.1);
  };
  return countedEvents(saved)
    .filter((event) => kindOf(event).isOnce && fits(event))
    .sort((a, b) => missOf(a) - missOf(b))[0];
}

/**
 * The changes in spending or saving that have begun and have no end, and so can become part of the plan's
 * own figures. One that was entered this month as starting now is still being thought about.
 */
export function lastingChanges(saved, today) {
  const now = monthNumberOf(today);
  return countedEvents(saved).filter((event) => {
    const { changes, isLoan, needsWork } = kindOf(event);
    if (!changes || changes === 'income' || event.fromAge === 'stop') return false;
    if (needsWork && saved.profile.stoppedOn) return false;
    if (event.risesWithInflation === false && !isLoan) return false;
    const { from, until } = calendarMonthsOf(event, saved);
    const isNew =
      (from === now || event.fromAge === null) &&
      monthsBetween(eventDayOf(event, saved), today) === 0;
    return until === Infinity && from <= now && (isLoan || !isNew);
  });
}
