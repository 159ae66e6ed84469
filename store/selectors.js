// What screens read from the store. Each derived value is worked out once for all its readers.
import memoizeOne from 'memoize-one';
import { DIAL_MODES, dialScale, EVENT_KINDS, isDue, isFromBefore, MILESTONE_KINDS } from '@/engine';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { selectFormat } from './format';
import { usePlanStore } from './planStore';
import { dialPreview, previewOf, savedPreview } from './preview';

const previewWith = memoizeOne((plan, milestones, today, dial) =>
  dialPreview({ plan, milestones, today }, dial),
);
const scaleOf = memoizeOne(dialScale);
const countEstimates = memoizeOne((accounts, today) => accounts.filter(isFromBefore(today)).length);

export const selectSavedPreview = ({ plan, today }) => savedPreview(plan, today);

/** The projection of the saved plan. */
export const selectSaved = (state) => selectSavedPreview(state).projection;

/** The preview of the dial where it was last left. */
export const selectDialPreview = ({ plan, milestones, today, dial }) =>
  previewWith(plan, milestones, today, dial);

const STOPPED_DIAL_MODES = ['spending', 'returnPct'];

export const selectDialModes = (state) => (hasStopped(state) ? STOPPED_DIAL_MODES : DIAL_MODES);

export function selectDialScale(state) {
  const modes = selectDialModes(state);
  return scaleOf(
    state.plan,
    modes.includes(state.dialMode) ? state.dialMode : modes[0],
    state.today,
  );
}

export const selectDialValue = (state) => state.dial?.value ?? selectDialScale(state).baseline;

/** True until there is an account or some extra saving. */
export const selectNeedsAccount = ({ plan }) =>
  plan.accounts.length === 0 && !(plan.profile.extraMonthlySaving > 0);

const bringsMoney = ({ kind, isCounted }) => isCounted && EVENT_KINDS[kind].sign > 0;

/** False until there is money to project: an account, extra saving, or an event that brings some. */
export const selectHasSavings = (state) =>
  !selectNeedsAccount(state) || state.plan.events.some(bringsMoney);

/** Why fresh balances are wanted: the last milestone whose date has come, or 'stale'; else null. */
export function selectBalancesReason(state) {
  const saved = selectSaved(state);
  const due = MILESTONE_KINDS.filter((kind) => isDue(saved, kind));
  if (due.length > 0) return due.at(-1);
  return selectEstimateCount(state) > 0 ? 'stale' : null;
}

export const selectEstimateCount = ({ plan, today }) => countEstimates(plan.accounts, today);

export const selectRecords = ({ milestones }) => milestones;

export const useHasPreview = () => usePlanStore((state) => state.dial !== null);

/**
 * For `SaveFooter`: how to preview a form's values, and how to save them.
 * @param {(values: object) => Function} editFor Turns those values into one of `edits.js`.
 */
export function useDraft(editFor) {
  const state = usePlanStore();
  return {
    format: selectFormat(state),
    preview: (values) => previewOf(state, editFor(values)),
    save: (values) => state.save(editFor(values)),
  };
}

export const useToday = () => usePlanStore((state) => state.today);

export const usePlan = () => usePlanStore((state) => state.plan);

export const useHasStopped = () => usePlanStore(hasStopped);

export const useHasSavings = () => usePlanStore(selectHasSavings);

export { selectFormat };

export const useFormat = () => usePlanStore(selectFormat);

/** All that a card needs to describe the saved plan. */
export const useSavedPlan = () => ({
  plan: usePlan(),
  projection: usePlanStore(selectSaved),
  today: useToday(),
  format: useFormat(),
});
