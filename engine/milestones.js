// The three milestones, and the record of when each was first reached.
import { project } from './projection';

export const MILESTONE_KINDS = ['coast', 'halfway', 'full'];

/** @returns {{ monthIndex: number | null, date: string | null, amount: number }} */
export function milestoneOf(projection, kind) {
  const { fiNumber, coastNumber } = projection;
  const [prefix, amount] = {
    coast: ['coast', coastNumber],
    halfway: ['halfway', fiNumber / 2],
    full: ['fi', fiNumber],
  }[kind];
  return {
    monthIndex: projection[`${prefix}MonthIndex`],
    date: projection[`${prefix}Date`],
    amount,
  };
}

export const firstReachedOn = (records, kind) =>
  records.find((record) => record.kind === kind)?.firstReachedAt ?? null;

/** @returns {'reached' | 'previous' | 'projected' | 'never'} */
export function milestoneStatus(projection, records, kind) {
  const { monthIndex } = milestoneOf(projection, kind);
  if (monthIndex === 0) return 'reached';
  if (firstReachedOn(records, kind)) return 'previous';
  return monthIndex === null ? 'never' : 'projected';
}

/**
 * The records after a saved change from one plan to another; the same array if none changed.
 * A record made today is withdrawn only if the new balances would still meet it under the old
 * assumptions and spending: an experiment undoes a record, and a drop in balances never does.
 */
export function reviseRecords(records, before, after) {
  const { today } = after;
  const now = project(after);
  const isMet = (projection, kind) => milestoneOf(projection, kind).monthIndex === 0;

  const revise = (kind) => {
    const recorded = firstReachedOn(records, kind);
    if (isMet(now, kind)) return recorded ?? today;
    const isUndone =
      recorded === today && isMet(project({ ...before, accounts: after.accounts, today }), kind);
    return isUndone ? null : recorded;
  };

  const revised = MILESTONE_KINDS.map((kind) => ({ kind, firstReachedAt: revise(kind) }));
  return revised.every(
    ({ kind, firstReachedAt }) => firstReachedAt === firstReachedOn(records, kind),
  )
    ? records
    : revised.filter(({ firstReachedAt }) => firstReachedAt);
}
