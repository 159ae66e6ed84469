// The plan as the engine takes it, and what an edit makes of it.
import memoizeOne from 'memoize-one';
import {
  aroundMonth,
  defaultAssumptions,
  entryOf,
  localDayOf,
  monthsBetween,
  project,
  reviseRecords,
  sumAccounts,
  withEntry,
} from '@/engine';

export const isSetUp = (plan) => Boolean(plan?.profile?.birthDate);

// Every step of a drag dates a plan with the same accounts.
const newestDayOf = memoizeOne((accounts) => {
  const moments = accounts.map(({ updatedAt }) => Date.parse(updatedAt));
  return accounts.length > 0 ? localDayOf(new Date(Math.max(...moments))) : null;
});

/**
 * Gives a plan the day that it is projected from: that of its newest balance, and never later than
 * the real today. So the date holds still between updates, and the total is the sum that was entered.
 */
export function datedPlan(parts, today) {
  const day = newestDayOf(parts.accounts) ?? today;
  return { ...parts, startDay: day < today ? day : today };
}

/** The plan, milestone records and history of a stored document, with defaults for absent keys. */
export function savedFrom(document, today) {
  const { profile, accounts = [], events = [], milestones = [], history = [] } = document;
  const parts = {
    profile: profile ? { extraMonthlySaving: 0, ...profile } : null,
    accounts,
    assumptions: document.assumptions ?? defaultAssumptions(profile?.birthDate, today),
    events,
  };
  return { plan: datedPlan(parts, today), milestones, history };
}

/** The reverse: the value of each stored key. */
export function partsOf({ plan, milestones, history }) {
  const { profile, accounts, assumptions, events } = plan;
  return { profile, accounts, assumptions, events, milestones, history };
}

/**
 * The plan, milestone records and history that one of `edits.js` gives, and what it did to the
 * `balances`. It makes no entry in the history, so that a preview does not pay for one.
 */
export function applyEdit(state, edit) {
  const { today } = state;
  const before = partsOf(state);
  const changed = edit({ ...before, today, now: new Date().toISOString() });
  const { milestones, history, balances, ...parts } = { ...before, ...changed };
  return { plan: datedPlan(parts, today), milestones, history, balances };
}

const PLAN_KEYS = ['profile', 'accounts', 'assumptions', 'events'];

/**
 * The history after a change of the plan. Only saved balances make an entry. Any other change corrects
 * the one that the month has, or the next check-in would report that change as news. With no balance
 * from this month left, the entry goes.
 */
function historyAfter(before, { plan, history, balances }, today) {
  const { own } = aroundMonth(history, today);
  const isCurrent = plan.accounts.length > 0 && monthsBetween(plan.startDay, today) === 0;
  if (!(balances === 'saved' ? isCurrent : own && (isCurrent || balances))) return history;
  const entry = isCurrent ? entryOf(project(plan), balances ? today : own.day) : null;
  if (own && Object.keys(own).every((key) => own[key] === entry?.[key])) return history;
  return withEntry(history, today, entry, sumAccounts(before.accounts).total);
}

/** What saving an edit leaves: its plan, with the milestone records and the history brought into step. */
export function applyToSave(state, edit) {
  const { today } = state;
  const edited = applyEdit(state, edit);
  const { plan, milestones, history, balances } = edited;
  if (!isSetUp(plan)) return { plan, milestones, history };

  const isChanged = PLAN_KEYS.some((key) => plan[key] !== state.plan[key]);
  return {
    plan,
    milestones: reviseRecords(milestones, {
      before: isChanged && isSetUp(state.plan) ? state.plan : plan,
      after: plan,
      today,
      hasNewBalances: Boolean(balances),
    }),
    history: isChanged ? historyAfter(state.plan, edited, today) : history,
  };
}
