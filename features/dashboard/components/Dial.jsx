// The arc and its readout, as one control for keys and screen readers.
import { StyleSheet, View } from 'react-native';
import { positionOf } from '../../../engine/dial';
import { clampTo } from '../../../engine/limits';
import { RADIUS } from '../../../shared/constants/theme';
import { useResting } from '../../../shared/live/useLive';
import { adjustable } from '../../../shared/utils/adjustable';
import { spoken } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';
import { selectDialScale, useFormat } from '../../../store/selectors';
import { ARC } from '../services/arc';
import { onDialKey } from '../services/dialKeys';
import { stepDial } from '../services/dialMoves';
import { dialReading, MODE_WORDS } from '../services/dialWords';
import DialArc from './DialArc';
import DialReadout from './DialReadout';

export default function Dial() {
  const scale = usePlanStore(selectDialScale);
  const { amount, value, shift } = dialReading(scale.mode, useFormat(), useResting());
  const { label, unit } = MODE_WORDS[scale.mode];

  return (
    <View
      testID="dial"
      {...adjustable(`${label} dial`, `${value} ${unit}${shift && `, ${spoken(shift)}`}`, stepDial)}
      tabIndex={0}

      aria-valuemin={0}
      aria-valuemax={scale.lastStop}
      aria-valuenow={clampTo(Math.round(positionOf(scale, amount)), {
        min: 0,
        max: scale.lastStop,
      })}

      onKeyDown={onDialKey}
      style={styles.dial}
    >
      <DialArc />
      <DialReadout mode={scale.mode} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: ARC.width, alignSelf: 'center', borderRadius: RADIUS.control },
});
