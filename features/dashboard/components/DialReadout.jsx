// The dial's value, and the shift of the date that it gives.
import memoizeOne from 'memoize-one';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Figure from '../../../shared/components/Figure';
import FixedBlock from '../../../shared/components/FixedBlock';
import { useLook } from '../../../shared/hooks/useLook';
import LiveFigure from '../../../shared/live/LiveFigure';
import { useFormat } from '../../../store/selectors';
import { ARC } from '../services/arc';
import { dialReading, MODE_WORDS } from '../services/dialWords';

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

export default memo(DialReadout);

const styles = StyleSheet.create({
  readout: { alignSelf: 'stretch', pointerEvents: 'none' },
  inside: { position: 'absolute', left: 0, right: 0, bottom: 6 },
});
