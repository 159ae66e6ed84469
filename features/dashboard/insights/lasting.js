// Whether the money lasts at the plan's own return, for someone who stops on their date.
import { drawdownOf } from '@/engine';
import { endText } from '@/shared/utils/endWords';
import { lastingWords } from '@/shared/utils/stoppedWords';
import { capitalised } from '@/shared/utils/timeFormat';

const NO_DATE = 'With no date, there are no years after it to test.';
const sentenceOf = (text) => `On your assumptions, the money ${text}.`;

/** For keeping room on a screen. */
export const longestSentences = (projection) => [
  NO_DATE,
  sentenceOf(`runs short at ${endText(projection)}`),
];

/** @returns {{ runsOut: boolean, sentence: string, brief: string }} */
export function lastingOf(projection) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return { runsOut: false, sentence: NO_DATE, brief: 'No date to test' };
  const { text, tone } = lastingWords(projection, drawdownOf(projection, fiMonthIndex));
  return { runsOut: tone === 'caution', sentence: sentenceOf(text), brief: capitalised(text) };
}
