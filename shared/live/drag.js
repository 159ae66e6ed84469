// A drag's readout: what each live leaf shows under the finger, in one shared value. It bypasses
// React, because each React commit pauses Reanimated's own, which would make the thumb stutter.
import { makeMutable } from 'react-native-reanimated';

/** For strings, numbers and flat objects. zustand's `shallow` builds two Maps, for each leaf at each step. */
function isSame(one, other) {
  if (one === other) return true;
  if (typeof one !== 'object' || typeof other !== 'object') return false;
  const keys = Object.keys(one);
  return keys.length === Object.keys(other).length && keys.every((key) => one[key] === other[key]);
}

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

  function publish(next) {
    if (isSame(next, readings)) return;
    readings = next;
    readout.set(next);
  }

  function readAll() {
    const preview = held();
    const next = {};
    for (const [id, { read, resting }] of leaves) {
      const reading = read(preview, true);
      if (!isSame(reading, resting)) next[id] = reading;
    }
    return next;
  }

  return {
    readout,
    isHeld: () => held !== null,
    readingOf: (id) => readings[id],

    /** One step, to a stop of the control. A fault in it goes to the screen's boundary. */
    show(makePreview) {
      try {
        held = makePreview;
        publish(readAll());
      } catch (error) {
        held = null;
        onFault(error);
      }
    },

    /** The finger has lifted. Store the drag's value in the same tick, so that React draws both at once. */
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
      if (held !== null) publish(readAll());
      return () => void leaves.delete(id);
    },
  };
}
