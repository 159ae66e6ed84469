// The date, age and target, which stay in view above the fields.
import { StyleSheet, View } from 'react-native';
import Card from '../../../shared/components/Card';
import Figure from '../../../shared/components/Figure';
import { SPACE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { PAGE_COLUMN } from '../../../shared/hooks/useScrollProps';
import { ageAt, resultTitle } from '../../../shared/utils/timeFormat';
import { useFormat, useSavedProjection } from '../../../store/selectors';
import { useDraft } from '../hooks/useDraft';

const LONGEST_BESIDE = 14;

export default function PinnedResult() {
  const { projection } = useDraft();
  const { fiMonthIndex, fiNumber } = projection;
  const format = useFormat();
  const { cardWidth, isCramped } = useLook();
  const age = fiMonthIndex > 0 ? `Age ${ageAt(projection, fiMonthIndex)}` : 'Independence';
  const target = format.wholeMoney(fiNumber);

  // The saved plan picks the layout, so that its height holds and the slider stays under the finger.
  const isLong = format.wholeMoney(useSavedProjection().fiNumber).length > LONGEST_BESIDE;
  const isStacked = isCramped || isLong;
  const width = isStacked ? cardWidth : cardWidth / 2;

  return (
    <View style={styles.column}>
      <Card
        tinted
        testID="pinned-result"
        role="status"
        accessible
        style={[styles.card, !isStacked && styles.row]}
      >
        <View>
          <Figure variant="caption" tone="muted" width={width}>
            {age}
          </Figure>
          <Figure variant="heading" width={width}>
            {resultTitle(projection)}
          </Figure>
        </View>
        {isStacked ? (
          <Figure variant="tag">{`Target ${target}`}</Figure>
        ) : (
          <View style={styles.right}>
            <Figure variant="caption" tone="muted">
              Target
            </Figure>
            <Figure variant="heading" width={width}>
              {target}
            </Figure>
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...PAGE_COLUMN, paddingBottom: SPACE.sm },
  card: { paddingVertical: SPACE.sm + 2 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  right: { alignItems: 'flex-end' },
});
