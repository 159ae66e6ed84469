// A TextInput that shows `liveText` of the preview during a drag, written straight into it.
import { useImperativeHandle, useRef } from 'react';
import { TextInput } from 'react-native';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (input, text) => (input.value = text);

export default function LiveInput({ ref, liveText, fontSize: _, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  useLiveNode(input, { ...useLeaf(liveText), resting: props.value }, write);
  return <TextInput ref={input} {...props} />;
}
