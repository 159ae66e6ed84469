// A projection's date, what stands in its way, a shift of it and its odds, in words.
import {
  aheadBy,
  dayOfMonthIndex,
  isDue,
  monthsBetween,
  shownBalanceAt,
  startsFromEstimates,
  paidInAt,
} from '@/engine';
import { BALANCES_REQUEST, listed, NOT_REACHED, quotedName } from '@/shared/constants/wording';
import { stepOf } from './dateMeaning';
import { hasStopped, lastingWords } from './stoppedWords';
import { capitalised, countOf, longMonth, shortMonth, spanText } from './timeFormat';

/**
 * A projection's date as a headline: "March 2048", "Reached" or "Not reached by 100". If only
 * estimates meet the target, "Due now". For someone who has stopped working, "Lasts past 100".
 */
export function resultTitle(projection, writeMonth = longMonth) {
  if (hasStopped(projection)) return capitalised(lastingWords(projection).text);
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return capitalised(NOT_REACHED);
  if (isDue(projection)) return 'Due now';
  return fiMonthIndex === 0 ? 'Reached' : writeMonth(fiDate);
}

/** The same, to follow other words: "independent in March 2048". */
export function resultPhrase(projection) {
  if (hasStopped(projection)) return `your money ${lastingWords(projection).text}`;
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return `target ${NOT_REACHED}`;
  if (isDue(projection)) return `target due now, so ${BALANCES_REQUEST}`;
  return fiMonthIndex === 0
    ? 'target reached'
    : `${stepOf(projection).state} in ${longMonth(fiDate)}`;
}

/** A result of the engine's `lockDelayOf`, as a sentence. */
export function lockSentence({ monthIndex, date, missing, opensIn }, format) {
  const when = monthIndex === 0 ? 'today' : `in ${longMonth(date)}`;
  const opens = longMonth(dayOfMonthIndex(date, opensIn - monthIndex));
  return `Your total is enough ${when}, but you'd need ${format.neededMoney(missing)} more outside locked accounts, to live on until ${opens}.`;
}

/** A result of the engine's `holdBackOf`, as a sentence. */
export function holdBackSentence({ kind, event }) {
  if (kind === 'locked') return 'Locked accounts hold your date back.';
  return kind === 'tax'
    ? 'Tax holds your date back.'
    : `Your date waits for ${quotedName(event.name)}.`;
}

/** To follow a sum that is needed outside locked accounts, for stopping in a month. Null if none was paid in. */
export function paidInSentence(projection, monthIndex, { wholeMoney }) {
  const paidIn = paidInAt(projection, monthIndex);
  if (paidIn < 1) return null;
  return `The ${wholeMoney(paidIn)} paid in${monthIndex > 0 ? ' by then' : ''}, which you can take out early, already counts as outside them.`;
}

const isInOldMoney = ({ plan }) => monthsBetween(plan.moneyDay ?? plan.startDay, plan.startDay) > 0;

/** What a projection's sums are in: "today's money", or "Jan 2027 money" until its amounts are raised. */
export const moneyWords = (projection) =>
  `${isInOldMoney(projection) ? shortMonth(projection.plan.moneyDay) : "today's"} money`;

/** The total that a projection starts from: "$100,000" after any `lead`, or "an estimated $128,307 in Jan 2027 money". */
export function startTotalText(projection, { wholeMoney }, lead = '') {
  const total = wholeMoney(shownBalanceAt(projection, 0));
  if (!startsFromEstimates(projection)) return lead + total;
  return `an estimated ${total}${isInOldMoney(projection) ? ` in ${moneyWords(projection)}` : ''}`;
}

/** "$1,820 behind", or "on plan". */
export function standingText(standing, { wholeMoney }) {
  const ahead = aheadBy(standing);
  return ahead === 0
    ? 'on plan'
    : `${wholeMoney(Math.abs(ahead))} ${ahead > 0 ? 'ahead' : 'behind'}`;
}

/** The total of a history entry. One that is partly estimated has no cents to show. */
export const entryTotal = ({ total, hasEstimates }, { money, wholeMoney }) =>
  hasEstimates ? `about ${wholeMoney(total)}` : money(total);

/** The names of events, `most` of them at most: “Car”, “Roof” and 2 more. */
export function eventNames(events, most = 3) {
  const names = events.slice(0, most).map(({ name }) => quotedName(name));
  return listed(events.length > most ? [...names, `${events.length - most} more`] : names);
}

/** A result of the engine's `shortfallOf` in words, which name the first event that is `unpaid`. */
export function shortfallSentence({ date, missing, deepens, unpaid, isLocked }, format) {
  const leave = unpaid.length > 1 ? 'leave' : 'leaves';
  const start =
    unpaid.length > 0 ? `${eventNames(unpaid, 1)} ${leave} your savings` : 'Your savings run';
  return `${start} short in ${shortMonth(date)}, by ${format.neededMoney(missing)}${deepens ? ' in all' : ''}${isLocked ? ': the rest is locked' : ''}.`;
}

const SHIFTS = {
  earlier: { tone: 'good', write: (span) => `−${span}`, phrase: (span) => `${span} earlier` },
  later: { tone: 'bad', write: (span) => `+${span}`, phrase: (span) => `${span} later` },
  same: { tone: 'muted', write: () => 'no change' },
  kept: { tone: 'muted', write: () => 'still reached' },
  gained: { tone: 'good', write: () => 'now within reach' },
  lost: { tone: 'bad', write: () => 'no longer reached by 100' },
  never: { tone: 'muted', write: () => 'still out of reach' },
};

/** A result of the engine's `shiftBetween`, as `text` ("−8 m"), `spoken` ("−8 months") and a colour. */
export function describeShift({ kind, months = 0 }) {
  const { write, tone } = SHIFTS[kind];
  return { text: write(spanText(months)), spoken: write(spanText(months, countOf)), tone };
}

/** "8 m earlier", for a shift by some months. `writeUnit` is as for `spanText`. */
export const shiftPhrase = ({ kind, months }, writeUnit) =>
  SHIFTS[kind].phrase(spanText(months, writeUnit));
