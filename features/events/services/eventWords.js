// An event in a line of words.
import { fixedWorthIn, isTerm, kindOf } from '@/engine';
import { goesByPartner } from '@/shared/utils/owners';
import { exactAgeText } from '@/shared/utils/timeFormat';

function spanOf(event, profile, format) {
  const { fromAge, untilAge, forYears } = event;
  const { isOnce, isLoan } = kindOf(event);
  const age = (one) =>
    `${goesByPartner(event, profile) ? "partner's age " : ''}${exactAgeText(one, format)}`;
  if (isOnce) return ` at ${age(fromAge)}`;
  if (isLoan) return ` until ${age(fromAge)}`;
  if (typeof fromAge === 'number')
    return untilAge === null
      ? ` from ${age(fromAge)}`
      : `, ${age(fromAge)} to ${exactAgeText(untilAge, format)}`;

  const onStopping = profile.stoppedOn ? 'from when you stopped' : 'from your date';
  if (isTerm(event))
    return ` for ${format.number(forYears)} year${forYears === 1 ? '' : 's'} ${onStopping}`;
  const start = fromAge === 'stop' ? onStopping : 'from now';
  return ` ${start}${untilAge === null ? '' : `, until ${age(untilAge)}`}`;
}

const PER_WORDS = { month: 'a month', year: 'a year' };
const CHANGE_WORDS = { saveMore: ' more', saveLess: ' less', spendLess: ' less' };

function amountOf(event, money) {
  const { kind, amount, per } = event;
  const { isOnce, pausesSaving } = kindOf(event);
  if (isOnce) return money(amount);
  const regular = `${money(amount)}${CHANGE_WORDS[kind] ?? ''} ${PER_WORDS[per]}`;
  // A loan that has ended keeps its name, and "Mortgage, $1,000 more a month" would read as a payment.
  if (kind === 'saveMore') return `Saving ${regular}`;
  if (!pausesSaving) return regular;
  return amount > 0 ? `No saving, and ${regular} to live on` : 'No saving';
}

/** "$20,000 a year from 67". */
export function summaryOf(event, profile, format) {
  const fixed = event.risesWithInflation || kindOf(event).isOnce ? '' : ', not rising';
  return `${amountOf(event, format.money)}${spanOf(event, profile, format)}${fixed}`;
}

/**
 * What an amount that does not rise is worth when it starts, `month` months from now. Null until the
 * amount and the month are known, and with no inflation.
 */
export function fixedWorthText({ amount, per }, month, inflationPct, format) {
  if (!amount || month === null || inflationPct <= 0) return null;
  if (month <= 0) return 'It will buy a little less each year.';
  const worth = Math.round(amount * fixedWorthIn({ inflation: 1 + inflationPct / 100 }, month));
  return `When it starts, it will be worth about ${format.money(worth)} ${PER_WORDS[per]} in today's money, and less each year after.`;
}
