// The lines that tell of a lock that holds the date back, and of a shortfall. A plan has a line if
// any setting of the dial could call for it, so that none ever appears or vanishes under a finger.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { lockDelayOf, shortfallOf, worstShortfall } from '@/engine/obstacles';
import { hasLocks, highestTarget } from '@/engine/projection';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import AppText from '@/shared/components/text/AppText';
import LiveFigure from '@/shared/live/LiveFigure';
import { lockSentence, shortfallSentence } from '@/shared/utils/resultWords';
import { useFormat, usePlan, useSavedProjection, useToday } from '@/store/selectors';

const LOCKS_PASSED =
  "Locked accounts don't hold you back. You'll have enough outside them until they open.";
const LOCKS_BESIDE_THE_POINT =
  "Locked accounts aren't what holds you back. The total itself is too small to stop on.";
const NO_SHORTFALL = 'Your savings cover every cost on the way.';

// Its month is the widest to write.
const WIDE_DAY = '2000-05-20';

function lockLine(saved, worst, today, format) {
  const most = { date: WIDE_DAY, missing: 2 * highestTarget(saved) + worst };
  return {
    testID: 'lock-line',
    longest: lockSentence({ ...most, monthIndex: saved.today === today ? 1 : 0 }, today, format),
    isInTheWay: ({ enoughMonthIndex, fiMonthIndex }) => enoughMonthIndex !== fiMonthIndex,
    write(projection) {
      const delay = lockDelayOf(projection);
      if (delay) return lockSentence(delay, today, format);
      return projection.fiMonthIndex === null ? LOCKS_BESIDE_THE_POINT : LOCKS_PASSED;
    },
  };
}

function shortfallLine(worst, format) {
  return {
    testID: 'shortfall-line',
    longest: shortfallSentence({ date: WIDE_DAY, deepens: true, missing: worst }, format),
    isInTheWay: ({ shortMonthIndex }) => shortMonthIndex !== null,
    write(projection) {
      const shortfall = shortfallOf(projection);
      return shortfall ? shortfallSentence(shortfall, format) : NO_SHORTFALL;
    },
  };
}

/** The lines that the saved plan has. */
export function useObstacles() {
  const [plan, saved, today, format] = [usePlan(), useSavedProjection(), useToday(), useFormat()];
  return useMemo(() => {
    const worst = plan.events.length > 0 ? worstShortfall(plan) : 0;
    return [
      worst > 0 && shortfallLine(worst, format),
      hasLocks(saved) && lockLine(saved, worst, today, format),
    ].filter(Boolean);
  }, [plan, saved, today, format]);
}

/** Each takes the height of its longest sentence, which is laid out unseen in the widest digit. */
export default function Obstacles({ obstacles }) {
  return obstacles.map(({ testID, longest, isInTheWay, write }) => (
    <View key={testID}>
      <AppText aria-hidden variant="caption" style={styles.unseen}>
        {longest.replace(/\d/g, '4')}
      </AppText>
      <View style={StyleSheet.absoluteFill}>
        <FixedBlock height="100%">
          <LiveFigure
            testID={testID}
            wraps
            variant="caption"
            align="center"
            text={({ projection }) => write(projection)}
            tone={({ projection }) => (isInTheWay(projection) ? 'caution' : 'muted')}
          />
        </FixedBlock>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({ unseen: { opacity: 0, visibility: 'hidden' } });
