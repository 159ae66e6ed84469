// A notice in a few words, over what a tap on it does. Several share a row when the screen is short.
import { StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { RADIUS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';

// Text is fitted as if it were bold digits. Small letters are narrower, so this allows them more room.
const SLACK = 1.1;

/**
 * @param {string} props.label The notice in full, for screen readers.
 * @param {(preview: object) => { text: string, isWarning: boolean }} props.read
 */
export default function NoticeTile({ testID, label, read, action, width, ...button }) {
  const { colors, lineOf } = useLook();
  const backgroundColor = read(useResting()).isWarning ? colors.cautionTint : colors.inset;
  return (
    <Touchable
      label={`${label} ${action}`}
      {...button}
      style={[styles.tile, { width, backgroundColor }]}
    >
      <FixedBlock height={lineOf('caption')}>
        <LiveFigure
          testID={testID}
          variant="caption"
          align="center"
          width={width * SLACK}
          text={(preview) => read(preview).text}
          tone={(preview) => (read(preview).isWarning ? 'caution' : 'muted')}
        />
      </FixedBlock>
      <Figure variant="tag" tone="accent" width={width} center>
        {action}
      </Figure>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.control } });
