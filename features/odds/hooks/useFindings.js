// Works out `findingsFor` once the frame is drawn, and gives way to touches between its slices.
import { useEffect, useState } from 'react';
import { findingsFor } from '../services/findings';

/**
 * @returns {{ paths?: object, spending?: number | null, safeMonth?: number | null, lastPaths?: object }}
 *   What is known for this result so far. `lastPaths` are the newest, which can be another result's.
 */
export function useFindings(preview, result, now) {
  const [found, setFound] = useState({});

  useEffect(() => {
    const work = findingsFor(preview, result, now);
    let timer;
    let known = { result };
    function runSlice() {
      try {
        const { value, done } = work.next();
        if (value) setFound((known = { ...known, ...value }));
        if (!done) timer = setTimeout(runSlice);
      } catch (fault) {
        setFound({ fault });
      }
    }
    const frame = requestAnimationFrame(() => (timer = setTimeout(runSlice)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [now, preview, result]);

  if (found.fault) throw found.fault;
  return { ...(found.result === result && found), lastPaths: found.paths };
}
