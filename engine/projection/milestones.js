// The three milestones, and where each stands.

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

/** Whether only estimates meet a milestone. It takes new balances to show that it is reached. */
export const isDue = (projection, kind = 'full') =>
  projection.stoppedIn === null &&
  milestoneOf(projection, kind).monthIndex === 0 &&
  milestoneOf(projection.asEntered ?? projection, kind).monthIndex !== 0;

export const firstReachedOn = (records, kind) =>
  records.find((record) => record.kind === kind && !record.isHidden)?.firstReachedAt ?? null;

/** @returns {'reached' | 'previous' | 'due' | 'projected' | 'never'} */
export function milestoneStatus(projection, records, kind) {
  const { monthIndex } = milestoneOf(projection, kind);
  if (monthIndex === 0) return isDue(projection, kind) ? 'due' : 'reached';
  if (firstReachedOn(records, kind)) return 'previous';
  return monthIndex === null ? 'never' : 'projected';
}
