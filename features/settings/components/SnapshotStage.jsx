// Draws the snapshot behind the page, shares it, and reports when that is over. Hidden drawer
// screens are detached, so the live Dashboard cannot be captured from here.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SnapshotCard from '@/features/dashboard/outlook/SnapshotCard';
import { useLook } from '@/shared/hooks/useLook';
import { tellProblem } from '@/shared/services/messages';
import { useToday } from '@/store/selectors';
import { shareSnapshot } from '../services/shareSnapshot';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

export default function SnapshotStage({ onDone }) {
  const { colors } = useLook();
  const today = useToday();
  const view = useRef(null);
  const hasStarted = useRef(false);

  async function share() {
    if (hasStarted.current) return;
    hasStarted.current = true;
    try {
      // Layout is reported before the native views are mounted and drawn.
      await nextFrame();
      await nextFrame();
      await shareSnapshot(view.current, `fire-calculator-${today}.png`);
    } catch {
      tellProblem("Couldn't export the snapshot", 'Please try again.');
    }
    onDone();
  }

  return (
    <View aria-hidden style={styles.stage}>
      <View
        testID="snapshot"
        ref={view}
        collapsable={false}
        onLayout={share}
        style={{ backgroundColor: colors.page }}
      >
        <SnapshotCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { position: 'absolute', pointerEvents: 'none' } });
