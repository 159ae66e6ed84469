// How a browser draws a LiveFigure: real text, of which a step rewrites only what has changed.
import { useRef } from 'react';
import AppText from '@/shared/components/text/AppText';
import { DIGITS } from '@/shared/components/text/Figure';
import { useLiveNode } from './useLiveNode';

export default function LiveText({ leaf, variant, align, fullSize, wraps, role, testID, style }) {
  const ref = useRef(null);
  useLiveNode(ref, leaf, (node, { text, color, fontSize }, last) => {
    if (!node.firstChild) node.append(text);
    else if (text !== last?.text) node.firstChild.nodeValue = text;
    if (color !== last?.color) node.style.color = color;
    // At full size, the style sheet's `rem` length applies.
    if (fontSize !== last?.fontSize)
      node.style.fontSize = fontSize < fullSize ? `${fontSize}px` : '';
  });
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
