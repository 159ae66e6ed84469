// Asks the user before something is lost. `QuestionHost` shows the question.
import { create } from 'zustand';

export const useQuestion = create(() => null);

/**
 * @param {{ icon, title: string, text: string, confirmLabel: string, cancelLabel?: string,
 *   tone?: 'bad' | 'caution' | 'accent' }} question
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function ask(question) {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      useQuestion.setState(null, true);
      resolve(isConfirmed);
    }
    useQuestion.setState({ ...question, answer }, true);
  });
}
