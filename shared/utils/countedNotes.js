// What a field must say about the events that bear on it, so that nothing is counted twice or left out.
import { kindOf, loansOf, runningEvents } from '@/engine';
import { sentences } from '../constants/wording';
import { eventNames } from './resultWords';

const runningIn = (plan, today, part) =>
  runningEvents(plan, today).filter((event) => kindOf(event).changes === part);

const countedNote = (events) =>
  events.length > 0 &&
  `Your plan counts ${eventNames(events)} already, so enter your usual figure.`;

export function spendingNote(plan, today) {
  // In Setup there is no age yet to place events by.
  if (!plan.profile.birthDate) return null;
  const loans = loansOf(plan);
  return sentences(
    loans.length > 0 &&
      `Count ${eventNames(loans)} in this amount: your plan drops it when it ends.`,
    countedNote(runningIn(plan, today, 'spending')),
  );
}

export function contributionNote(plan, today, { money }) {
  const { extraMonthlySaving } = plan.profile;
  return sentences(
    extraMonthlySaving > 0 &&
      `Your extra saving of ${money(extraMonthlySaving)} a month is on top of this.`,
    countedNote(runningIn(plan, today, 'saving')),
  );
}

export const extraSavingNote = (plan, today) =>
  sentences(countedNote(runningIn(plan, today, 'saving')));
