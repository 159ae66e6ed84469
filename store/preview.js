// A preview is an unsaved edit of the plan. The store keeps one, the dial's, between drags.
import memoizeOne from 'memoize-one';
import { DIAL_MODES, leverOf, project, shiftBetween } from '@/engine';
import { setLever } from './edits';
import { applyEdit } from './plan';

/** The saved plan, in the shape of a preview. */
export const savedPreview = memoizeOne((plan) => ({
  plan,
  projection: project(plan),
  shift: null,
}));

/**
 * What saving one of `edits.js` would give.
 * @returns {{ plan: object, projection: object, shift: object | null }} `shift` is how the date
 *   moves from the saved plan's, or null if the edit changes nothing.
 */
export function previewOf(state, edit) {
  const saved = savedPreview(state.plan);
  const { plan } = applyEdit(state, edit);
  if (Object.keys(plan).every((part) => plan[part] === state.plan[part])) return saved;
  const projection = project(plan);
  return { plan, projection, shift: shiftBetween(saved.projection, projection) };
}

const isAtBaseline = (plan, dial) => dial === null || dial.value === leverOf(plan, dial.mode);

/** What Apply would give with the dial at `{ mode, value }`, or at null. */
export const dialPreview = (state, dial) =>
  isAtBaseline(state.plan, dial) ? savedPreview(state.plan) : previewOf(state, setLever(dial));

/** Any saved change drops the preview. */
export const AT_REST = { dial: null };

export const previewState = (set, get) => ({
  dialMode: DIAL_MODES[0],
  /** `dial` is `{ mode, value }`, or null at the baseline. A drag changes it only on release. */
  ...AT_REST,

  setDialMode: (dialMode) => dialMode !== get().dialMode && set({ dialMode, ...AT_REST }),

  /** Previews a value exactly, in its own mode. */
  preview: (dial) =>
    set({ dialMode: dial.mode, dial: isAtBaseline(get().plan, dial) ? null : dial }),

  resetDial: () => set(AT_REST),
});
