// The buttons for the backup file.
import ActionButton from '@/shared/components/buttons/ActionButton';
import Card from '@/shared/components/cards/Card';
import Stack from '@/shared/components/layout/Stack';
import Caption from '@/shared/components/text/Caption';
import { finishTyping } from '@/shared/forms/typing';
import { useOneAtATime } from '@/shared/hooks/useOneAtATime';
import { FOLDER_ADVICE, keepFile } from '@/shared/services/keepFile';
import { dismissProblem, tellProblem } from '@/shared/services/messages';
import { shareFile } from '@/shared/services/shareFile';
import { backupText } from '@/store/document/backup';
import { MAX_STORED_MB } from '@/store/document/persistence';
import { usePlanStore, whenSaved } from '@/store/planStore';
import RestoreButton from './RestoreButton';

const EXPLANATION =
  'One file with your whole plan. Keep a copy somewhere else, so you can restore it on a new phone. It is not encrypted, so anyone who has it can read it.';
const BACKUP = { mimeType: 'application/json', UTI: 'public.json', noun: 'backup' };
const OVERSIZED = `Your plan is over ${MAX_STORED_MB} MB, which is too large to restore.`;

/** `deliver` takes the file's text, name and kind, and `failure` is the title if that fails. */
async function backUp(deliver, failure) {
  dismissProblem();
  // A symbol that has just been typed belongs in the file.
  finishTyping();
  await whenSaved();
  const state = usePlanStore.getState();
  try {
    const text = backupText(state.stored, state.today);
    await deliver(text, `fire-calculator-backup-${state.today}.json`, BACKUP);
  } catch (error) {
    tellProblem(failure, error?.kind === 'tooLargeToStore' ? OVERSIZED : 'Please try again.');
  }
}

export default function BackupCard() {
  const onSave = useOneAtATime(() => backUp(keepFile, "Couldn't save the backup"));
  const onShare = useOneAtATime(() => backUp(shareFile, "Couldn't share the backup"));
  return (
    <Card title="Backup" text={EXPLANATION}>
      <Stack>
        <ActionButton label="Save a backup" onPress={onSave} />
        {FOLDER_ADVICE && (
          <>
            <Caption>{FOLDER_ADVICE}</Caption>
            <ActionButton label="Share a backup" kind="secondary" onPress={onShare} />
          </>
        )}
        <RestoreButton />
      </Stack>
    </Card>
  );
}
