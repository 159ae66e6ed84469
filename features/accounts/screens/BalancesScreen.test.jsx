import { device } from '@/testing/device';
import { addAccount } from '@/testing/journeys/steps';
import { settle, user } from '@/testing/phoneUser';
import { makeSaved, TODAY } from '@/testing/plans';

const FEBRUARY = '2027-02-06T18:00:00.000Z';
const TWO_YEARS_ON = '2029-01-06T18:00:00.000Z';
const january = (fiDate) => [{ day: TODAY, total: 100000, fiNumber: 1000000, fiDate }];

async function openAt(moment, parts) {
  jest.setSystemTime(new Date(moment));
  await user.launchOn('Accounts', makeSaved(parts));
  await user.tap(/Update balances$/);
}

async function saveBalance(balance) {
  await user.type('Index funds', balance);
  await user.tap('Save');
  if (user.has(/^Does “Index funds” hold/)) await user.tap('Yes, save it');
}

// A month on, 100,000 × 1.07 ^ (1 / 12) + 2,000 × 1.03 ^ (1 / 12) is 102,570.
test('a typo is put right in the same month, and the sentence stays to be read', async () => {
  await openAt(FEBRUARY, { history: january('2048-03-01') });
  await saveBalance('1,023,170');
  user.sees("You're $920,600 ahead of your plan, and you've reached your target.");
  await user.tap('Update balances');
  user.lacks(/Expected by now/);
  await saveBalance('102,317');
  await settle(7000);
  user.sees("Your total this month is $102,317, and your date hasn't moved since last month.");
  expect(user.stored().history.map(({ total }) => total)).toEqual([100000, 102317]);
});

test.each([
  [
    null,
    '102,570',
    {},
    /^You're right where your plan expected, and your target is now within reach, in \w+ 2048\.$/,
  ],
  [TODAY, '2,000,000', {}, /, and you still have enough to stop working\.$/],
  [
    TODAY,
    '102,317',
    {},
    /behind your plan for now, and you should be back at your target in March 2048\.$/,
  ],
  [
    '2048-03-01',
    '0',
    { monthlyContribution: 0 },
    /, and your target is out of reach at the moment\.$/,
  ],
  [null, '0', { monthlyContribution: 0 }, /, and your target isn't within reach yet\.$/],
])(
  'after a date of %s, a balance of %s has its own words',
  async (date, balance, account, words) => {
    await openAt(FEBRUARY, { history: january(date), account });
    await saveBalance(balance);
    user.sees(words);
  },
);

test('a new account is not taken for a gain', async () => {
  await openAt(FEBRUARY);
  await user.tap('Back');
  await addAccount(user, 'Old pension', '50,000');
  await user.tap(/Update balances$/);
  await saveBalance('102,570');
  user.sees(/^You're right where your plan expected, and your date is \w+ \d{4}\.$/);
});

test('a raise can be undone, takes retirement spending with it, and waits for Save', async () => {
  await openAt(TWO_YEARS_ON, { assumptions: { retirementSpending: 30000 } });
  await user.tap('Raise it');
  await user.tap('Undo');
  user.holds('Retirement spending', '$30,000');
  await user.tap('Raise it');
  user.sees('When you save, spending becomes $42,436 a year, with $31,827 in retirement.');
  expect(device.storage.writeCount).toBe(0);
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 42436 },
    assumptions: { retirementSpending: 31827 },
  });
});

test('an offer that is passed over comes back, and one that is declined does not', async () => {
  await openAt(TWO_YEARS_ON);
  await user.tap('Save');
  await user.tap('Update balances');
  await user.tap('Keep it');
  await user.tap('Save');
  await user.tap('Update balances');
  user.lacks(/^Raise your spending/);
  user.holds('Annual spending', '$40,000');
});

test('a check-in that cannot be stored says so, and makes no entry', async () => {
  await openAt(FEBRUARY);
  device.storage.fail('setItem');
  await saveBalance('5');
  user.sees("Couldn't save");
  expect(user.stored()).toEqual(makeSaved());
});
