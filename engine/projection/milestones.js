// The three milestones, and where each stands.
import { isDue } from './readings';

export const MILESTONE_KINDS = ['coast', 'halfway', 'full'];

/** @returns {{ monthIndex: number | null, date: string | null, amount: number }} */
export function milestoneOf(projection, kind) {
  const { fiNumber } = projection;
  if (kind === 'full')
    return { monthIndex: projection.fiMonthIndex, date: projection.fiDate, amount: fiNumber };
  if (kind === 'halfway')
    return {
      monthIndex: projection.halfwayMonthIndex,
      date: projection.halfwayDate,
      amount: fiNumber / 2,
    };
  return {
    monthIndex: projection.coastMonthIndex,
    date: projection.coastDate,
    amount: projection.coastNumber,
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
