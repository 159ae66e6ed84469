// A drag's readout: what each live leaf shows under the finger, in one shared value. It goes round
// React, because each React commit pauses Reanimated's, and so the thumb.
import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

/**
 * @param {() => void} react.onRelease Must call `clear` once React has drawn the release.
 * @param {(error: Error) => void} react.onFault
 */
export function createDrag({ onRelease, onFault }) {
  /** Plain readings by leaf id, for the leaves that differ from how they rest. */
  const readout = makeMutable({});
  // On a phone, reading a shared value from JavaScript can wait for the UI thread.
  let readings = {};
  const leaves = new Map();
  /** The preview under the finger. */
  let held = null;

  function publish(next) {
    if (shallow(next, readings)) return;
    readings = next;
    readout.set(next);
  }

  function readAll() {
    const next = {};
    for (const [id, { read, resting }] of leaves) {
      const reading = read(held, true);
      if (!shallow(reading, resting)) next[id] = reading;
    }
    publish(next);
  }

  return {
    readout,
    isHeld: () => held !== null,
    readingOf: (id) => readings[id],

    /** One step. A fault in `makePreview` or in a leaf goes to the screen's boundary. */
    show(makePreview) {
      try {
        held = makePreview();
        readAll();
      } catch (error) {
        held = null;
        onFault(error);
      }
    },

    /** Call it along with the change, if any, that makes the drag's result the resting preview. */
    release() {
      if (held === null) return;
      held = null;
      onRelease();
    },

    clear() {
      if (held === null) publish({});
    },

    /** @returns A function that removes the leaf. */
    addLeaf(id, read, resting) {
      leaves.set(id, { read, resting });
      if (held !== null) readAll();
      return () => void leaves.delete(id);
    },
  };
}
