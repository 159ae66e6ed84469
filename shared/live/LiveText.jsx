// How a phone draws a LiveFigure: real text, with a cover for the steps of a drag.
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { DIGITS } from '@/shared/components/text/Figure';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Covered from './Covered';

// The cover is clear and takes no touch, so it can be taller than any text that it will hold.
const COVER_LINES = 8;

// An input that sizes itself can be cut short on iOS, so the cover's width is always set.
const PLACES = {
  left: (width) => ({ left: 0, width }),
  center: (width) => ({ left: '50%', marginLeft: -width / 2, width }),
  right: (width) => ({ right: 0, width }),
};

export default function LiveText({ leaf, variant, align, room, wraps, role, testID, style }) {
  const lineHeight = useLook().lineOf(variant);
  const { text, color, fontSize } = leaf.resting;
  const shape = [!wraps && DIGITS, { textAlign: align }];
  const place = wraps ? styles.across : PLACES[align](room + SPACE.md);

  return (
    <Covered
      leaf={leaf}
      testID={testID}
      style={[{ minHeight: lineHeight }, style]}
      lineHeight={lineHeight}
      place={[place, { top: 0, height: COVER_LINES * lineHeight }]}
      // On iOS, only a multiline input sets its lines as a Text does.
      multiline
      coverStyle={[styles.cover, shape, { fontFamily: TYPE[variant].font, lineHeight }]}
    >
      <AppText variant={variant} role={role} maxSize={fontSize} style={[shape, { color }]}>
        {text}
      </AppText>
    </Covered>
  );
}

const styles = StyleSheet.create({
  across: { left: 0, right: 0 },
  cover: { flex: 1, padding: 0, paddingTop: 0, textAlignVertical: 'top' },
});
