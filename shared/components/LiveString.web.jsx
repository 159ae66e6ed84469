// A string from a zustand store, written straight into its text node.
import { useRef } from 'react';
import { useLiveNode } from '../hooks/useLiveNode';

function write(span, text) {
  if (span.firstChild) span.firstChild.nodeValue = text;
  else span.append(text);
}

export default function LiveString({ store, text }) {
  const ref = useRef(null);
  useLiveNode(ref, store, text, write);
  return <span ref={ref} />;
}
