// Where a question from `ask` appears: a sheet with two equal buttons.
import { useState } from 'react';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import Choices from '@/shared/forms/fields/Choices';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import { dropQuestion, useQuestion } from '@/shared/services/questions';
import Later from '../launch/Later';

function QuestionSheet({
  icon,
  tone,
  title,
  text,
  choice,
  option,
  isEven,
  cancelLabel,
  confirmLabel,
  answer,
}) {
  const [chosen, setChosen] = useState(choice ? null : true);
  const [isSwitchedOn, setSwitchedOn] = useState(true);
  const [isRefused, setRefused] = useState(false);
  const confirm = () => (chosen ? answer(option ? { isSwitchedOn } : chosen) : setRefused(true));
  return (
    <Sheet label={title} onClose={dropQuestion}>
      <Prompt icon={icon} tone={tone} title={title} text={text} />
      {choice && (
        <FieldFrame
          label={choice.label}
          help={choice.options.find(({ value }) => value === chosen)?.help}
          error={isRefused && !chosen ? 'Choose one' : undefined}
        >
          <Choices {...choice} columns={2} value={chosen} onChange={setChosen} />
        </FieldFrame>
      )}
      {option && <SwitchRow title={option} isOn={isSwitchedOn} onChange={setSwitchedOn} />}
      <ButtonPair
        first={{ label: cancelLabel, onPress: () => answer(false) }}
        second={{
          label: confirmLabel,
          kind: tone === 'bad' ? 'danger' : isEven ? 'secondary' : 'primary',
          onPress: confirm,
        }}
      />
    </Sheet>
  );
}

export default function QuestionHost() {
  const question = useQuestion();
  if (!question) return null;
  // iOS counts a Modal as presented even if it failed to show, and never tries again. So each
  // question gets a new one, by its key.
  if (question.review) return <Later key={question.id} screen="Review" {...question} />;
  return <QuestionSheet key={question.id} {...question} />;
}
