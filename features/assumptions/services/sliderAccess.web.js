// On the web the slider has neither keys nor a value for screen readers, so these props add them.
import { clampTo } from '../../../engine/limits';
import { onSliderKey } from '../../../shared/utils/sliderKeys';

export const sliderAccess = ({ label, valueText, index, lastIndex, moveTo }) => ({
  tabIndex: 0,
  trackHeight: 6,
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': lastIndex,
  'aria-valuenow': index,
  'aria-valuetext': valueText,
  onKeyDown: onSliderKey((steps) => moveTo(clampTo(index + steps, { min: 0, max: lastIndex }))),
});
