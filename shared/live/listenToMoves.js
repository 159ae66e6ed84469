// For web twins: gives a control its pointer's moves before anything else hears of them. They stop there,
// since React and the responder system would each walk the whole tree to find that nothing wants them.

/** @param {AbortSignal} signal Ends the listening. */
export function listenToMoves(node, onMove, signal) {
  const options = { capture: true, passive: true, signal };
  function take(event) {
    if (event.target !== node) return;
    event.stopPropagation();
    if (event.isPrimary) onMove(event);
  }
  for (const name of ['pointermove', 'touchmove']) window.addEventListener(name, take, options);
}
