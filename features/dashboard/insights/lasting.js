// Whether the money lasts at the plan's own return, for someone who stops on their date.
import { ageIn, drawdownOf } from '@/engine';

const LASTS = 'On your assumptions, the money lasts past 100.';
const NO_DATE = 'With no date, there are no years after it to test.';
const runsOutAt = (age) => `On your assumptions, the money runs out at ${age}.`;
const lockedOutAt = (age) => `Money that isn't locked runs out at ${age}.`;

/** One of each kind, for keeping room on a screen. */
export const LASTING_SENTENCES = [LASTS, NO_DATE, runsOutAt(100), lockedOutAt(100)];

/** @returns {{ runsOut: boolean, sentence: string }} */
export function lastingOf(projection) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return { runsOut: false, sentence: NO_DATE };
  const { runsOutMonthIndex, lockedOutMonthIndex } = drawdownOf(projection, fiMonthIndex);
  const month = runsOutMonthIndex ?? lockedOutMonthIndex;
  if (month === null) return { runsOut: false, sentence: LASTS };
  const write = runsOutMonthIndex === null ? lockedOutAt : runsOutAt;
  return { runsOut: true, sentence: write(ageIn(projection, month)) };
}
