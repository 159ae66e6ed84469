import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeSaved, NOW, TODAY, TYPICAL } from '@/testing/plans';
import { statementsOf } from '@/testing/statements';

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
  user.lacks(/behind|ahead/);
  await saveBalance('1,023,170');
  user.sees("You're $920,600 ahead of your plan, and you've reached your target.");
  await user.tap('Update balances');
  user.lacks(/Your plan expected/);
  await saveBalance('102,317');
  await settle(7000);
  user.sees("You're on plan, and you should be at your target in March 2048.");
  expect(user.stored().history.map(({ total }) => total)).toEqual([100000, 102317]);
});

test.each([
  [[], []],
  [[/^Clear today's record of Coast.*Halfway.*Full/], ['coast', 'halfway', 'full']],
])('correcting a slip offers to clear the records that it made: %s', async (taps, kept) => {
  await openAt(FEBRUARY);
  await saveBalance('1,023,170');
  await user.tap('Update balances');
  await user.type('Index funds', '102,317');
  for (const name of ['Save', ...taps, 'Yes, save it']) await user.tap(name);
  expect(user.stored().milestones.map(({ kind }) => kind)).toEqual(kept);
});

const NOTHING = { balance: 0, monthlyContribution: 0 };

test.each([
  [{}, '102,570', /^You're on plan, and your date is still March 2048\.$/],
  [{}, '92,570', /^You're \$10,000 behind your plan, and this moves your date \d months later\.$/],
  [NOTHING, '500,000', /, and your target is now within reach, in \w+ 2045\.$/],
  [{ balance: 1990000 }, '2,000,000', /, and your target is still reached\.$/],
  [
    { balance: 2000000 },
    '102,317',
    /behind your plan, and you should be at your target in March 2048\.$/,
  ],
  [{ monthlyContribution: 0 }, '0', /, and your target is out of reach at the moment\.$/],
  [{ ...NOTHING, balance: 50 }, '0', /, and your target isn't within reach yet\.$/],
])('after %j, a balance of %s has its own words', async (account, balance, words) => {
  await openAt(FEBRUARY, { account });
  await saveBalance(balance);
  user.sees(words);
});

test('a plain monthly check-in of three accounts is five taps, with no question', async () => {
  const saved = makeSaved({ accounts: TYPICAL.accounts.slice(1) });
  jest.setSystemTime(new Date(FEBRUARY));
  await user.launch(saved);
  await user.tap(/Update balances$/);
  for (const [at, { name }] of saved.accounts.entries())
    await user.type(name, statementsOf(saved)(1)[at].toFixed(2));
  await user.tap('Save');
  user.sees(/^You're on plan, /);
  expect(screen.getByTestId('fi-date')).toBeOnTheScreen();
  user.lacks(/estimate/);
});

async function addBonds(balance, source) {
  await user.tap('Back');
  await user.tap('Add account');
  await user.type('Name', 'Bonds');
  await user.tap('Brokerage');
  await user.type('Balance', balance);
  await user.tap('Save');
  expect(device.storage.writeCount).toBe(0);
  await user.tap(source);
  await user.tap('Save');
}

test('a new account is not taken for a gain', async () => {
  await openAt(FEBRUARY);
  await addBonds('50,000', 'New to this plan');
  await user.tap(/Update balances$/);
  await saveBalance('102,570');
  user.sees(/^You're on plan, and your date is still \w+ \d{4}\.$/);
});

test('money that moves to a new account, and back, is neither a gain nor a loss', async () => {
  async function finishWith(balance) {
    await user.type('Index funds', balance);
    await user.tap('Save');
    user.reads('accounts-total', '$102,570');
    expect(user.stored().history[0].ahead).toBeCloseTo(0, 0);
  }
  await openAt(FEBRUARY);
  await addBonds('90,000', 'Moved from another account here');
  await finishWith('12,570');
  for (const name of [/^Bonds,/, 'Delete', 'Moved to another account here', 'Delete'])
    await user.tap(name);
  await finishWith('102,570');
  await user.tap('See your progress');
  user.reads('progress-gap', 'On plan');
});

test('saving with no open account is the row "Other savings", and a figure makes it an account', async () => {
  const parts = { account: { lockedUntilAge: 59.5 }, profile: { extraMonthlySaving: 1000 } };
  const [funds, other] = statementsOf(makeSaved(parts))(24).map(Math.round);
  await openAt(TWO_YEARS_ON, parts);
  user.sees(
    new RegExp(
      `about \\$${other.toLocaleString('en-US')}\\. Enter 0 if this saving is in your accounts`,
    ),
  );
  await user.type('Other savings', `${other}`);
  await saveBalance(`${funds}`);
  user.sees(/^You're on plan/);
  expect(user.stored().accounts[1]).toMatchObject({ name: 'Other savings', balance: other });
  await user.tap(/Update balances$/);
  user.lacks(/no account yet/);
});

test('after a purchase, a check-in asks for the balances that it lacks, and says why', async () => {
  const roof = { name: 'Roof', kind: 'purchase', amount: 12000, per: null, fromAge: 30.08 };
  const cash = makeAccount({ name: 'Cash', isCash: true, balance: 20000, monthlyContribution: 0 });
  await openAt(FEBRUARY, { accounts: [makeAccount(), cash], events: [makeEvent(roof)] });
  await user.tap('Back');
  await user.tap(/^Cash,/);
  // The plan took the roof from the cash, but the fund paid: 102,570 less 12,030.
  await user.type('Balance', '20,049');
  await user.tap('Save');
  user.sees(/^Your plan can't know which account/);
  await user.tap('It happened');
  await user.tap('Save');
  expect(device.storage.writeCount).toBe(0);
  await saveBalance('90,541');
  expect(user.stored().history).toMatchObject([{ total: 110590, ahead: expect.closeTo(0, 0) }]);
});

// Two years on, prices are up by 1.03 ^ 2, which is 6.09%.
test('a raise can be switched off and on, or corrected, and waits for Save', async () => {
  await openAt(TWO_YEARS_ON, { assumptions: { retirementSpending: 30000 } });
  await user.tap('Keep up with prices');
  user.reads('prices', /Annual spending\$40,000Retirement spending\$30,000/);
  await user.tap('Keep up with prices');
  user.reads('prices', /\$40,000 → \$42,436.*\$30,000 → \$31,827.*\$2,000 → \$2,122/);
  await user.tap(/^Into Index funds/);
  await user.type('Into Index funds', '2,500');
  expect(device.storage.writeCount).toBe(0);
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 42436 },
    assumptions: { retirementSpending: 31827 },
    accounts: [{ monthlyContribution: 2500 }],
  });
});

test('a raise that is left unsaved comes back, and one that is declined does not', async () => {
  await openAt(TWO_YEARS_ON);
  await user.tap('Back');
  await user.tap(/Update balances$/);
  await user.tap('Keep up with prices');
  await user.tap('Save');
  await user.tap(/Update balances$/);
  user.lacks('Keep up with prices');
  user.holds('Annual spending', '$40,000');
});

test('an account’s form asks about a one-off too: Cancel saves nothing, and "Not yet" moves it', async () => {
  const roof = { name: 'Roof', kind: 'purchase', amount: 12000, per: null, fromAge: 30.08 };
  await openAt(FEBRUARY, { events: [makeEvent(roof)] });
  // 102,570.35 less 12,000 × 1.03 ^ (1 / 12)
  user.sees(/^Your plan expected about \$90,541, after “Roof”\./);
  await user.tap('Back');
  await user.tap(/^Index funds,/);
  await user.type('Balance', '102,570');
  await user.tap('Save');
  await user.tap('Cancel');
  await user.tap('Save');
  await user.tap('Save');
  user.sees('Choose “It happened” or “Not yet”');
  expect(device.storage.writeCount).toBe(0);
  await user.tap('Not yet');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ name: 'Roof', fromAge: 30.17 }]);
  expect(user.stored().history[0].ahead).toBeCloseTo(0, 0);
});

test.each([
  ['a purchase', { fromAge: 30.08 }, 30.17],
  ['a younger partner’s purchase', { fromAge: 25.08, isPartners: true }, 25.17],
])('%s that is put off, and then paid in the same month, counts once', async (_, when, inMarch) => {
  const roof = { name: 'Roof', kind: 'purchase', amount: 12000, per: null, ...when };
  const profile = { partnerBirthDate: '2002-01-06' };
  await openAt(FEBRUARY, { profile, events: [makeEvent(roof)] });
  user.sees(/^You planned this for February 2027\./);
  await user.tap('Not yet');
  await user.type('Index funds', '102,570');
  await user.tap('Save');
  expect(user.stored().events[0].fromAge).toBe(inMarch);

  await user.tap(/Update balances$/);
  await user.type('Index funds', '90,570');
  await user.tap('Save');
  user.sees('Has “Roof” happened already?');
  user.sees(
    /^You planned this \$12,000 for March 2027, and your balances are lower than expected\./,
  );
  await user.tap('It happened');
  expect(user.stored()).toMatchObject({ events: [], accounts: [{ balance: 90570 }] });
  user.sees(/on plan/);
  // The purchase has had a month's inflation: 12,000 × 1.03 ^ (1 / 12) is 12,029.59.
  expect(user.stored().history[0].ahead).toBeCloseTo(29.59 - 0.35, 0);
});

test('a check-in that is open as time moves on takes in the new review, and keeps its answers', async () => {
  const oneOff = (name, fromAge) =>
    makeEvent({ id: `${name}.[0]`, name, kind: 'windfall', amount: 1000, per: null, fromAge });
  await openAt(FEBRUARY, { events: [oneOff('Bonus', 31), oneOff('Gift', 30.08)] });
  await user.tap('Not yet');
  await user.comeBackAt(TWO_YEARS_ON);
  user.reads('prices', /\$40,000 → \$42,436/);
  user.sees(/, after “Bonus”\./);
  await user.choose('“Bonus”', 'It happened');
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 42436 },
    events: [{ name: 'Gift', fromAge: 32.08 }],
  });
});

test('a check-in that cannot be stored says so, and makes no entry', async () => {
  await openAt(FEBRUARY);
  device.storage.fail('setItem');
  await saveBalance('5');
  user.sees("Couldn't save");
  expect(user.stored()).toEqual(makeSaved());
});

describe('a balance that is left alone stays an estimate', () => {
  const OCTOBER = '2027-10-06T18:00:00.000Z';

  test('if only spending is changed', async () => {
    await openAt(OCTOBER);
    // 40,000 × 1.03 ^ (9 / 12)
    await user.type('Annual spending', '40,897');
    await user.tap('Save');
    user.sees('Keep up with prices');
    await user.tap('Save');
    expect(user.stored().accounts).toMatchObject([{ balance: 100000, balanceDay: TODAY }]);
    user.sees(/independent in March 2048$/);
  });

  test('if a digit is typed and deleted, until its switch says that it is right', async () => {
    await openAt(OCTOBER);
    await user.edit('Index funds', 6, ['1', 'Backspace']);
    user.lacks(/behind|ahead/);
    await user.tap('Save');
    expect(user.stored()).toEqual(makeSaved());
    await user.tap(/Update balances$/);
    await user.tap('No change in Index funds');
    await user.tap('Save');
    expect(user.stored().accounts).toMatchObject([{ balance: 100000, balanceDay: '2027-10-06' }]);
  });

  test('and holds an inheritance that has happened', async () => {
    const gift = { name: 'Gift', kind: 'windfall', amount: 200000, per: null, fromAge: 30.5 };
    const parts = { events: [makeEvent(gift)] };
    await openAt(OCTOBER, parts);
    await user.tap('It happened');
    await user.tap('Save');
    expect(user.stored()).toMatchObject({
      accounts: [{ balance: 100000, updatedAt: NOW }],
      events: [],
    });
    expect(user.stored().history).toBeUndefined();
    // The spec's loop, with 200,000 more in month 6, passes 1,000,000 in month 179.
    user.sees(/independent in December 2041$/);
  });
});

test('a purchase that is put off rises with prices, and the date holds', async () => {
  const house = { name: 'House', kind: 'purchase', amount: 150000, per: null, fromAge: 35 };
  await openAt('2032-01-06T18:00:00.000Z', { events: [makeEvent(house)] });
  await user.tap('It happened');
  user.lacks('$173,891');
  await user.tap('Not yet');
  // Five years of the spec's loop, at the prices of 2032.
  await user.type('Index funds', '293,258');
  user.reads('draft-result', /^Your date with this: \w+ \d{4}( \(−1 m\))?$/);
  await user.tap('Save');
  // 150,000 × 1.03 ^ 5
  expect(user.stored().events).toMatchObject([{ amount: 173891, fromAge: 35.08 }]);
});

test('savings that have been spent are estimated at 0, and never below', async () => {
  const then = '2019-01-06T18:00:00.000Z';
  const profile = { birthDate: '1957-01-06', stoppedOn: '2019-01-06', updatedAt: then };
  await user.launch(makeSaved({ profile, account: { updatedAt: then } }));
  user.reads('can-spend-basis', 'a year, which is 4% of an estimated $0 in Jan 2019 money');
  await user.tap(/Update balances$/);
  await user.type('Index funds', '5,000');
  user.reads('draft-note', '$5,000 ahead of your plan');
});
