// A backtest in words. `result` is the engine's, for a month of `projection`.
import { ageIn, balanceAt, covers, shownBalanceAt } from '@/engine';
import { listed } from '@/shared/constants/wording';
import { stepOf } from '@/shared/utils/dateMeaning';
import { startTotalText } from '@/shared/utils/resultWords';
import { ageText, endText } from '@/shared/utils/endWords';
import { countOf, longMonth, monthAt } from '@/shared/utils/timeFormat';
import { lockedOutPctOf } from '@/store/odds';
import { failedSpans, recordYears } from './startYears';

/** In two parts, so that large text can give each a line. */
export function stopWords({ projection, monthIndex: month, hasStopped }) {
  const age = `at ${ageIn(projection, month)}`;
  if (hasStopped) return ['From now,', age];
  const step = `If you ${stepOf(projection, month).verb}`;
  if (month === 0) return [`${step} now,`, age];
  return [step, `in ${monthAt(projection, month)}, ${age}`];
}

/** The total that a stop is tested with. */
export const totalWords = ({ projection, monthIndex: month }, format) =>
  month === 0
    ? `with ${startTotalText(projection, format, 'your balances of ')}`
    : `with a projected ${format.wholeMoney(shownBalanceAt(projection, month))}`;

/** What a rate from `useRateTrial` changes. */
export function trialSentence({ preview: { plan, projection }, before, hasDial }, format) {
  const rate = format.percent(plan.assumptions.withdrawalRatePct);
  const [from, to] = [before.projection, projection].map(({ fiMonthIndex, fiDate }) =>
    fiMonthIndex === 0 ? 'now' : longMonth(fiDate),
  );
  const date = from === to ? 'your date stays' : `your date moves from ${from} to ${to}`;
  const dial = hasDial ? " Apply saves the dial's preview too." : '';
  return `With a withdrawal rate of ${rate}, your target is ${format.neededMoney(projection.fiNumber)} and ${date}. What you spend stays the same.${dial}`;
}

export const lastedWords = (projection) =>
  `of start months since ${recordYears().first} lasted to ${endText(projection)}`;

/** The starts that had the money, but locked away; or null if there were none. */
export function lockedOutSentence(result, { percent }) {
  if (result.lockedOut === 0) return null;
  const pct = lockedOutPctOf(result);
  const another = result.lasted > 0 ? 'another ' : '';
  const share = pct === 0 ? 'a few' : another + percent(pct);
  return `In ${share} you were only short until a locked account opened, and never ran out.`;
}

/** Whether no start lasted a month. */
export const failsAtOnce = ({ monthIndex, lasted, worst }) =>
  lasted === 0 && worst.monthIndex === monthIndex + 1;

function atOnceSentence(projection, { monthIndex, isWorstLockedOut }, format) {
  const total = balanceAt(projection, monthIndex);
  if (!covers(total, 0))
    return `You'd be ${format.neededMoney(-total)} in debt, and no market can make up for that.`;
  if (isWorstLockedOut)
    return "You'd have too little to live on until a locked account opens, whatever markets do.";
  return covers(0, total)
    ? "You'd have nothing saved to live on, whatever markets do."
    : "Your savings wouldn't cover the first month.";
}

/** How the worst start went. */
export function worstSentence(projection, result, format) {
  const { lasted, worst, worstStart, isWorstLockedOut, lockedOutStarts } = result;
  if (!worst) return 'The money never ran out, even from the worst start on record.';
  if (failsAtOnce(result)) return atOnceSentence(projection, result, format);

  const age = ageText(projection, worst.monthIndex);
  // The first start on record is the worst only when all tie, as for an all-cash plan, so name none.
  const isTie = lasted === 0 && worstStart === 0;
  const from = isTie
    ? 'Whatever markets did'
    : `From the worst start, ${longMonth(`${worst.start}-01`)}`;
  const when = isTie ? `, as early as ${age}` : ` at ${age}`;
  if (isWorstLockedOut) {
    const rest = lockedOutStarts.includes(worstStart)
      ? 'Your savings as a whole never ran out.'
      : 'Later your savings ran out altogether.';
    return `${from}, you fell short${when} and had to wait for a locked account to open. ${isTie ? '' : rest}`.trim();
  }
  const none = lasted === 0 && !isTie ? 'No market was good enough. ' : '';
  return `${none}${from}, the money ran out${when}.`;
}

function worstEnding(projection, worst, format) {
  if (!worst) return 'None runs out.';
  const { month, amount } = worst.at(-1);
  return amount > 0
    ? `The worst waits for a locked account, and ends with ${format.roughMoney(amount)}.`
    : `The worst runs out at ${ageText(projection, month)}.`;
}

export function pathsSummary(projection, { typical, poor, worst }, format) {
  const ending = ({ amount }) => (covers(0, amount) ? 'nothing' : format.roughMoney(amount));
  const [{ month }] = typical;
  const lines = [
    `Chart of your savings from ${format.wholeMoney(shownBalanceAt(projection, month))} at ${ageIn(projection, month)}.`,
    `At ${endText(projection)}, the typical start has ${ending(typical.at(-1))} left, and the 1-in-10 start has ${ending(poor.at(-1))}.`,
    worstEnding(projection, worst, format),
  ];
  return lines.join(' ');
}

// The word joiner keeps a span on one line.
const spansOf = (years, key) =>
  listed(
    failedSpans(years, key).map(({ from, to }) => (from === to ? from : `${from}–\u2060${to}`)),
  );

export function startYearsSentence({ starts, lasted, lockedOut }, years, { number }) {
  const all = number(starts);
  const ranOut = starts - lasted - lockedOut;
  if (lasted === starts) return `None. All ${all} starts lasted.`;
  if (ranOut === starts) return `Every one. None of the ${all} starts lasted.`;
  const waited = `${lockedOut === 1 ? 'was' : 'were'} only short until a locked account opened`;
  if (ranOut === 0)
    return `None ran out. ${number(lockedOut)} of ${all} starts ${waited}, in ${spansOf(years, 'lockedOut')}.`;
  const others = lockedOut > 0 ? ` Another ${number(lockedOut)} ${waited}.` : '';
  return `${number(ranOut)} of ${all} starts ran out, in ${spansOf(years, 'ranOut')}.${others}`;
}

/** How long the cuts in crashes went on. `down` is the engine's `downMonthsIn(months)`. */
export function crashWords(down, months, hasLoans) {
  const length = (some) => (some < 24 ? countOf(some, 'month') : `${Math.round(some / 12)} years`);
  const typically = down.typical === 0 ? 'no' : `${length(down.typical)} of`;
  const loans = hasLoans ? " Loan payments aren't cut." : '';
  return `Over these ${length(months)}, that typically meant ${typically} cuts, and ${length(down.most)} at worst.${loans}`;
}

export function recordCredit() {
  const { first, last } = recordYears();
  return `Market data from Robert Shiller, ${first} to ${last}. A retirement that runs past ${last} carries on from ${first}.`;
}
