// The record of the day on which each milestone was first reached.
//
// People try figures out, so a record must tell an achievement from an experiment. Saved balances make a
// firm record. A change of assumptions, spending or events makes one that `isTentative` until balances
// are next saved, and undoing the change takes it away again.
import { balanceDayOf } from '../plan';
import { MILESTONE_KINDS, milestoneOf, project } from '../projection';

/**
 * @typedef {object} MilestoneRecord
 * @property {'coast' | 'halfway' | 'full'} kind
 * @property {string | null} firstReachedAt
 * @property {true} [isTentative]
 * @property {string} [withdrawnOn] The day on which a firm record was both made and withdrawn.
 */

export function kindsMetBy(plan) {
  const projection = project(plan);
  return MILESTONE_KINDS.filter((kind) => milestoneOf(projection, kind).monthIndex === 0);
}

/** The kinds that a change stops meeting for a reason other than its balances. */
function kindsUndone(before, after, hasNewBalances) {
  const changed = hasNewBalances
    ? { ...after, accounts: before.accounts, startDay: before.startDay }
    : after;
  const stillMet = kindsMetBy(changed);
  return kindsMetBy(before).filter((kind) => !stillMet.includes(kind));
}

/**
 * The records after a saved change from one plan to another; the same array if none changed.
 * @param {boolean} hasNewBalances Whether the change saved balances, or only confirms those stored.
 * @returns {MilestoneRecord[]}
 */
export function reviseRecords(records, { before, after, today, hasNewBalances }) {
  // A clock that is behind the balances is wrong, and so is the age that Coast would go by.
  if (after.accounts.some((account) => balanceDayOf(account) > today)) return records;
  const met = kindsMetBy(after);
  const isUndone = (kind) =>
    !met.includes(kind) && kindsUndone(before, after, hasNewBalances).includes(kind);

  function revised(kind, record) {
    const firm = (firstReachedAt) => ({ kind, firstReachedAt });
    if (!record?.firstReachedAt) {
      if (!met.includes(kind)) return record;
      // Trying a stricter figure on the day itself must not turn a firm record into a tentative one.
      const isFirm = hasNewBalances || before === after || record?.withdrawnOn === today;
      return isFirm ? firm(today) : { ...firm(today), isTentative: true };
    }
    const { firstReachedAt, isTentative } = record;
    if (firstReachedAt > today) return record;
    if ((isTentative || firstReachedAt === today) && isUndone(kind))
      return isTentative ? undefined : { kind, firstReachedAt: null, withdrawnOn: today };
    return isTentative && hasNewBalances ? firm(firstReachedAt) : record;
  }

  const recordOf = (kind) => records.find((record) => record.kind === kind);
  const next = MILESTONE_KINDS.map((kind) => revised(kind, recordOf(kind)));
  const isSame = MILESTONE_KINDS.every((kind, at) => next[at] === recordOf(kind));
  return isSame ? records : next.filter(Boolean);
}
