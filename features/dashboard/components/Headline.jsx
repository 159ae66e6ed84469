// The date, the age and the countdown.
import { StyleSheet, View } from 'react-native';
import Figure from '../../../shared/components/Figure';
import FixedBlock from '../../../shared/components/FixedBlock';
import LiveFigure from '../../../shared/components/LiveFigure';
import { SPACE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { spoken } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';
import { settledFor } from '../../../store/selectors';
import { outlookWords } from '../services/outlookWords';

export default function Headline({ select, isDateInHeader }) {
  const { pageWidth, isCramped, lineOf } = useLook();
  const { title, age, countdown } = usePlanStore((state) =>
    outlookWords(state, settledFor(select)),
  );
  const live = (name, share) => ({
    store: usePlanStore,
    text: (state) => outlookWords(state, select)[name],
    width: pageWidth * (isCramped ? 1 : share),
  });

  return (
    <FixedBlock
      height={lineOf('hero') + lineOf('body') * (isCramped ? 2 : 1)}
      accessible
      role="status"
      aria-label={spoken(`${title}. ${age}, ${countdown}`)}
    >
      <LiveFigure
        testID={isDateInHeader ? undefined : 'fi-date'}
        variant="hero"
        center
        {...live('title', 1)}
      />
      <View style={[styles.below, !isCramped && styles.row]}>
        <LiveFigure
          testID={isDateInHeader ? undefined : 'fi-age'}
          tone="accent"
          {...live('age', 0.42)}
        />
        {!isCramped && (
          <Figure variant="body" tone="muted">
            ·
          </Figure>
        )}
        <LiveFigure testID="countdown" variant="body" tone="muted" {...live('countdown', 0.58)} />
      </View>
    </FixedBlock>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACE.xs + 1 },
});
