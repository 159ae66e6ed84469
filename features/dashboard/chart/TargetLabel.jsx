// The name of the target line, placed clear of both lines.
import { StyleSheet } from 'react-native';
import { balanceAt, hasMovingTarget, targetAt } from '@/engine';
import AppText from '@/shared/components/text/AppText';
import { emsOf } from '@/shared/components/text/textWidth';
import { TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import { useResting } from '@/shared/live/useLive';
import { stepOf } from '@/shared/utils/dateMeaning';

const INSET = 12;
const GAP = 3;
const SAMPLES = 12;

const firstTarget = ({ projection }) => targetAt(projection, 0);

/** The month at which the label ends. */
function reachOf(frame, { lastMonthIndex }, text) {
  const share = (INSET + emsOf(text) * TYPE.tab.size) / (frame.right - frame.left);
  return Math.min(lastMonthIndex, Math.round(frame.lastMonth * share));
}

/** Just above the target line; or below it, or above both, where the balance is in the way. */
function topOf(frame, projection, reach) {
  const { line } = TYPE.tab;
  const months = Array.from({ length: SAMPLES + 1 }, (_, at) => Math.round((reach * at) / SAMPLES));
  const [target, balance] = [targetAt, balanceAt].map((amountAt) => {
    const ys = months.map((month) => frame.yOf(amountAt(projection, month)));
    return { top: Math.min(...ys), bottom: Math.max(...ys) };
  });
  const isClear = (top) =>
    top + line < frame.floor && (balance.bottom < top - GAP || balance.top > top + line + GAP);
  const above = (y) => Math.max(0, y - GAP - line);
  return (
    [above(target.top), target.bottom + GAP].find(isClear) ??
    above(Math.min(target.top, balance.top))
  );
}

export default function TargetLabel({ frame }) {
  const { colors } = useLook();
  const resting = useResting();
  const text = hasMovingTarget(resting.projection)
    ? `Needed to ${stepOf(resting.projection).verb}`
    : 'Target';
  const reach = reachOf(frame, resting.projection, text);
  const top = topOf(frame, resting.projection, reach);

  // It steps aside while a drag moves the target or brings the balance across it, and returns on release.
  function sideOf({ projection }) {
    const y = frame.yOf(balanceAt(projection, reach));
    if (y < top) return 'above';
    return y > top + TYPE.tab.line ? 'below' : 'across';
  }
  const [restingTarget, restingSide] = [firstTarget(resting), sideOf(resting)];
  const stays = (preview) =>
    firstTarget(preview) === restingTarget && sideOf(preview) === restingSide;

  return (
    <LiveFade
      testID="target-label"
      opacity={(preview) => (stays(preview) ? 1 : 0)}
      style={[styles.label, { top, left: frame.left + INSET }]}
    >
      <AppText variant="tab" tone="good" style={{ backgroundColor: colors.card }}>
        {text}
      </AppText>
    </LiveFade>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
