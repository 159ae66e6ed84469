// An event in a line of words.
import { EVENT_KINDS, yearlyAmountOf } from '@/engine/events';

function spanOf({ kind, fromAge, untilAge }, number) {
  if (kind === 'paymentEnds') return ` until ${number(fromAge)}`;
  if (typeof fromAge === 'number')
    return untilAge === null
      ? ` from ${number(fromAge)}`
      : `, ${number(fromAge)} to ${number(untilAge)}`;
  const start = fromAge === 'stop' ? 'once you stop' : 'from now';
  return ` ${start}${untilAge === null ? '' : `, until ${number(untilAge)}`}`;
}

const SAVING_WORDS = { saveMore: ' more', saveLess: ' less' };

/** "$20,000 a year from 67". */
export function summaryOf(event, { money, number }) {
  const { kind, amount, per, fromAge, risesWithInflation } = event;
  if (EVENT_KINDS[kind].isOnce) return `${money(amount)} at ${number(fromAge)}`;
  const fixed = risesWithInflation ? '' : ', not rising';
  return `${money(amount)}${SAVING_WORDS[kind] ?? ''} a ${per}${spanOf(event, number)}${fixed}`;
}

/** What folding an event into the plan's own figures does, given the profile before and after. */
export function foldText(event, before, after, { money, number }) {
  const monthly = money(yearlyAmountOf(event) / 12);
  const until = event.untilAge === null ? '' : `, until ${number(event.untilAge)}`;
  return {
    paymentEnds: `Lower your spending from ${money(before.annualSpending)} to ${money(after.annualSpending)} a year, and save an extra ${monthly} a month.`,
    saveMore: `Add ${monthly} a month to your extra saving${until}.`,
    saveLess: `Take ${monthly} a month off what you save${until}.`,
  }[event.kind];
}
