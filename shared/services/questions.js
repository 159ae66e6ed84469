// Asks the user before something is lost. `QuestionHost` shows the question.
import { create } from 'zustand';

let questionsAsked = 0;

/** The open question, with an `id` of its own and `answer(value)`. */
export const useQuestion = create(() => null);

/** Closes the open question, if there is one, as if the user had dismissed it. */
export function dropQuestion() {
  useQuestion.getState()?.answer(null);
}

/**
 * @param {{ icon, title: string, text: string, confirmLabel: string, cancelLabel?: string,
 *   tone?: 'bad' | 'caution' | 'accent', choice?: { label, options }, option?: string, isEven?: boolean }} question
 *   With a `choice`, confirming gives the chosen value; with the title of an `option`, `{ isSwitchedOn }`.
 *   `{ review }` asks the engine's review.
 * @returns {Promise<boolean | null>} True for the confirm button and false for the other. Null if
 *   the question went unanswered: a tap outside it, Back, another question, or `dropQuestion`.
 */
export function ask(question) {
  dropQuestion();
  return new Promise((resolve) => {
    function answer(value) {
      useQuestion.setState(null, true);
      resolve(value);
    }
    useQuestion.setState(
      { tone: 'bad', cancelLabel: 'Cancel', ...question, id: ++questionsAsked, answer },
      true,
    );
  });
}

/** Resolves as some work does, and leaves whatever it asks meanwhile unanswered. */
export function withoutQuestions(work) {
  const stop = useQuestion.subscribe(dropQuestion);
  return work().finally(stop);
}

/** Before leaving a form that has typed changes. */
export const askToDiscard = (question) =>
  ask({ cancelLabel: 'Keep editing', confirmLabel: 'Discard', ...question });
