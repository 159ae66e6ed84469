// A ruled line of a card: words on the left, a figure on the right. With `onPress` or `to` it is a button.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

const CHEVRON = 16;

/**
 * `label` is the button's name for screen readers, where its words abbreviate a span of time. `was` is a
 * figure that `value` replaces.
 */
export default function ValueRow({ text, value, was, tone, label, hint, to, onPress }) {
  const { colors, cardWidth } = useLook();
  const width = cardWidth - CHEVRON - SPACE.xs;
  const figure = (
    <Figure variant="label" tone={tone} width={width}>
      {value}
    </Figure>
  );
  const name = label ?? `${text}: ${value}`;
  const button = (to || onPress) && { label: name, accessibilityHint: hint, to, onPress };
  const Row = button ? Touchable : View;
  return (
    <Row accessible style={[styles.row, { borderColor: colors.border }]} {...button}>
      <WrapRow style={styles.line}>
        <AppText variant="small" style={[styles.text, was && styles.besideChange]}>
          {text}
        </AppText>
        {was ? (
          <View style={styles.change}>
            <Figure variant="small" tone="muted" width={width}>{`${was} → `}</Figure>
            {figure}
          </View>
        ) : (
          figure
        )}
      </WrapRow>
      {button && <ChevronRight size={CHEVRON} color={colors.outline} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_SIZE,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  line: { flex: 1 },
  besideChange: { flexBasis: '25%' },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 0 },
});
