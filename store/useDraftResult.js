// What a form with a Save button needs from the store: the date that saving would give, and the save.
import { describeShift, resultTitle } from '@/shared/utils/resultWords';
import { save, usePlanStore } from './planStore';
import { previewOf } from './preview';

/** @param {(values: object) => Function} editFor Turns a form's values into one of `edits.js`. */
export function useDraftResult(editFor) {
  const state = usePlanStore();
  return {
    save: (values) => save(editFor(values)),
    resultOf(values) {
      const { projection, shift } = previewOf(state, editFor(values));
      const title = resultTitle(projection, state.today);
      if (!shift?.months) return { text: title, tone: 'muted' };
      const { text, tone } = describeShift(shift);
      return { text: `${title} (${text})`, tone };
    },
  };
}
