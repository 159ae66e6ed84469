// A preview is an unsaved edit of the plan. The store keeps one, the dial's, between drags.
import memoizeOne from 'memoize-one';
import {
  DIAL_MODES,
  isDue,
  leverOf,
  monthsBetween,
  planFromNow,
  project,
  shiftBetween,
  startingPlanOf,
} from '@/engine';
import { setLever } from './edits';
import { applyEdit, isSamePlan } from './plan';

/** A date holds still between updates. Someone who has stopped has none, and asks about this month. */
export const projectionOf = (plan, today) =>
  project((plan.profile.stoppedOn ? planFromNow : startingPlanOf)(plan, today));

const projectFromNow = memoizeOne((plan, today) => project(planFromNow(plan, today)));

/** The saved plan, in the shape of a preview. */
export const savedPreview = memoizeOne((plan, today) => ({
  plan,
  projection: projectionOf(plan, today),
  shift: null,
}));

/**
 * What saving one of `edits.js` would give.
 * @returns {{ plan: object, projection: object, shift: object | null, baseline?: object, gap?: number }}
 *   `shift` is how the date moves from the saved plan's `baseline`, or null if the edit changes nothing.
 */
export function previewOf(state, edit) {
  const saved = savedPreview(state.plan, state.today);
  const { plan, gap, hasBalances } = applyEdit(state, edit);
  if (isSamePlan(plan, state.plan)) return saved;
  const projection = projectionOf(plan, state.today);
  // A change counts from this month, so against a date that has passed even saving more would be a delay.
  const before = saved.projection;
  const isOvertaken =
    !hasBalances &&
    isDue(before, before.fiMonthIndex, state.today) &&
    monthsBetween(before.startDay, projection.startDay) > 0;
  const baseline = isOvertaken ? projectFromNow(state.plan, state.today) : before;
  return { plan, projection, shift: shiftBetween(baseline, projection), baseline, gap };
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
