// Slow work is a generator that yields after each small piece (see `engine/markets/work.js`).

/** A slice ends with the piece that takes it past this, which leaves that piece most of a frame. */
const SLICE_MS = 4;

/**
 * Does one slice of some work, and at least one piece.
 * @returns {{ found: object | null, isDone: boolean }} `found` merges the objects that it yielded or returned.
 */
export function doSlice(work) {
  const end = performance.now() + SLICE_MS;
  let found = null;
  for (;;) {
    const { value, done } = work.next();
    if (value) found = { ...found, ...value };
    if (done || performance.now() >= end) return { found, isDone: done };
  }
}
