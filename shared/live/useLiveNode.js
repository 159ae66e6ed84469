// For web twins: shows a leaf's readings without React, which owns the leaf's DOM node at rest.
import { useLayoutEffect, useRef } from 'react';
import { sheetOf } from './sheet';
import { useDrag } from './useLive';

/**
 * @param {(node: Element, reading: *, last: *) => void} write `last` is unset after a render.
 * @param {(node: Element) => { box: object, paint: (pen: object, reading: *) => void }} [brushFor]
 *   With it, the leaf is painted on its page's sheet while the finger moves, and written when it pauses.
 */
export function useLiveNode(ref, { readout, id, resting }, write, brushFor) {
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
    function measure() {
      const { box, paint } = brushFor(node);
      return { box, paint: (pen) => paint(pen, liveReading() ?? resting) };
    }

    const sheet = brushFor && sheetOf(node);
    const remove = sheet?.add({ node, measure, write: show });
    function onReadings() {
      if (sheet && drag.isHeld()) return sheet.move();
      sheet?.rest();
      return show();
    }
    show();
    readout.addListener(id, onReadings);
    return () => {
      readout.removeListener(id);
      remove?.();
    };
  });
}
