// What a form with a Save button needs from the store: the date that saving would give, and the save.
import { describeShift, resultTitle } from '@/shared/utils/resultWords';
import { save, usePlanStore } from './planStore';
import { previewOf } from './preview';

/**
 * @param {(values: object) => Function} editFor Turns a form's values into one of `edits.js`.
 * @param {(preview: object) => { text: string, brief?: string, tone: string } | null} [noteOn] What the
 *   date alone would not tell. `brief` is for a cramped screen, which otherwise leaves the note out.
 */
export function useDraftResult(editFor, noteOn) {
  const state = usePlanStore();
  return {
    save: (values) => save(editFor(values)),
    resultOf(values) {
      const preview = previewOf(state, editFor(values));
      const title = resultTitle(preview.projection, state.today);
      const note = noteOn?.(preview);
      if (!preview.shift?.months) return { text: title, tone: 'muted', note };
      const { text, tone } = describeShift(preview.shift);
      return { text: `${title} (${text})`, tone, note };
    },
  };
}
