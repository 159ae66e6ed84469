// For web twins: writes a leaf's readings straight into its DOM node, which React owns at rest.
import { useLayoutEffect, useRef } from 'react';
import { useDrag } from './useLive';

/** @param {(node: Element, reading: *, last: *) => void} write `last` is unset after a render. */
export function useLiveNode(ref, { readout, id, resting }, write) {
  const drag = useDrag();
  const isWrittenOver = useRef(false);

  useLayoutEffect(() => {
    let last;
    function show() {
      const live = drag.isHeld() ? drag.readingOf(id) : undefined;
      if (live === undefined && !isWrittenOver.current) return;
      isWrittenOver.current = live !== undefined;
      const reading = live ?? resting;
      if (reading !== last) write(ref.current, reading, last);
      last = reading;
    }
    show();
    readout.addListener(id, show);
    return () => readout.removeListener(id);
  });
}
