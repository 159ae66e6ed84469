// For web twins: makes a DOM node follow a zustand store with no render. A render walks the
// whole navigator to reach its leaf, which on a slow CPU costs a drag its frame.
import { useLayoutEffect, useReducer } from 'react';

export function useLiveNode(ref, store, select, write) {
  const [attempt, renderAgain] = useReducer((count) => count + 1, 0);

  useLayoutEffect(() => {
    let shown;
    function show(state) {
      const next = select(state);
      if (next !== shown) write(ref.current, (shown = next));
    }
    show(store.getState());

    // As with `useStore`, a selector that throws is left to the next render. That either removes
    // the node, as after Erase, or takes the fault to a boundary.
    return store.subscribe((state) => {
      try {
        show(state);
      } catch {
        renderAgain();
      }
    });
  }, [attempt, ref, select, store, write]);
}
