// The date, age and target, which stay in view above the fields. For someone who has stopped, how long
// the money lasts and what they can spend.
import { StyleSheet, View } from 'react-native';
import Card from '@/shared/components/cards/Card';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { PAGE_COLUMN, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { stepOf } from '@/shared/utils/dateMeaning';
import { resultTitle } from '@/shared/utils/resultWords';
import { canSpend, hasStopped } from '@/shared/utils/stoppedWords';
import { ageAt } from '@/shared/utils/timeFormat';
import { useHasSavings, useSavedPlan } from '@/store/selectors';

const LONGEST_TARGET_BESIDE_DATE = 14;

const ageOf = ({ projection }) =>
  projection.fiMonthIndex > 0
    ? `Age ${ageAt(projection, projection.fiMonthIndex)}`
    : stepOf(projection).isPartTime
      ? 'Part-time'
      : 'Independence';

const WORKING = {
  lead: ageOf,
  empty: 'No date yet',
  amountName: 'Target',
  amountOf: ({ fiNumber }) => fiNumber,
};
const STOPPED = {
  lead: () => 'Your money',
  empty: 'None added yet',
  amountName: 'You can spend',
  amountOf: canSpend,
};

export default function PinnedResult() {
  const { projection: saved, format } = useSavedPlan();
  const { cardWidth, isCramped, lineOf } = useLook();
  const hasSavings = useHasSavings();
  const { lead, empty, amountName, amountOf } = hasStopped(saved) ? STOPPED : WORKING;
  const titleOf = ({ projection }) => (hasSavings ? resultTitle(projection) : empty);
  const amountText = ({ projection }) => format.neededMoney(amountOf(projection));

  // The saved plan picks the layout, so that its height holds and the slider stays under the finger.
  const isLong = format.wholeMoney(amountOf(saved)).length > LONGEST_TARGET_BESIDE_DATE;
  const isStacked = isCramped || isLong;
  const live = { width: isStacked ? cardWidth : cardWidth / 2 };

  return (
    <View style={styles.column}>
      <Card tinted testID="pinned-result" role="status" accessible style={styles.card}>
        <FixedBlock
          height={lineOf('heading') + lineOf('caption') * (isStacked ? 2 : 1)}
          style={!isStacked && styles.row}
        >
          <View>
            <LiveFigure variant="caption" tone="muted" text={lead} {...live} />
            <LiveFigure variant="heading" text={titleOf} {...live} />
          </View>
          {isStacked ? (
            <LiveFigure
              variant="tag"
              text={(preview) => `${amountName} ${amountText(preview)}`}
              {...live}
            />
          ) : (
            <View style={styles.right}>
              <Figure variant="caption" tone="muted">
                {amountName}
              </Figure>
              <LiveFigure variant="heading" align="right" text={amountText} {...live} />
            </View>
          )}
        </FixedBlock>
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
