// Restores a backup: picks the file, checks it, and asks before anything is replaced.
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { localDayOf } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import { useOneAtATime } from '@/shared/hooks/useOneAtATime';
import { dismissProblem, tellProblem, tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { readPickedFile } from '@/shared/services/readPickedFile';
import { readRegion } from '@/shared/services/region';
import { readBackup } from '@/store/document/backup';
import { restore, usePlanStore } from '@/store/planStore';
import { refusalWords, restoreQuestion } from '../services/restoreWords';

async function restoreBackup() {
  // The last file's refusal would read as this one's.
  dismissProblem();
  const today = localDayOf(new Date());
  const backup = await readPickedFile((file) => readBackup(file, today)).catch((error) => {
    tellProblem(...refusalWords(error));
  });
  if (!backup) return;

  const state = usePlanStore.getState();
  const question = restoreQuestion(backup, {
    ...state,
    today,
    region: state.region ?? readRegion(),
  });
  if (!(await ask({ icon: ArchiveRestore, ...question }))) return;
  if (await restore(backup.document)) tellSuccess('Your backup is restored');
}

export default function RestoreButton() {
  const onPress = useOneAtATime(restoreBackup);
  return <ActionButton label="Restore a backup" kind="secondary" onPress={onPress} />;
}
