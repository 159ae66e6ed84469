// Saved data that cannot be opened. It stays untouched unless the user confirms Reset or Restore.
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Trash from 'lucide-react-native/icons/trash';
import RestoreButton from '@/features/settings/components/RestoreButton';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { erase, load, usePlanStore } from '@/store/planStore';
import ProblemPage from '../ProblemPage';

async function tryAgain() {
  if (!(await load())) tellProblem("It still couldn't be read");
}

async function askToReset() {
  const isConfirmed = await ask({
    icon: Trash,
    title: 'Reset the app?',
    text: 'Everything saved on this device is erased. This cannot be undone.',
    confirmLabel: 'Reset',
  });
  if (isConfirmed) erase();
}

export default function UnreadableScreen() {
  const isPartlyErased = usePlanStore((state) => state.isPartlyErased);

  return (
    <ProblemPage
      icon={FileExclamationPoint}
      tone="bad"
      title="Couldn't read saved data"
      text={
        isPartlyErased
          ? 'The reset did not finish, and some data may be gone. Restore a backup, or reset again to start from the beginning.'
          : 'Nothing has been changed. Try again, restore a backup, or reset the app to start from the beginning.'
      }
      footer={
        <ButtonPair
          first={{ label: 'Reset', onPress: askToReset }}
          second={{ label: 'Try again', onPress: tryAgain }}
        />
      }
    >
      <RestoreButton />
    </ProblemPage>
  );
}
