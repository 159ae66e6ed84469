// The record of the day on which each milestone was first reached.
//
// People try figures out, so a record must tell an achievement from an experiment. One that a saved balance
// made is lasting: only the user removes it. One that a change of plan made is provisional.
import { isDue, MILESTONE_KINDS, milestoneOf, project } from '../projection';
import { newestDayOf } from './balances';
import { startingPlanOf } from './books';

/**
 * @typedef {object} MilestoneRecord
 * @property {'coast' | 'halfway' | 'full'} kind
 * @property {string | null} firstReachedAt
 * @property {true} [isProvisional]
 * @property {true} [isHidden] A provisional one that the plan no longer meets. It comes back if the plan does.
 */

/** The kinds that a plan's total has `met`, and those of them that its entered balances have `reached` too. */
export function kindsMetBy(saved, today) {
  const projection = project(startingPlanOf(saved, today));
  const met = MILESTONE_KINDS.filter((kind) => milestoneOf(projection, kind).monthIndex === 0);
  return { met, reached: met.filter((kind) => !isDue(projection, kind)) };
}

/** The records after a saved change from one plan to another; the same array if none changed. */
export function reviseRecords(records, { before, after, today, hasBalances }) {
  // Milestones lead up to stopping. The records wait as they are, in case work starts again.
  if (after.profile.stoppedOn) return records;
  // A clock that is behind the balances is wrong, and so is the age that Coast would go by.
  if (newestDayOf(after.accounts) > today) return records;
  const { met, reached } = kindsMetBy(after, today);
  const isChangeOfPlan = !hasBalances && before !== after;

  function revised(kind, record) {
    if (record?.firstReachedAt > today) return record;
    if (!record?.firstReachedAt || (record.isHidden && hasBalances)) {
      if (!reached.includes(kind)) return record?.isHidden ? undefined : record;
      return { kind, firstReachedAt: today, ...(isChangeOfPlan && { isProvisional: true }) };
    }
    const { isProvisional, isHidden = false, ...lasting } = record;
    if (isProvisional && hasBalances) return lasting;
    if (!isProvisional || !isChangeOfPlan || isHidden !== met.includes(kind)) return record;
    return { ...lasting, isProvisional, ...(!isHidden && { isHidden: true }) };
  }

  const recordOf = (kind) => records.find((record) => record.kind === kind);
  const next = MILESTONE_KINDS.map((kind) => revised(kind, recordOf(kind)));
  const isSame = MILESTONE_KINDS.every((kind, at) => next[at] === recordOf(kind));
  return isSame ? records : next.filter(Boolean);
}
