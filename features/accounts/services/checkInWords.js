// What a check-in says before it is saved, and after.
import {
  aheadBy,
  aroundMonth,
  balanceAt,
  balanceDayOf,
  entryOf,
  isCheckIn,
  isReached,
  monthsBetween,
  moveBetween,
} from '@/engine';
import { entryTotal, eventNames, shiftPhrase } from '@/shared/utils/resultWords';
import { capitalised, countOf, longMonth, shortDay } from '@/shared/utils/timeFormat';
import { TYPE_LOOKS } from './accountTypes';

const after = ({ happened }) => (happened.length > 0 ? `, after ${eventNames(happened)}` : '');

/** `expected` has the `balances` by id and the one-offs that `happened`; or is false if none is old. */
export function introOf(accounts, expected, { wholeMoney }) {
  if (accounts.length === 1) return 'Enter what your account holds today.';
  if (!expected) return 'Enter what each account holds today.';
  const total = Math.max(
    0,
    [...expected.balances.values()].reduce((sum, one) => sum + one, 0),
  );
  return `Enter what each account holds today. If you enter only some, your plan estimates the rest. It expected about ${wholeMoney(total)} in all${after(expected)}.`;
}

/** `expected` is as for `introOf`. With several accounts, the intro names the one-offs. */
export function balanceHelp(account, expected, { money, wholeMoney }) {
  const last = `${TYPE_LOOKS[account.type].label} · ${money(account.balance)} on ${shortDay(balanceDayOf(account))}`;
  if (!expected?.balances?.has(account.id)) return last;
  const amount = wholeMoney(Math.max(0, expected.balances.get(account.id)));
  return `Your plan expected about ${amount}${expected.balances.size === 1 ? after(expected) : ''}.\n${last}`;
}

/** The line above Save: how the balances that are entered compare with the plan. */
export function gapNote({ gap, projection }, { wholeMoney }) {
  if (gap === undefined) return null;
  const ahead = aheadBy(gap, balanceAt(projection, 0));
  const sum = wholeMoney(Math.abs(ahead));
  const [text, brief, tone] =
    ahead === 0
      ? ['right where your plan expected', 'On plan', 'good']
      : ahead > 0
        ? [`about ${sum} ahead of your plan`, `${sum} ahead`, 'good']
        : [`about ${sum} behind your plan`, `${sum} behind`, 'caution'];
  return { text: capitalised(text), brief, tone };
}

/** Each clause has a `sign`: 1 for good news, −1 for bad, and 0 for neither. */
function totalClause(entry, format) {
  const { total, gap } = entry;
  const { wholeMoney } = format;
  if (gap === undefined)
    return { text: `Your total this month is ${entryTotal(entry, format)}`, sign: 0 };
  const ahead = aheadBy(gap, total);
  if (ahead === 0) return { text: "You're right where your plan expected", sign: 1 };
  return ahead > 0
    ? { text: `You're ${wholeMoney(ahead)} ahead of your plan`, sign: 1 }
    : { text: `You're ${wholeMoney(-ahead)} behind your plan for now`, sign: -1 };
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

/** This month's entry against what the plan expected, and its date against the last earlier check-in's. */
export function checkInSentence({ projection, history, today, hasNewSpending }, format) {
  const { earlier, own } = aroundMonth(history, today);
  const entry = entryOf(projection, today, own?.gap);
  const total = totalClause(entry, format);
  if (projection.stoppedIn !== null) return `${total.text}.`;
  const date = dateClause(earlier.findLast(isCheckIn), entry);
  const link = total.sign * date.sign < 0 ? 'but' : 'and';
  return `${total.text}, ${link} ${hasNewSpending ? 'with your new spending ' : ''}${date.text}.`;
}
