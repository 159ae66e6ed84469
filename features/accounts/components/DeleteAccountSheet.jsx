// The question before an account is deleted.
import Trash from 'lucide-react-native/icons/trash';
import ConfirmSheet from '../../../shared/components/ConfirmSheet';
import { removeAccount } from '../../../store/edits';
import { save } from '../../../store/planStore';
import { useFormat } from '../../../store/selectors';

export default function DeleteAccountSheet({ account, onDeleted, onClose }) {
  const format = useFormat();
  return (
    <ConfirmSheet
      icon={Trash}
      title="Delete this account?"
      text={`“${account.name}” and its ${format.money(account.balance)} leave your plan. This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={async () => (await save(removeAccount(account.id))) && onDeleted?.()}
      onClose={onClose}
    />
  );
}
