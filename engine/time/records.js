// The record of the day on which each milestone was first reached.
//
// People try figures out, so a record must tell an achievement from an experiment. Saved balances make a
// firm record. A change of assumptions, spending or events makes one that `isTentative` until balances
// are next saved, and undoing the change takes it away again.
import { MILESTONE_KINDS, milestoneOf, project } from '../projection';
import { newestDayOf } from './balances';
import { enteredPlanOf, startingPlanOf } from './standing';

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
function kindsUndone({ before, after, today, hasNewBalances }) {
  const changed = hasNewBalances ? { ...after, accounts: before.accounts } : after;
  const [met, stillMet] = [before, changed].map((saved) => kindsMetBy(enteredPlanOf(saved, today)));
  return met.filter((kind) => !stillMet.includes(kind));
}

/**
 * The records after a saved change from one plan to another; the same array if none changed.
 * @param {boolean} hasNewBalances Whether the change saved balances, or only confirms those stored.
 * @returns {MilestoneRecord[]}
 */
export function reviseRecords(records, change) {
  const { before, after, today, hasNewBalances } = change;
  // Milestones lead up to stopping. The records wait as they are, in case work starts again.
  if (after.profile.stoppedOn) return records;
  // A clock that is behind the balances is wrong, and so is the age that Coast would go by.
  if (newestDayOf(after.accounts) > today) return records;
  const met = kindsMetBy(startingPlanOf(after, today));
  // Going back to work undoes nothing, though a stopped plan can meet what a working one does not.
  const isUndone = (kind) =>
    !before.profile.stoppedOn && !met.includes(kind) && kindsUndone(change).includes(kind);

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
