// On the web, the text of a held slider is written straight into its input.
import { useRef } from 'react';
import { useLiveNode } from '../../../shared/hooks/useLiveNode';

export function useDraggedText(draft, select, inputRef) {
  const resting = useRef(null);
  useLiveNode(inputRef, draft, select, (input, text) => {
    if (text === null && resting.current === null) return;
    const before = resting.current ?? input.value;
    input.value = text ?? before;
    resting.current = text === null ? null : before;
  });
  return null;
}
