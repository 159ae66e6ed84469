// What a finger does to the dial. The thumb moves on the UI thread, and JavaScript hears only of a new stop.
import { useEffect, useMemo } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { positionOf } from '@/engine';
import { FIRM_SPRING } from '@/shared/constants/theme';
import { useDrag } from '@/shared/live/useLive';
import { usePlanStore } from '@/store/planStore';
import { selectDialScale, selectDialValue } from '@/store/selectors';
import { ARC, fractionAt, isOnArc, pointAt, turnTo, withinArc } from './arc';
import { arcMoves } from './dialMoves';

function selectRestingFraction(state) {
  const scale = selectDialScale(state);
  if (scale.lastStop === 0) return 0.5;
  return withinArc(positionOf(scale, selectDialValue(state)) / scale.lastStop);
}

function springToRest(fraction) {
  fraction.set(withSpring(selectRestingFraction(usePlanStore.getState()), FIRM_SPRING));
}

export function useDialDrag() {
  const lastStop = usePlanStore((state) => selectDialScale(state).lastStop);
  const fraction = useSharedValue(selectRestingFraction(usePlanStore.getState()));
  /** `{ turn, offset, stop }` while a finger holds the arc. */
  const hold = useSharedValue(null);

  const drag = useDrag();
  const moves = useMemo(() => arcMoves(drag), [drag]);
  useEffect(() => moves.watchStore(), [moves]);

  const resting = usePlanStore(selectRestingFraction);
  useEffect(() => springToRest(fraction), [fraction, resting]);

  const touch = useMemo(() => {
    const { grab, moveTo } = moves;
    function release() {
      moves.release();
      springToRest(fraction);
    }

    function follow({ turn, offset, stop }) {
      'worklet';
      const next = withinArc(turn + offset);
      const nextStop = Math.round(next * lastStop);
      fraction.set(next);
      hold.set({ turn, offset, stop: nextStop });
      if (nextStop !== stop) scheduleOnRN(moveTo, nextStop);
    }

    function begin({ x, y }) {
      'worklet';
      if (!isOnArc(x, y)) return;
      scheduleOnRN(grab);
      const turn = fractionAt(x, y);
      const thumb = pointAt(fraction.get(), ARC.radius);
      // A thumb that is picked up off centre does not jump. Elsewhere, it comes to the finger.
      const isOnThumb = Math.hypot(x - thumb.x, y - thumb.y) <= ARC.reach;
      follow(
        isOnThumb
          ? { turn, offset: fraction.get() - turn, stop: Math.round(fraction.get() * lastStop) }
          : { turn, offset: 0, stop: null },
      );
    }

    function move({ x, y }) {
      'worklet';
      const held = hold.get();
      if (held) follow({ ...held, turn: turnTo(held.turn, x, y) });
    }

    function end() {
      'worklet';
      if (!hold.get()) return;
      hold.set(null);
      scheduleOnRN(release);
    }

    return { isEnabled: lastStop > 0, begin, move, end };
  }, [fraction, hold, lastStop, moves]);

  return { touch, fraction };
}
