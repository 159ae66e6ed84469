// Slow work is a generator that yields after each small piece (see `engine/markets/work.js`).

/** A slice ends with the piece that takes it past its time. This leaves a touch or a render most of a frame. */
export const SHORT_SLICE_MS = 4;
/** A phone's timers fire once a frame, so the part of a frame that a slice leaves is lost to the work. */
const LONG_SLICE_MS = 12;

let sliceMs = LONG_SLICE_MS;

/** The root view calls these as a finger lands and lifts. */
export const shortenSlices = () => void (sliceMs = SHORT_SLICE_MS);
export const lengthenSlices = () => void (sliceMs = LONG_SLICE_MS);

/**
 * Does one slice of some work, and at least one piece.
 * @returns {{ found: object | null, isDone: boolean }} `found` merges the objects that it yielded or returned.
 */
export function doSlice(work, ms = sliceMs) {
  const end = performance.now() + ms;
  let found = null;
  for (;;) {
    const { value, done } = work.next();
    if (value) found = { ...found, ...value };
    if (done || performance.now() >= end) return { found, isDone: done };
  }
}
