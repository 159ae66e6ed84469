// An event in a line of words.
import { EVENT_KINDS, fixedWorthIn, monthAtAge } from '@/engine';

function spanOf({ kind, fromAge, untilAge }, number) {
  if (EVENT_KINDS[kind].isLoan) return ` until ${number(fromAge)}`;
  if (typeof fromAge === 'number')
    return untilAge === null
      ? ` from ${number(fromAge)}`
      : `, ${number(fromAge)} to ${number(untilAge)}`;
  const start = fromAge === 'stop' ? 'once you stop' : 'from now';
  return ` ${start}${untilAge === null ? '' : `, until ${number(untilAge)}`}`;
}

const PER_WORDS = { month: 'a month', year: 'a year' };
const SAVING_WORDS = { saveMore: ' more', saveLess: ' less' };

/** "$20,000 a year from 67". */
export function summaryOf(event, { money, number }) {
  const { kind, amount, per, fromAge, risesWithInflation } = event;
  if (EVENT_KINDS[kind].isOnce) return `${money(amount)} at ${number(fromAge)}`;
  const fixed = risesWithInflation ? '' : ', not rising';
  return `${money(amount)}${SAVING_WORDS[kind] ?? ''} ${PER_WORDS[per]}${spanOf(event, number)}${fixed}`;
}

/**
 * What an amount that does not rise is worth when it starts at `startAge`, for someone who is `ageMonths`
 * old. Null until the amount and the age are known, and with no inflation.
 */
export function fixedWorthText({ amount, per, startAge }, { ageMonths, inflationPct }, format) {
  if (!amount || !startAge || inflationPct <= 0) return null;
  const month = monthAtAge(startAge, ageMonths);
  if (month <= 0) return 'It will buy a little less each year.';
  const worth = Math.round(amount * fixedWorthIn({ inflation: 1 + inflationPct / 100 }, month));
  return `When it starts, it will be worth about ${format.money(worth)} ${PER_WORDS[per]} in today's money, and less each year after.`;
}
