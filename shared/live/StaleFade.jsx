// Dims what is too slow to follow a drag, from the finger's landing until it no longer `isStale`.
import { STALE_OPACITY } from '../constants/theme';
import LiveFade from './LiveFade';

export default function StaleFade({ isStale, ...props }) {
  return <LiveFade opacity={(_, isHeld) => (isHeld || isStale ? STALE_OPACITY : 1)} {...props} />;
}
