// The three milestones, and where each stands.
import { isDue } from './readings';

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

/** @returns {'reached' | 'previous' | 'due' | 'projected' | 'never'} */
export function milestoneStatus(projection, records, kind, today) {
  const { monthIndex } = milestoneOf(projection, kind);
  if (monthIndex === 0) return 'reached';
  if (firstReachedOn(records, kind)) return 'previous';
  if (monthIndex === null) return 'never';
  return isDue(projection, monthIndex, today) ? 'due' : 'projected';
}
