// The plans one under another, for text or figures too large to stand side by side.
import { StyleSheet, View } from 'react-native';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { PlanName, PlanUse, PlanValue } from './cells';

export default function PlanCards({ columns, results, differences, notes, actions }) {
  const { colors } = useLook();
  const ruled = [styles.row, { borderColor: colors.border }];
  return (
    <>
      {columns.map((column, at) => (
        <Card key={column.id} gap={0} endsInRow>
          <View style={styles.name}>
            <PlanName column={column} onEdit={actions.onEdit} />
          </View>
          {[...results, ...differences].map((row) => (
            <WrapRow key={row.key} accessible={!row.eventId} style={ruled}>
              <HelpText style={styles.label}>{row.label}</HelpText>
              <PlanValue {...{ column, row }} cell={row.cells[at]} onSwitch={actions.onSwitch} />
            </WrapRow>
          ))}
          <View style={[ruled, styles.use]}>
            <PlanUse column={column} onUse={actions.onUse} />
          </View>
        </Card>
      ))}
      <Card gap={SPACE.sm}>
        {notes.differences}
        {notes.results}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  name: { paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1 },
  label: { maxWidth: '100%' },
  use: { alignItems: 'flex-end' },
});
