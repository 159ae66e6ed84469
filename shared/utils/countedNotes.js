// What a field must say about the events that bear on it, so that nothing is counted twice or left out.
import { kindOf, loansOf, runningEvents } from '@/engine';
import { eventNames } from './resultWords';

const sentences = (...parts) => parts.filter(Boolean).join(' ') || null;

const runningIn = (plan, today, part) =>
  runningEvents(plan, today).filter((event) => kindOf(event).changes === part);

const countedNote = (events) =>
  events.length > 0 &&
  `Your plan counts ${eventNames(events)} already, so enter your usual figure.`;

/** For a spending field. Typing current spending settles a loan that has ended; retirement spending does not. */
export function spendingNote(plan, today, { isRetirement = false } = {}) {
  // In Setup there is no age yet to place events by.
  if (!plan.profile.birthDate) return null;
  const running = runningIn(plan, today, 'spending');
  const ended = isRetirement ? [] : running.filter((event) => kindOf(event).isLoan);
  const loans = loansOf(plan).filter((loan) => !ended.includes(loan));
  return sentences(
    loans.length > 0 &&
      `Count ${eventNames(loans)} in this amount: your plan drops it when it ends.`,
    ended.length > 0 && `You no longer pay ${eventNames(ended)}, so you can take that off.`,
    countedNote(running.filter((event) => !kindOf(event).isLoan)),
  );
}

/** For a contribution. Typing one settles a change in saving that has no end, so only the others are named. */
export function contributionNote(plan, today, { money }) {
  const { extraMonthlySaving } = plan.profile;
  return sentences(
    extraMonthlySaving > 0 &&
      `Your extra saving of ${money(extraMonthlySaving)} a month is on top of this.`,
    countedNote(runningIn(plan, today, 'saving').filter(({ untilAge }) => untilAge !== null)),
  );
}

export const extraSavingNote = (plan, today) =>
  sentences(countedNote(runningIn(plan, today, 'saving')));
