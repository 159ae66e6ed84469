// Keeps its children out of the first frame. It holds no room for them, so use it only for what
// floats over the page.
import { useFirstFrameDone } from '@/shared/hooks/useFirstFrameDone';

export default function AfterFirstFrame({ children }) {
  return useFirstFrameDone() && children;
}
