// Runs slow work for a component, a slice at a time once the frame is drawn, so that touches get their turn.
import { useEffect, useMemo, useState } from 'react';
import { afterFrame } from '@/shared/utils/afterFrame';
import { doSlice, SHORT_SLICE_MS } from '@/shared/utils/slices';

const WAIT_MS = 200;

/**
 * @param {() => Generator} start Gives the work. A new function drops the old work, so memoize it.
 * @param {boolean} [options.startsAtOnce] Does the first slice in the render, so that light work shows no wait.
 * @param {() => boolean} [options.mustWait] Asked before each slice.
 * @returns {{ found: object | null, isStale: boolean }} All that the work has yielded and returned, merged.
 *   Until it has found anything, that is what earlier work found, and `isStale`.
 */
export function useWork(start, { startsAtOnce = false, isPaused = false, mustWait } = {}) {
  const job = useMemo(() => {
    const work = start();
    return { work, ...(startsAtOnce && doSlice(work, SHORT_SLICE_MS)) };
  }, [start, startsAtOnce]);
  const [last, setLast] = useState({ job: null, found: null });
  if (last.fault) throw last.fault;

  const shown = job.found && last.job !== job ? { job, found: job.found } : last;
  if (shown !== last) setLast(shown);

  useEffect(() => {
    if (isPaused || job.isDone) return undefined;
    return afterFrame(() => {
      if (mustWait?.()) return WAIT_MS;
      try {
        const { found, isDone } = doSlice(job.work);
        if (found)
          setLast((old) => ({ job, found: { ...(old.job === job && old.found), ...found } }));
        if (!isDone) return 0;
      } catch (fault) {
        // The next render throws it, which takes it to the screen's boundary.
        setLast({ fault });
      }
    });
  }, [isPaused, job, mustWait]);

  return { found: shown.found, isStale: shown.job !== job };
}
