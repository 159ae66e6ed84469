import { createNumberFormat } from '@/shared/utils/numberFormat';
import { makeEvent } from '@/testing/plans';
import { summaryOf } from './eventWords';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });
const COUPLE = { partnerBirthDate: '2000-01-01' };
const BREAK = { kind: 'careerBreak', fromAge: 31, untilAge: 32 };
const TERM = { fromAge: 'stop', forYears: 1 };

test.each([
  ['No saving, 31 to 32', { ...BREAK, amount: 0 }, {}],
  ['No saving, and $20,000 a year to live on, 31 to 32', BREAK, {}],
  ['$20,000 less a year from 67', { kind: 'spendLess' }, {}],
  ['$20,000 a year until 67, not rising', { kind: 'paymentEnds', risesWithInflation: false }, {}],
  ['$20,000 a year from 62\u00a0y\u00a04\u00a0m', { fromAge: 62.33 }, {}],
  ['$20,000 a year for 1 year from your date', TERM, {}],
  ['$20,000 a year for 1 year from when you stopped', TERM, { stoppedOn: '2026-06-01' }],
  ["$20,000 a year from partner's age 67", { isPartners: true }, COUPLE],
  ["$20,000 at partner's age 67", { kind: 'windfall', per: null, isPartners: true }, COUPLE],
  ['$20,000 a year from 67', { isPartners: true }, {}],
])('%s', (summary, fields, profile) => {
  expect(summaryOf(makeEvent(fields), profile, format)).toBe(summary);
});
