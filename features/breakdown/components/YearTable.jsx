// What is put in, what events bring or take, the growth, the balance and the target, a year at a time,
// up to the date.
import { StyleSheet } from 'react-native';
import { ageIn, hasMovingTarget, isDue, startsFromEstimates, yearByYear } from '@/engine';
import Card from '@/shared/components/cards/Card';
import Table, { EMPTY_CELL } from '@/shared/components/cards/Table';
import Caption from '@/shared/components/text/Caption';
import Why from '@/shared/components/text/Why';
import { SPACE } from '@/shared/constants/theme';
import { inSentence, MILESTONE_NAMES, sentences } from '@/shared/constants/wording';
import { stepOf } from '@/shared/utils/dateMeaning';
import { moneyWords } from '@/shared/utils/resultWords';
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
const MOVABLE = ['target', 'events', 'growth', 'putIn', 'age', 'balance'];

function markOf({ kind, monthIndex, date }, projection) {
  const now = isDue(projection, kind) ? 'due' : 'reached';
  return `${MILESTONE_NAMES[kind]}: ${monthIndex === 0 ? now : longMonth(date)}`;
}

const VERBS = { windfall: '', purchase: '', paymentEnds: ': no more to pay' };
const startOf = ({ name, kind }) => inSentence(name) + (VERBS[kind] ?? ' starts');

function rowOf(row, projection, format) {
  const { monthIndex, date, age, putIn, events, growth, balance, target } = row;
  const flow = (amount) => (monthIndex === 0 ? EMPTY_CELL : format.wholeMoney(amount));
  const upTo = monthIndex === 0 ? 'Today' : shortMonth(date);
  const marks = row.milestones.map((milestone) => markOf(milestone, projection));
  return {
    testID: `year-${upTo}`,
    cells: {
      date: upTo,
      age: `${age}`,
      putIn: flow(putIn),
      events: events === 0 ? EMPTY_CELL : `${events > 0 ? '+' : ''}${flow(events)}`,
      growth: flow(growth),
      balance: format.wholeMoney(balance),
      target: format.neededMoney(target),
    },
    note: [...row.starts.map(startOf), ...marks].join(' · '),
    isMarked: marks.length > 0,
  };
}

export default function YearTable() {
  const { projection, format } = useSavedPlan();
  const rows = yearByYear(projection).map((row) => rowOf(row, projection, format));
  const has = {
    events: rows.some(({ cells }) => cells.events !== EMPTY_CELL),
    target: hasMovingTarget(projection),
  };
  const isBirthdayAhead = ageIn(projection, 0) < ageIn(projection, 12) - 1;
  const headings = Object.fromEntries(
    Object.entries(HEADINGS).filter(([name]) => has[name] ?? true),
  );

  return (
    <Card style={styles.padded}>
      <Table {...{ headings, rows }} movable={MOVABLE} bold="balance" />
      <Caption style={styles.padded}>
        {startsFromEstimates(projection) &&
          `Today's balance is an estimate${projection.fiMonthIndex === 0 ? `, in ${moneyWords(projection)}` : ''}. `}
        {projection.fiMonthIndex === 0
          ? `${isDue(projection) ? 'Your date is due' : `You have enough to ${stepOf(projection).verb}`}, so there are no years of saving left to show.`
          : `In ${moneyWords(projection)}, if you keep saving until ${projection.fiMonthIndex === null ? '100' : 'your date'}.`}
      </Caption>
      {projection.fiMonthIndex !== 0 && (
        <Why about="How the table adds up">
          {sentences(
            `Nothing is drawn${has.events ? ' but what your events take' : ''}, and growth is what is left after inflation.`,
            has.target &&
              `Each target is what you would need to ${stepOf(projection).verb} in that month.`,
            isBirthdayAhead && 'Each later age is the one you turn in that month.',
          )}
        </Why>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ padded: { paddingVertical: SPACE.sm } });
