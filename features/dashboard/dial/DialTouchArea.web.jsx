// A browser decides whether a touch scrolls before any script runs, so here the area that takes the
// dial's touch is clipped to the ring. It reads the pointer itself, which costs a step less than a gesture.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { listenToMoves } from '@/shared/live/listenToMoves';
import { ARC, arcTo, pathPoint } from './arc';

const [OUTER, INNER] = [ARC.radius + ARC.reach, ARC.radius - ARC.reach];
const RING = `M${pathPoint(0, OUTER)}${arcTo(1, OUTER, 1)}V${ARC.height}h${INNER - OUTER}V${ARC.centre}${arcTo(0, INNER, 0)}V${ARC.height}H0z`;

export default function DialTouchArea({ touch: { isEnabled, begin, move, end } }) {
  const ref = useRef(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const area = ref.current;
    const listening = new AbortController();
    const on = (name, handle) =>
      area.addEventListener(name, (event) => event.isPrimary && handle(event), {
        signal: listening.signal,
      });
    // Measured once for each touch, since an event's own `offsetX` has the page's layout checked.
    let corner = { x: 0, y: 0 };
    const pointOf = ({ clientX, clientY }) => ({ x: clientX - corner.x, y: clientY - corner.y });

    on('pointerdown', (event) => {
      if (event.button !== 0) return;
      area.setPointerCapture(event.pointerId);
      corner = area.getBoundingClientRect();
      begin(pointOf(event));
    });
    listenToMoves(area, (event) => move(pointOf(event)), listening.signal);
    on('pointerup', end);
    on('pointercancel', end);
    return () => listening.abort();
  }, [begin, end, isEnabled, move]);

  return <View ref={ref} testID="dial-arc" style={[StyleSheet.absoluteFill, styles.ring]} />;
}

const styles = StyleSheet.create({
  ring: { clipPath: `path("${RING}")`, cursor: 'grab', touchAction: 'none', userSelect: 'none' },
});
