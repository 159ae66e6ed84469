// The header of a form. Going back asks first if there are typed changes.

import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';

import { useLeave } from '../hooks/useLeave';
import { useSystemBack } from '../hooks/useSystemBack';
import ConfirmSheet from './ConfirmSheet';
import PageHeader from './PageHeader';

export default function EditHeader({ hasEdits, ...props }) {
  const leave = useLeave();
  const [isAsking, setAsking] = useState(false);

  function onBack() {
    if (hasEdits()) setAsking(true);
    else leave();
  }
  useSystemBack({ onBack, hasEdits });

  return (
    <>
      <PageHeader onBack={onBack} {...props} />
      {isAsking && (
        <ConfirmSheet
          icon={PencilOff}
          title="Discard your changes?"
          text="What you typed here has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
