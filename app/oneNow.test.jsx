// Months after the last save, every screen starts from this month and from the same total.
import { screen } from '@testing-library/react-native';
import { outlineOf, settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeKept, makeSaved, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';

const purchase = (amount, fromAge, fields) =>
  makeEvent({ name: 'House', kind: 'purchase', amount, per: null, fromAge, ...fields });

async function launchOn(day, saved) {
  jest.setSystemTime(new Date(`${day}T18:00:00Z`));
  await user.launch(saved);
}

function estimateOf(saved, month) {
  const { balances } = reference({ ...saved, today: TODAY }).months[month];
  const total = Math.floor(balances.reduce((sum, balance) => sum + balance));
  return `an estimated $${total.toLocaleString('en-US')} in Jan 2027 money`;
}

test('a lower return moves the headline and the crossing later, to the same month', async () => {
  await launchOn('2028-01-06', makeSaved());
  user.sees(/^In Jan 2027 money\. For education/);
  await user.tap('Return');
  await user.tap('Step down');

  const [balance] = reference({ ...makeSaved(), today: TODAY }).months[12].balances;
  const lower = makeSaved({ account: { balance }, assumptions: { nominalReturnPct: 6.75 } });
  const month = reference({ ...lower, today: '2028-01-06' }).indexes.fiMonthIndex;
  user.reads('dial-delta', `+${month + 12 - 254} m`);
  const [line, [x]] = ['line', 'crossing'].map((name) =>
    outlineOf(`live-${name}`)
      .match(/[\d.]+/g)
      .map(Number),
  );
  const yearWidth = (line.at(-2) - line[0]) / (line.length / 2 - 1);
  expect(((x - line[0]) / yearWidth) * 12).toBeCloseTo(month, 0);
});

test('the Dashboard and "Will it last?" give the same odds', async () => {
  const accounts = [
    makeAccount({ name: 'Funds', balance: 300000, monthlyContribution: 500 }),
    makeAccount({ name: 'Work', balance: 640000, monthlyContribution: 1500 }),
  ];
  const saved = makeSaved({ profile: { birthDate: '1977-01-06' }, accounts });
  await launchOn('2028-01-10', saved);
  await settle(1000);
  const [odds] = screen.getByTestId('odds').children;
  await user.tap(/^How sure is it/);
  await user.tap('Now');
  user.reads('tested', `with ${estimateOf(saved, 12)}`);
  user.reads('lasted', odds);
});

test('stopping now counts a purchase that has come', async () => {
  const saved = makeSaved({ account: { balance: 1050000 }, events: [purchase(300000, 30.25)] });
  await launchOn('2027-06-06', saved);
  await user.open('Will it last?');
  await user.tap('Now');
  expect(estimateOf(saved, 5)).toMatch(/\$77\d,/);
  user.reads('tested', `with ${estimateOf(saved, 5)}`);
});

test('a target that only estimates meet stays due on the dial, and is reached nowhere', async () => {
  const claims = /(target|still|is|you've) reached|^reached$|you have enough|with enough/i;
  const accounts = [makeAccount({ balance: 490000 }), makeAccount({ name: 'Old', balance: 1000 })];
  const saved = makeSaved({ accounts, assumptions: { coastAge: 31 }, events: [purchase(5, 80)] });
  await launchOn('2037-09-06', saved);
  await user.tap('Step up');
  user.reads('fi-date', 'Due now');
  user.reads('dial-delta', 'no change');
  user.lacks(claims);
  await user.tap(/^Year by year/);
  user.lacks(claims);
  await user.tap('Back');
  for (const tab of ['Events', 'Assumptions', 'Milestones', 'Accounts']) {
    await user.tap(tab);
    user.lacks(claims);
  }
  await user.tap(/Update balances$/);
  await user.type('Old', '300,000');
  await user.tap('Save');
  user.sees(/your date is due/);
  await user.tap('See your progress');
  user.reads('entry-2037-09', /Due99%/);
  user.lacks(claims);
});

test('990,000 is due by September, with a step of the dial or without', async () => {
  await launchOn('2027-09-06', makeSaved({ account: { balance: 990000 } }));
  user.reads('fi-date', 'Due now');
  await user.tap('Step up');
  user.reads('fi-date', 'Due now');
  user.reads('total', '$990,000');
});

test('a shortfall stays on the Dashboard once its purchase has left the events', async () => {
  const assumptions = { nominalReturnPct: 0, inflationPct: 0 };
  await launchOn('2029-01-06', makeSaved({ assumptions, events: [purchase(500000, 31)] }));
  await user.tap(/Update balances$/);
  await user.tap('It happened');
  await user.tap('Save');
  expect(user.stored().events).toEqual([]);
  // 100,000 and 24 months of 2,000 leave 352,000 missing.
  user.reads('shortfall-line', 'Your savings run short in Jan 2029, by $352,000.');
});

test('the Dashboard tells once of a loan’s end, and the date does not move', async () => {
  const loan = makeEvent({ name: 'Car', kind: 'paymentEnds', amount: 3600, fromAge: 30.5 });
  await user.launch(makeSaved({ events: [loan] }));
  const date = screen.getByTestId('chart').props['aria-label'].match(/Independent in (\w+.\d+)/)[1];
  await user.comeBackAt('2027-06-30T18:00:00Z');
  user.lacks(/ended/);
  await user.comeBackAt('2027-07-01T18:00:00Z');
  user.sees('“Car” ended, so you now spend $36,400 a year');
  user.reads('fi-date', date);
  await user.tap(/Got it$/);
  await user.restart();
  user.lacks(/ended/);
  user.reads('fi-date', date);
});

test('the open form of a loan that ends becomes the form of the saving that it leaves', async () => {
  const loan = makeEvent({ name: 'Car', kind: 'paymentEnds', amount: 3600, fromAge: 30.5 });
  await user.launchOn('Events', makeSaved({ events: [loan] }));
  await user.tap(/^Car,/);
  await user.comeBackAt('2027-07-01T18:00:00Z');
  user.sees('Saving more');
  await user.type('Name', 'Old car');
  await user.tap('Save');
  expect(user.stored()).toMatchObject({
    profile: { annualSpending: 36400 },
    events: [{ name: 'Old car', kind: 'saveMore' }],
  });
});

test('someone who has stopped is told of a loan’s end in their one spending', async () => {
  await launchOn(
    '2027-07-01',
    makeSaved({
      profile: { stoppedOn: TODAY },
      account: { balance: 1000000 },
      assumptions: { retirementSpending: 30000 },
      events: [makeEvent({ name: 'Car', kind: 'paymentEnds', amount: 3600, fromAge: 30.5 })],
    }),
  );
  user.sees('“Car” ended, so you now spend $26,400 a year');
});

test('a kept plan whose own one-off has fallen due needs a new date, and cannot be used', async () => {
  const house = purchase(80000, 30.5, { isCounted: false });
  const plans = [makeKept({ name: 'Rent' }), makeKept({ name: 'Buy', eventIds: [house.id] })];
  await launchOn('2028-01-06', makeSaved({ events: [house], plans }));
  await user.open('Compare plans');
  const [rent, buy] = screen.getAllByTestId('plan-date');
  expect(rent).toHaveTextContent('Mar 2048');
  expect(buy).toHaveTextContent('Needs a new date');
  await user.tap('Use Buy');
  user.sees('The month of “House” has gone by. Give it a new date in Events first.');
  expect(user.stored().events).toEqual([house]);
});
