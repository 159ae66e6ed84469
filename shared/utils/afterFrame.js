// Work that waits until the frame is drawn, and gives way to touches between its slices.

/**
 * @param {() => number | undefined} slice Returns the milliseconds to wait before it runs again, or
 *   nothing when it is done.
 * @returns A function that cancels what is left.
 */
export function afterFrame(slice) {
  let timer;
  function run() {
    const wait = slice();
    if (wait !== undefined) timer = setTimeout(run, wait);
  }
  const frame = requestAnimationFrame(() => (timer = setTimeout(run)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
