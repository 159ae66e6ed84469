// What deleting an event asks first.
import Trash from 'lucide-react-native/icons/trash';
import { kindOf } from '@/engine';
import { quotedName } from '@/shared/constants/wording';
import { ask } from '@/shared/services/questions';
import { QUESTION_LOOK } from '@/shared/utils/saveWords';
import { payOffLoan, removeEvent } from '@/store/edits';

/** A loan's payment is part of spending, so a loan that is only removed would be paid for ever. */
async function askOfLoan(loan) {
  const isPaidOff = await ask({
    ...QUESTION_LOOK,
    title: `Is ${quotedName(loan.name)} paid off?`,
    text: 'If so, its payment comes off your spending from now. Update your balances if savings paid for it. If you only delete it, your spending stays as it is, for life.',
    cancelLabel: 'No, just delete it',
    confirmLabel: "Yes, it's paid off",
    isEven: true,
  });
  if (isPaidOff === null) return null;
  return isPaidOff ? payOffLoan(loan) : removeEvent(loan.id);
}

/** Resolves to the edit to save, or to null if the user thinks again. */
export async function askToDelete(event, isInKeptPlans) {
  if (kindOf(event).isLoan && event.isCounted) return askOfLoan(event);
  // With kept plans the save asks which it is for, and one question is enough.
  const isConfirmed =
    isInKeptPlans ||
    (await ask({
      icon: Trash,
      title: 'Delete this event?',
      text: `${quotedName(event.name)} will be removed from your plan.${event.isCounted ? ' To try life without it, you can switch it off instead.' : ''}`,
      confirmLabel: 'Delete',
    }));
  return isConfirmed ? removeEvent(event.id) : null;
}
