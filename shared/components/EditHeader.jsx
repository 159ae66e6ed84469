// The header of a form. Going back asks first if there are typed changes.

import PencilOff from 'lucide-react-native/icons/pencil-off';

import { useLeave } from '../hooks/useLeave';
import { useSystemBack } from '../hooks/useSystemBack';
import { ask } from '../services/questions';
import PageHeader from './PageHeader';

export default function EditHeader({ hasEdits, ...props }) {
  const leave = useLeave();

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
