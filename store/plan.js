// The plan as the engine takes it, and what an edit makes of it.
import { localDayOf } from '../engine/calendar';

export const isSetUp = (plan) => Boolean(plan?.profile?.birthDate);

/**
 * Gives a plan the day that it is projected from: that of its newest balance, and never later than
 * the real today. So the date holds still between updates, and the total is the sum that was entered.
 */
export function datedPlan(parts, today) {
  const newest = Math.max(...parts.accounts.map(({ updatedAt }) => Date.parse(updatedAt)));
  const day = parts.accounts.length > 0 ? localDayOf(new Date(newest)) : today;
  return { ...parts, today: day < today ? day : today };
}

/** The plan and the milestone records that one of `edits.js` would leave. */
export function applyEdit({ plan, milestones, today }, edit) {
  const now = new Date().toISOString();
  const { milestones: records = milestones, ...parts } = edit({ ...plan, milestones, today, now });
  return { plan: datedPlan({ ...plan, ...parts }, today), milestones: records };
}
