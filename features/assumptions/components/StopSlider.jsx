// A slider over a scale's stops. A drag previews until release; any other change commits at once.
import Slider from '@react-native-community/slider';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { sliderAccess } from '../services/sliderAccess';

/** `value` is where the thumb rests. Feeding a drag back into it would make the thumb stutter. */
function StopSlider({ label, scale, value, valueText, onPreview, onCommit }) {
  const { colors } = useLook();
  const drag = useRef(null);
  const index = scale.indexOf(value);

  const commitAt = (position) => onCommit(scale.valueAt(Math.round(position)));

  function onValueChange(position) {
    // Screen readers change the value without starting or completing a slide.
    if (!drag.current) return commitAt(position);
    drag.current.hasMoved = true;
    onPreview(scale.valueAt(Math.round(position)));
  }

  // A touch that moves nothing leaves a typed value between two stops as it is.
  function onSlidingComplete(position) {
    const hasMoved = drag.current?.hasMoved || Math.round(position) !== index;
    drag.current = null;
    if (hasMoved) commitAt(position);
  }

  return (
    <Slider
      {...sliderAccess({
        label: `${label} slider`,
        valueText,
        index,
        lastIndex: scale.lastIndex,
        moveTo: commitAt,
      })}
      value={index}
      minimumValue={0}
      maximumValue={scale.lastIndex}
      step={1}
      tapToSeek
      onSlidingStart={() => (drag.current = { hasMoved: false })}
      onValueChange={onValueChange}
      onSlidingComplete={onSlidingComplete}
      minimumTrackTintColor={colors.violet}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

export default memo(StopSlider);

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE, touchAction: 'none' } });
