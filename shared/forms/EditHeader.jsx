// The header of a form. Going back asks first if there are typed changes.
import PencilOff from 'lucide-react-native/icons/pencil-off';
import Trash from 'lucide-react-native/icons/trash';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useLeave } from '@/shared/hooks/useLeave';
import { askToDiscard } from '@/shared/services/questions';
import { useSystemBack } from './useSystemBack';

const QUESTION = {
  icon: PencilOff,
  title: 'Discard your changes?',
  text: 'What you typed here has not been saved.',
};

/** `onLeave` takes the place of leaving the screen. With `onDelete`, it has a Delete button. */
export default function EditHeader({ hasEdits, onLeave, onDelete, ...props }) {
  const leaveScreen = useLeave();
  const leave = onLeave ?? leaveScreen;

  async function onBack() {
    if (!hasEdits() || (await askToDiscard(QUESTION))) leave();
  }
  useSystemBack({ onBack, hasEdits });

  const action = onDelete && { label: 'Delete', icon: Trash, tone: 'bad', onPress: onDelete };
  return <PageHeader onBack={onBack} action={action} {...props} />;
}
