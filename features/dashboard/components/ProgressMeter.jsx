// The total against the target, in figures and as a bar.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { shownProgress } from '../../../engine/projection';
import AppText from '../../../shared/components/AppText';
import Figure from '../../../shared/components/Figure';
import { RADIUS, SPACE, SPRING, TYPE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { emsOf } from '../../../shared/utils/textWidth';
import { usePlanStore } from '../../../store/planStore';
import { useFormat, useSavedProjection } from '../../../store/selectors';

function Bar({ percent }) {
  const { colors } = useLook();
  const filled = useSharedValue(percent);
  useEffect(() => {
    filled.set(withSpring(percent, { ...SPRING, overshootClamping: true }));
  }, [filled, percent]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: `${filled.get() - 100}%` }] }));

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.progress }, slide]} />
    </View>
  );
}

export default function ProgressMeter({ select }) {
  const format = useFormat();
  const { cardWidth, textScale } = useLook();
  const saved = useSavedProjection();
  const [fiNumber, percent] = usePlanStore(
    useShallow((state) => [select(state).fiNumber, shownProgress(select(state))]),
  );
  const total = format.money(saved.total);

  // Decided by the saved plan, so that the card keeps its height while the dial moves the target.
  const longest = `${total} of ${format.wholeMoney(saved.fiNumber * 1.5)} target 100%`;
  const isStacked = emsOf(longest) * TYPE.label.size * textScale > cardWidth * 1.08;
  const width = cardWidth * (isStacked ? 0.62 : 1);
  const target = (
    <View style={styles.words}>
      <Figure variant="small" tone="muted" width={cardWidth * 0.08}>
        of
      </Figure>
      <Figure testID="target" variant="label" width={width}>
        {format.wholeMoney(fiNumber)}
      </Figure>
      <Figure variant="small" tone="muted" width={cardWidth * 0.24}>
        target
      </Figure>
    </View>
  );

  return (
    <View accessible>
      <View style={styles.words}>
        <Figure testID="total" variant="label" width={width}>
          {total}
        </Figure>
        {!isStacked && target}
        <AppText testID="progress" variant="label" tone="good" style={styles.percent}>
          {format.percent(percent)}
        </AppText>
      </View>
      {isStacked && target}
      <Bar percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  percent: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  track: { height: 8, marginTop: SPACE.sm - 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.round },
});
