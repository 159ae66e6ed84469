// Saved data that cannot be opened. It stays untouched until the user chooses a way on.
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Trash from 'lucide-react-native/icons/trash';
import RestoreButton from '@/features/settings/components/RestoreButton';
import { lossWords } from '@/features/settings/services/lossWords';
import ActionButton from '@/shared/components/buttons/ActionButton';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { erase, load, restore, usePlanStore } from '@/store/planStore';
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

function explanationOf({ isPartlyErased, salvaged }) {
  if (isPartlyErased)
    return 'The reset did not finish, and some data may be gone. Restore a backup, or reset again to start from the beginning.';
  return salvaged
    ? `This is damaged or missing: ${lossWords(salvaged.losses)}. Nothing has been changed. You can open the rest of your plan, which removes the damaged part for good.`
    : 'Nothing has been changed. Try again, restore a backup, or reset the app to start from the beginning.';
}

export default function UnreadableScreen() {
  const state = usePlanStore();
  const { salvaged, isPartlyErased } = state;

  // Data in a later format gets no Reset, since an update opens it whole.
  if (state.status === 'newer')
    return (
      <ProblemPage
        icon={CircleArrowUp}
        title="A newer app is needed"
        text="Your data was saved by a newer version of Fire Calculator. Update the app to open it. Nothing has been changed."
      />
    );

  return (
    <ProblemPage
      icon={FileExclamationPoint}
      tone="bad"
      title="Couldn't read saved data"
      text={explanationOf(state)}
      footer={
        <ButtonPair
          first={{ label: 'Reset', onPress: askToReset }}
          second={{
            label: 'Try again',
            kind: salvaged ? 'secondary' : 'primary',
            onPress: tryAgain,
          }}
        />
      }
    >
      {salvaged && !isPartlyErased && (
        <ActionButton
          label="Open without the damaged part"
          onPress={() => restore(salvaged.document)}
        />
      )}
      <RestoreButton />
    </ProblemPage>
  );
}
