// For web twins: a ref for a control that follows a drag by itself. Its move events stop there, since
// React and the responder system would each walk the whole tree to find that nothing wants them.
import { useEffect, useRef } from 'react';

export function useOwnMoves() {
  const ref = useRef(null);
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['pointermove', 'touchmove']) {
      ref.current.addEventListener(type, (event) => event.stopPropagation(), {
        passive: true,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);
  return ref;
}
