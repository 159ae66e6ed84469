// A question before something is lost. The sheet closes before `onConfirm` runs.
import ButtonPair from './ButtonPair';
import Prompt from './Prompt';
import Sheet from './Sheet';

export default function ConfirmSheet({
  icon,
  title,
  text,
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
  onClose,
}) {
  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <Prompt icon={icon} tone="bad" title={title} text={text} />
      <ButtonPair
        first={{ label: cancelLabel, onPress: onClose }}
        second={{ label: confirmLabel, kind: 'danger', onPress: confirm }}
      />
    </Sheet>
  );
}
