// The saved plan, and what an edit makes of it.
import {
  applyChange,
  defaultAssumptions,
  hasPast,
  historyAfter,
  presentDayOf,
  reviseRecords,
} from '@/engine';

export const isSetUp = (plan) => Boolean(plan?.profile?.birthDate);

/** The plan, milestone records, history and kept plans of a stored document, with defaults for absent keys. */
export function savedFrom(document, today) {
  const {
    profile,
    accounts = [],
    events = [],
    milestones = [],
    history = [],
    plans = [],
  } = document;
  const plan = {
    profile: profile ? { extraMonthlySaving: 0, ...profile } : null,
    accounts,
    assumptions: document.assumptions ?? defaultAssumptions(profile?.birthDate, today),
    events,
  };
  return { plan, milestones, history, plans };
}

/** The reverse: the value of each stored key. */
export function partsOf({ plan, milestones, history, plans }) {
  const { profile, accounts, assumptions, events } = plan;
  return { profile, accounts, assumptions, events, milestones, history, plans };
}

const PLAN_KEYS = ['profile', 'accounts', 'assumptions', 'events'];

export const isSamePlan = (one, other) => PLAN_KEYS.every((key) => one[key] === other[key]);

/**
 * What one of `edits.js` gives once the rules of time have been applied: the `plan`, the `review` that the
 * user should see first, and the `gap` to what was expected. It leaves the records and the history to
 * `applyToSave`, so that a preview does not pay for them.
 */
export function applyEdit(state, edit) {
  const before = partsOf(state);
  const today = isSetUp(state.plan) ? presentDayOf(state.plan, state.today) : state.today;
  const {
    milestones,
    history,
    plans,
    entered = [],
    settlesAll,
    moved,
    answers,
    early,
    isNudge,
    priceDays,
    profile,
    accounts,
    assumptions,
    events,
  } = {
    ...before,
    ...edit({ ...before, today, now: new Date().toISOString() }),
  };
  const edited = { profile, accounts, assumptions, events };
  const rest = {
    edited,
    milestones,
    history,
    plans,
    today,
    isNudge,
    isKeptPlan: Boolean(priceDays),
    isAnswered: Boolean(answers),
    hasBalances: entered.length > 0,
  };
  if (isSamePlan(edited, state.plan)) return { ...rest, plan: state.plan };
  if (!isSetUp(state.plan)) return { ...rest, plan: edited };

  const { gap, ...changed } = applyChange(state.plan, edited, today, {
    entered,
    settlesAll,
    moved,
    answers,
    early,
    isNudge,
    priceDays,
    plans,
  });
  const counts = gap !== undefined && hasPast(state.plan, history, today);
  return { ...rest, ...changed, gap: counts ? gap : undefined };
}

/** What saving an edit leaves: its plan, with the milestone records and the history brought into step. */
export function applyToSave(state, edit) {
  const { plan, milestones, history, plans, today, hasBalances, gap } = applyEdit(state, edit);
  if (!isSetUp(plan)) return { plan, milestones, history, plans };

  const before = isSetUp(state.plan) ? state.plan : plan;
  const hasNewBalances = hasBalances || plan.accounts.length < before.accounts.length;
  return {
    plan,
    plans,
    milestones: reviseRecords(milestones, { before, after: plan, today, hasNewBalances }),
    history:
      before === plan
        ? history
        : historyAfter(history, { before, after: plan, hasBalances, gap }, today),
  };
}
