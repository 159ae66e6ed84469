// How the dial's modes and readings are worded.
import { shiftBetween } from '../../../engine/dial';
import memoizeOne from 'memoize-one';
import { describeShift } from '../../../shared/utils/timeFormat';
import {
  selectDialScale,
  selectFormat,
  selectLive,
  selectSaved,
  selectSettled,
  selectSettledDial,
} from '../../../store/selectors';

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
  },
  spending: {
    label: 'Spending',
    write: (format, value) => format.money(value),
    unit: 'a year in retirement',
    note: 'Moves the target only, not what you save',
  },
};

/** The dial's `amount`, and its `value`, `shift` and `tone` as shown. */
function readingOf(state, dial, projection) {
  const { mode, baseline } = selectDialScale(state);
  const amount = dial?.value ?? baseline;
  const shift = dial && describeShift(shiftBetween(selectSaved(state), projection));
  return {
    amount,
    value: MODE_WORDS[mode].write(selectFormat(state), amount),
    shift: shift?.text ?? '',
    tone: shift?.tone,
  };
}

export const selectLiveReading = memoizeOne((state) =>
  readingOf(state, state.dial, selectLive(state)),
);

export const selectSettledReading = (state) =>
  readingOf(state, selectSettledDial(state), selectSettled(state));
