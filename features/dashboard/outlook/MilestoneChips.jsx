// The three milestones at a glance.
import { StyleSheet } from 'react-native';
import { MILESTONE_KINDS } from '@/engine/milestones';
import Card from '@/shared/components/cards/Card';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { MILESTONE_NAMES } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { usePlanStore } from '@/store/planStore';
import { selectRecords } from '@/store/selectors';
import { useOutlookWords } from './outlookWords';

const GAP = SPACE.sm;
const CHIP_PADDING = 12;

export default function MilestoneChips() {
  const wordsOf = useOutlookWords();
  const { pageWidth, lineOf } = useLook();
  const width = (pageWidth - 2 * GAP) / 3 - SPACE.sm;
  const lines = usePlanStore((state) =>
    selectRecords(state).some(({ firstReachedAt }) => firstReachedAt) ? 2 : 1,
  );

  return (
    <FixedBlock
      height={lineOf('label') + lines * lineOf('caption') + CHIP_PADDING}
      style={styles.chips}
    >
      {MILESTONE_KINDS.map((kind) => (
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
