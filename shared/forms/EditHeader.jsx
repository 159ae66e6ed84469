// The header of a form. Going back asks first if there are typed changes.
import PencilOff from 'lucide-react-native/icons/pencil-off';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useLeave } from '@/shared/hooks/useLeave';
import { askToDiscard } from '@/shared/services/questions';
import { useSystemBack } from './useSystemBack';

const QUESTION = {
  icon: PencilOff,
  title: 'Discard your changes?',
  text: 'What you typed here has not been saved.',
};

/** `onLeave` takes the place of leaving the screen. */
export default function EditHeader({ hasEdits, onLeave, ...props }) {
  const leaveScreen = useLeave();
  const leave = onLeave ?? leaveScreen;

  async function onBack() {
    if (!hasEdits() || (await askToDiscard(QUESTION))) leave();
  }
  useSystemBack({ onBack, hasEdits });

  return <PageHeader onBack={onBack} {...props} />;
}
