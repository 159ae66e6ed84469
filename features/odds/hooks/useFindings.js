// Works out `findingsFor` once the frame is drawn, and gives way to touches between its slices.
import { useEffect, useState } from 'react';
import { afterFrame } from '@/shared/utils/afterFrame';
import { findingsFor } from '../services/findings';

/**
 * @returns {{ paths?: object, spending?: number | null, safeMonth?: number | null, lastPaths?: object }}
 *   What is known for this result so far. `lastPaths` are the newest, which can be another result's.
 */
export function useFindings(preview, result, now) {
  const [found, setFound] = useState({});

  useEffect(() => {
    const work = findingsFor(preview, result, now);
    let known = { result };
    return afterFrame(() => {
      try {
        const { value, done } = work.next();
        if (value) setFound((known = { ...known, ...value }));
        if (!done) return 0;
      } catch (fault) {
        setFound({ fault });
      }
    });
  }, [now, preview, result]);

  if (found.fault) throw found.fault;
  return { ...(found.result === result && found), lastPaths: found.paths };
}
