// The arc and its readout, as one control for keys and screen readers.
import memoizeOne from 'memoize-one';
import { StyleSheet, View } from 'react-native';
import { positionOf } from '@/engine/dial';
import { clampTo } from '@/engine/limits';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { RADIUS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { adjustable } from '@/shared/utils/adjustable';
import { spoken } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectDialScale, useFormat } from '@/store/selectors';
import { ARC } from './arc';
import DialArc from './DialArc';
import { onDialKey, stepDial } from './dialMoves';
import { dialReading, MODE_WORDS } from './dialWords';

// The room inside the arc for the value, and for the shift at its foot. Larger text goes below it.
const INSIDE = { value: 128, shift: 168, mostScale: 1.15 };

function DialReadout({ mode }) {
  const format = useFormat();
  const { textScale, lineOf } = useLook();
  const isInside = textScale <= INSIDE.mostScale;
  const readingOf = memoizeOne((preview) => dialReading(mode, format, preview));
  const live = (name) => ({
    text: (preview) => readingOf(preview)[name],
    width: isInside ? INSIDE[name] : ARC.width,
    align: 'center',
  });

  return (
    <View style={[styles.readout, isInside && styles.inside]}>
      <FixedBlock height={lineOf('display') + lineOf('caption') + lineOf('heading')}>
        <LiveFigure testID="dial-value" variant="display" {...live('value')} />
        <Figure variant="caption" tone="muted" center>
          {MODE_WORDS[mode].unit}
        </Figure>
        <LiveFigure
          testID="dial-delta"
          variant="heading"
          tone={(preview) => readingOf(preview).tone}
          style={{ height: lineOf('heading') }}
          {...live('shift')}
        />
      </FixedBlock>
    </View>
  );
}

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
  readout: { alignSelf: 'stretch', pointerEvents: 'none' },
  inside: { position: 'absolute', left: 0, right: 0, bottom: 6 },
  dial: { width: ARC.width, alignSelf: 'center', borderRadius: RADIUS.control },
});
