// Where a question from `ask` appears: a sheet with two equal buttons.
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import { useQuestion } from '@/shared/services/questions';

export default function QuestionHost() {
  const question = useQuestion();
  if (!question) return null;
  const {
    icon,
    tone = 'bad',
    title,
    text,
    cancelLabel = 'Cancel',
    confirmLabel,
    answer,
  } = question;
  const cancel = () => answer(false);

  return (
    <Sheet label={title} onClose={cancel}>
      <Prompt icon={icon} tone={tone} title={title} text={text} />
      <ButtonPair
        first={{ label: cancelLabel, onPress: cancel }}
        second={{
          label: confirmLabel,
          kind: tone === 'bad' ? 'danger' : 'primary',
          onPress: () => answer(true),
        }}
      />
    </Sheet>
  );
}
