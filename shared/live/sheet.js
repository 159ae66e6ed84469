// For web twins: one canvas over a page's scrolling content, on which everything that moves is painted.
// Changing the page's own text and shapes costs a browser a layout and a repaint, and it then skips steps.

/** Once nothing has moved for this long, the page's own text and shapes take over again. */
const STILL_MS = 200;

/**
 * @typedef {object} Drawing Something on the page that can be painted in its place.
 * @property {Element} node It is hidden while it is painted.
 * @property {() => Brush} measure
 * @property {() => void} write Brings the node up to date.
 *
 * @typedef {object} Brush
 * @property {{ left: number, top: number, width: number, height: number }} box All that it may paint, in the window.
 * @property {(pen: CanvasRenderingContext2D) => void} paint Measures from the box's corner.
 */

const inPageOrder = ([one], [other]) =>
  one.node.compareDocumentPosition(other.node) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1;

function createSheet(content) {
  const canvas = Object.assign(document.createElement('canvas'), { ariaHidden: 'true' });
  const pen = canvas.getContext('2d');
  const drawings = new Set();
  /** The brush of each drawing while they are being painted; else null. */
  let brushes = null;
  let [corner, frame, timer] = [];

  function open() {
    brushes = new Map([...drawings].map((one) => [one, one.measure()]).sort(inPageOrder));
    const boxes = [...brushes.values()].map(({ box }) => box);
    const page = content.getBoundingClientRect();
    // Its edges are on whole pixels of the screen, or the browser would blur it.
    const snap = (length) => Math.round(length * devicePixelRatio) / devicePixelRatio;
    const left = snap(Math.max(page.left, Math.min(...boxes.map((box) => box.left))));
    const top = snap(Math.min(...boxes.map((box) => box.top)));
    const right = Math.min(page.right, Math.max(...boxes.map((box) => box.left + box.width)));
    const bottom = Math.max(...boxes.map((box) => box.top + box.height));
    const [width, height] = [snap(right - left), snap(bottom - top)];
    corner = { left, top };
    canvas.width = Math.round(width * devicePixelRatio);
    canvas.height = Math.round(height * devicePixelRatio);
    // A pen has no setting for tabular digits, and takes them from its canvas.
    canvas.style.cssText = `position: absolute; pointer-events: none; font-variant-numeric: tabular-nums;
      left: ${left - page.left}px; top: ${top - page.top}px; width: ${width}px; height: ${height}px`;
    content.append(canvas);
    pen.fontKerning = 'none';
    for (const { node } of brushes.keys()) node.style.opacity = 0;
  }

  function paint() {
    frame = undefined;
    clearTimeout(timer);
    timer = setTimeout(close, STILL_MS);
    if (!brushes) open();
    pen.resetTransform();
    pen.clearRect(0, 0, canvas.width, canvas.height);
    pen.scale(devicePixelRatio, devicePixelRatio);
    for (const brush of brushes.values()) {
      pen.save();
      pen.translate(brush.box.left - corner.left, brush.box.top - corner.top);
      brush.paint(pen);
      pen.restore();
    }
  }

  function close() {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    for (const { node } of brushes?.keys() ?? []) node.style.opacity = '';
    [brushes, frame] = [null, undefined];
    canvas.remove();
    for (const drawing of drawings) drawing.write();
  }

  return {
    /** Paints every drawing in the next frame. */
    move() {
      frame ??= requestAnimationFrame(paint);
    },

    /** Hands everything back to the page, if it is being painted. */
    rest() {
      if (brushes || frame !== undefined) close();
    },

    /** @returns A function that removes the drawing. */
    add(drawing) {
      this.rest();
      drawings.add(drawing);
      return () => {
        drawings.delete(drawing);
        this.rest();
      };
    },
  };
}

const sheets = new WeakMap();

/** The sheet of the ScrollView around a node, which asks for one with `dataSet={{ liveSheet: true }}`; or null. */
export function sheetOf(node) {
  const content = node.closest('[data-live-sheet] > *');
  if (content && !sheets.has(content)) sheets.set(content, createSheet(content));
  return sheets.get(content) ?? null;
}
