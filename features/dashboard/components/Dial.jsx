// The arc with its value and the shift of the date, as one control for keys and screen readers.
import { StyleSheet, View } from 'react-native';
import { positionOf, shiftBetween } from '../../../engine/dial';
import { clampTo } from '../../../engine/limits';
import Figure from '../../../shared/components/Figure';
import { RADIUS } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { onSliderKey } from '../../../shared/utils/sliderKeys';
import { describeShift, spoken } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';
import {
  selectDialScale,
  selectDialValue,
  selectLive,
  useFormat,
  useSavedProjection,
} from '../../../store/selectors';
import { ARC } from '../services/arc';
import { MODE_WORDS } from '../services/dialModes';
import { stepDial } from '../services/dialMoves';
import DialArc from './DialArc';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const onAction = ({ nativeEvent }) => stepDial(nativeEvent.actionName === 'increment' ? 1 : -1);
const onKeyDown = onSliderKey(stepDial);

// The room inside the arc for the value, and for the shift at its foot. Larger text goes below it.
const INSIDE = { value: 128, shift: 168, mostScale: 1.15 };

export default function Dial() {
  const { textScale, cardWidth } = useLook();
  const format = useFormat();
  const scale = usePlanStore(selectDialScale);
  const value = usePlanStore(selectDialValue);
  const saved = useSavedProjection();
  const live = usePlanStore(selectLive);

  const { label, write, unit } = MODE_WORDS[scale.mode];
  const text = write(format, value);
  const shift = live === saved ? null : describeShift(shiftBetween(saved, live));
  const isInside = textScale <= INSIDE.mostScale;

  return (
    <View
      testID="dial"
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={`${label} dial`}
      aria-valuemin={0}
      aria-valuemax={scale.lastStop}
      aria-valuenow={clampTo(Math.round(positionOf(scale, value)), { min: 0, max: scale.lastStop })}
      aria-valuetext={`${text} ${unit}${shift ? `, ${spoken(shift.text)}` : ''}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onAction}
      onKeyDown={onKeyDown}
      style={styles.dial}
    >
      <DialArc />
      <View style={[styles.readout, isInside && styles.inside]}>
        <Figure testID="dial-value" variant="display" width={isInside ? INSIDE.value : cardWidth}>
          {text}
        </Figure>
        <Figure variant="caption" tone="muted">
          {unit}
        </Figure>
        <View style={{ height: 24 * textScale }}>
          <Figure
            testID="dial-delta"
            variant="heading"
            tone={shift?.tone}
            width={isInside ? INSIDE.shift : cardWidth}
          >
            {shift?.text ?? ''}
          </Figure>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    minWidth: ARC.width,
    borderRadius: RADIUS.control,
  },
  readout: { alignItems: 'center', pointerEvents: 'none' },
  inside: { position: 'absolute', bottom: 6 },
});
