// On the web, the text of a held slider is written straight into its input.
import { useLiveNode } from '../../../shared/hooks/useLiveNode';

function write(input, text) {
  if (text !== null) input.value = text;
}

export function useDraggedText(draft, select, inputRef) {
  useLiveNode(inputRef, draft, select, write);
  return null;
}
