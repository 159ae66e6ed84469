// Each year's spending, income, tax, withdrawal and growth, and what is left.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { DIGITS } from '@/shared/components/text/Figure';
import { emsOf } from '@/shared/components/text/textWidth';
import Why from '@/shared/components/text/Why';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { agesNote } from '@/shared/utils/endWords';
import { aloud } from '@/shared/utils/numberFormat';
import { inScreenfuls } from '@/shared/utils/screenfuls';
import { unbroken } from '@/shared/utils/timeFormat';
import { useFormat } from '@/store/selectors';
import { yearRows } from '../services/years';

const HEADINGS = {
  age: 'Age',
  spending: 'You spend',
  tax: 'Tax',
  income: 'Income',
  withdrawal: 'From savings',
  growth: 'Growth',
  left: 'Left',
};
/** These are left out where they are 0 in every year. */
const OPTIONAL = ['tax', 'income', 'growth'];
/** Where the columns do not fit, these move to a line under each row, in this order. */
const MOVABLE = ['growth', 'tax', 'income', 'spending', 'withdrawal'];
const COLUMN_GAP = 6;

function cellOf(row, name, { roughMoney }) {
  if (name === 'age') return `${row.age}`;
  return row[name] === 0 && name !== 'left' ? '–' : roughMoney(row[name]);
}

/** As many of the named columns as fit a width, each as wide as its longest cell. */
function columnsOf(names, rows, format, fontSize, width) {
  let columns = names.map((name) => {
    const texts = rows.map((row) => cellOf(row, name, format));
    const ems = Math.max(...[...texts, ...HEADINGS[name].split(' ')].map(emsOf));
    return { name, width: fontSize * ems + (name === 'age' ? 0 : COLUMN_GAP) };
  });
  for (const moved of MOVABLE)
    if (columns.reduce((sum, column) => sum + column.width, 0) > width)
      columns = columns.filter(({ name }) => name !== moved);
  return columns;
}

function Cells({ columns, textOf, isHeader }) {
  return (
    <View aria-hidden={isHeader} style={styles.cells}>
      {columns.map(({ name, width }) => (
        <AppText
          key={name}
          variant={isHeader || name === 'left' ? 'tag' : 'caption'}
          tone={isHeader ? 'muted' : 'text'}
          style={[DIGITS, { width }, name !== 'age' && styles.amount]}
        >
          {textOf(name)}
        </AppText>
      ))}
    </View>
  );
}

function Year({ row, names, columns }) {
  const { colors } = useLook();
  const format = useFormat();
  const textOf = (name) => cellOf(row, name, format);
  const labelled = (name) => `${HEADINGS[name]} ${textOf(name)}`;
  const filled = names.filter((name) => row[name] !== 0 || name === 'left');
  const below = filled.filter((name) => !columns.some((column) => column.name === name));
  const { note, warning } = row;

  return (
    <View
      testID={`age-${row.age}`}
      role="listitem"
      accessible
      aria-label={aloud([...filled.map(labelled), note, warning].filter(Boolean).join(', '))}
      style={[styles.year, { borderColor: colors.border }]}
    >
      <Caption variant="tag" tone="accent">
        {note}
      </Caption>
      <Cells {...{ columns, textOf }} />
      <Caption style={styles.below}>
        {below.map((name) => `${HEADINGS[name]}${unbroken(` ${textOf(name)}`)}`).join(' · ')}
      </Caption>
      <Caption variant="tag" tone="bad">
        {warning}
      </Caption>
    </View>
  );
}

function noteOf(names, rows) {
  const tax = names.includes('tax') ? ' and tax' : '';
  const income = names.includes('income') ? ', less your income' : '';
  const saves = rows.some(({ withdrawal }) => withdrawal < 0)
    ? ' A minus under “From savings” is money that you put back.'
    : '';
  return `Savings pay for what you spend${tax}${income}. Each row ends on your next birthday, and growth is after inflation.${saves}`;
}

function YearsCard({ years }) {
  const { textScale, cardWidth } = useLook();
  const format = useFormat();
  const rows = yearRows(years, format);
  if (rows.length === 0) return null;

  const saysNothing = (name, row) =>
    name === 'withdrawal'
      ? row.withdrawal + row.unpaid === row.spending
      : OPTIONAL.includes(name) && row[name] === 0;
  const names = Object.keys(HEADINGS).filter(
    (name) => !rows.every((row) => saysNothing(name, row)),
  );
  const columns = columnsOf(names, rows, format, TYPE.caption.size * textScale, cardWidth);
  return (
    <Card gap={SPACE.sm}>
      {inScreenfuls(rows).map((some, at) => (
        <View key={at} style={styles.screenful}>
          <Cells isHeader columns={columns} textOf={(name) => HEADINGS[name]} />
          <View role="list">
            {some.map((row) => (
              <Year key={row.age} {...{ row, names, columns }} />
            ))}
          </View>
        </View>
      ))}
      <Why about="How the table adds up">{noteOf(names, rows) + agesNote(years.projection)}</Why>
    </Card>
  );
}

export default memo(YearsCard);

const styles = StyleSheet.create({
  screenful: { gap: SPACE.sm },
  cells: { flexDirection: 'row', alignItems: 'flex-end' },
  amount: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  year: { gap: 2, paddingVertical: SPACE.sm, borderTopWidth: 1 },
  below: { textAlign: 'right' },
});
