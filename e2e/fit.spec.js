// The top of the Dashboard fits above the bottom bar, whatever notices it has.
import { expect } from '@playwright/test';
import { makeAccount, makeEvent, makeSaved } from '../testing/plans';
import { test } from './browserUser';

const LAST_MARCH = '2026-03-04T18:00:00.000Z';
const school = { name: 'School and university fees for the twins', kind: 'cost', amount: 9000 };

const locked = makeAccount({ lockedUntilAge: 57, isCash: true });
const small = { name: 'Old', balance: 1000, monthlyContribution: 0, isCash: true };
const SCHOOL = makeEvent({ ...school, fromAge: 35, untilAge: 38 });
const PART_TIME = makeEvent({ name: 'Part-time', amount: 5000, fromAge: 'stop', forYears: 3 });

/** Each plan, with the words of its notices in full or in brief. */
const PLANS = {
  'no notice': [{}],
  'old balances': [{ account: { updatedAt: LAST_MARCH } }, /estimate/],
  'a shortfall': [{ account: { lockedUntilAge: 57 }, events: [SCHOOL] }, / short in /],
  'money that runs out': [{ assumptions: { nominalReturnPct: 4 } }, /runs out at 89/],
  'every notice at once': [
    {
      accounts: [locked, makeAccount({ ...small, updatedAt: LAST_MARCH })],
      events: [SCHOOL, PART_TIME],
      milestones: [{ kind: 'coast', firstReachedAt: '2026-01-01' }],
    },
    /^1 (balance is an )?estimate$/,
    /short (in )?\w+ 2032/i,
    /runs out at 9\d/i,
    /go part-time/,
  ],
};

const STOPPED = {
  'fresh balances': {},
  'old balances': { account: { updatedAt: LAST_MARCH } },
  'old balances, tax and a pension': {
    account: { updatedAt: LAST_MARCH },
    assumptions: { retirementTaxPct: 15 },
    events: [makeEvent()],
  },
};

async function expectAboveBar(user, parts) {
  await user.settle();
  const bar = await user.page.getByRole('tablist').boundingBox();
  for (const part of parts) {
    const { y, height } = await part.boundingBox();
    expect(y + height, `${part}`).toBeLessThanOrEqual(bar.y);
  }
}

for (const [width, height] of [
  [390, 844],
  // What an iPhone's status bar and home bar leave of that.
  [390, 779],
  [360, 740],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const [name, { account, ...parts }] of Object.entries(STOPPED)) {
      test(`Apply fits for someone who has stopped, with ${name}`, async ({ user }) => {
        const profile = { birthDate: '1965-01-06', stoppedOn: '2026-01-01' };
        await user.launch(
          makeSaved({ profile, account: { balance: 1100000, ...account }, ...parts }),
        );
        await expectAboveBar(user, [await user.control('Apply')]);
      });
    }

    for (const [name, [parts, ...notices]] of Object.entries(PLANS)) {
      test(`the date, chart, dial and Apply fit with ${name}`, async ({ user, page }) => {
        await user.launch(makeSaved(parts));
        await expectAboveBar(user, [
          ...['fi-date', 'chart', 'dial'].map((id) => page.getByTestId(id)),
          ...notices.map((words) => page.getByText(words).filter({ visible: true }).first()),
          await user.control('Apply'),
        ]);
        await expect(page.getByTestId('chip-full')).toHaveCount(1);

        const dial = () => page.getByTestId('dial').boundingBox();
        const place = await dial();
        const lift = await user.holdDial(0, 1);
        expect(await dial()).toEqual(place);
        await lift();
        expect(await dial()).toEqual(place);
      });
    }
  });
}
