// The three milestones at a glance.
import { StyleSheet } from 'react-native';
import { MILESTONE_KINDS, milestoneOf } from '@/engine';
import Card from '@/shared/components/cards/Card';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { MILESTONE_NAMES } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { usePlanStore } from '@/store/planStore';
import { selectRecords } from '@/store/selectors';
import { useOutlookWords } from './outlookWords';

const GAP = SPACE.sm;
const CHIP_PADDING = SPACE.sm;

export function useChipsHeight() {
  const { lineOf } = useLook();
  const lines = usePlanStore((state) =>
    selectRecords(state).some(({ firstReachedAt, isHidden }) => firstReachedAt && !isHidden)
      ? 2
      : 1,
  );
  return lineOf('label') + lines * lineOf('caption') + CHIP_PADDING;
}

export default function MilestoneChips() {
  const wordsOf = useOutlookWords();
  const { pageWidth } = useLook();
  // In the order of the resting dates, so that no chip changes place under a finger.
  const { projection } = useResting();
  const monthOf = (kind) =>
    milestoneOf(projection, kind).monthIndex ?? projection.lastMonthIndex + 1;
  const kinds = [...MILESTONE_KINDS].sort((a, b) => monthOf(a) - monthOf(b));
  const width = (pageWidth - 2 * GAP) / 3 - SPACE.sm;

  return (
    <FixedBlock height={useChipsHeight()} style={styles.chips}>
      {kinds.map((kind) => (
        <Card key={kind} testID={`chip-${kind}`} accessible style={styles.chip}>
          <Figure variant="label" width={width} center>
            {MILESTONE_NAMES[kind]}
          </Figure>
          <LiveFigure
            text={(preview) => wordsOf(preview)[kind].text}
            tone={(preview) => wordsOf(preview)[kind].tone}
            variant="caption"
            width={width}
            align="center"
          />
        </Card>
      ))}
    </FixedBlock>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: GAP },
  chip: {
    flex: 1,
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADIUS.control + SPACE.xs,
  },
});
