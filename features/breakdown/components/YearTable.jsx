// What is put in, what it earns and the balance, a year at a time.
import { StyleSheet, View } from 'react-native';
import { yearByYear } from '@/engine/ledger';
import { isDue } from '@/engine/projection';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import { emsOf } from '@/shared/components/text/textWidth';
import { RADIUS, SPACE, TYPE } from '@/shared/constants/theme';
import { MILESTONE_NAMES } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { longMonth, shortMonth } from '@/shared/utils/timeFormat';
import { useFormat, useSavedProjection, useToday } from '@/store/selectors';

const HEADINGS = ['Up to', 'Age', 'Put in', 'Growth', 'Balance'];
const NONE = '–';

function markOf({ kind, monthIndex, date }, projection, today) {
  const due = isDue(projection, monthIndex, today) ? 'due ' : '';
  return `${MILESTONE_NAMES[kind]}: ${monthIndex === 0 ? 'reached' : due + longMonth(date)}`;
}

function rowOf(row, projection, today, format) {
  const { monthIndex, date, age, putIn, growth, balance, milestones } = row;
  const flows = [putIn, growth].map((amount) =>
    monthIndex === 0 ? NONE : format.wholeMoney(amount),
  );
  return {
    cells: [
      date === today ? 'Today' : shortMonth(date),
      `${age}`,
      ...flows,
      format.wholeMoney(balance),
    ],
    marks: milestones.map((milestone) => markOf(milestone, projection, today)).join(' · '),
  };
}

function Columns({ cells, widths, isHeader }) {
  return (
    <View aria-hidden={isHeader} style={[styles.columns, isHeader && styles.year]}>
      {cells.map((cell, column) => (
        <Figure
          key={HEADINGS[column]}
          variant={isHeader || column === cells.length - 1 ? 'tag' : 'caption'}
          tone={isHeader ? 'muted' : 'text'}
          style={{ flexGrow: 1, width: widths[column], textAlign: column === 0 ? 'left' : 'right' }}
        >
          {cell}
        </Figure>
      ))}
    </View>
  );
}

function Stacked({ cells: [date, age, putIn, growth, balance] }) {
  return (
    <>
      <WrapRow>
        <AppText variant="label">{`${date} · age ${age}`}</AppText>
        <Figure variant="label">{balance}</Figure>
      </WrapRow>
      {putIn !== NONE && (
        <WrapRow>
          <Figure variant="caption" tone="muted">{`Put in ${putIn}`}</Figure>
          <Figure variant="caption" tone="muted">{`Growth ${growth}`}</Figure>
        </WrapRow>
      )}
    </>
  );
}

export default function YearTable() {
  const { colors, textScale, cardWidth } = useLook();
  const format = useFormat();
  const projection = useSavedProjection();
  const today = useToday();
  const rows = yearByYear(projection).map((row) => rowOf(row, projection, today, format));

  // Each column fits its longest cell. Where five do not fit side by side, each year is stacked.
  const widths = HEADINGS.map(
    (heading, column) =>
      TYPE.caption.size *
        textScale *
        Math.max(emsOf(heading), ...rows.map(({ cells }) => emsOf(cells[column]))) +
      2,
  );
  const fits = widths.reduce((sum, width) => sum + width) <= cardWidth;

  return (
    <Card style={styles.card}>
      {fits && <Columns isHeader cells={HEADINGS} widths={widths} />}
      <View role="list">
        {rows.map(({ cells, marks }) => (
          <View
            key={cells[0]}
            testID={`year-${cells[0]}`}
            role="listitem"
            accessible
            aria-label={[
              ...HEADINGS.map((heading, column) => `${heading} ${cells[column]}`),
              marks,
            ].join(', ')}
            style={[styles.year, marks !== '' && { backgroundColor: colors.tint }]}
          >
            {fits ? <Columns cells={cells} widths={widths} /> : <Stacked cells={cells} />}
            {marks !== '' && (
              <AppText variant="tag" tone="accent">
                {marks}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="muted" style={styles.year}>
        In today&apos;s money, if you keep saving and draw nothing. Growth is what is left after
        inflation.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  year: { rowGap: 2, padding: SPACE.sm, borderRadius: RADIUS.control },
  columns: { flexDirection: 'row' },
});
