// For web twins: how to paint text where a node has it.
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/**
 * Text is painted from the side that holds still. If it gains or loses a line, it keeps its middle.
 * @returns {import('./painter').Brush}
 */
export function textBrushFor(node, { wraps = false } = {}) {
  const { left, top, width, height } = node.getBoundingClientRect();
  const style = getComputedStyle(node);
  const { textAlign, fontFamily, fontKerning, fontVariantNumeric } = style;
  // An input's one line is as tall as the input.
  const lineHeight = parseFloat(style.lineHeight) || height;
  return {
    x: left + width * SHARE_BEFORE[textAlign],
    y: top + Math.max(height, lineHeight) / 2,
    style: { textAlign, fontKerning },
    type: {
      fontFamily,
      lineHeight,
      isTabular: fontVariantNumeric === 'tabular-nums',
      width: wraps ? width : Infinity,
    },
  };
}
