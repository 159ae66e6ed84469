// A preview is an unsaved edit of the plan. The store keeps one, the dial's, between drags.
import memoizeOne from 'memoize-one';
import { DIAL_MODES, leverOf, project, shiftBetween, startingPlanOf } from '@/engine';
import { setLever } from './edits';
import { applyEdit, isSamePlan } from './plan';

export const projectionOf = (plan, today) => project(startingPlanOf(plan, today));

/** The saved plan, in the shape of a preview. */
export const savedPreview = memoizeOne((plan, today) => ({
  plan,
  projection: projectionOf(plan, today),
  shift: null,
}));

/**
 * What saving one of `edits.js` would give.
 * @returns {{ plan: object, projection: object, shift: object | null, baseline?: object, hasBalances?: boolean }}
 *   `shift` is how the date moves from the saved plan's `baseline`, or null if the edit changes nothing.
 */
export function previewOf(state, edit) {
  const saved = savedPreview(state.plan, state.today);
  const { plan, hasBalances } = applyEdit(state, edit);
  if (isSamePlan(plan, state.plan)) return saved;
  const projection = projectionOf(plan, state.today);
  const baseline = saved.projection;
  return { plan, projection, shift: shiftBetween(baseline, projection), baseline, hasBalances };
}

const isAtBaseline = (plan, dial) => dial === null || dial.value === leverOf(plan, dial.mode);

/** What Apply would give with the dial at `{ mode, value }`, or at null. */
export const dialPreview = (state, dial) =>
  isAtBaseline(state.plan, dial)
    ? savedPreview(state.plan, state.today)
    : previewOf(state, setLever(dial));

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
