import { makeAccount, makeSaved } from '@/testing/plans';
import { openDocument } from './open';

const opened = (parts, schemaVersion = 2) => openDocument({ ...makeSaved(parts), schemaVersion });
const entry = (day, total) => ({ day, total, fiNumber: 1000000, fiDate: null });

test.each([1, 2])(
  'a cash account in format %d counts as cash, unless its owner chose',
  (format) => {
    const accounts = [{ type: 'cash' }, { type: 'cash', isCash: false }, {}].map((fields, at) =>
      makeAccount({ ...fields, name: `${at}` }),
    );
    expect(opened({ accounts }, format).accounts.map(({ isCash }) => isCash)).toEqual([
      true,
      false,
      undefined,
    ]);
  },
);

// Halfway is 500,000.
const MAY = '2026-05-05';
const earlier = { firstReachedAt: '2026-02-02', total: 400000 };
test.each([
  ['that shows', { total: 510000 }, [], MAY],
  ['from 1.0', {}, [], MAY],
  ['that is hidden, from a day of saved balances', { total: 400000 }, [entry(MAY, 400000)], MAY],
  ['that an experiment left', { total: 400000 }, [entry('2026-05-01', 400000)], undefined],
  [
    'whose earlier one shows',
    { total: 600000, earlier: { ...earlier, total: 500000 } },
    [],
    '2026-02-02',
  ],
  [
    'whose earlier one came with balances',
    { total: 600000, earlier },
    [entry('2026-02-02', 1)],
    '2026-02-02',
  ],
  ['whose earlier one was an experiment', { total: 600000, earlier }, [], MAY],
])('a record %s has the day that it should', (_, fields, history, firstReachedAt) => {
  const milestones = [{ kind: 'halfway', firstReachedAt: MAY, ...fields }];
  expect(opened({ milestones, history }).milestones).toEqual(
    firstReachedAt ? [{ kind: 'halfway', firstReachedAt }] : [],
  );
});

test('a record that showed while cash still counted as invested is kept', () => {
  const milestones = [{ kind: 'coast', firstReachedAt: '2026-12-01', total: 300000 }];
  expect(opened({ milestones, account: { type: 'cash' } }).milestones).toHaveLength(1);
});
