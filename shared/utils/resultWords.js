// A projection's date, what stands in its way, and a shift of it, in words.
import { isDue } from '@/engine';
import { BALANCES_REQUEST, listed, NOT_REACHED, quotedName } from '@/shared/constants/wording';
import { capitalised, dayPhrase, longMonth, shortDay, shortMonth, spanText } from './timeFormat';

/**
 * A projection's date as a headline: "March 2048", "Reached" or "Not reached by 100". Once `today`
 * has come to it, "Due March 2048".
 */
export function resultTitle(projection, today, writeMonth = longMonth) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return capitalised(NOT_REACHED);
  if (isDue(projection, fiMonthIndex, today)) return `Due ${writeMonth(fiDate)}`;
  return fiMonthIndex === 0 ? 'Reached' : writeMonth(fiDate);
}

/** The same, to follow other words: "independent in March 2048". */
export function resultPhrase(projection, today) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return `target ${NOT_REACHED}`;
  if (isDue(projection, fiMonthIndex, today))
    return `target due since ${longMonth(fiDate)}, so ${BALANCES_REQUEST}`;
  return fiMonthIndex === 0 ? 'target reached' : `independent in ${longMonth(fiDate)}`;
}

/** A result of the engine's `lockDelayOf`, as a sentence. */
export function lockSentence({ monthIndex, date, missing }, today, format) {
  const when = monthIndex === 0 ? dayPhrase(date, today, shortDay) : `in ${shortMonth(date)}`;
  return `Locked accounts hold you back. Your total is enough ${when}, but you'd be ${format.neededMoney(missing)} short outside them.`;
}

/** The names of events, `most` of them at most: “Car”, “Roof” and 2 more. */
export function eventNames(events, most = 3) {
  const names = events.slice(0, most).map(({ name }) => quotedName(name));
  return listed(events.length > most ? [...names, `${events.length - most} more`] : names);
}

/** A result of the engine's `shortfallOf` in words, which name the first event that is `unpaid`. */
export function shortfallSentence({ date, missing, deepens, unpaid }, format) {
  const leave = unpaid.length > 1 ? 'leave' : 'leaves';
  const start =
    unpaid.length > 0 ? `${eventNames(unpaid, 1)} ${leave} your savings` : 'Your savings run';
  return `${start} short in ${shortMonth(date)}, by ${format.neededMoney(missing)}${deepens ? ' in all' : ''}.`;
}

const SHIFTS = {
  earlier: { tone: 'good', write: (months) => `−${spanText(months)}` },
  later: { tone: 'bad', write: (months) => `+${spanText(months)}` },
  same: { tone: 'muted', write: () => 'no change' },
  kept: { tone: 'muted', write: () => 'still reached' },
  gained: { tone: 'good', write: () => 'now within reach' },
  lost: { tone: 'bad', write: () => 'no longer reached by 100' },
  never: { tone: 'muted', write: () => 'still out of reach' },
};

/** The text and colour for a result of the engine's `shiftBetween`. */
export const describeShift = ({ kind, months }) => ({
  text: SHIFTS[kind].write(months),
  tone: SHIFTS[kind].tone,
});
