// A browser decides whether a touch scrolls before any script runs, so here the area that takes the
// dial's gesture is clipped to the ring.
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStopMoveEvents } from '@/shared/hooks/useStopMoveEvents';
import { ARC, arcTo, pathPoint } from './arc';

const [OUTER, INNER] = [ARC.radius + ARC.reach, ARC.radius - ARC.reach];
const RING = `M${pathPoint(0, OUTER)}${arcTo(1, OUTER, 1)}V${ARC.height}h${INNER - OUTER}V${ARC.centre}${arcTo(0, INNER, 0)}V${ARC.height}H0z`;

export default function DialTouchArea({ gesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={useStopMoveEvents()}
        testID="dial-arc"
        style={[StyleSheet.absoluteFill, styles.ring]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ring: { clipPath: `path("${RING}")`, cursor: 'grab' } });
