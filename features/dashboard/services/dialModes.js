// How each of the dial's modes is worded.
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
