// What a spending field must say about events, so that nothing is counted twice or left out.
import { statusOf } from '@/engine/events';
import { ageInMonths } from '@/engine/model';
import { eventNames } from '@/shared/utils/resultWords';
import { usePlanStore } from './planStore';

function selectPaymentsNote({ plan: { events, profile }, today }) {
  const counted = (kind) => events.filter((event) => event.isCounted && event.kind === kind);
  const hasBegun = (event) => statusOf(event, ageInMonths(profile.birthDate, today)) === 'begun';
  const payments = counted('paymentEnds');
  const ended = payments.filter(hasBegun);
  const costs = counted('cost').filter(hasBegun);
  const sentences = [
    payments.length > 0 &&
      `Count ${eventNames(payments)} in this amount: your plan drops it when it ends.`,
    ended.length > 0 &&
      `You no longer pay ${eventNames(ended)}, but keep that in for now. Events can take it off for you.`,
    costs.length > 0 && `Leave out ${eventNames(costs)}: your plan adds it separately.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** A sentence or two that name the payments which spending includes and leaves out; or null. */
export const usePaymentsNote = () => usePlanStore(selectPaymentsNote);
