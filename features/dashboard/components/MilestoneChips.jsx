// The three milestones at a glance.
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import {
  firstReachedOn,
  MILESTONE_KINDS,
  milestoneOf,
  milestoneStatus,
} from '../../../engine/milestones';
import Card from '../../../shared/components/Card';
import Figure from '../../../shared/components/Figure';
import { RADIUS, SPACE } from '../../../shared/constants/theme';
import { MILESTONE_NAMES } from '../../../shared/constants/wording';
import { useLook } from '../../../shared/hooks/useLook';
import { shortDay, shortMonth } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';

const GAP = SPACE.sm;

// A chip with a record has two lines in either state, and one without has one, so that no chip
// changes height during a drag.
const LINES = {
  reached: {
    tone: 'good',
    write: (_, since) => (since ? `reached\n${shortDay(since)}` : 'reached'),
  },
  previous: { tone: 'caution', write: () => 'previously\nreached' },
  projected: { tone: 'muted', write: (date) => shortMonth(date) },
  never: { tone: 'muted', write: () => 'not by 100' },
};

function Chip({ kind, select }) {
  const width = (useLook().pageWidth - 2 * GAP) / 3 - SPACE.sm;
  const [status, date, since] = usePlanStore(
    useShallow((state) => [
      milestoneStatus(select(state), state.milestones, kind),
      milestoneOf(select(state), kind).date,
      firstReachedOn(state.milestones, kind),
    ]),
  );

  return (
    <Card testID={`chip-${kind}`} accessible style={styles.chip}>
      <Figure variant="label" width={width} center>
        {MILESTONE_NAMES[kind]}
      </Figure>
      <Figure variant="caption" tone={LINES[status].tone} width={width} center>
        {LINES[status].write(date, since)}
      </Figure>
    </Card>
  );
}

export default function MilestoneChips({ select }) {
  return (
    <View style={styles.chips}>
      {MILESTONE_KINDS.map((kind) => (
        <Chip key={kind} kind={kind} select={select} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: GAP },
  chip: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.control + SPACE.xs,
  },
});
