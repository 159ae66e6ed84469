// Work that previews several edits of the saved plan, which takes a large plan longer than a frame.
import { useCallback } from 'react';
import { useWork } from '@/shared/hooks/useWork';
import { useDrag } from '@/shared/live/useLive';
import { useSavedPlan } from '@/store/selectors';

/**
 * @param {(state: { plan: object, today: string }) => Generator} work Yields after each preview.
 * @returns As `useWork`. What `isStale` belongs to an earlier plan, and must not be acted on.
 */
export function useSavedWork(work) {
  const { plan, today } = useSavedPlan();
  return useWork(
    useCallback(() => work({ plan, today }), [plan, today, work]),
    { startsAtOnce: true, mustWait: useDrag().isHeld },
  );
}
