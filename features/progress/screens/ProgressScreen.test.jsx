import { screen } from '@testing-library/react-native';
import { user } from '@/testing/phoneUser';
import { makeSaved, manyEntries } from '@/testing/plans';

const entry = (day, total, fiDate) => ({ day, total, fiNumber: 1000000, fiDate });

async function openWith(history, parts) {
  await user.launch(makeSaved({ history, ...parts }));
  await user.open('Progress');
}

test('with no entry it leads to a check-in, and then says what comes next', async () => {
  await openWith([]);
  user.sees('Your progress will appear here');
  await user.tap('Update balances');
  await user.tap('No change in Index funds');
  await user.tap('Save');
  user.sees(/^Update your balances next month, and you'll see/);
  user.reads('entry-2027-01', 'January 2027$100,000Date: Mar 204810% of $1,000,000');
});

test('a typo is deleted after a question, and its neighbours are then compared', async () => {
  const [first, last] = [
    entry('2025-03-02', 90000, '2049-05-01'),
    entry('2026-12-06', 99000, '2048-03-01'),
  ];
  await openWith([last, entry('2026-11-06', 9800000, '2026-11-06'), first]);
  user.reads('entry-2026-11', /Reached100% of/);
  await user.tap('Delete November 2026');
  await user.tap('Cancel');
  expect(user.stored().history).toHaveLength(3);
  await user.tap('Delete November 2026');
  await user.tap('Delete');
  expect(user.stored().history).toEqual([first, last]);
  user.reads('entry-2026-12', /Date: Mar 2048 \(−1 y 2 m\)/);
  user.reads('date-summary', /moved 1 year 2 months earlier, from May 2049 to March 2048\.$/);
});

test('months keep their distance over a gap, and the line breaks where there was no date', async () => {
  const dates = {
    '01': '2050-01-01',
    '02': '2049-01-01',
    '05': '2048-01-01',
    '06': null,
    12: '2048-01-01',
  };
  await openWith(Object.entries(dates).map(([month, date]) => entry(`2026-${month}-06`, 1, date)));
  const { d } = screen.getByTestId('date-line', { includeHiddenElements: true }).props;
  // The last point is today's plan.
  expect(d.match(/[ML]/g).join('')).toBe('MLLML');
  const [a, b, c] = d
    .split(/[ML]/)
    .slice(1)
    .map((point) => point.split(',').map(Number));
  expect((c[0] - b[0]) / (b[0] - a[0])).toBeCloseTo(3, 1);
  expect(b[1]).toBeLessThan(a[1]);
});

test('a history with no date at all draws no date chart', async () => {
  const account = { balance: 3, monthlyContribution: 0 };
  await openWith([entry('2026-11-06', 5, null), entry('2026-12-06', 3, null)], { account });
  user.reads('progress-total', '$3');
  user.reads('total-summary', /^From \$5 in November 2026 to \$3 in December 2026/);
  user.reads('date-summary', "Your target isn't within reach yet.");
  user.lacks(/A higher line/);
});

test('there is one standing, an estimated total has no cents, and old balances are asked for', async () => {
  jest.setSystemTime(new Date('2027-03-06T18:00:00Z'));
  await openWith([
    entry('2026-11-06', 96000, '2048-03-01'),
    { ...entry('2026-12-06', 98000, '2048-03-01'), ahead: 200 },
    { ...entry('2027-01-06', 100000.37, '2048-03-01'), ahead: -700, hasEstimates: true },
  ]);
  user.reads('progress-gap', '$700 behind');
  user.sees('As of 6 January 2027');
  user.reads('entry-2026-12', /Planned: \$97,800$/);
  user.reads('entry-2027-01', /^January 2027\$100,000Date.*Planned: \$100,700 · Partly/);
  user.reads('total-summary', /to about \$100,000 in/);
  user.sees('Planned');
  user.sees('Some balances are out of date');
});

test('"Measure from today" asks, starts the standing again, and leaves the history alone', async () => {
  const history = [{ ...entry('2026-12-06', 98000, '2048-03-01'), ahead: -9000 }];
  await openWith(history);
  await user.tap('Measure from today');
  await user.tap('Cancel');
  user.reads('progress-gap', '$9,000 behind');
  await user.tap('Measure from today');
  await user.tap('Measure from today');
  user.reads('progress-gap', 'On plan');
  user.sees('Against your plan, since January 2027');
  expect(user.stored().history).toEqual(history);

  await user.comeBackAt('2027-02-06T18:00:00Z');
  await user.tap(/Update balances$/);
  await user.type('Index funds', '102,570');
  user.reads('draft-note', 'On plan');
});

test('600 entries draw only the newest rows', async () => {
  await openWith(manyEntries(600));
  user.reads('date-summary', 'Your date is March 2048, just as it was in January 1977.');
  user.sees('December 2026');
  expect(screen.getAllByTestId(/^entry-/).length).toBeLessThan(30);
});

test('the list outlasts the correction of a month, and starts afresh once it is left', async () => {
  const list = () => screen.queryByTestId('entries', { includeHiddenElements: true });
  await openWith([{ day: '2026-10-01', total: 90000 }]);
  const opened = list();
  await user.tap('Correct October 2026');
  await user.type('Total', '91000');
  await user.tap('Save');
  user.reads('entry-2026-10', 'October 2026$91,000');
  expect(list() === opened).toBe(true);
  await user.tap('Back');
  expect(list() === null).toBe(true);
});
