// The line under a slider: its error, or help that follows the preview.
import { StyleSheet, View } from 'react-native';
import FieldNote from '../../../shared/components/FieldNote';
import FixedBlock from '../../../shared/components/FixedBlock';
import { useLook } from '../../../shared/hooks/useLook';
import LiveFigure from '../../../shared/live/LiveFigure';

const MOST_LINES = 3;

export default function AssumptionNote({ help, error }) {
  const { textScale, lineOf } = useLook();
  const line = <LiveFigure wraps variant="caption" tone="muted" text={help} />;

  // Enlarged text, and errors, take as many lines as they need.
  return (
    <View style={styles.note}>
      <FieldNote error={error} />
      {!error && textScale > 1 && line}
      {!error && textScale <= 1 && (
        <FixedBlock height={MOST_LINES * lineOf('caption')} style={styles.middle}>
          {line}
        </FixedBlock>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  middle: { justifyContent: 'center' },
});
