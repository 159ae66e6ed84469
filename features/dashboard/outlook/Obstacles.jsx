// The lines that tell of a lock that holds the date back, and of a shortfall. A plan has a line if
// any setting of the dial could call for it, so that none ever appears or vanishes under a finger.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasLocks, highestTarget, lockDelayOf, shortfallOf, worstShortfall } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import AppText from '@/shared/components/text/AppText';
import LiveFigure from '@/shared/live/LiveFigure';
import { lockSentence, shortfallSentence } from '@/shared/utils/resultWords';
import { useSavedPlan } from '@/store/selectors';

const LOCKS_NO_DELAY =
  "Locked accounts don't hold you back. You'll have enough outside them until they open.";
const TOTAL_TOO_SMALL =
  "Locked accounts aren't what holds you back. The total itself is too small to stop on.";
const NO_SHORTFALL = 'Your savings cover every cost on the way.';

// A line keeps room for its longest sentence, and of all months "May" is the widest when drawn.
const WIDEST_DAY = '2000-05-20';

function lockLine(saved, worst, today, format) {
  // More than any setting of the dial could leave missing.
  const most = { date: WIDEST_DAY, missing: 2 * highestTarget(saved) + (worst?.missing ?? 0) };
  return {
    testID: 'lock-line',
    longest: [
      lockSentence({ ...most, monthIndex: saved.startDay === today ? 1 : 0 }, today, format),
    ],
    isInTheWay: ({ enoughMonthIndex, fiMonthIndex }) => enoughMonthIndex !== fiMonthIndex,
    write({ projection }) {
      const delay = lockDelayOf(projection);
      if (delay) return lockSentence(delay, today, format);
      return projection.fiMonthIndex === null ? TOTAL_TOO_SMALL : LOCKS_NO_DELAY;
    },
  };
}

function shortfallLine({ missing, unpaid }, format) {
  // The sentence can name any unpaid event, and only the layout knows which name takes most room.
  const naming = (event) =>
    shortfallSentence(
      { date: WIDEST_DAY, deepens: true, missing, unpaid: [event, ...unpaid.slice(1)] },
      format,
    );
  return {
    testID: 'shortfall-line',
    longest: [NO_SHORTFALL, ...new Set(unpaid.map(naming))],
    isInTheWay: ({ shortMonthIndex }) => shortMonthIndex !== null,
    write({ projection }) {
      const shortfall = shortfallOf(projection);
      return shortfall ? shortfallSentence(shortfall, format) : NO_SHORTFALL;
    },
  };
}

/** The lines that the saved plan has. */
export function useObstacles() {
  const { plan, projection: saved, today, format } = useSavedPlan();
  return useMemo(() => {
    const worst = plan.events.length > 0 ? worstShortfall(saved.plan) : null;
    return [
      worst && shortfallLine(worst, format),
      hasLocks(saved) && lockLine(saved, worst, today, format),
    ].filter(Boolean);
  }, [plan, saved, today, format]);
}

/** A line's height is set by an invisible copy of its `longest` sentences, with each digit a wide 4. */
export default function Obstacles({ obstacles }) {
  return obstacles.map(({ testID, longest, isInTheWay, write }) => (
    <View key={testID}>
      <View aria-hidden style={styles.unseen}>
        {longest.map((sentence) => (
          <AppText key={sentence} variant="caption" style={styles.overlaid}>
            {sentence.replace(/\d/g, '4')}
          </AppText>
        ))}
      </View>
      <View style={StyleSheet.absoluteFill}>
        <FixedBlock height="100%">
          <LiveFigure
            testID={testID}
            wraps
            variant="caption"
            align="center"
            text={write}
            tone={({ projection }) => (isInTheWay(projection) ? 'caution' : 'muted')}
          />
        </FixedBlock>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  unseen: { flexDirection: 'row', opacity: 0, visibility: 'hidden' },
  // The negative margin gives the width back, so all the sentences lie on top of each other.
  overlaid: { width: '100%', marginEnd: '-100%', flexShrink: 0 },
});
