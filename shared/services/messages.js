// Short messages at the top of the screen. flash-message tells screen readers nothing by itself.
import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { aloud } from '@/shared/utils/numberFormat';

let lastType = null;
let shownAt = 0;

const MS_PER_LETTER = 70;
const GLANCE_MS = 1800;

const readingTime = (text) => 3000 + text.length * MS_PER_LETTER;

/** Queued, or it would cut VoiceOver short. The web has no such call: there, roles on the text speak. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(aloud(text), { queue: true });

const teller =
  (type, durationOf) =>
  (message, description, position = 'top') => {
    lastType = type;
    shownAt = Date.now();
    showMessage({ message, description, type, position, duration: durationOf(description) });
    announce([message, description].filter(Boolean).join('. '));
  };

export const tellSuccess = teller('success', () => GLANCE_MS);
/**
 * A success with a sentence under it, which stays long enough to be read slowly. A `position` such as
 * `{ bottom: 90 }` keeps it off the figures that it speaks of.
 */
export const tellNews = teller('success', readingTime);
/** The same for a save that went through, but deserves a second thought. */
export const tellWarning = teller('warning', readingTime);
export const tellProblem = teller('danger', () => 5000);

export const tellNotSaved = (label, error) => tellProblem('Not saved', `${label}: ${error}`);

export const dismissMessage = () => hideMessage();

/** A problem that has since been put right should not stay on screen. */
export function dismissProblem() {
  if (lastType === 'danger') hideMessage();
}

/** In large text a sentence can cover the screen, so a touch sends it away once it has been seen. */
export function dismissNews() {
  if (lastType && lastType !== 'danger' && Date.now() - shownAt > GLANCE_MS) hideMessage();
}
