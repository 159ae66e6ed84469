// What is put in, what events bring or take, the growth, the balance and the target, a year at a time,
// up to the date.
import { StyleSheet, View } from 'react-native';
import { ageIn, hasMovingTarget, isDue, startsFromEstimates, yearByYear } from '@/engine';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { emsOf } from '@/shared/components/text/textWidth';
import Why from '@/shared/components/text/Why';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { inSentence, MILESTONE_NAMES, sentences } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf } from '@/shared/utils/dateMeaning';
import { aloud } from '@/shared/utils/numberFormat';
import { moneyWords } from '@/shared/utils/resultWords';
import { inScreenfuls } from '@/shared/utils/screenfuls';
import { longMonth, shortMonth } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';

const HEADINGS = {
  date: 'Up to',
  age: 'Age',
  putIn: 'Put in',
  events: 'Events',
  growth: 'Growth',
  balance: 'Balance',
  target: 'Target',
};
/** Only some plans have these. Where they do not fit as columns, they get a line under each row. */
const EXTRAS = ['events', 'target'];
const NONE = '–';

function markOf({ kind, monthIndex, date }, projection) {
  const now = isDue(projection, kind) ? 'due' : 'reached';
  return `${MILESTONE_NAMES[kind]}: ${monthIndex === 0 ? now : longMonth(date)}`;
}

const VERBS = { windfall: '', purchase: '', paymentEnds: ': no more to pay' };
const startOf = ({ name, kind }) => inSentence(name) + (VERBS[kind] ?? ' starts');

function rowOf(row, projection, format) {
  const { monthIndex, date, age, putIn, events, growth, balance, target } = row;
  const flow = (amount) => (monthIndex === 0 ? NONE : format.wholeMoney(amount));
  return {
    cells: {
      date: monthIndex === 0 ? 'Today' : shortMonth(date),
      age: `${age}`,
      putIn: flow(putIn),
      events: events === 0 ? NONE : `${events > 0 ? '+' : ''}${flow(events)}`,
      growth: flow(growth),
      balance: format.wholeMoney(balance),
      target: format.neededMoney(target),
    },
    starts: row.starts.map(startOf).join(' · '),
    marks: row.milestones.map((milestone) => markOf(milestone, projection)).join(' · '),
  };
}

function Columns({ cells, columns, isHeader }) {
  return (
    <View aria-hidden={isHeader} style={[styles.columns, isHeader && styles.year]}>
      {columns.map(({ name, width }) => (
        <Figure
          key={name}
          variant={isHeader || name === 'balance' ? 'tag' : 'caption'}
          tone={isHeader ? 'muted' : 'text'}
          style={{ flexGrow: 1, width, textAlign: name === 'date' ? 'left' : 'right' }}
        >
          {cells[name]}
        </Figure>
      ))}
    </View>
  );
}

/** Cells with their headings, in place of columns. The target goes on the right, under the balance. */
function Labelled({ cells, names }) {
  const { isCramped } = useLook();
  const filled = names.filter((name) => cells[name] !== NONE);
  if (filled.length === 0) return null;
  return (
    <WrapRow>
      {filled.map((name) => (
        <Figure
          key={name}
          variant="caption"
          tone="muted"
          style={name === 'target' && !isCramped && styles.target}
        >
          {`${HEADINGS[name]} ${cells[name]}`}
        </Figure>
      ))}
    </WrapRow>
  );
}

function Stacked({ cells }) {
  return (
    <>
      <WrapRow>
        <AppText variant="label">{`${cells.date} · age ${cells.age}`}</AppText>
        <Figure variant="label">{cells.balance}</Figure>
      </WrapRow>
      <Labelled cells={cells} names={['putIn', 'growth']} />
    </>
  );
}

export default function YearTable() {
  const { colors, textScale, cardWidth } = useLook();
  const { projection, format } = useSavedPlan();
  const rows = yearByYear(projection).map((row) => rowOf(row, projection, format));
  const has = {
    events: rows.some(({ cells }) => cells.events !== NONE),
    target: hasMovingTarget(projection),
  };
  const isBirthdayAhead = ageIn(projection, 0) < ageIn(projection, 12) - 1;
  const names = Object.keys(HEADINGS).filter((name) => has[name] ?? true);

  // Each column fits its longest cell. Where five do not fit side by side, each year is stacked.
  const all = names.map((name) => {
    const ems = Math.max(emsOf(HEADINGS[name]), ...rows.map(({ cells }) => emsOf(cells[name])));
    return { name, width: TYPE.caption.size * textScale * ems + 2 };
  });
  const columns = [all, all.filter(({ name }) => !EXTRAS.includes(name))].find(
    (some) => some.reduce((sum, { width }) => sum + width, 0) <= cardWidth,
  );
  const below = columns === all ? [] : EXTRAS.filter((name) => has[name]);

  return (
    <Card style={styles.card}>
      {inScreenfuls(rows).map((some, at) => (
        <View key={at}>
          {columns && <Columns isHeader cells={HEADINGS} columns={columns} />}
          <View role="list">
            {some.map(({ cells, starts, marks }) => (
              <View
                key={cells.date}
                testID={`year-${cells.date}`}
                role="listitem"
                accessible
                aria-label={aloud(
                  [...names.map((name) => `${HEADINGS[name]} ${cells[name]}`), starts, marks]
                    .filter(Boolean)
                    .join(', '),
                )}
                style={[
                  styles.year,
                  styles.ruled,
                  { borderColor: colors.border },
                  marks !== '' && { backgroundColor: colors.tint },
                ]}
              >
                {columns ? <Columns cells={cells} columns={columns} /> : <Stacked cells={cells} />}
                <Labelled cells={cells} names={below} />
                {starts !== '' && <AppText variant="tag">{starts}</AppText>}
                {marks !== '' && (
                  <AppText variant="tag" tone="accent">
                    {marks}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
      <Caption style={styles.year}>
        {startsFromEstimates(projection) &&
          `Today's balance is an estimate${projection.fiMonthIndex === 0 ? `, in ${moneyWords(projection)}` : ''}. `}
        {projection.fiMonthIndex === 0 ? (
          `${isDue(projection) ? 'Your date is due' : `You have enough to ${stepOf(projection).verb}`}, so there are no years of saving left to show.`
        ) : (
          <>
            In {moneyWords(projection)}, if you keep saving and draw nothing
            {has.events && ' but what your events take'}, until{' '}
            {projection.fiMonthIndex === null ? '100' : 'your date'}.
          </>
        )}
      </Caption>
      {projection.fiMonthIndex !== 0 && (
        <View style={styles.why}>
          <Why about="How the table adds up">
            {sentences(
              'Growth is what is left after inflation.',
              has.target &&
                `Each target is what you would need to ${stepOf(projection).verb} in that month.`,
              isBirthdayAhead && 'Each later age is the one you turn in that month.',
            )}
          </Why>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  year: { rowGap: 2, padding: SPACE.sm },
  ruled: { borderTopWidth: 1 },
  why: { paddingHorizontal: SPACE.sm },
  columns: { flexDirection: 'row' },
  target: { marginLeft: 'auto' },
});
