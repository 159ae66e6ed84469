// A question before something is lost.
import ButtonPair from './ButtonPair';
import Prompt from './Prompt';
import Sheet from './Sheet';

export default function ConfirmSheet({
  icon,
  tone = 'bad',
  title,
  text,
  cancelLabel = 'Cancel',
  confirmLabel,
  onConfirm,
  onClose,
}) {
  function confirm() {
    onConfirm();
    onClose();
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <Prompt icon={icon} tone={tone} title={title} text={text} />
      <ButtonPair
        first={{ label: cancelLabel, onPress: onClose }}
        second={{
          label: confirmLabel,
          kind: tone === 'bad' ? 'danger' : 'primary',
          onPress: confirm,
        }}
      />
    </Sheet>
  );
}
