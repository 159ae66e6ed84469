// A backtest in words. `result` is the engine's, for a month of `projection`.
import { ageIn, balanceAt, covers, dayOfMonthIndex, FINAL_AGE, shownBalanceAt } from '@/engine';
import { listed } from '@/shared/constants/wording';
import { longMonth } from '@/shared/utils/timeFormat';
import { failedSpans, recordYears } from './startYears';
import { monthNow } from './stops';

/** In two parts, so that large text can give each a line. */
export function stopWords({ preview: { projection }, month, today, tested }) {
  const now = monthNow(projection, today);
  const age = `at ${ageIn(tested.projection, tested.monthIndex)}`;
  if (month === now) return ['If you stop now,', age];
  const date = longMonth(dayOfMonthIndex(projection.startDay, month));
  return [month < now ? 'If you had stopped' : 'If you stop', `in ${date}, ${age}`];
}

/** The total that a stop is tested with. */
export function totalWords({ tested: { projection, monthIndex } }, { wholeMoney }) {
  const total = wholeMoney(shownBalanceAt(projection, monthIndex));
  return monthIndex === 0 ? `with your balances of ${total}` : `with a projected ${total}`;
}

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

export const lastedWords = () =>
  `of start months since ${recordYears().first} lasted to ${FINAL_AGE}`;

/** Whether no start lasted a month, which leaves nothing to chart. */
export const failsAtOnce = ({ monthIndex, lasted, worst }) =>
  lasted === 0 && worst.monthIndex === monthIndex + 1;

function atOnceSentence(projection, { monthIndex, isWorstLockedOut }, format) {
  const total = balanceAt(projection, monthIndex);
  if (!covers(total, 0))
    return `You'd be ${format.neededMoney(-total)} in debt when you stop, and no market can make up for that.`;
  if (isWorstLockedOut)
    return "You'd have too little to live on until a locked account opens, whatever markets do.";
  return covers(0, total)
    ? "You'd have nothing saved to live on, whatever markets do."
    : "Your savings wouldn't cover the first month.";
}

/** How the worst start went. */
export function worstSentence(projection, result, format) {
  const { lasted, worst, worstStart, isWorstLockedOut } = result;
  if (!worst) return 'The money never ran out, even from the worst start on record.';
  if (failsAtOnce(result)) return atOnceSentence(projection, result, format);

  const age = ageIn(projection, worst.monthIndex);
  const [money, lock] = isWorstLockedOut
    ? ['the money you can reach', ', before a locked account opened']
    : ['the money', ''];
  // The first start on record is the worst only when all tie, as for an all-cash plan, so name none.
  if (lasted === 0 && worstStart === 0)
    return `Whatever markets did, ${money} ran out, as early as age ${age}${lock}.`;
  const start = longMonth(`${worst.start}-01`);
  const worstOne = `From the worst start, ${start}, ${money} ran out at ${age}${lock}.`;
  return lasted === 0 ? `No market was good enough. ${worstOne}` : worstOne;
}

export function pathsSummary(projection, { typical, poor, worst }, format) {
  const ending = ({ amount }) => (covers(0, amount) ? 'nothing' : format.wholeMoney(amount));
  const [{ month }] = typical;
  const lines = [
    `Chart of your savings from ${format.wholeMoney(shownBalanceAt(projection, month))} at ${ageIn(projection, month)}.`,
    `At ${FINAL_AGE}, the typical start has ${ending(typical.at(-1))} left, and the 1-in-10 start has ${ending(poor.at(-1))}.`,
    worst ? `The worst runs out at ${ageIn(projection, worst.at(-1).month)}.` : 'None runs out.',
  ];
  return lines.join(' ');
}

export function startYearsSentence({ starts, lasted }, years, format) {
  const all = format.number(starts);
  if (lasted === starts) return `None. All ${all} starts lasted.`;
  if (lasted === 0) return `Every one. None of the ${all} starts lasted.`;
  // The word joiner keeps a span on one line.
  const spans = failedSpans(years).map(({ from, to }) =>
    from === to ? from : `${from}–\u2060${to}`,
  );
  return `${format.number(starts - lasted)} of ${all} starts ran out, in ${listed(spans)}.`;
}

export function recordCredit() {
  const { first, last } = recordYears();
  return `Market data from Robert Shiller, ${first} to ${last}. A retirement that runs past ${last} carries on from ${first}.`;
}
