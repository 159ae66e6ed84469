// The plan as the engine takes it, and what an edit makes of it.
import memoizeOne from 'memoize-one';
import { localDayOf, monthNumberOf } from '@/engine/calendar';
import { aroundMonth, entryOf, withEntry } from '@/engine/history';
import { defaultAssumptions } from '@/engine/limits';
import { sumAccounts } from '@/engine/model';
import { project } from '@/engine/projection';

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
  return { ...parts, today: day < today ? day : today };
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

/**
 * What saving an edit leaves, with this month's entry in the history. Removing an account is no news
 * of the others, so it only corrects an entry that the month has. With no balance from this month
 * left, that entry goes.
 */
export function applyToSave(state, edit) {
  const { today } = state;
  const { balances, ...after } = applyEdit(state, edit);
  const { plan, history } = after;
  if (!balances || !isSetUp(plan)) return after;

  const isCurrent = plan.accounts.length > 0 && monthNumberOf(plan.today) === monthNumberOf(today);
  const isRecorded = balances === 'saved' ? isCurrent : aroundMonth(history, today).own;
  if (!isRecorded) return after;
  const entry = isCurrent ? entryOf(project(plan), today) : null;
  const lastTotal = sumAccounts(state.plan.accounts).total;
  return { ...after, history: withEntry(history, today, entry, lastTotal) };
}
