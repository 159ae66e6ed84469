// The one field, if any, that has been typed in and will be saved as soon as the user moves on.
import { Keyboard } from 'react-native';

let unfinished = null;

export function startTyping(save) {
  if (unfinished !== save) unfinished?.();
  unfinished = save;
}

export const isTyping = (save) => unfinished === save;

/** Forgets a field's typing, and returns whether there was any. */
export function endTyping(save) {
  const wasTyping = isTyping(save);
  if (wasTyping) unfinished = null;
  return wasTyping;
}

/** For other controls. On a phone, touching one does not take the focus from a field. */
export function finishTyping() {
  const save = unfinished;
  if (!save) return;
  unfinished = null;
  save();
  Keyboard.dismiss();
}
