// The words of the headline and the chips, written once per projection for all that show them.
import memoizeOne from 'memoize-one';
import { calendarDifference, monthsBetween } from '@/engine/calendar';
import { firstReachedOn, MILESTONE_KINDS, milestoneOf, milestoneStatus } from '@/engine/milestones';
import { isDue } from '@/engine/projection';
import { BALANCES_REQUEST } from '@/shared/constants/wording';
import { resultTitle } from '@/shared/utils/resultWords';
import { ageAt, countdownText, shortDay, shortMonth } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectRecords, useToday } from '@/store/selectors';

// Only a chip with a record has two lines.
const CHIPS = {
  reached: (_, since) => ({
    tone: 'good',
    text: since ? `reached\n${shortDay(since)}` : 'reached',
  }),
  previous: () => ({ tone: 'caution', text: 'previously\nreached' }),
  projected: (date) => ({ tone: 'muted', text: shortMonth(date) }),
  due: (date) => ({ tone: 'caution', text: `due ${shortMonth(date)}` }),
  never: () => ({ tone: 'muted', text: 'not by 100' }),
};

/** The words that lead into the date. */
function leadOf(projection, today) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return 'On this plan, your target is';
  if (fiMonthIndex === 0) return 'You have enough to stop now';
  return isDue(projection, fiMonthIndex, today)
    ? 'Your date to stop working'
    : 'You could stop working in';
}

function countdownOf(projection, today) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return 'saving more would help';
  if (fiMonthIndex === 0) return '0 days to go';
  if (isDue(projection, fiMonthIndex, today)) return BALANCES_REQUEST;
  return `${countdownText(calendarDifference(today, fiDate))} to go`;
}

function wordsFor(projection, records, today) {
  const { fiMonthIndex } = projection;
  // A plan that is reached shows today's age, however old its balances.
  const monthsGone = monthsBetween(projection.today, today);
  const words = {
    lead: leadOf(projection, today),
    title: resultTitle(projection, today),
    age:
      fiMonthIndex === null
        ? 'No date yet'
        : `Age ${ageAt(projection, fiMonthIndex || monthsGone)}`,
    countdown: countdownOf(projection, today),
  };
  for (const kind of MILESTONE_KINDS) {
    const { date } = milestoneOf(projection, kind);
    const status = milestoneStatus(projection, records, kind, today);
    words[kind] = CHIPS[status](date, firstReachedOn(records, kind));
  }
  return words;
}

const written = new WeakMap();

/**
 * @returns A function from a preview to `{ lead, title, age, countdown }`, and a `{ text, tone }` for each
 *   kind of milestone.
 */
export function useOutlookWords() {
  const records = usePlanStore(selectRecords);
  const today = useToday();
  return ({ projection }) => {
    if (!written.has(projection)) written.set(projection, memoizeOne(wordsFor));
    return written.get(projection)(projection, records, today);
  };
}
