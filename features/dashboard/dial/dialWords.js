// How the dial's modes and readings are worded.
import { leverOf } from '@/engine/levers';
import { describeShift } from '@/shared/utils/resultWords';

export const MODE_WORDS = {
  extraMonthly: {
    label: 'Extra saving',
    write: (format, value) => `+${format.money(value)}`,
    unit: 'a month',
    note: 'On top of what goes into your accounts',
  },
  returnPct: {
    label: 'Return',
    write: (format, value) => format.percent(value),
    unit: 'a year',
    note: 'Before inflation, on every account',
    noteWithCash: 'Before inflation, on what is invested',
  },
  spending: {
    label: 'Spending',
    write: (format, value) => format.money(value),
    unit: 'a year in retirement',
    note: 'Moves the target only, not what you save',
  },
};

/** The dial's `amount` in a preview, and its `value`, `shift` and `tone` as shown. */
export function dialReading(mode, format, { plan, shift }) {
  const amount = leverOf(plan, mode);
  const { text = '', tone } = shift ? describeShift(shift) : {};
  return { amount, value: MODE_WORDS[mode].write(format, amount), shift: text, tone };
}
