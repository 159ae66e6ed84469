// What stands in a plan's column, whether the plans are side by side or one under another.
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Toggle from '@/shared/components/buttons/Toggle';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import { DIGITS } from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

/** A kept plan's name is the way to rename or delete it. `isNarrow` puts the pencil above the name. */
export function PlanName({ column: { id, name, stroke }, isNarrow, maxSize, onEdit }) {
  const { colors } = useLook();
  const text = (
    <AppText
      variant={isNarrow ? 'label' : 'heading'}
      tone={stroke.tone}
      maxSize={maxSize}
      numberOfLines={isNarrow ? 3 : undefined}
      style={isNarrow ? styles.narrowText : styles.wideText}
    >
      {name}
    </AppText>
  );
  if (id === null) return text;
  return (
    <Touchable
      label={`Rename or delete ${name}`}
      onPress={() => onEdit(id)}
      style={isNarrow ? styles.narrowName : styles.wideName}
    >
      {text}
      <Pencil size={isNarrow ? 12 : 18} color={colors.muted} style={styles.pencil} />
    </Touchable>
  );
}

export function PlanValue({ column, row, cell, maxSize, onSwitch }) {
  if (row.eventId)
    return (
      <Toggle
        label={`Count ${row.label} in ${column.name}`}
        isOn={cell.isOn}
        onChange={(isOn) => onSwitch(column, row.eventId, isOn)}
      />
    );
  return (
    <AppText
      testID={row.testID}
      variant={cell.isBold ? 'label' : 'small'}
      tone={cell.tone}
      maxSize={maxSize}
      style={[DIGITS, styles.narrowText, styles.atEnd]}
    >
      {cell.text}
    </AppText>
  );
}

export function PlanUse({ column, onUse }) {
  return column.isPresent ? (
    <AppText variant="small" tone="muted">
      In use
    </AppText>
  ) : (
    <LinkButton
      title="Use"
      label={`Use ${column.name}`}
      onPress={() => onUse(column)}
      style={styles.use}
    />
  );
}

const styles = StyleSheet.create({
  narrowName: {
    alignSelf: 'stretch',
    flexDirection: 'column-reverse',
    justifyContent: 'flex-start',
    alignItems: 'flex-end',
  },
  narrowText: { maxWidth: '100%', textAlign: 'right' },
  wideName: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  wideText: { flexShrink: 1, minWidth: 0 },
  pencil: { flexShrink: 0 },
  atEnd: { marginLeft: 'auto' },
  use: { alignItems: 'flex-end' },
});
