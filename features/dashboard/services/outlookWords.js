// The words of the headline and the chips, written once per projection for all that show them.
import { calendarDifference } from '../../../engine/calendar';
import {
  firstReachedOn,
  MILESTONE_KINDS,
  milestoneOf,
  milestoneStatus,
} from '../../../engine/milestones';
import {
  ageAt,
  countdownText,
  resultTitle,
  shortDay,
  shortMonth,
} from '../../../shared/utils/timeFormat';

// Only a chip with a record has two lines.
const CHIPS = {
  reached: (_, since) => ({
    tone: 'good',
    text: since ? `reached\n${shortDay(since)}` : 'reached',
  }),
  previous: () => ({ tone: 'caution', text: 'previously\nreached' }),
  projected: (date) => ({ tone: 'muted', text: shortMonth(date) }),
  never: () => ({ tone: 'muted', text: 'not by 100' }),
};

function detailsOf(projection) {
  const { fiMonthIndex, fiDate, today } = projection;
  if (fiDate === null) return { age: 'No date yet', countdown: 'try the dial below' };
  const left = countdownText(calendarDifference(today, fiDate));
  return {
    age: `Age ${ageAt(projection, fiMonthIndex)}`,
    countdown: fiMonthIndex > 0 ? `in ${left}` : `${left} to go`,
  };
}

function wordsFor(projection, records) {
  const words = { title: resultTitle(projection), ...detailsOf(projection) };
  for (const kind of MILESTONE_KINDS) {
    const chip = CHIPS[milestoneStatus(projection, records, kind)];
    words[kind] = chip(milestoneOf(projection, kind).date, firstReachedOn(records, kind));
  }
  return words;
}

// Records change only with a save, and each save makes new projections.
const written = new WeakMap();

/** `{ title, age, countdown }`, and a `{ text, tone }` for each kind of milestone. */
export function outlookWords(state, select) {
  const projection = select(state);
  if (!written.has(projection)) written.set(projection, wordsFor(projection, state.milestones));
  return written.get(projection);
}
