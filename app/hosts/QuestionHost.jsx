// Where a question from `ask` appears: a sheet with two equal buttons.
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import { dropQuestion, useQuestion } from '@/shared/services/questions';

export default function QuestionHost() {
  const question = useQuestion();
  if (!question) return null;
  const { id, icon, tone, title, text, cancelLabel, confirmLabel, answer } = question;

  // iOS counts a Modal as presented even if it failed to show, and never tries again. So each
  // question gets a new one, by its key.
  return (
    <Sheet key={id} label={title} onClose={dropQuestion}>
      <Prompt icon={icon} tone={tone} title={title} text={text} />
      <ButtonPair
        first={{ label: cancelLabel, onPress: () => answer(false) }}
        second={{
          label: confirmLabel,
          kind: tone === 'bad' ? 'danger' : 'primary',
          onPress: () => answer(true),
        }}
      />
    </Sheet>
  );
}
