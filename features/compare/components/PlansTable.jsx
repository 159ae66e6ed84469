// The plans side by side: their results, what differs, and Use.
import { StyleSheet, View } from 'react-native';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { sizeToFit } from '@/shared/components/text/textWidth';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { aloud } from '@/shared/utils/numberFormat';
import { PlanName, PlanUse, PlanValue } from './cells';

const LABEL_WIDTH = 80;
const GAP = SPACE.xs;

/** Text may shrink to these shares of its size, to keep the labels beside it or the plans side by side. */
const [LEAST_BESIDE_LABELS, LEAST_SHARE] = [0.9, 0.78];

/** A short text such as "May 2035" stays on one line. */
const sizeFor = (text, width) => sizeToFit(text, text.length > 8 ? ' ' : '\n', width - GAP);

/**
 * How the table fits a card: with each label beside its row, or else above it; or null if it does not.
 * @returns {{ hasLabelsBeside: boolean, cellWidth: number, maxSize: number } | null}
 */
export function tableFit(rows, { cardWidth, scaleOf }) {
  const texts = rows.flatMap(({ cells }) => cells.flatMap(({ text }) => text ?? []));
  const size = TYPE.small.size * scaleOf('small');
  function fitWith(labelWidth, leastShare) {
    const cellWidth = (cardWidth - labelWidth) / rows[0].cells.length;
    const maxSize = Math.min(...['In use', ...texts].map((text) => sizeFor(text, cellWidth)));
    return maxSize >= size * leastShare
      ? { hasLabelsBeside: labelWidth > 0, cellWidth, maxSize }
      : null;
  }
  return fitWith(LABEL_WIDTH * scaleOf('small'), LEAST_BESIDE_LABELS) ?? fitWith(0, LEAST_SHARE);
}

/** `cellAt` draws a column's cell, and `wordsAt` names it for a screen reader, which is told of no columns on a phone. */
function Line({ columns, fit, label, isHead, cellAt, wordsAt }) {
  const { colors } = useLook();
  const { hasLabelsBeside, cellWidth } = fit;
  return (
    <View
      role="row"
      style={[styles.line, !isHead && [styles.ruled, { borderColor: colors.border }]]}
    >
      <View
        role={label ? 'rowheader' : 'cell'}
        style={hasLabelsBeside ? styles.beside : styles.above}
      >
        <HelpText style={hasLabelsBeside ? styles.padded : styles.paddedAbove}>{label}</HelpText>
      </View>
      <View style={styles.cells}>
        {columns.map((column, at) => (
          <View
            key={column.id}
            role={isHead ? 'columnheader' : 'cell'}
            accessible={Boolean(wordsAt)}
            aria-label={aloud(wordsAt?.(column, at))}
            style={[
              styles.cell,
              isHead && styles.head,
              wordsAt && styles.padded,
              { width: cellWidth },
            ]}
          >
            {cellAt(column, at)}
          </View>
        ))}
      </View>
    </View>
  );
}

export default function PlansTable({ columns, results, differences, fit, notes, actions }) {
  const table = { columns, fit };
  const nameSize = Math.max(
    TYPE.tab.size,
    Math.min(
      fit.maxSize,
      ...columns.map(({ name }) => sizeToFit(name, /[ -]/, fit.cellWidth - GAP)),
    ),
  );
  const lineOf = (row) => (
    <Line
      key={row.key}
      {...table}
      label={row.label}
      wordsAt={
        row.eventId ? undefined : ({ name }, at) => `${name}, ${row.label}: ${row.cells[at].text}`
      }
      cellAt={(column, at) => (
        <PlanValue
          {...{ column, row }}
          cell={row.cells[at]}
          maxSize={fit.maxSize}
          onSwitch={actions.onSwitch}
        />
      )}
    />
  );

  return (
    <>
      <Card style={styles.results}>
        <View role="table" aria-label="Results">
          <Line
            {...table}
            isHead
            cellAt={(column) => (
              <PlanName isNarrow column={column} maxSize={nameSize} onEdit={actions.onEdit} />
            )}
          />
          {results.map(lineOf)}
        </View>
        {notes.results}
      </Card>
      {columns.length > 1 && (
        <Card title="What differs" endsInRow>
          {notes.differences}
          <View role="table" aria-label="What differs">
            <Line
              {...table}
              isHead
              cellAt={({ name, stroke }) => (
                <AppText variant="tag" tone={stroke.tone} numberOfLines={2} style={styles.reminder}>
                  {name}
                </AppText>
              )}
            />
            {differences.map(lineOf)}
            <Line
              {...table}
              cellAt={(column) => <PlanUse column={column} onUse={actions.onUse} />}
            />
          </View>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { paddingTop: SPACE.sm, gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  beside: { flex: 1, minWidth: 0 },
  above: { width: '100%' },
  cells: { flexDirection: 'row' },
  cell: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: GAP },
  head: { justifyContent: 'flex-end', paddingBottom: SPACE.sm },
  padded: { paddingVertical: SPACE.sm },
  paddedAbove: { paddingTop: SPACE.sm, marginBottom: -SPACE.xs },
  reminder: { maxWidth: '100%', textAlign: 'right' },
});
