// For web twins: a ref for a control that follows a drag by itself. Its move events stop there, since
// React and the responder system would each walk the whole tree to find that nothing wants them.
import { useEffect, useRef } from 'react';

export function useStopMoveEvents() {
  const ref = useRef(null);
  useEffect(() => {
    const listening = new AbortController();
    const stop = (event) => event.target === ref.current && event.stopPropagation();
    const options = { passive: true, signal: listening.signal };
    ref.current.addEventListener('pointermove', stop, options);
    window.addEventListener('touchmove', stop, { ...options, capture: true });
    return () => listening.abort();
  }, []);
  return ref;
}
