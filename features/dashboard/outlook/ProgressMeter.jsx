// The total against the target, in figures and as a bar.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import {
  highestTarget,
  holdBackOf,
  isHeldBack,
  isOvertaken,
  meterTarget,
  shownProgress,
  shownTotal,
} from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { emsOf } from '@/shared/components/text/textWidth';
import { RADIUS, SPACE, FIRM_SPRING, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { holdBackSentence } from '@/shared/utils/resultWords';
import { useSavedPlan } from '@/store/selectors';

const BAR_HEIGHT = 8;
const BAR_GAP = 6;

// It springs to a preview on release: animating through a drag would cost the drag its frames.
function Bar() {
  const percent = shownProgress(useResting().projection);
  const { colors } = useLook();
  const filled = useSharedValue(percent);
  useEffect(() => {
    filled.set(withSpring(percent, FIRM_SPRING));
  }, [filled, percent]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: `${filled.get() - 100}%` }] }));

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.progress }, slide]} />
    </View>
  );
}

// Finding the event is too slow for a step of the dial, so this too follows on release.
function Cause() {
  const { cardWidth } = useLook();
  const holdBack = holdBackOf(useResting().projection);
  return (
    <Figure testID="held-back" variant="caption" tone="muted" width={cardWidth}>
      {holdBack ? holdBackSentence(holdBack) : ' '}
    </Figure>
  );
}

const targetName = (projection) => (isHeldBack(projection) ? 'needed now' : 'target');

export function useMeterLayout() {
  const { projection: saved, format } = useSavedPlan();
  const { cardWidth, textScale, lineOf } = useLook();
  const total = (isOvertaken(saved) ? 'about ' : '') + format.wholeMoney(shownTotal(saved));
  const hasCause = isHeldBack(saved);

  // Decided by the saved plan, so that the card keeps its height while the dial moves the target.
  const longest = `${total} of ${format.wholeMoney(highestTarget(saved) * 1.5)} ${targetName(saved)} 100%`;
  const isStacked = emsOf(longest) * TYPE.label.size * textScale > cardWidth * 1.08;
  const words = lineOf('label') * (isStacked ? 2 : 1) + (hasCause ? lineOf('caption') : 0);
  return { total, isStacked, hasCause, height: words + BAR_GAP + BAR_HEIGHT };
}

export default function ProgressMeter() {
  const { format } = useSavedPlan();
  const { cardWidth } = useLook();
  const { total, isStacked, hasCause, height } = useMeterLayout();
  const width = cardWidth * (isStacked ? 0.62 : 1);
  const target = (
    <View style={styles.words}>
      <Figure variant="small" tone="muted" width={cardWidth * 0.08}>
        of
      </Figure>
      <LiveFigure
        testID="target"
        variant="label"
        width={width}
        pushes
        text={({ projection }) => format.neededMoney(meterTarget(projection))}
      />
      <LiveFigure
        variant="small"
        tone="muted"
        width={cardWidth * 0.3}
        text={({ projection }) => targetName(projection)}
      />
    </View>
  );

  return (
    <FixedBlock accessible height={height}>
      <View style={styles.words}>
        <Figure testID="total" variant="label" width={width}>
          {total}
        </Figure>
        {!isStacked && target}
        <LiveFigure
          testID="progress"
          variant="label"
          tone="good"
          align="right"
          text={({ projection }) => `${shownProgress(projection)}%`}
          style={styles.percent}
        />
      </View>
      {isStacked && target}
      {hasCause && <Cause />}
      <Bar />
    </FixedBlock>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  percent: { marginLeft: 'auto' },
  track: { height: BAR_HEIGHT, marginTop: BAR_GAP, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.round },
});
