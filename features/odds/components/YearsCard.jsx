// Each year's spending, income, tax, withdrawal and growth, and what is left.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/shared/components/cards/Card';
import Table, { EMPTY_CELL } from '@/shared/components/cards/Table';
import Why from '@/shared/components/text/Why';
import { SPACE } from '@/shared/constants/theme';
import { agesNote } from '@/shared/utils/endWords';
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
const MOVABLE = ['growth', 'tax', 'income', 'spending', 'withdrawal'];
function cellOf(row, name, { roughMoney }) {
  if (name === 'age') return `${row.age}`;
  return row[name] === 0 && name !== 'left' ? EMPTY_CELL : roughMoney(row[name]);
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
  const byName = (textOf) => Object.fromEntries(names.map((name) => [name, textOf(name)]));
  return (
    <Card style={styles.card}>
      <Table
        headings={byName((name) => HEADINGS[name])}
        rows={rows.map((row) => ({
          ...row,
          testID: `age-${row.age}`,
          cells: byName((name) => cellOf(row, name, format)),
        }))}
        movable={MOVABLE}
        bold="left"
      />
      <Why about="How the table adds up">{noteOf(names, rows) + agesNote(years.projection)}</Why>
    </Card>
  );
}

export default memo(YearsCard);

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.sm } });
