// The dial with its modes, step buttons, Reset and Apply.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import StepButton from '@/shared/components/buttons/StepButton';
import Card from '@/shared/components/cards/Card';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import Choices from '@/shared/forms/fields/Choices';
import { useLook } from '@/shared/hooks/useLook';
import { resetDial, setDialMode, usePlanStore } from '@/store/planStore';
import { selectDialModes, selectDialScale } from '@/store/selectors';
import { ARC } from './arc';
import Dial from './Dial';
import { applyPreview, stepDial, valueAfter } from './dialMoves';
import DialNote from './DialNote';
import { MODE_WORDS } from './dialWords';

function DialStep({ step, ...props }) {
  const isAtEnd = usePlanStore((state) => valueAfter(state, step) === null);
  return <StepButton step={step} disabled={isAtEnd} onPress={() => stepDial(step)} {...props} />;
}

function Decision() {
  const disabled = usePlanStore((state) => state.dial === null);
  return (
    <ButtonPair
      first={{ label: 'Reset', disabled, onPress: resetDial }}
      second={{ label: 'Apply', disabled, onPress: applyPreview }}
    />
  );
}

function DialCard() {
  const modes = usePlanStore(selectDialModes);
  const mode = usePlanStore((state) => selectDialScale(state).mode);
  // On a narrow phone the step buttons move up into the corners that the arc leaves free.
  const hasRoom = useLook().cardWidth >= ARC.width + TOUCH_SIZE + SPACE.lg;
  const top = hasRoom ? TOUCH_SIZE : SPACE.xs;

  return (
    <Card style={styles.card}>
      <Choices
        segmented
        label="What the dial changes"
        options={modes.map((value) => ({ value, label: MODE_WORDS[value].label }))}
        value={mode}
        onChange={setDialMode}
      />
      <View style={!hasRoom && styles.lowered}>
        <Dial />
        <DialStep label="Step down" step={-1} style={[styles.down, { top }]} />
        <DialStep label="Step up" step={1} style={[styles.up, { top }]} />
      </View>
      <Decision />
      <DialNote mode={mode} />
    </Card>
  );
}

export default memo(DialCard);

const styles = StyleSheet.create({
  card: { padding: SPACE.mid, paddingBottom: SPACE.xs },
  lowered: { paddingTop: SPACE.sm },
  down: { position: 'absolute', left: 0 },
  up: { position: 'absolute', right: 0 },
});
