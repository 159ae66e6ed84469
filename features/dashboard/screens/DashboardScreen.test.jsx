import { screen, within } from '@testing-library/react-native';
import { user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

const JANUARY_31 = '2027-01-31T18:00:00.000Z';

async function launchOn(day, account) {
  jest.setSystemTime(new Date(`${day}T18:00:00.000Z`));
  await user.launch(makeSaved({ account: { updatedAt: JANUARY_31, ...account } }));
}

async function openSnapshot() {
  await user.open('Settings');
  await user.tap('Export snapshot');
  return screen.getByTestId('snapshot', { includeHiddenElements: true });
}

test.each([
  ['2027-01-31', '21 y 1 m 1 d to go'],
  ['2027-02-01', '21 y 1 m 0 d to go'],
  ['2028-02-01', '20 y 1 m 0 d to go'],
])('balances of 31 January give March 2048 on %s, %s', async (day, countdown) => {
  await launchOn(day);
  user.reads('fi-date', 'March 2048');
  user.reads('countdown', countdown);
});

test('old balances are carried as estimates, and fresh ones are asked for', async () => {
  await launchOn('2028-02-01');
  user.sees('1 balance is an estimate');
  user.lacks(/later/);
  // 13 months of the spec's loop.
  const estimate = /an estimated \$130,715 in Jan 2027 money/;
  expect(screen.getByTestId('chart')).toHaveAccessibleName(estimate);
  await user.tap(/^Year by year/);
  user.reads('year-Today', /\$130,715/);
  user.sees(/^Today's balance is an estimate\. In Jan 2027 money/);
  user.sees(estimate);
  // 1,000,000 ÷ (1.07 ÷ 1.03) ^ (407 ÷ 12)
  user.sees(/^\$274,661 today would grow/);
});

test('a reached plan counts down 0 long after, and aims from the real next birthday', async () => {
  await launchOn('2030-02-01', { balance: 2000000 });
  user.reads('countdown', '0 days to go');
  user.reads('fi-age', 'Age 33 y 1 m');
  await user.tap('Get there by an age');
  user.reads('goal-age', '34');
});

test('a Halfway date that has arrived is due, though the balances are a day old', async () => {
  await launchOn('2027-02-01', { balance: 499000 });
  user.reads('chip-halfway', /due now/);
  user.sees('Your Halfway date has arrived');
  await user.tap(/^Year by year/);
  user.reads('year-Today', /Halfway: due/);
});

test('a date that has arrived is exported as due, and no preview is dated in the past', async () => {
  // 990,000 gets there in March. Only a balance can show that.
  await launchOn('2027-03-01', { balance: 990000 });
  user.reads('movers', /by an ageWithdraw a safer/);
  const lift = await user.holdDial(0, 1);
  await lift();
  user.reads('fi-date', 'Due now');
  expect(await openSnapshot()).toHaveTextContent(
    /1 March 2027\sBalances from 31 January 2027\sOlder balances count as estimatesYour date to stop working isDue now/,
  );
});

test('a pension and no account has a date, and still asks for Setup to be completed', async () => {
  await user.launch(makeSaved({ accounts: [], events: [makeEvent({ amount: 41000 })] }));
  user.reads('fi-date', 'January 2064');
  await user.tap(/Add an account to complete Setup$/);
  user.holds('Name', '');
});

test('costs and no account leave the target, which says what it pays for', async () => {
  const events = [makeEvent({ kind: 'cost', amount: 8000, fromAge: null })];
  await user.launch(makeSaved({ accounts: [], events, assumptions: { retirementTaxPct: 20 } }));
  // 25 × 48,000 ÷ 0.8
  user.reads('target', '$1,500,000');
  user.sees(/spending of \$40,000 a year, and for your events and tax\.$/);
  user.sees('Complete Setup to see your date');
});

test('the snapshot of a plan with no date does not point to a dial', async () => {
  await launchOn('2027-01-31', { balance: 0, monthlyContribution: 0 });
  const snapshot = await openSnapshot();
  expect(snapshot).toHaveTextContent(/No date yet/);
  expect(snapshot).not.toHaveTextContent(/dial/);
});

test('the snapshot says that the money runs out, with nothing to tap', async () => {
  await user.launchOn('Accounts', makeSaved({ assumptions: { nominalReturnPct: 4 } }));
  const snapshot = await openSnapshot();
  expect(snapshot).toHaveTextContent(/the money runs out at 89\./);
  expect(within(snapshot).queryAllByRole('button', { includeHiddenElements: true })).toEqual([]);
});

test.each([
  [1142857, '$1,142,857', '99%'],
  [1142857.15, '$1,142,858', '100%'],
])('at 3.5%%, a balance of %d reads %s of $1,142,858, and %s', async (balance, total, progress) => {
  await user.launch(makeSaved({ account: { balance }, assumptions: { withdrawalRatePct: 3.5 } }));
  user.reads('total', total);
  user.reads('target', '$1,142,858');
  user.reads('progress', progress);
  await user.tap(/^Year by year/);
  user.sees('$40,000 a year ÷ 3.5% = $1,142,858');
});

test.each([
  ['2027-01-31', {}, 'You could stop working in'],
  ['2027-01-31', { balance: 2000000 }, 'You have enough to stop now'],
  ['2027-01-31', { balance: 0, monthlyContribution: 0 }, 'On this plan, your target is'],
  ['2048-03-01', {}, 'Your date to stop working is'],
])('on %s, with %j, the headline says what it is', async (day, account, lead) => {
  await launchOn(day, account);
  user.reads('lead', lead);
});

test('a preview is marked above the date, from the first step until Reset', async () => {
  await user.launch(makeSaved({ account: { balance: 900000 } }));
  await user.tap('Spending');
  const lift = await user.holdDial(0.5, 0);
  user.reads('lead', 'Preview: you have enough to stop now');
  await lift();
  user.reads('lead', 'Preview: you have enough to stop now');
  await user.tap('Reset');
  user.reads('lead', 'You could stop working in');
});

test('every screen has the same total, and the same age a fortnight before a birthday', async () => {
  const parts = { profile: { birthDate: '1997-01-20' }, account: { balance: 2000000.6 } };
  await user.launch(makeSaved(parts));
  user.reads('total', '$2,000,000');
  user.reads('fi-age', 'Age 29 y 11 m');
  expect(screen.getByTestId('chart')).toHaveAccessibleName(/from \$2,000,000 today/);
  await user.tap(/^Year by year/);
  expect(screen.getByTestId('year-Today')).toHaveAccessibleName(/Age 29,.*Balance \$2,000,000,/);
  user.sees(/no years of saving left/);
  await user.tap('Back');
  await user.open('Will it last?');
  await user.tap('In past markets');
  user.reads('stop', 'If you stop now, at 29');
  expect(screen.getByTestId('paths')).toHaveAccessibleName(/from \$2,000,000 at 29/);
});

test('a right-to-left name is fenced off in the table and in the target', async () => {
  await user.launch(makeSaved({ events: [makeEvent({ name: 'פנסיה', fromAge: 35 })] }));
  await user.tap(/^Year by year/);
  user.sees('\u200e\u2068פנסיה\u2069 starts');
  user.sees('\u200e\u2068פנסיה\u2069');
});

test('the chips run in date order', async () => {
  await user.launch(makeSaved({ assumptions: { coastAge: 52 } }));
  const chips = screen.getAllByTestId(/^chip-/).map(({ props }) => props.testID);
  expect(chips).toEqual(['chip-halfway', 'chip-coast', 'chip-full']);
});

test('a purchase that came while the user was away, and was beyond the savings, is named on every screen', async () => {
  const house = makeEvent({
    name: 'House',
    kind: 'purchase',
    amount: 500000,
    per: null,
    fromAge: 31,
  });
  await user.launch(
    makeSaved({ assumptions: { nominalReturnPct: 0, inflationPct: 0 }, events: [house] }),
  );
  await user.comeBackAt('2029-01-06T18:00:00.000Z');
  await user.tap('Step up');
  await user.tap('Apply');
  // With no growth, 100,000 and 24 months of 2,000 leave 352,000 missing.
  const sentence = /House” leaves your savings short in Jan 2029, by \$352,000\./;
  user.reads('shortfall-line', sentence);
  await user.tap('Events');
  user.reads('events-result', sentence);
  await user.open('Will it last?');
  user.sees('As you assume');
});
