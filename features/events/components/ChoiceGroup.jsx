// Some of the choices that an event can start from, as the rows of one card.
import { StyleSheet, View } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import Card from '@/shared/components/cards/Card';
import IconDisc from '@/shared/components/cards/IconDisc';
import TitledText from '@/shared/components/text/TitledText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function ChoiceGroup({ title, choices, onChoose }) {
  const { colors, isCramped } = useLook();
  return (
    <Card title={title} endsInRow>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          label={`${choice.label}. ${choice.examples}`}
          onPress={() => onChoose(choice)}
          style={[styles.row, { borderColor: colors.border }]}
        >
          {!isCramped && <IconDisc icon={choice.icon} size={36} />}
          <View style={styles.words}>
            <TitledText title={choice.label} text={choice.examples} variant="caption" />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.mid,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
