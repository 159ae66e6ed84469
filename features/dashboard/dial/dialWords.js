// How the dial's modes and readings are worded.
import { kindOf, leftForExtraSaving, leverOf, runningEvents } from '@/engine';
import { describeShift } from '@/shared/utils/resultWords';
import { hasStopped, lastingWords } from '@/shared/utils/stoppedWords';

export const MODE_WORDS = {
  extraMonthly: {
    label: 'Extra saving',
    write: (format, value) => `+${format.money(value)}`,
    unit: 'a month',
  },
  returnPct: {
    label: 'Return',
    write: (format, value) => format.percent(value),
    unit: 'a year',
  },
  spending: {
    label: 'Spending',
    write: (format, value) => format.money(value),
    unit: 'a year in retirement',
  },
};

function effectOf({ projection, shift }) {
  if (!shift) return {};
  if (!hasStopped(projection)) return describeShift(shift);
  const words = lastingWords(projection);
  return { ...words, spoken: `your money ${words.text}` };
}

/** The dial's `amount` in a preview, and its `value`, `shift` and `tone` as shown. `spoken` is the shift in full. */
export function dialReading(mode, format, preview) {
  const amount = leverOf(preview.plan, mode);
  const { text = '', spoken, tone } = effectOf(preview);
  return { amount, value: MODE_WORDS[mode].write(format, amount), shift: text, spoken, tone };
}

/** A warning if a plan's extra saving is more than its income leaves; else null. */
export function overSavingWords(plan, today, { money }) {
  const left = leftForExtraSaving(plan, today);
  if (leverOf(plan, 'extraMonthly') <= left) return null;
  if (runningEvents(plan, today).some((event) => kindOf(event).pausesSaving))
    return 'An event has paused all your saving, and this too';
  return left > 0
    ? `That's more than the ${money(left)} a month your income leaves`
    : 'Your income leaves nothing over for extra saving';
}
