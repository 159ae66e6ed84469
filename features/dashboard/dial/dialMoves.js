// What the dial's arc, buttons and keys do.
import { nextStopValue, valueAtStop } from '@/engine';
import { tick } from '@/shared/services/haptics';
import { tellSuccess, tellWarning } from '@/shared/services/messages';
import { setLever } from '@/store/edits';
import { preview, save, usePlanStore } from '@/store/planStore';
import { dialPreview } from '@/store/preview';
import {
  selectDialPreview,
  selectDialScale,
  selectDialValue,
  selectFormat,
} from '@/store/selectors';
import { overSavingWords } from './dialWords';

/** The value that lies `steps` stops away, or null at the end of the dial. */
export const valueAfter = (state, steps) =>
  nextStopValue(selectDialScale(state), selectDialValue(state), steps);

export function stepDial(steps) {
  const state = usePlanStore.getState();
  const value = valueAfter(state, steps);
  if (value === null) return;
  preview({ mode: selectDialScale(state).mode, value });
  tick();
}

const STEPS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

/** The dial's keys on the web, each as a number of steps. */
export function onDialKey(event) {
  if (!(event.key in STEPS)) return;
  event.preventDefault();
  stepDial(STEPS[event.key]);
}

/** The arc's moves. Each stop goes to the `drag`'s readout, and only the release to the store. */
export function arcMoves(drag) {
  /** `{ mode, value }`, once the finger has moved the dial. */
  let held = null;

  function drop() {
    held = null;
    drag.release();
  }

  return {
    grab: () => drag.show(() => selectDialPreview(usePlanStore.getState())),

    moveTo(stop) {
      const state = usePlanStore.getState();
      const scale = selectDialScale(state);
      const value = valueAtStop(scale, stop);
      if (value === (held?.value ?? selectDialValue(state))) return;
      const dial = (held = { mode: scale.mode, value });
      drag.show(() => dialPreview(state, dial));
      tick();
    },

    release() {
      if (held) preview(held);
      drop();
    },

    /** A save, a new mode or a button drops what the finger holds. Returns a function that stops. */
    watchStore() {
      const stop = usePlanStore.subscribe((state, last) => {
        if (['plan', 'dialMode', 'dial'].some((key) => state[key] !== last[key])) drop();
      });
      return () => {
        stop();
        drop();
      };
    },
  };
}

export async function applyPreview() {
  const { dial } = usePlanStore.getState();
  if (!dial || !(await save(setLever(dial)))) return;
  const state = usePlanStore.getState();
  const warning =
    dial.mode === 'extraMonthly' && overSavingWords(state.plan, state.today, selectFormat(state));
  if (warning) tellWarning('Applied', warning);
  else tellSuccess('Applied');
}
