// Reads out the year, age, balance, a target that moves, and any events where the chart is touched.
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  ageIn,
  clampTo,
  eventStarts,
  hasMovingTarget,
  shownBalanceAt,
  startsFromEstimates,
  targetAt,
} from '@/engine';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { inSentence } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import { useResting } from '@/shared/live/useLive';
import { stepOf } from '@/shared/utils/dateMeaning';
import { monthAt, shortMonth } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';

const LINGER_MS = 4000;
const HOLD_MS = 200;
const DOT = 10;

function Reading({ frame, x }) {
  const { colors } = useLook();
  const format = useFormat();
  const { plan, projection } = useResting();
  const years = Math.round(
    (((x - frame.left) / (frame.right - frame.left)) * frame.lastMonth) / 12,
  );
  const month = clampTo(years * 12, {
    min: 0,
    max: Math.min(frame.lastMonth, projection.lastMonthIndex),
  });
  const balance = shownBalanceAt(projection, month);
  const age = ageIn(projection, month);
  const estimated = month === 0 && startsFromEstimates(projection) ? ' estimated' : '';
  const left = frame.xOf(month);
  const top = frame.yOf(clampTo(balance, { min: 0, max: frame.top }));
  // The line goes on past the date as if full-time work did, and "Will it last?" has the other story.
  const target =
    hasMovingTarget(projection) &&
    `${format.neededMoney(targetAt(projection, month))} needed to ${stepOf(projection, month).verb}`;
  const note =
    month > (projection.fiMonthIndex ?? Infinity) ? 'if you work on past your date' : target;
  const below = note ? `\n${note}` : '';
  const events = eventStarts(plan.events, projection)
    .filter(({ monthIndex }) => Math.round(monthIndex / 12) === Math.round(month / 12))
    .map(({ event }) => inSentence(event.name));
  const rule = { left, top: frame.ceiling, height: frame.floor - frame.ceiling };
  const underAxis = { top: frame.floor + SPACE.xs + 2 };

  // It is a reading of the resting line, so it hides while the dial is held.
  return (
    <LiveFade opacity={(_, isHeld) => (isHeld ? 0 : 1)} style={StyleSheet.absoluteFill}>
      <View style={[styles.rule, rule, { backgroundColor: colors.outline }]} />
      <View style={[styles.dot, { left, top, backgroundColor: colors.accent }]} />
      <View style={[styles.cover, underAxis, { backgroundColor: colors.card }]} />
      {events.length > 0 && (
        <AppText
          testID="chart-events"
          variant="tab"
          numberOfLines={1}
          style={[styles.events, { backgroundColor: colors.card }]}
        >
          {events.join(', ')}
        </AppText>
      )}
      <View style={[styles.bubble, underAxis, { backgroundColor: colors.text }]}>
        <Figure
          testID="chart-reading"
          variant={below ? 'tab' : 'tag'}
          tone="card"
          center
          width={frame.width - 2 * SPACE.lg}
        >
          {`${monthAt(projection, month, shortMonth)} · age ${age} · ${format.wholeMoney(balance)}${estimated}${below}`}
        </Figure>
      </View>
    </LiveFade>
  );
}

export default function ChartProbe({ frame }) {
  const [touch, setTouch] = useState(null);

  useEffect(() => {
    if (!touch?.isLifted) return undefined;
    const timer = setTimeout(() => setTouch(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  // Only a tap, a hold or a sideways drag reads the chart, so that the page still scrolls from it.
  const gesture = useMemo(() => {
    const follow = ({ x }) => setTouch({ x });
    const lift = ({ x }) => setTouch({ x, isLifted: true });
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-10, 10])
        .onUpdate(follow)
        .onEnd(lift),
      Gesture.Pan()
        .withTestId('chart-hold')
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart(follow)
        .onUpdate(follow)
        .onEnd(lift),
      Gesture.Tap().withTestId('chart-tap').runOnJS(true).maxDistance(10).onStart(lift),
    );
  }, []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touch && <Reading frame={frame} x={touch.x} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', width: 1 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: RADIUS.round,
  },
  cover: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  events: { position: 'absolute', top: 1, alignSelf: 'center', maxWidth: '90%' },
  bubble: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACE.mid,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
