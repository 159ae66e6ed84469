// The saved plan, and what an edit makes of it.
import {
  applyChange,
  caughtUp,
  defaultAssumptions,
  historyAfter,
  presentDayOf,
  reviseRecords,
} from '@/engine';

export const isSetUp = (plan) => Boolean(plan?.profile?.birthDate);

/** The value of each key of a stored document, with defaults for absent ones. */
export function storedFrom(document, today) {
  const {
    profile = null,
    accounts = [],
    events = [],
    milestones = [],
    history = [],
    plans = [],
  } = document;
  const assumptions = document.assumptions ?? defaultAssumptions(profile?.birthDate, today);
  return { profile, accounts, assumptions, events, milestones, history, plans };
}

/** The plan, milestone records, history and kept plans of a stored document, as they stand this month. */
export function savedFrom(document, today) {
  const { milestones, history, plans, ...plan } = storedFrom(document, today);
  return { plan, plans, ...(isSetUp(plan) && caughtUp(plan, plans, today)), milestones, history };
}

/** The reverse: the value of each stored key. */
export function partsOf({ plan, milestones, history, plans }) {
  const { profile, accounts, assumptions, events } = plan;
  return { profile, accounts, assumptions, events, milestones, history, plans };
}

const PLAN_KEYS = ['profile', 'accounts', 'assumptions', 'events'];

export const isSamePlan = (one, other) => PLAN_KEYS.every((key) => one[key] === other[key]);

/**
 * What one of `edits.js` gives once the rules of time have been applied: all that it returned, the plan as it
 * was `edited`, and the engine's `applyChange` of that. It leaves the records and the history to `applyToSave`,
 * so that a preview does not pay for them.
 */
export function applyEdit(state, edit) {
  const before = partsOf(state);
  const today = isSetUp(state.plan) ? presentDayOf(state.plan, state.today) : state.today;
  const change = { ...before, ...edit({ ...before, today, now: new Date().toISOString() }) };
  const { profile, accounts, assumptions, events, entered, answers } = change;
  const edited = { profile, accounts, assumptions, events };
  const rest = { ...change, edited, today, hasBalances: entered?.length > 0 };
  if (isSamePlan(edited, state.plan) && !answers) return { ...rest, plan: state.plan };
  if (!isSetUp(state.plan)) return { ...rest, plan: savedFrom(edited, today).plan };
  return { ...rest, ...applyChange(state.plan, edited, today, change) };
}

/** What saving an edit leaves: its plan, with the milestone records and the history brought into step. */
export function applyToSave(state, edit) {
  const { plan, milestones, history, plans, today, hasBalances } = applyEdit(state, edit);
  if (!isSetUp(plan)) return { plan, milestones, history, plans };

  const isChanged = isSetUp(state.plan) && !isSamePlan(state.plan, plan);
  const change = { before: isChanged ? state.plan : plan, after: plan, today, hasBalances };
  return {
    plan,
    plans,
    milestones: reviseRecords(milestones, change),
    history: historyAfter(history, change),
  };
}
