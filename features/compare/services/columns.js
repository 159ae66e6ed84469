// The columns of the comparison: each kept plan, and the present plan if it is none of them.
import { isInUse, missedOneOffs } from '@/engine';
import { adoptPlan } from '@/store/keptEdits';
import { previewOf } from '@/store/preview';

/**
 * @typedef {object} Column
 * @property {string | null} id Null for a present plan that is not kept.
 * @property {string} name
 * @property {boolean} isPresent
 * @property {object} preview Of the very edit that Use saves.
 * @property {boolean} needsDate Whether it counts a one-off whose month went by under another plan.
 * @property {object} stroke Its line. Each has its own dashes, so that colour is not all that tells them apart.
 */

export const PRESENT_NAME = 'Your plan now';

const KEPT_STROKES = [
  { tone: 'accent', strokeWidth: 2.5 },
  { tone: 'good', strokeWidth: 2.5, strokeDasharray: '8,3' },
  { tone: 'caution', strokeWidth: 2.5, strokeDasharray: '3,3' },
];
const PRESENT_STROKE = { tone: 'text', strokeWidth: 1.5 };

/**
 * @param {string | null} [presentId] Which column to show as in use, where several could be.
 * @returns {Column[]}
 */
export function columnsOf(state, presentId) {
  const same = presentId === null ? [] : state.plans.filter((kept) => isInUse(kept, state.plan));
  const present = same.find(({ id }) => id === presentId) ?? same[0];
  function columnOf({ id, name }, stroke) {
    const preview = previewOf(state, adoptPlan(id));
    const needsDate = missedOneOffs(preview.plan, state.plan, state.today).length > 0;
    return { id, name, stroke, isPresent: id === (present?.id ?? null), preview, needsDate };
  }
  const columns = state.plans.map((kept, at) => columnOf(kept, KEPT_STROKES[at]));
  return present
    ? columns
    : [...columns, columnOf({ id: null, name: PRESENT_NAME }, PRESENT_STROKE)];
}
