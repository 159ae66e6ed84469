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

/** The title, text and button of the offer to fold an event into the plan's own figures. */
export function foldWords(event, { money, number }) {
  const yearly = yearlyAmountOf(event);
  const monthly = money(yearly / 12);
  if (event.kind === 'paymentEnds') {
    return {
      title: `“${event.name}” has ended`,
      text: `Take ${money(yearly)} a year off your spending, and save an extra ${monthly} a month.`,
    };
  }
  const change =
    event.kind === 'saveMore'
      ? `Add ${monthly} a month to your extra saving`
      : `Take ${monthly} a month off what you save`;
  return {
    title: `“${event.name}” has begun`,
    text: `${change}${event.untilAge === null ? '' : `, until ${number(event.untilAge)}`}. If you have already changed your accounts to match, delete the event instead.`,
  };
}
