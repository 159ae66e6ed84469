// The header of a form. Going back asks first if there are typed changes.
import PencilOff from 'lucide-react-native/icons/pencil-off';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useLeave } from '@/shared/hooks/useLeave';
import { ask } from '@/shared/services/questions';
import { useSystemBack } from './useSystemBack';

/** `onLeave` takes the place of leaving the screen. */
export default function EditHeader({ hasEdits, onLeave, ...props }) {
  const leaveScreen = useLeave();
  const leave = onLeave ?? leaveScreen;

  async function askToDiscard() {
    const isConfirmed = await ask({
      icon: PencilOff,
      title: 'Discard your changes?',
      text: 'What you typed here has not been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) leave();
  }

  function onBack() {
    if (hasEdits()) askToDiscard();
    else leave();
  }
  useSystemBack({ onBack, hasEdits });

  return <PageHeader onBack={onBack} {...props} />;
}
