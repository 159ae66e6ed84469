// The words of the headline and the chips, written once per projection for all that show them.
import memoizeOne from 'memoize-one';
import {
  ageMonthsOn,
  calendarDifference,
  firstReachedOn,
  isDue,
  MILESTONE_KINDS,
  milestoneOf,
  milestoneStatus,
} from '@/engine';
import { BALANCES_REQUEST } from '@/shared/constants/wording';
import { stepOf, workSentence } from '@/shared/utils/dateMeaning';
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

/** The words that lead into the date. */
function leadOf(projection) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return 'on this plan, your target is';
  const { isPartTime, inFull: step } = stepOf(projection);
  if (fiMonthIndex > 0) return `you could ${step} in`;
  if (isDue(projection)) return `your date to ${step} is`;
  return isPartTime ? 'you could go part-time now' : 'you have enough to stop now';
}

function countdownOf(projection, today, writeUnit) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null)
    return projection.lastMonthIndex > 0 ? 'saving more would help' : 'the plan ends at 100';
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
export const spokenHeadline = ({ lead, title, work }, projection, today) =>
  `${lead}: ${title}. ${ageOf(projection, countOf)}, ${[countdownOf(projection, today, countOf), work].filter(Boolean).join('. ')}`;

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
    work: projection.fiMonthIndex === null ? '' : workSentence(projection),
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
 * @returns A function from a preview to `{ lead, title, age, countdown, work }`, and a `{ text, tone }` for each
 *   kind of milestone.
 */
export function useOutlookWords() {
  const records = usePlanStore(selectRecords);
  const today = useToday();
  return ({ projection, shift }) => lastWords(projection, Boolean(shift), records, today);
}
