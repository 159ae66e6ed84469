// How a browser draws a LiveFigure: real text, which is painted in its place while a finger moves.
import { useRef } from 'react';
import AppText from '@/shared/components/text/AppText';
import { DIGITS } from '@/shared/components/text/Figure';
import { useLiveNode } from './useLiveNode';

const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };

/** Paints from the side of the text that holds still, on the baseline that the browser would give it. */
function brushFor(node, align, room) {
  const { left, top, width, height } = node.getBoundingClientRect();
  const style = getComputedStyle(node);
  const [fontFamily, lineHeight] = [style.fontFamily, parseFloat(style.lineHeight)];
  const share = SHARE_BEFORE[align];
  const box = {
    left: left + (width - room) * share,
    top: top - lineHeight / 2,
    width: room,
    height: height + 2 * lineHeight,
  };
  const baselines = {};
  function baselineOf(pen) {
    const { fontBoundingBoxAscent: up, fontBoundingBoxDescent: down } = pen.measureText('');
    return Math.floor((lineHeight - up - down) / 2) + up;
  }

  function paint(pen, { text, color, fontSize, lines }) {
    pen.font = `${fontSize}px ${fontFamily}`;
    pen.textAlign = align;
    pen.fillStyle = color;
    // Text that gains or loses a line keeps its middle.
    const spare = Math.max(height, lineHeight) - lines * lineHeight;
    const first = (lineHeight + spare) / 2 + (baselines[fontSize] ??= baselineOf(pen));
    text
      .split('\n')
      .forEach((line, at) => pen.fillText(line, room * share, first + at * lineHeight));
  }
  return { box, paint };
}

export default function LiveText({
  leaf,
  variant,
  align,
  room,
  fullSize,
  wraps,
  pushes,
  staysText,
  role,
  testID,
  style,
}) {
  const ref = useRef(null);
  function write(node, { text, color, fontSize }, last) {
    if (!node.firstChild) node.append(text);
    else if (text !== last?.text) node.firstChild.nodeValue = text;
    if (color !== last?.color) node.style.color = color;
    // At full size, the style sheet's `rem` length applies.
    if (fontSize !== last?.fontSize)
      node.style.fontSize = fontSize < fullSize ? `${fontSize}px` : '';
  }
  // Only the browser can wrap a sentence, or move the words after a figure.
  const isPainted = !(wraps || pushes || staysText);
  useLiveNode(ref, leaf, write, isPainted ? (node) => brushFor(node, align, room) : undefined);
  const { text, color, fontSize } = leaf.resting;

  return (
    <AppText
      {...{ ref, variant, role, testID }}
      maxSize={fontSize}
      style={[!wraps && DIGITS, { color, textAlign: align }, style]}
    >
      {text}
    </AppText>
  );
}
