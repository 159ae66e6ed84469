// What a check-in says before it is saved, and after.
import { aheadBy, isDue, OTHER, shiftBetween } from '@/engine';
import { OTHER_SAVINGS_NAME } from '@/shared/constants/wording';
import { eventNames, shiftPhrase, standingText } from '@/shared/utils/resultWords';
import { capitalised, countOf, longMonth, shortDay } from '@/shared/utils/timeFormat';
import { TYPE_LOOKS } from './accountTypes';

/** Stands among the accounts of a check-in, with no balance of its own. */
export const OTHER_ROW = { id: OTHER, name: OTHER_SAVINGS_NAME, balance: null };

export const WHY_ALL =
  "Your plan can't know which account money went in or out of, so it needs every unlocked balance.";

const after = ({ happened }) => (happened.length > 0 ? `, after ${eventNames(happened)}` : '');

/** `expected` has the `balances` by id and the one-offs that `happened`; or is false if none is old. */
export function introOf(rows, expected, needsAll, { wholeMoney }) {
  if (rows.length === 1) return 'Enter what your account holds today.';
  if (!expected) return 'Enter what each account holds today.';
  const total = rows.reduce((sum, { id }) => sum + Math.max(0, expected.balances[id] ?? 0), 0);
  const some = needsAll ? WHY_ALL : 'If you enter only some, your plan estimates the rest.';
  return `Enter what each account holds today. ${some} It expected about ${wholeMoney(total)} in all${after(expected)}.`;
}

/** `expected` is as for `introOf`. With several accounts the intro names the one-offs, and this is given none. */
export function balanceHelp(account, expected, { money, wholeMoney }) {
  const last =
    account.id === OTHER
      ? 'Enter 0 if this saving is in your accounts.'
      : `${TYPE_LOOKS[account.type].label} · ${money(account.balance)} on ${shortDay(account.balanceDay)}`;
  const amount = expected?.balances?.[account.id];
  if (amount === undefined) return last;
  return `Your plan expected about ${wholeMoney(Math.max(0, amount))}${after(expected)}.\n${last}`;
}

/** Each clause has a `sign`: 1 for good news, −1 for bad, and 0 for neither. This one follows "You're". */
function standingClause(standing, format) {
  const [ahead, text] = [aheadBy(standing), standingText(standing, format)];
  if (ahead === 0) return { text, sign: 1 };
  return { text: `${text} ${ahead > 0 ? 'of ' : ''}your plan`, sign: Math.sign(ahead) };
}

/** The line above Save: the standing that the entered balances would give. */
export function standingNote({ plan, hasBalances }, format) {
  const { standing } = plan.profile.books;
  if (!hasBalances || !standing) return null;
  const { text, sign } = standingClause(standing, format);
  const brief = capitalised(standingText(standing, format));
  return { text: capitalised(text), brief, tone: sign > 0 ? 'good' : 'caution' };
}

function dateClause(before, now) {
  const shift = shiftBetween(before, now);
  const { kind } = shift;
  if (isDue(now))
    return { text: 'your date is due: enter your other balances to confirm it', sign: 0 };
  if (now.isReached)
    return {
      text: before.isReached ? 'your target is still reached' : "you've reached your target",
      sign: 1,
    };
  if (kind === 'lost') return { text: 'your target is out of reach at the moment', sign: -1 };
  if (kind === 'never') return { text: "your target isn't within reach yet", sign: -1 };

  const date = longMonth(now.fiDate);
  if (kind === 'gained') return { text: `your target is now within reach, in ${date}`, sign: 1 };
  if (before.fiMonthIndex === 0)
    return { text: `you should be at your target in ${date}`, sign: 0 };
  if (kind === 'same') return { text: `your date is still ${date}`, sign: 0 };
  return {
    text: `this moves your date ${shiftPhrase(shift, countOf)}`,
    sign: kind === 'earlier' ? 1 : -1,
  };
}

/** The standing, and the date just `before` a check-in against that of the preview of what it `saved`. */
export function checkInSentence(before, saved, format) {
  const { standing } = saved.plan.profile.books;
  const clause = standing && standingClause(standing, format);
  const first = clause
    ? `You're ${clause.text}`
    : `Your total is ${format.money(saved.projection.total)}`;
  if (saved.projection.stoppedIn !== null) return `${first}.`;
  const date = dateClause(before, saved.projection);
  return `${first}, ${clause?.sign * date.sign < 0 ? 'but' : 'and'} ${date.text}.`;
}
