// One choice out of a few: chips in `columns`, or with `segmented`, one joined control.
import { StyleSheet, View } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import { RADIUS, SHADOW, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { aloud } from '@/shared/utils/numberFormat';

/** @param {{ value: string, label: string, text?: string }[]} props.options `text` is a label as it is laid out. */
export default function Choices({ label, options, value, onChange, segmented, columns }) {
  const { colors, textScale } = useLook();
  // Larger text gets fewer columns.
  const flexBasis = `${Math.min(100, (76 * textScale) / columns)}%`;

  function styleOf(isChosen) {
    if (segmented) {
      const raised = { backgroundColor: colors.raised, borderColor: colors.tintBorder };
      return [styles.segment, isChosen && [SHADOW.card, raised]];
    }
    const chosen = { borderColor: colors.violet, backgroundColor: colors.tint };
    const plain = { borderColor: colors.border, backgroundColor: colors.card };
    return [styles.chip, { flexBasis }, isChosen ? chosen : plain];
  }

  return (
    <View
      role="radiogroup"
      aria-label={aloud(label)}
      style={[
        styles.group,
        segmented ? [styles.joined, { backgroundColor: colors.inset }] : styles.apart,
      ]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            repeats
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styleOf(isChosen)}
          >
            <AppText
              variant={isChosen ? 'label' : 'small'}
              tone={isChosen ? 'accent' : 'muted'}
              center
            >
              {option.text ?? option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  apart: { gap: SPACE.sm },
  joined: { borderRadius: RADIUS.control },
  segment: {
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chip: {
    flexGrow: 1,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
