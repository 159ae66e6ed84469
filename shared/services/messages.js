// Short messages at the top of the screen. flash-message tells screen readers nothing by itself.
import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

let lastType = null;

const teller = (type, duration) => (message, description) => {
  lastType = type;
  showMessage({ message, description, type, duration });
  AccessibilityInfo.announceForAccessibility([message, description].filter(Boolean).join('. '));
};

export const tellSuccess = teller('success', 1800);
export const tellProblem = teller('danger', 5000);

export const tellNotSaved = (label, error) => tellProblem('Not saved', `${label}: ${error}`);

/** A problem that has since been put right should not stay on screen. */
export function dismissProblem() {
  if (lastType === 'danger') hideMessage();
}
