// A slider over a scale's stops. A drag previews until release; any other change commits at once.
import Slider from '@react-native-community/slider';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo } from '../../../engine/limits';
import { TOUCH_SIZE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { adjustable } from '../../../shared/utils/adjustable';

/** `value` is where the thumb rests. Feeding a drag back into it would make the thumb stutter. */
function StopSlider({ label, scale, value, valueText, onPreview, onCommit, onCancel }) {
  const { colors } = useLook();
  const isHeld = useRef(false);
  const index = scale.indexOf(value);

  // Ending on the stop that it rests on leaves a typed value between two stops as it is.
  function commitAt(position) {
    if (Math.round(position) === index) onCancel();
    else onCommit(scale.valueAt(Math.round(position)));
  }

  function onValueChange(position) {
    // A hardware keyboard changes the value without starting or completing a slide.
    if (isHeld.current) onPreview(scale.valueAt(Math.round(position)));
    else commitAt(position);
  }

  function onSlidingComplete(position) {
    if (isHeld.current) commitAt(position);
    isHeld.current = false;
  }

  const adjust = (steps) => commitAt(clampTo(index + steps, { min: 0, max: scale.lastIndex }));

  // On iOS the slider's own view hides its control from VoiceOver, so a wrapper speaks for it.
  return (
    <View {...adjustable(`${label} slider`, valueText, adjust)}>
      <View aria-hidden>
        <Slider
          testID="slider"
          value={index}
          minimumValue={0}
          maximumValue={scale.lastIndex}
          step={1}
          tapToSeek
          onSlidingStart={() => (isHeld.current = true)}
          onValueChange={onValueChange}
          onSlidingComplete={onSlidingComplete}
          minimumTrackTintColor={colors.violet}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

export default memo(StopSlider);

// The style goes on the library's wrapper. As a row, it stretches Android's thin track to a thumb's height.
const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE, flexDirection: 'row' } });
