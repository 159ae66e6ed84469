// A long table of figures, as wide as a card. Columns that do not fit move to a line under each row.
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { useLook } from '../../hooks/useLook';
import { aloud } from '../../utils/numberFormat';
import AppText from '../text/AppText';
import Caption from '../text/Caption';
import Figure, { DIGITS } from '../text/Figure';
import { emsOf } from '../text/textWidth';

export const EMPTY_CELL = '–';
const COLUMN_GAP = 6;

/** The headings come again after this many rows, so that a phone's screen always has a set in view. */
const ROWS_A_SCREEN = 10;

/** As many columns as fit a width, each as wide as its longest cell. */
function columnsOf({ headings, rows, movable }, fontSize, room) {
  let columns = Object.entries(headings).map(([name, heading], at) => {
    const texts = [...rows.map(({ cells }) => cells[name]), ...heading.split(' ')];
    return { name, width: fontSize * Math.max(...texts.map(emsOf)) + (at > 0 ? COLUMN_GAP : 0) };
  });
  for (const moved of movable)
    if (columns.reduce((sum, { width }) => sum + width, 0) > room)
      columns = columns.filter(({ name }) => name !== moved);
  return columns;
}

function Cells({ cells, columns, bold, isHeader }) {
  return (
    <View aria-hidden={isHeader} style={[styles.cells, isHeader && styles.padded]}>
      {columns.map(({ name, width }, at) => (
        <AppText
          key={name}
          variant={isHeader || name === bold ? 'tag' : 'caption'}
          tone={isHeader ? 'muted' : 'text'}
          style={[DIGITS, { width }, at > 0 && styles.amount]}
        >
          {cells[name]}
        </AppText>
      ))}
    </View>
  );
}

function Row({ row: { testID, cells, note, warning, isMarked }, headings, columns, bold }) {
  const { colors } = useLook();
  const labelled = (name) => `${headings[name]} ${cells[name]}`;
  const filled = Object.keys(headings).filter((name) => cells[name] !== EMPTY_CELL);
  const below = filled.filter((name) => !columns.some((column) => column.name === name));
  const look = { borderColor: colors.border, backgroundColor: isMarked ? colors.tint : undefined };
  return (
    <View
      testID={testID}
      role="listitem"
      accessible
      aria-label={aloud([...filled.map(labelled), note, warning].filter(Boolean).join(', '))}
      style={[styles.padded, styles.row, look]}
    >
      <Cells {...{ cells, columns, bold }} />
      {below.length > 0 && (
        <View style={styles.below}>
          {below.map((name) => (
            <Figure key={name} variant="caption" tone="muted">
              {labelled(name)}
            </Figure>
          ))}
        </View>
      )}
      <Caption variant="tag" tone="accent">
        {note}
      </Caption>
      <Caption variant="tag" tone="bad">
        {warning}
      </Caption>
    </View>
  );
}

/**
 * @param {Record<string, string>} props.headings By each column's name, in their order.
 * @param {{ testID: string, cells: Record<string, string>, note?: string, warning?: string, isMarked?: boolean }[]} props.rows
 * @param {string[]} props.movable The columns that may give way, in that order.
 * @param {string} props.bold The column that matters most.
 */
export default function Table({ headings, rows, movable, bold }) {
  const { scaleOf, cardWidth } = useLook();
  const fontSize = TYPE.caption.size * scaleOf('caption');
  const columns = columnsOf({ headings, rows, movable }, fontSize, cardWidth);
  return Array.from({ length: Math.ceil(rows.length / ROWS_A_SCREEN) }, (_, at) => (
    <View key={at} style={styles.screenful}>
      <Cells isHeader cells={headings} columns={columns} />
      <View role="list">
        {rows.slice(at * ROWS_A_SCREEN, (at + 1) * ROWS_A_SCREEN).map((row) => (
          <Row key={row.testID} {...{ row, headings, columns, bold }} />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  // A marked row's tint reaches into the card's padding.
  screenful: { marginHorizontal: -SPACE.sm },
  padded: { padding: SPACE.sm },
  row: { gap: 2, borderTopWidth: 1 },
  cells: { flexDirection: 'row', alignItems: 'flex-end' },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.mid,
  },
});
