// What the date means: stopping, going part-time, or either while a partner works on. Every screen that
// names the step takes its words from here.
import { countedEvents, monthsOf, workOf } from '@/engine';
import { sentences } from '@/shared/constants/wording';

const STOP = {
  isPartTime: false,
  verb: 'stop',
  inFull: 'stop working',
  doing: 'stopping',
  state: 'independent',
};
const PART_TIME = {
  isPartTime: true,
  verb: 'go part-time',
  inFull: 'go part-time',
  doing: 'going part-time',
  state: 'part-time',
};

/** The month in which one kind of `workOf` ends, after a step in another: Infinity for life, or null if there is none. */
function endOfWork(projection, work, monthIndex) {
  let end = null;
  for (const event of countedEvents(projection.plan)) {
    if (event.amount === 0 || workOf(event) !== work) continue;
    const { until } = monthsOf(event, projection, projection.stoppedIn ?? monthIndex);
    if (until > (end ?? monthIndex)) end = until;
  }
  return end;
}

const stepMonthOf = ({ fiMonthIndex }) => fiMonthIndex ?? 0;

/**
 * The words for leaving full-time work in a month, which is the date unless given. They go by the month,
 * since pay that ends at 60 makes 55 part-time and 62 a full stop.
 */
export const stepOf = (projection, monthIndex = stepMonthOf(projection)) =>
  endOfWork(projection, 'partTime', monthIndex) === null ? STOP : PART_TIME;

/**
 * The ages at which work ends after that step: the user's `own`, and the `partner`'s. Each is Infinity for
 * life, and null if they do not work on.
 */
export function workEndsOf(projection, monthIndex = stepMonthOf(projection)) {
  function ageAtEnd(work, ageMonths) {
    const end = endOfWork(projection, work, monthIndex);
    return end && Math.floor((ageMonths + end) / 12);
  }
  return {
    own: ageAtEnd('partTime', projection.ageMonths),
    partner: projection.plan.profile.partnerBirthDate
      ? ageAtEnd('partnerWorks', projection.partnerAgeMonths)
      : null,
  };
}

/** "You work part-time until 63." It is empty if nobody works on. */
export function workSentence(projection, monthIndex) {
  const { own, partner } = workEndsOf(projection, monthIndex);
  const until = (age, whose = '') => (age === Infinity ? 'for life' : `until ${whose}${age}`);
  return sentences(
    own && `You work part-time ${until(own)}.`,
    partner && `Your partner works ${until(partner, 'they are ')}.`,
  );
}
