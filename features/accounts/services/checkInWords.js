// What a check-in says before it is saved, and after.
import { aheadBy, aroundMonth, entryOf, isReached, monthsBetween, moveBetween } from '@/engine';
import { shiftPhrase } from '@/shared/utils/resultWords';
import { countOf, longMonth } from '@/shared/utils/timeFormat';

/** `expected` is the engine's `expectedTotal`. */
export function introOf(expected, { wholeMoney }) {
  const request = "Enter what each account holds today, and leave any that haven't changed.";
  if (!expected) return request;
  const apart = Math.round(expected.noAccount);
  const note =
    apart > 0
      ? `, with ${wholeMoney(apart)} from extra saving and events`
      : `, after ${wholeMoney(-apart)} for your events`;
  return `${request} Your plan expected ${wholeMoney(expected.total)} in all${apart ? note : ''}.`;
}

/** Each clause has a `sign`: 1 for good news, −1 for bad, and 0 for neither. */
function totalClause(total, expected, { money, wholeMoney }) {
  if (!expected) return { text: `Your total this month is ${money(total)}`, sign: 0 };
  const gap = aheadBy(total, expected.total);
  if (gap === 0) return { text: "You're right where your plan expected", sign: 1 };
  return gap > 0
    ? { text: `You're ${wholeMoney(gap)} ahead of your plan`, sign: 1 }
    : { text: `You're ${wholeMoney(-gap)} behind your plan for now`, sign: -1 };
}

function dateClause(last, entry) {
  const move = last && moveBetween(last, entry);
  const kind = move?.kind;
  if (kind === 'kept') return { text: 'you still have enough to stop working', sign: 1 };
  if (isReached(entry)) return { text: "you've reached your target", sign: 1 };
  if (kind === 'lost') return { text: 'your target is out of reach at the moment', sign: -1 };
  if (entry.fiDate === null) return { text: "your target isn't within reach yet", sign: -1 };

  const date = longMonth(entry.fiDate);
  if (!last) return { text: `your date is ${date}`, sign: 0 };
  if (kind === 'gained') return { text: `your target is now within reach, in ${date}`, sign: 1 };
  if (isReached(last)) return { text: `you should be back at your target in ${date}`, sign: 0 };
  const isLastMonth = monthsBetween(last.day, entry.day) === 1;
  const checkIn = isLastMonth ? 'last month' : `your ${longMonth(last.day)} check-in`;
  if (kind === 'same') return { text: `your date hasn't moved since ${checkIn}`, sign: 1 };
  return {
    text: `your date is ${shiftPhrase(move, countOf)} than ${isLastMonth ? '' : 'at '}${checkIn}`,
    sign: kind === 'earlier' ? 1 : -1,
  };
}

/**
 * The saved total against the one `expected` before the save, and the date against the last entry of an
 * earlier month, since a second check-in in one month replaces the first.
 */
export function checkInSentence({ projection, history, today, expected, hasNewSpending }, format) {
  const total = totalClause(projection.total, expected, format);
  const date = dateClause(aroundMonth(history, today).earlier.at(-1), entryOf(projection, today));
  const link = total.sign * date.sign < 0 ? 'but' : 'and';
  return `${total.text}, ${link} ${hasNewSpending ? 'with your new spending ' : ''}${date.text}.`;
}
