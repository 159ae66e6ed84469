// How a browser draws a LiveFigure: real text, which is painted in its place while a finger moves.
import { useRef } from 'react';
import AppText from '@/shared/components/text/AppText';
import { DIGITS } from '@/shared/components/text/Figure';
import { textBrushFor } from './textBrush';
import { useLiveNode } from './useLiveNode';

export default function LiveText({
  leaf,
  variant,
  align,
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
    // Text with a hidden sum has two spans, and the first is the one that is seen.
    const seen = node.firstElementChild ?? node;
    if (!seen.firstChild) seen.append(text);
    else if (text !== last?.text) seen.firstChild.nodeValue = text;
    if (color !== last?.color) node.style.color = color;
    // At full size, the style sheet's `rem` length applies. Text that rests shrunk is not given that rule.
    const isFull = Math.min(fontSize, leaf.resting.fontSize) === fullSize;
    if (fontSize !== last?.fontSize) node.style.fontSize = isFull ? '' : `${fontSize}px`;
  }
  // Only the browser can move the words after a figure.
  const isPainted = !(pushes || staysText);
  useLiveNode(
    ref,
    leaf,
    write,
    isPainted ? { brushFor: (node) => textBrushFor(node, { wraps }) } : {},
  );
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
