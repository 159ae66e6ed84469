// What several screens say about the plan that they show.
import { isDue, MILESTONE_KINDS, milestoneOf } from '@/engine';
import { MILESTONE_NAMES, SAVED_PLAN_NOTE } from '@/shared/constants/wording';
import { usePlanStore } from './planStore';
import { selectHasStaleBalances, selectSaved } from './selectors';

function selectBalancesNotice(state) {
  const saved = selectSaved(state);
  const due = MILESTONE_KINDS.filter((kind) =>
    isDue(saved, milestoneOf(saved, kind).monthIndex, state.today),
  ).at(-1);
  if (due === 'full') return 'Your date has arrived';
  if (due) return `Your ${MILESTONE_NAMES[due]} date has arrived`;
  return selectHasStaleBalances(state) ? 'Some balances are over a month old' : null;
}

/** Why fresh balances are wanted, or null if they are not. */
export const useBalancesNotice = () => usePlanStore(selectBalancesNotice);

/** For whatever shows the saved plan: a line that says so during a preview, and else null. */
export const useSavedPlanNote = () =>
  usePlanStore((state) => (state.dial ? SAVED_PLAN_NOTE : null));
