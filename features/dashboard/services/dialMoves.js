// What the dial's arc, buttons and keys do.
import { nextStopValue } from '../../../engine/dial';
import { tick } from '../../../shared/services/haptics';
import { tellSuccess } from '../../../shared/services/messages';
import { setLever } from '../../../store/edits';
import { preview, save, usePlanStore } from '../../../store/planStore';
import { selectDialScale, selectDialValue } from '../../../store/selectors';

/** The value that lies `steps` stops away, or null at the end of the dial. */
export const valueAfter = (state, steps) =>
  nextStopValue(selectDialScale(state), selectDialValue(state), steps);

export function moveDial(value) {
  const state = usePlanStore.getState();
  if (value === null || value === selectDialValue(state)) return;
  preview({ mode: state.dialMode, value });
  tick();
}

export const stepDial = (steps) => moveDial(valueAfter(usePlanStore.getState(), steps));

export async function applyPreview() {
  const { dial } = usePlanStore.getState();
  if (dial && (await save(setLever(dial)))) tellSuccess('Applied');
}
