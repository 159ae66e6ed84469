// For web twins: shows a leaf's readings without React, which owns the leaf's DOM node at rest.
import { useLayoutEffect, useRef } from 'react';
import { addToSheet } from './sheet';
import { useDrag } from './useLive';

/**
 * @param {(node: Element, reading: *, last: *) => void} write `last` is unset after a render.
 * @param {(node: Element) => import('./painter').Brush} [painting.brushFor] With it, the leaf is
 *   painted on its page's sheet while the finger moves, and written when it pauses.
 * @param {boolean} [painting.staysWritten] Whether it is written at every step all the same.
 */
export function useLiveNode(ref, { readout, id, resting }, write, { brushFor, staysWritten } = {}) {
  const drag = useDrag();
  const isWrittenOver = useRef(false);

  useLayoutEffect(() => {
    const node = ref.current;
    const liveReading = () => (drag.isHeld() ? drag.readingOf(id) : undefined);
    let last;
    function show() {
      const live = liveReading();
      if (live === undefined && !isWrittenOver.current) return;
      isWrittenOver.current = live !== undefined;
      const reading = live ?? resting;
      if (reading !== last) write(node, reading, last);
      last = reading;
    }
    const measure = () => [{ brush: brushFor(node), read: () => liveReading() ?? resting }];

    const painted = brushFor && addToSheet({ node, write: show, measure, staysWritten });
    show();
    readout.addListener(id, painted ? () => painted.update(drag.isHeld()) : show);
    return () => {
      readout.removeListener(id);
      painted?.remove();
    };
  });
}
