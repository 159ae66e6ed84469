// The arc and its readout, as one control for keys and screen readers.
import memoizeOne from 'memoize-one';
import { StyleSheet, View } from 'react-native';
import { clampTo, positionOf, valueAtStop } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { adjustable } from '@/shared/utils/adjustable';
import { usePlanStore } from '@/store/planStore';
import { selectDialScale, useFormat } from '@/store/selectors';
import { ARC } from './arc';
import DialArc from './DialArc';
import { onDialKey, stepDial } from './dialMoves';
import { dialReading, MODE_WORDS } from './dialWords';

const END_WIDTH = 64;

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
        {/* A block of its own, so that a browser lays out nothing else at each step. */}
        <FixedBlock height={lineOf('display')}>
          <LiveFigure testID="dial-value" variant="display" staysText {...live('value')} />
        </FixedBlock>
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
        <LiveFade opacity={({ shift }) => (shift ? 0 : 1)} style={styles.hint}>
          <Figure variant="label" tone="accent" width={INSIDE.shift} center>
            Drag to try
          </Figure>
        </LiveFade>
      </FixedBlock>
    </View>
  );
}

/** The values at the two ends of the arc. */
function EndLabels({ scale }) {
  const { percent, roughMoney } = useFormat();
  const write = scale.mode === 'returnPct' ? percent : roughMoney;
  return [0, scale.lastStop].map((stop, side) => (
    <View key={side} style={[styles.end, side ? styles.right : styles.left]}>
      <Figure variant="tab" tone="muted" width={END_WIDTH} center>
        {write(valueAtStop(scale, stop))}
      </Figure>
    </View>
  ));
}

export default function Dial() {
  const scale = usePlanStore(selectDialScale);
  const format = useFormat();
  const { amount, value, spoken } = dialReading(scale.mode, format, useResting());
  // The count of stops follows from spending, so it is hidden along with the amounts.
  const max = format.hidesAmounts ? 100 : scale.lastStop;
  const position = (positionOf(scale, amount) * max) / (scale.lastStop || 1);
  const { label, unit } = MODE_WORDS[scale.mode];

  return (
    <View
      testID="dial"
      {...adjustable(`${label} dial`, `${value} ${unit}${spoken ? `, ${spoken}` : ''}`, stepDial)}
      tabIndex={0}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampTo(Math.round(position), { min: 0, max })}
      onKeyDown={onDialKey}
      style={styles.dial}
    >
      <DialArc />
      <EndLabels scale={scale} />
      <DialReadout mode={scale.mode} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 0, right: 0, bottom: 2 },
  end: { position: 'absolute', top: ARC.height - 6, width: END_WIDTH, pointerEvents: 'none' },
  left: { left: ARC.reach - END_WIDTH / 2 },
  right: { right: ARC.reach - END_WIDTH / 2 },
  readout: { alignSelf: 'stretch', pointerEvents: 'none' },
  inside: { position: 'absolute', left: 0, right: 0, bottom: 6 },
  dial: {
    width: ARC.width,
    alignSelf: 'center',
    marginBottom: SPACE.mid,
    borderRadius: RADIUS.control,
  },
});
