// A slider over a scale's stops. A drag previews until release; any other change commits at once.
import Slider from '@react-native-community/slider';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo } from '../../../engine/limits';
import { TOUCH_SIZE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { adjustable } from '../../../shared/utils/adjustable';

/** `value` is where the thumb rests. Feeding a drag back into it would make the thumb stutter. */
function StopSlider({ label, scale, value, valueText, onPreview, onCommit }) {
  const { colors } = useLook();
  const drag = useRef(null);
  const index = scale.indexOf(value);

  const commitAt = (position) => onCommit(scale.valueAt(Math.round(position)));

  function onValueChange(position) {
    // A hardware keyboard changes the value without starting or completing a slide.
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
          onSlidingStart={() => (drag.current = { hasMoved: false })}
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

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
