// Where a question from `ask` appears.
import ConfirmSheet from '../shared/components/ConfirmSheet';
import { useQuestion } from '../shared/services/questions';

export default function QuestionHost() {
  const question = useQuestion();
  if (!question) return null;
  const { answer, ...words } = question;
  return <ConfirmSheet {...words} onConfirm={() => answer(true)} onClose={() => answer(false)} />;
}
