// A press handler that ignores presses while its job is under way, so a double tap runs it once.
import { useRef } from 'react';

export function useOneAtATime(job) {
  const isUnderWay = useRef(false);
  return async () => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    await job().finally(() => (isUnderWay.current = false));
  };
}
