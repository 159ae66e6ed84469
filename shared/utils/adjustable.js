// Props for a view that a screen reader adjusts by swiping. `onStep` gets 1 or −1.
import { aloud } from './numberFormat';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const adjustable = (label, valueText, onStep) => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuetext': aloud(valueText),
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});
