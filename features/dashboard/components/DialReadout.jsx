// The dial's value, and the shift of the date that it gives.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Figure from '../../../shared/components/Figure';
import FixedBlock from '../../../shared/components/FixedBlock';
import LiveFigure from '../../../shared/components/LiveFigure';

import { useLook } from '../../../shared/hooks/useLook';
import { usePlanStore } from '../../../store/planStore';
import { ARC } from '../services/arc';
import { selectLiveReading } from '../services/dialWords';

// The room inside the arc for the value, and for the shift at its foot. Larger text goes below it.
const INSIDE = { value: 128, shift: 168, mostScale: 1.15 };

function DialReadout({ unit }) {
  const { textScale, lineOf } = useLook();
  const isInside = textScale <= INSIDE.mostScale;
  const live = (name) => ({
    store: usePlanStore,
    text: (state) => selectLiveReading(state)[name],
    width: isInside ? INSIDE[name] : ARC.width,
    center: true,
  });

  return (
    <View style={[styles.readout, isInside && styles.inside]}>
      <FixedBlock height={lineOf('display') + lineOf('caption') + lineOf('heading')}>
        <LiveFigure testID="dial-value" variant="display" {...live('value')} />
        <Figure variant="caption" tone="muted" center>
          {unit}
        </Figure>
        <LiveFigure
          testID="dial-delta"
          variant="heading"
          tone={(state) => selectLiveReading(state).tone}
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
