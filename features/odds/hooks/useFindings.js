// Works out `findingsFor` once the frame is drawn, and gives way to touches between its slices.
import { useEffect, useState } from 'react';
import { afterFrame } from '@/shared/utils/afterFrame';
import { findingsFor } from '../services/findings';

/**
 * @returns What is known for this stop so far, and `lastPaths`: the newest, which can be another's.
 */
export function useFindings(stop) {
  const [found, setFound] = useState({});

  useEffect(() => {
    const work = findingsFor(stop);
    let known = { stop };
    return afterFrame(() => {
      try {
        const { value, done } = work.next();
        if (value) setFound((known = { ...known, ...value }));
        if (!done) return 0;
      } catch (fault) {
        setFound({ fault });
      }
    });
  }, [stop]);

  if (found.fault) throw found.fault;
  return { ...(found.stop === stop && found), lastPaths: found.paths };
}
