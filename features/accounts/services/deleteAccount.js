// Asks, and then deletes an account.
import Trash from 'lucide-react-native/icons/trash';
import { quotedName } from '@/shared/constants/wording';
import { ask } from '@/shared/services/questions';
import { removeAccount } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { selectFormat } from '@/store/selectors';

/** Resolves to whether it was deleted. */
export async function deleteAccount({ id, name, balance }) {
  const amount = selectFormat(usePlanStore.getState()).money(balance);
  const isConfirmed = await ask({
    icon: Trash,
    title: 'Delete this account?',
    text: `${quotedName(name)} and its ${amount} will be removed from your plan. This cannot be undone.`,
    confirmLabel: 'Delete',
  });
  return isConfirmed && save(removeAccount(id));
}
