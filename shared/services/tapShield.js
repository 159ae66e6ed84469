// The second half of a double tap lands on whatever the first has put under the finger. So when a
// press changes the screen, `TapShield` covers that spot for a moment.
import { create } from 'zustand';

const RECENT_MS = 1500;

let lastPress = null;

/** `{ x, y }` while a spot is covered. */
export const useShieldedSpot = create(() => null);

/** A press from a keyboard or a screen reader has no spot. */
export function notePress(event) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  lastPress = x && y ? { x, y, at: Date.now() } : null;
}

export function shieldTaps() {
  if (lastPress && Date.now() - lastPress.at < RECENT_MS)
    useShieldedSpot.setState({ x: lastPress.x, y: lastPress.y }, true);
}
