// A drag's readout: what each live leaf shows under the finger, in one shared value. It bypasses
// React, because each React commit pauses Reanimated's own, which would make the thumb stutter.
import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

const MOST_STOPS_KEPT = 256;

/**
 * @param {() => void} react.onRelease Must call `clear` once React has drawn the release.
 * @param {(error: Error) => void} react.onFault
 */
export function createDrag({ onRelease, onFault }) {
  /** Plain readings by leaf id, for the leaves that differ from how they rest. */
  const readout = makeMutable({});
  // A copy of the readout: on a phone, reading a shared value can wait for the UI thread.
  let readings = {};
  const leaves = new Map();
  /** A function that makes the preview under the finger, or null while no finger is down. */
  let held = null;
  /** The readings of this drag's stops. A finger goes back and forth over the same few. */
  const byStop = new Map();

  function publish(next) {
    if (shallow(next, readings)) return;
    readings = next;
    readout.set(next);
  }

  function readAll() {
    const preview = held();
    const next = {};
    for (const [id, { read, resting }] of leaves) {
      const reading = read(preview, true);
      if (!shallow(reading, resting)) next[id] = reading;
    }
    return next;
  }

  return {
    readout,
    isHeld: () => held !== null,
    readingOf: (id) => readings[id],

    /** One step, to a `stop` of the control. A fault in it goes to the screen's boundary. */
    show(stop, makePreview) {
      try {
        held = makePreview;
        if (byStop.size === MOST_STOPS_KEPT) byStop.clear();
        if (!byStop.has(stop)) byStop.set(stop, readAll());
        publish(byStop.get(stop));
      } catch (error) {
        held = null;
        onFault(error);
      }
    },

    /** The finger has lifted. Store the drag's value in the same tick, so that React draws both at once. */
    release() {
      if (held === null) return;
      held = null;
      byStop.clear();
      onRelease();
    },

    clear() {
      if (held === null) publish({});
    },

    /** @returns A function that removes the leaf. */
    addLeaf(id, read, resting) {
      leaves.set(id, { read, resting });
      byStop.clear();
      if (held !== null) publish(readAll());
      return () => void leaves.delete(id);
    },
  };
}
