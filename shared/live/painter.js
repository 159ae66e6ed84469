// The worker that paints a sheet (see `sheet.js`), as a phone's UI thread draws what JavaScript has worked out.
import { FONT_FILES } from '@/shared/constants/fontFiles';

/**
 * @typedef {object} Brush Paints a shape, given its outline as an SVG path writes it; or with a
 *   `type`, some `{ text, color, fontSize }`, whose lines it centres on `y`.
 * @property {number} x The point of the window that it measures from.
 * @property {number} y
 * @property {object} style Settings of a canvas's pen. A shape is filled, or stroked, if it has that style.
 * @property {number[]} [dashes]
 * @property {{ fontFamily: string, lineHeight: number, isTabular: boolean, width: number }} [type]
 */

// A pen has no setting for tabular digits, so each font has a second face with them switched on.
const tabular = (fontFamily) => `tabular-${fontFamily}`;

async function loadFont([name, url]) {
  const file = await (await fetch(url)).arrayBuffer();
  self.fonts.add(await new FontFace(name, file).load());
  self.fonts.add(await new FontFace(tabular(name), file, { featureSettings: '"tnum"' }).load());
}

const fontsReady = Promise.all(Object.entries(FONT_FILES).map(loadFont));

function paintShape(pen, { style, dashes = [] }, outline) {
  const shape = new Path2D(outline);
  if (style.fillStyle) pen.fill(shape);
  pen.setLineDash(dashes);
  if (style.strokeStyle) pen.stroke(shape);
}

function wrapped(pen, paragraph, width) {
  const [first, ...words] = paragraph.split(' ');
  const lines = [first];
  for (const word of words) {
    const longer = `${lines.at(-1)} ${word}`;
    if (pen.measureText(longer).width > width) lines.push(word);
    else lines[lines.length - 1] = longer;
  }
  return lines;
}

/** On the baselines that the page would give it. */
function paintText(pen, { type }, { text, color, fontSize }) {
  const { fontFamily, isTabular, lineHeight, width } = type;
  pen.font = `${fontSize}px ${isTabular ? tabular(fontFamily) : fontFamily}`;
  pen.fillStyle = color;
  const lines = text.split('\n').flatMap((paragraph) => wrapped(pen, paragraph, width));
  const { fontBoundingBoxAscent: up, fontBoundingBoxDescent: down } = pen.measureText('');
  const first = Math.floor((lineHeight - up - down) / 2) + up - (lines.length * lineHeight) / 2;
  lines.forEach((line, at) => pen.fillText(line, 0, first + at * lineHeight));
}

function paint({ surface, brushes, readings, box, ratio }) {
  const pen = surface.getContext('2d');
  pen.reset();
  pen.scale(ratio, ratio);
  pen.translate(-box.left, -box.top);
  brushes.forEach((brush, at) => {
    const { x, y, view, style } = brush;
    pen.save();
    pen.beginPath();
    pen.rect(box.left, view.top, box.width, view.bottom - view.top);
    pen.clip();
    pen.translate(x, y);
    Object.assign(pen, style);
    // A shadow alone is measured in the screen's own pixels.
    pen.shadowBlur *= ratio;
    pen.shadowOffsetY *= ratio;
    (brush.type ? paintText : paintShape)(pen, brush, readings[at]);
    pen.restore();
  });
}

const sheets = new Map();

/** Paints a sheet's latest readings, and after the first time tells the page that it can be shown. */
async function paintSoon(id, sheet) {
  sheet.isDue = true;
  await fontsReady;
  await new Promise(requestAnimationFrame);
  sheet.isDue = false;
  if (!sheets.has(id)) return;
  paint(sheet);
  // By the next frame, this one is with the screen.
  if (!sheet.isPainted) requestAnimationFrame(() => self.postMessage(id));
  sheet.isPainted = true;
}

// A message brings a new `sheet`, or the `changes` to its readings and any new `brushes`. With neither, the
// sheet is gone.
self.onmessage = ({ data: { id, sheet, changes, brushes } }) => {
  if (sheet) {
    sheets.set(id, { ...sheet, readings: [] });
    return;
  }
  const known = sheets.get(id);
  if (changes) {
    if (brushes) known.brushes = brushes;
    known.readings = changes.map((reading, at) => reading ?? known.readings[at]);
    if (!known.isDue) paintSoon(id, known);
  } else {
    // This frees its pixels without waiting for the collector.
    known.surface.width = 0;
    sheets.delete(id);
  }
};
