// A slider over a scale's stops. A drag previews until release; any other change commits at once.
// It uses the library's native component, since the wrapper sets React state at every step.
// `tapToSeek` stays off: iOS reads the value while the thumb is still gliding to the tap, and can
// report the wrong stop (react-native-slider #718).
import NativeSlider from '@react-native-community/slider/dist/RNCSliderNativeComponent';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo } from '@/engine';
import { TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { adjustable } from '@/shared/utils/adjustable';

// What the wrapper would pass. Without the limits, the thumb is held at 0.
const WRAPPER_PROPS = {
  lowerLimit: Number.MIN_SAFE_INTEGER,
  upperLimit: Number.MAX_SAFE_INTEGER,
  onStartShouldSetResponder: () => true,
  onResponderTerminationRequest: () => false,
};

/** `value` is where the thumb rests. Feeding a drag back into it would make the thumb stutter. */
function StopSlider({ label, scale, value, valueText, onPreview, onCommit, onCancel }) {
  const { colors } = useLook();
  /** While a finger is down: `{ stop }`, the last one previewed. */
  const hold = useRef(null);
  const index = scale.indexOf(value);

  // Ending on the stop that it rests on leaves a typed value between two stops as it is.
  function commitAt(stop) {
    if (stop === index) onCancel();
    else onCommit(scale.valueAt(stop));
  }

  function onValueChange({ nativeEvent }) {
    const stop = Math.round(nativeEvent.value);
    // A hardware keyboard changes the value without starting or completing a slide.
    if (!hold.current) commitAt(stop);
    else if (stop !== hold.current.stop) {
      hold.current = { stop };
      onPreview(scale.valueAt(stop));
    }
  }

  function onSlidingComplete({ nativeEvent }) {
    if (hold.current) commitAt(Math.round(nativeEvent.value));
    hold.current = null;
  }

  const adjust = (steps) => commitAt(clampTo(index + steps, { min: 0, max: scale.lastIndex }));

  // On iOS the slider's own view hides its control from VoiceOver, so a wrapper speaks for it.
  return (
    <View {...adjustable(`${label} slider`, valueText, adjust)}>
      <View aria-hidden>
        <NativeSlider
          {...WRAPPER_PROPS}
          testID="slider"
          value={index}
          minimumValue={0}
          maximumValue={scale.lastIndex}
          step={1}
          onRNCSliderSlidingStart={() => (hold.current = { stop: null })}
          onChange={onValueChange}
          onRNCSliderValueChange={onValueChange}
          onRNCSliderSlidingComplete={onSlidingComplete}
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
