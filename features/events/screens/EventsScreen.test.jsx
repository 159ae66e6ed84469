import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { busyLife } from '@/testing/lives';
import { settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeSaved, TODAY } from '@/testing/plans';

const AMOUNT = /^Amount/;
const ROOF = makeEvent({ name: 'Roof', kind: 'purchase', amount: 30000, per: null, fromAge: 36 });
const loan = (fromAge) =>
  makeEvent({ name: 'Car', kind: 'paymentEnds', amount: 300, per: 'month', fromAge });

async function openWith(parts) {
  await user.launchOn('Events', makeSaved(parts));
}

async function add(choice, parts) {
  await openWith(parts);
  await user.tap('Add event');
  await user.tap(choice);
}

test.each([
  [/^Pension/, { choice: 'pension', kind: 'income', per: 'year', fromAge: 67, untilAge: null }],
  [
    /^Part-time/,
    {
      choice: 'partTime',
      kind: 'income',
      per: 'year',
      fromAge: 'stop',
      untilAge: null,
      forYears: 5,
    },
  ],
  [
    /^A mortgage/,
    { kind: 'paymentEnds', per: 'month', fromAge: 45, untilAge: null, risesWithInflation: false },
  ],
  [/^A cost/, { kind: 'cost', per: 'year', fromAge: 31, untilAge: 35 }],
  [/^Saving more/, { kind: 'saveMore', per: 'month', fromAge: 31, untilAge: null }],
  [/^Saving less/, { kind: 'saveLess', per: 'month', fromAge: 31, untilAge: 33 }],
  [/^Spending less/, { kind: 'spendLess', per: 'year', fromAge: 80, untilAge: null }],
  [
    /^A career break/,
    { choice: 'careerBreak', kind: 'careerBreak', per: 'month', fromAge: 31, untilAge: 32 },
  ],
  [/^A big purchase/, { kind: 'purchase', per: null, fromAge: 35, untilAge: null }],
  [/^A windfall/, { kind: 'windfall', per: null, fromAge: 40, untilAge: null }],
])('%s needs only an amount, and is stored with all of its fields', async (choice, fields) => {
  await add(choice);
  await user.type(AMOUNT, '900');
  await user.tap('Save');
  expect(user.stored().events).toEqual([
    {
      id: expect.any(String),
      name: expect.any(String),
      amount: 900,
      risesWithInflation: true,
      isCounted: true,
      pricedOn: TODAY,
      ...fields,
    },
  ]);
});

test('the form shows the month of an age, and the date as it is typed, and saves nothing early', async () => {
  await add(/^Pension/);
  user.sees('January 2064');
  await user.type(AMOUNT, '20k');
  user.reads('draft-result', /July 2045 \(−2 y 8 m\)/);
  await user.tap('Rises with inflation');
  user.reads('draft-result', /June 2047/);
  await user.type('Starts at age', '59½');
  user.sees('July 2056');
  expect(device.storage.writeCount).toBe(0);
});

test('an amount that does not rise is asked for as what will be paid, with its worth', async () => {
  await add(/^Pension/);
  await user.type('Amount, after tax', '20k');
  user.sees(/^In today's money/);
  await user.tap('Rises with inflation');
  user.lacks(/^In today's money/);
  // 20,000 ÷ 1.03^37 is 6,699.66.
  user.sees(/^The figure that will really be paid.* worth about \$6,700 a year in today's money/);
  await user.choose('Starts', 'Now');
  user.sees(/^The figure that will really be paid.* It will buy a little less each year\.$/);
  await user.choose('Starts', 'When I stop');
  await user.type(AMOUNT, '10');
  // Too little to move March 2048, and 10 ÷ 1.03^(254 / 12) is 5.35.
  user.sees(/worth about \$5 a year/);
});

test('a purchase that cannot be paid is named on its form, on Events and on the Dashboard', async () => {
  await add(/^A big purchase/, { assumptions: { nominalReturnPct: 3 } });
  await user.type('Name', 'בית');
  await user.type('Amount', '300000');
  // With no real growth, 100,000 and 60 months of 2,000 leave 80,000 missing.
  const sentence = '“\u200e\u2068בית\u2069” leaves your savings short in Jan 2032, by $80,000.';
  user.reads('draft-note', sentence);
  await user.tap('Save');
  user.reads('events-result', /“.+בית.+” leaves your savings short in Jan 2032/);
  user.reads('event-בית', /Your savings can't cover it/);
  await user.tap('Dashboard');
  user.reads('shortfall-line', sentence);
});

test('an end before its start is refused at the field, and mending the start clears it', async () => {
  await add(/^A cost/);
  await user.type(AMOUNT, '12000');
  await user.enter('Starts at age', '48');
  await user.tap('Save');
  user.sees('It must end after it starts, at 48');
  user.holds(AMOUNT, '12000');
  await user.type('Starts at age', '33');
  user.lacks('It must end after it starts, at 48');
  user.lacks('It must end after it starts, at 33');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ fromAge: 33, untilAge: 35, amount: 12000 }]);
});

test('a mistyped age that is no longer asked for blocks nothing, and comes back as typed', async () => {
  await add(/^A cost/);
  await user.type(AMOUNT, '100');
  await user.enter('Ends at age', '3');
  await user.choose('Ends', 'Never');
  await user.choose('Ends', 'At an age');
  user.holds('Ends at age', '3');
  await user.choose('Ends', 'Never');
  await user.choose('Starts', 'When I stop');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ fromAge: 'stop', untilAge: null }]);
});

test.each([
  [
    /^A big purchase/,
    'At age',
    '30',
    /^Choose an age that is still to come, such as 30\.5 for July 2027\./,
  ],
  [/^A mortgage/, 'Ends at age', '29', /^Choose an age that is still to come/],
  [/^A mortgage/, AMOUNT, '3400', /^“Mortgage” comes to \$40,800 a year/],
  [/^Part-time/, 'For how many years', '0', 'Enter years from 0.25 to 60'],
  [
    /^Spending less/,
    AMOUNT,
    '40001',
    /^“Spending less” comes to \$40,001 a year\. .* only \$40,000/,
  ],
  [/^A career break/, 'Ends at age', '', 'Enter an age from 16 to 100'],
])('%s with %s of %s is refused', async (choice, label, text, error) => {
  await add(choice);
  await user.type(AMOUNT, '100');
  await user.type(label, text);
  await user.tap('Save');
  user.sees(error);
  expect(device.storage.writeCount).toBe(0);
});

test('a second loan is refused at its amount if the two come to more than spending', async () => {
  await add(/^A mortgage/, { events: [{ ...loan(40), amount: 2000 }] });
  await user.type('Amount you pay', '2000');
  await user.tap('Save');
  user.sees(
    /” and “Mortgage” come to \$48,000 a year\. .* your spending, which is only \$40,000\.$/,
  );
  expect(device.storage.writeCount).toBe(0);
  await user.choose('How often', 'A year');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ per: 'month' }, { amount: 2000, per: 'year' }]);
});

test('Back from a new form asks, and returns to the choices', async () => {
  await add(/^A windfall/);
  await user.type(AMOUNT, '5');
  await user.tap('Back');
  await user.tap('Discard');
  await user.tap(/^A big purchase/);
  user.holds(AMOUNT, '');
});

test('a double tap on Save makes one event', async () => {
  await add(/^A career break/);
  await user.type(AMOUNT, '2000');
  const release = device.storage.stall('setItem');
  await user.tap('Save');
  await user.tap('Save');
  release();
  await settle();
  expect(user.stored().events).toMatchObject([{ amount: 2000 }]);
});

test('the switch tries life without an event, and keeps it', async () => {
  await openWith({ events: [makeEvent()] });
  user.reads(
    'events-result',
    /July 20452 y 8 m earlier than without them\sWithout them: March 2048/,
  );
  user.reads('event-State pension', /\$20,000 a year from 67−2 y 8 m/);
  expect(
    screen.getByLabelText(/^Timeline from age 30 to 80: State pension\. You stop at 48\.$/),
  ).toBeTruthy();
  await user.tap('Count State pension');
  user.reads('events-date', 'March 2048');
  user.reads('event-State pension', /off$/);
  await user.tap(/^State pension,/);
  await user.edit(AMOUNT, 1, ['Backspace', '3']);
  await user.tap('Save');
  expect(user.stored().events).toEqual([makeEvent({ amount: 30000, isCounted: false })]);
});

test('Delete asks first', async () => {
  await openWith({ events: [ROOF] });
  await user.tap(/^Roof,/);
  await user.tap('Delete');
  await user.tap('Cancel');
  expect(user.stored().events).toEqual([ROOF]);
  await user.tap('Delete');
  await user.tap('Delete');
  user.sees('What will change along the way?');
});

test('a one-off whose month has come is "due", can be renamed, and is settled by that name', async () => {
  jest.setSystemTime(new Date('2033-02-06T18:00:00Z'));
  await openWith({ events: [ROOF] });
  user.reads('event-Roof', /Still counted\. You can settle it when you update your balancesdue/);
  await user.tap(/^Roof,/);
  await user.type('Name', 'New roof');
  await user.tap('Save');
  await user.tap('Accounts');
  await user.tap(/Update balances$/);
  user.sees('New roof, $30,000');
  await user.tap('It happened');
  await user.tap('Save');
  expect(user.stored().events).toEqual([]);
});

test('a payment that has ended takes effect once, however often Save is pressed', async () => {
  await user.launchOn('Accounts', makeSaved({ events: [loan(30.08), ROOF] }));
  await user.comeBackAt('2027-02-06T18:00:00Z');
  await user.tap(/Update balances$/);
  user.holds('Annual spending', '$36,400');
  await user.type('Index funds', '101,000');
  const release = device.storage.stall('setItem');
  await user.tap('Save');
  await user.tap('Save');
  release();
  await settle();
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 36400, extraMonthlySaving: 0 },
    events: [{ name: 'Car', kind: 'saveMore', amount: 300 }, ROOF],
  });
});

test('the spending field names what it includes, and what it leaves out', async () => {
  const school = makeEvent({ name: 'School', kind: 'cost', fromAge: null, untilAge: 40 });
  await user.launch(makeSaved({ events: [loan(35), school, ROOF] }));
  await user.open('Profile');
  user.sees(
    /Count “Car” in this amount: your plan drops it when it ends\. Your plan counts “School” already/,
  );
});

test('a 101st event is refused', async () => {
  await openWith(busyLife(100, 1));
  await user.tap('Add event');
  user.sees('100 events is the limit');
});

test('spending that is typed once a loan has ended is simply the true figure', async () => {
  await openWith({ events: [loan(30.08)] });
  await user.comeBackAt('2027-02-06T18:00:00Z');
  await user.open('Profile');
  await user.type('Annual spending', '36,500');
  await user.tap('Save');
  await user.restart();
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 36500 },
    events: [{ kind: 'saveMore', amount: 300 }],
  });
  user.reads('target', '$912,500');
});

test('a break that has begun stays an event, and a contribution says that it is counted', async () => {
  const pause = makeEvent({
    name: 'Break',
    kind: 'saveLess',
    amount: 2000,
    per: 'month',
    fromAge: 30,
    untilAge: 31,
  });
  await openWith({ events: [pause], assumptions: { savingGrowthPct: 3 } });
  await user.tap('Accounts');
  await user.tap(/^Index funds,/);
  user.sees(/Your plan counts “Break” already, so enter your usual figure\.$/);
  await user.type('Balance', '101,000');
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    accounts: [{ balance: 101000, monthlyContribution: 2000 }],
    events: [pause],
  });
});

test('years wait while the start is an age, and give way to an end at an age', async () => {
  await add(/^Pension/);
  await user.choose('Starts', 'When I stop');
  await user.choose('Ends', 'After some years');
  user.lacks("Partner's");
  await user.type(AMOUNT, '9000');
  await user.type('For how many years', '2½');
  await user.choose('Starts', 'At an age');
  user.lacks('For how many years');
  await user.choose('Starts', 'When I stop');
  await user.tap('Save');
  await user.tap(/^Pension, \$9,000 a year for 2\.5 years from your date/);
  await user.choose('Ends', 'At an age');
  await user.type('Ends at age', '60');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ fromAge: 'stop', untilAge: 60, forYears: null }]);
});

test('a stored loan keeps rising until its switch says otherwise', async () => {
  await openWith({ events: [loan(45)] });
  await user.tap(/^Car,/);
  await user.tap('Save');
  expect(device.storage.writeCount).toBe(0);
  await user.tap(/^Car,/);
  await user.tap('Rises with inflation');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ fromAge: 45, risesWithInflation: false }]);
});

test("a partner's event goes by their age, in its suggestions, errors and start", async () => {
  await add(/^A cost/, { profile: { partnerBirthDate: '1987-07-01' } });
  await user.type(AMOUNT, '100');
  await user.type('Ends at age', '36');
  await user.tap("Partner's");
  user.holds('Starts at age', '40');
  user.sees('Your partner is that age in July 2027');
  await user.choose('Starts', 'Now');
  await user.tap('Save');
  user.sees('Choose an age that your partner has yet to reach, such as 39.75 for April 2027');
  await user.type('Ends at age', '46');
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ isPartners: true, fromAge: 39.5, untilAge: 46 }]);
  user.sees(/^\$100 a year, partner's age 39\.5 to 46/);
});

test('someone who has stopped sees what they can spend, and is offered no saving', async () => {
  const rent = makeEvent({ name: 'Rent', amount: 6000, fromAge: null });
  const raise = makeEvent({ name: 'Raise', kind: 'saveMore', fromAge: 40 });
  await openWith({
    profile: { stoppedOn: '2026-01-01' },
    account: { balance: 1000000 },
    events: [rent, raise],
  });
  // 4% of 1,000,000, and the rent for life.
  user.reads('events-result', /spend\$46,000 a yearWithout them: \$40,000 a year/);
  user.reads('event-Rent', /\+\$6,000 a year to spend$/);
  user.reads('event-Raise', /It counts only while you work/);
  user.lacks(/your date/);
  await user.tap('Add event');
  user.lacks(/^(Saving|A career break|My partner)/);
  await user.tap(/^A cost/);
  await user.type(AMOUNT, '100');
  await user.choose('Starts', 'When I stopped');
  await user.choose('Ends', 'After some years');
  await user.type('For how many years', '1');
  await user.tap('Save');
  user.sees(/^That many years have passed since you stopped/);
  await user.type('For how many years', '3');
  user.sees('Counted from when you stopped, so until January 2029');
  user.lacks(/^Your date/);
});

const OLD = { updatedAt: '2025-01-06T18:00:00.000Z' };

test('a one-off from before the newest balance is past', async () => {
  await openWith({
    events: [{ ...ROOF, fromAge: 29 }],
    accounts: [makeAccount(OLD), makeAccount({ name: 'New' })],
  });
  user.reads('event-Roof', 'Roof$30,000 at 29past');
});

test('with old balances, "Now" is this month and not theirs', async () => {
  await add(/^Saving more/, { account: OLD });
  await user.type(AMOUNT, '500');
  await user.choose('Starts', 'Now');
  await user.tap('Save');
  // The other amounts are two years old, so a sheet offers to raise them.
  await user.tap('Save');
  expect(user.stored().events).toMatchObject([{ fromAge: 30 }]);
});

test('a spending below the payments that it includes is refused', async () => {
  await user.launchOn('Assumptions', makeSaved({ events: [{ ...loan(40), amount: 1000 }] }));
  await user.enter('Retirement spending', '10000');
  await user.tap('Yes, save it');
  user.sees(/comes to \$12,000 a year\. Your plan takes that off your retirement spending/);
});
