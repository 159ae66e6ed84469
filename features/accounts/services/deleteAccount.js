// Asks, and then deletes an account.
import Trash from 'lucide-react-native/icons/trash';
import { hasPast } from '@/engine';
import { quotedName } from '@/shared/constants/wording';
import { ask } from '@/shared/services/questions';
import { removeAccount } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { selectFormat } from '@/store/selectors';

const DESTINATIONS = {
  label: 'This money is',
  options: [
    {
      value: 'left',
      label: 'Leaving this plan',
      help: "It comes off your total, and doesn't count as falling behind.",
    },
    {
      value: 'moved',
      label: 'Moved to another account here',
      help: 'Update the account that it went to as well.',
    },
  ],
};

/** Resolves to whether it was deleted. */
export async function deleteAccount({ id, name, balance }) {
  const state = usePlanStore.getState();
  const { plan, history, today } = state;
  const answer = await ask({
    icon: Trash,
    title: 'Delete this account?',
    text: `${quotedName(name)} and its ${selectFormat(state).money(balance)} will be removed from your plan. This cannot be undone.`,
    choice: plan.accounts.length > 1 && hasPast(plan, history, today) ? DESTINATIONS : undefined,
    confirmLabel: 'Delete',
  });
  return answer && save(removeAccount(id, { isMoved: answer === 'moved' }));
}
