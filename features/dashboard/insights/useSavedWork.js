// Work that previews several edits of the saved plan, which takes a large plan longer than a frame.
import { useCallback, useState } from 'react';
import { finish } from '@/engine';
import { useWork } from '@/shared/hooks/useWork';
import { useDrag } from '@/shared/live/useLive';
import { useSavedPlan } from '@/store/selectors';

function* inOnePiece(work) {
  return finish(work);
}

/**
 * @param {(state: { plan: object, today: string }) => Generator} work Yields after each preview.
 * @returns As `useWork`. What `isStale` belongs to an earlier plan, and must not be acted on.
 */
export function useSavedWork(work) {
  const { plan, today } = useSavedPlan();
  // A new card has no earlier rows to hold its height, and late ones would push the cards below it.
  const [firstPlan] = useState(plan);
  return useWork(
    useCallback(() => {
      const pieces = work({ plan, today });
      return plan === firstPlan ? inOnePiece(pieces) : pieces;
    }, [firstPlan, plan, today, work]),
    { startsAtOnce: true, mustWait: useDrag().isHeld },
  );
}
