// What a spending field must say about events, so that nothing is counted twice or left out.
import { kindOf, loansOf, runningEvents } from '@/engine';
import { eventNames } from './resultWords';

/** A sentence or two that name the payments which spending includes and leaves out; or null. */
export function paymentsNote(plan, today) {
  // In Setup there is no age yet to place events by.
  if (!plan.profile.birthDate) return null;
  const running = runningEvents(plan, today);
  const payments = loansOf(plan);
  const ended = running.filter((event) => kindOf(event).isLoan);
  const costs = running.filter(
    (event) => kindOf(event).changes === 'spending' && kindOf(event).sign < 0,
  );
  const sentences = [
    payments.length > 0 &&
      `Count ${eventNames(payments)} in this amount: your plan drops it when it ends.`,
    ended.length > 0 &&
      `You no longer pay ${eventNames(ended)}, but keep that in for now. Events can take it off for you.`,
    costs.length > 0 && `Leave out ${eventNames(costs)}: your plan adds it separately.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
