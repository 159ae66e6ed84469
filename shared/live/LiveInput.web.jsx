// A TextInput that shows `liveText` of the preview during a drag. Its value is written at every step, but
// while the finger moves the browser does not lay it out, and it is painted instead.
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { textBrushFor } from './textBrush';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (input, { text }) => (input.value = text);

export default function LiveInput({ ref, liveText, fontSize, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  const { color } = StyleSheet.flatten(props.style);
  const readingOf = (text) => ({ text, color, fontSize });
  const leaf = useLeaf((preview) => readingOf(liveText(preview)));
  useLiveNode(input, { ...leaf, resting: readingOf(props.value) }, write, {
    brushFor: textBrushFor,
    staysWritten: true,
  });
  return <TextInput ref={input} {...props} />;
}
