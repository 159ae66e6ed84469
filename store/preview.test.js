// What a preview is measured against. The known scenario's date is March 2048.
import { makeSaved } from '@/testing/plans';
import { setBalances } from './edits';
import { savedFrom } from './plan';
import { dialPreview, previewOf } from './preview';

function stateOn(today) {
  jest.useFakeTimers({ now: new Date(`${today}T12:00`) });
  return { ...savedFrom(makeSaved(), today), today };
}

test.each(['2048-03-06', '2048-04-06', '2050-01-06'])(
  'on %s, with the date passed and no new balance, saving more is no delay',
  (today) => {
    const { shift } = dialPreview(stateOn(today), { mode: 'extraMonthly', value: 500 });
    expect(shift).toEqual({ kind: 'same' });
  },
);

test('a new balance that falls short of a target that was due is a delay', () => {
  const state = stateOn('2049-03-06');
  const { shift } = previewOf(state, setBalances(new Map([['id-first', 500000]])));
  expect(shift.kind).toBe('later');
  expect(shift.months).toBeGreaterThan(12);
});
