// Asks, and then deletes an account.
import Trash from 'lucide-react-native/icons/trash';
import { expectedBalances, hasPast } from '@/engine';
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
      help: "You'll enter that account's new balance next.",
    },
  ],
};

/** Resolves to whether it was deleted. */
export async function deleteAccount({ id, name, balance }) {
  const state = usePlanStore.getState();
  const { plan, today } = state;
  const holdsMoney = expectedBalances(plan, today)[id] >= 1;
  const asksWhere = holdsMoney && plan.accounts.length > 1 && hasPast(plan, today);
  const money = asksWhere ? '' : ` and its ${selectFormat(state).money(balance)}`;
  const answer = await ask({
    icon: Trash,
    title: 'Delete this account?',
    text: `${quotedName(name)}${money} will be removed from your plan. This cannot be undone.`,
    choice: asksWhere ? DESTINATIONS : undefined,
    confirmLabel: 'Delete',
  });
  return answer && save(removeAccount(id, { isMoved: answer === 'moved' }));
}
