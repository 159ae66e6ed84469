// The words of the headline and the chips, written once per projection for all that show them.
import memoizeOne from 'memoize-one';
import {
  ageMonthsOn,
  calendarDifference,
  countedEvents,
  firstReachedOn,
  isDue,
  MILESTONE_KINDS,
  milestoneOf,
  milestoneStatus,
  monthsOf,
} from '@/engine';
import { BALANCES_REQUEST } from '@/shared/constants/wording';
import { goesByPartner } from '@/shared/utils/owners';
import { resultTitle } from '@/shared/utils/resultWords';
import { hasStopped } from '@/shared/utils/stoppedWords';
import {
  capitalised,
  countdownText,
  countOf,
  shortDay,
  shortMonth,
  spanText,
} from '@/shared/utils/timeFormat';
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
  due: () => ({ tone: 'caution', text: 'due now' }),
  never: () => ({ tone: 'muted', text: 'not by 100' }),
};

/** Whether pay of the user's own starts on their date. Income that never ends may be a pension instead. */
function isPartTimeNext(projection) {
  const { plan, fiMonthIndex } = projection;
  return countedEvents(plan).some((event) => {
    const { kind, fromAge, amount } = event;
    if (kind !== 'income' || fromAge !== 'stop' || goesByPartner(event, plan.profile)) return false;
    const { until } = monthsOf(event, projection, fiMonthIndex);
    return amount > 0 && until > fiMonthIndex && until < Infinity;
  });
}

/** The words that lead into the date. */
function leadOf(projection) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return 'on this plan, your target is';
  const isPartTime = isPartTimeNext(projection);
  const step = isPartTime ? 'go part-time' : 'stop working';
  if (fiMonthIndex > 0) return `you could ${step} in`;
  if (isDue(projection)) return `your date to ${step} is`;
  return isPartTime ? 'you could go part-time now' : 'you have enough to stop now';
}

function countdownOf(projection, today, writeUnit) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return 'saving more would help';
  if (fiMonthIndex === 0) return isDue(projection) ? BALANCES_REQUEST : '0 days to go';
  return `${countdownText(calendarDifference(today, fiDate), writeUnit)} to go`;
}

function ageOf(projection, writeUnit) {
  const { fiMonthIndex, ageMonths, startDay } = projection;
  if (fiMonthIndex === null) return 'No date yet';
  const months = fiMonthIndex === 0 ? ageMonthsOn(projection, startDay) : ageMonths + fiMonthIndex;
  return `Age ${spanText(months, writeUnit)}`;
}

/** The headline for a screen reader, with years, months and days in full. */
export const spokenHeadline = ({ lead, title }, projection, today) =>
  `${lead}: ${title}. ${ageOf(projection, countOf)}, ${countdownOf(projection, today, countOf)}`;

function wordsFor(projection, isPreview, records, today) {
  if (hasStopped(projection))
    return {
      lead: isPreview ? 'Preview: what can I spend?' : 'What can I spend?',
      title: resultTitle(projection),
      age: 'Your money',
    };
  const lead = leadOf(projection);
  const words = {
    lead: isPreview ? `Preview: ${lead}` : capitalised(lead),
    title: resultTitle(projection),
    age: ageOf(projection),
    countdown: countdownOf(projection, today),
  };
  for (const kind of MILESTONE_KINDS) {
    const { date } = milestoneOf(projection, kind);
    const status = milestoneStatus(projection, records, kind);
    words[kind] = CHIPS[status](date, firstReachedOn(records, kind));
  }
  return words;
}

// Every figure asks about the same preview in turn, so it is enough to remember the last.
const lastWords = memoizeOne(wordsFor);

/**
 * @returns A function from a preview to `{ lead, title, age, countdown }`, and a `{ text, tone }` for each
 *   kind of milestone.
 */
export function useOutlookWords() {
  const records = usePlanStore(selectRecords);
  const today = useToday();
  return ({ projection, shift }) => lastWords(projection, Boolean(shift), records, today);
}
