// For web twins: one canvas over a page, on which a worker paints everything that moves. Changing the page's
// own text and shapes costs the main thread a layout and a repaint, and it then skips steps.

/** Once nothing has moved between two looks this far apart, the page's own text and shapes take over again. */
const STILL_MS = 150;

/**
 * @typedef {object} Drawing Something on the page that can be painted in its place.
 * @property {Element} node It is hidden while it is painted.
 * @property {() => void} write Brings the node up to date.
 * @property {boolean} [staysWritten] Whether that goes on while it is painted. Its size must not depend
 *   on its content, which is then not laid out.
 * @property {() => { brush: import('./painter').Brush, read: () => * }[]} measure Gives the parts to
 *   paint. `read` gives what a part's brush paints now.
 */

let painter;
let canvasCount = 0;

const inPageOrder = (one, other) =>
  one.node.compareDocumentPosition(other.node) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1;

/** The top and foot of the part of the window in which a node can be seen. */
function viewOf(node, page) {
  let view = node.parentElement;
  while (view !== page && getComputedStyle(view).overflowY !== 'auto') view = view.parentElement;
  const { top, bottom } = view.getBoundingClientRect();
  return { top, bottom };
}

function addCanvas(page, { width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    ariaHidden: 'true',
    width: Math.round(width * devicePixelRatio),
    height: Math.round(height * devicePixelRatio),
  });
  canvas.style.cssText = `position: absolute; top: 0; left: 0; width: ${width}px; height: ${height}px;
    pointer-events: none; opacity: 0`;
  return page.appendChild(canvas);
}

/** Lays a canvas over a page. Until the worker has painted it, the drawings are still written. */
function cover(page, drawings) {
  const ordered = [...drawings].sort(inPageOrder);
  const measureAll = () =>
    ordered.flatMap(({ node, measure }) =>
      measure().map(({ brush, read }) => ({ brush: { ...brush, view: viewOf(node, page) }, read })),
    );
  const parts = measureAll();
  const box = page.getBoundingClientRect();
  const canvas = addCanvas(page, box);
  const surface = canvas.transferControlToOffscreen();
  const brushes = parts.map(({ brush }) => brush);
  const id = ++canvasCount;

  // After a new release its file may be gone. It then never answers, and the page draws the whole drag.
  painter ??= new Worker(new URL('./painter', window.location.href));
  painter.postMessage({ id, sheet: { surface, brushes, box, ratio: devicePixelRatio } }, [surface]);

  let sent = [];
  let isShown = false;
  function show({ data: paintedId }) {
    if (paintedId !== id) return;
    isShown = true;
    // What was written meanwhile may have moved its neighbours.
    painter.postMessage({ id, brushes: measureAll().map(({ brush }) => brush), changes: sent });
    canvas.style.opacity = '';
    for (const { node, staysWritten } of ordered)
      Object.assign(node.style, { opacity: 0, contentVisibility: staysWritten ? 'hidden' : '' });
  }
  painter.addEventListener('message', show);

  return {
    paint() {
      const readings = parts.map(({ read }) => read());
      const changes = readings.map((reading, at) => (reading === sent[at] ? null : reading));
      sent = readings;
      painter.postMessage({ id, changes });
      for (const { write, staysWritten } of ordered) if (staysWritten || !isShown) write();
    },
    remove() {
      painter.removeEventListener('message', show);
      painter.postMessage({ id });
      canvas.remove();
      for (const { node } of ordered)
        Object.assign(node.style, { opacity: '', contentVisibility: '' });
    },
  };
}

function createSheet(page) {
  const drawings = new Set();
  /** While something moves. */
  let covering = null;
  let [frame, timer, hasMoved] = [];

  function paint() {
    [frame, hasMoved] = [undefined, true];
    if (!covering) {
      covering = cover(page, drawings);
      timer = setInterval(() => (hasMoved ? (hasMoved = false) : rest()), STILL_MS);
    }
    covering.paint();
  }

  /** Hands everything back to the page, if it is being painted. */
  function rest() {
    if (!covering && frame === undefined) return;
    cancelAnimationFrame(frame);
    clearInterval(timer);
    covering?.remove();
    [covering, frame] = [null, undefined];
    for (const { write } of drawings) write();
  }
  // The drawings were measured where they lay before the scroll.
  page.addEventListener('scroll', rest, true);

  /** @returns {{ update: (isMoving: boolean) => void, remove: () => void }} */
  return function add(drawing) {
    rest();
    drawings.add(drawing);
    return {
      update(isMoving) {
        if (isMoving) frame ??= requestAnimationFrame(paint);
        else {
          rest();
          drawing.write();
        }
      },
      remove() {
        drawings.delete(drawing);
        rest();
      },
    };
  };
}

const sheets = new WeakMap();

/**
 * Puts a drawing on the sheet of the `Page` around it. Call the result's `update` when it has changed:
 * it is painted if `isMoving`, and else written.
 * @param {Drawing} drawing
 */
export function addToSheet(drawing) {
  // The snapshot is drawn outside any page, and nothing moves in it.
  const page = drawing.node.closest('main') ?? document.body;
  if (!sheets.has(page)) sheets.set(page, createSheet(page));
  return sheets.get(page)(drawing);
}
