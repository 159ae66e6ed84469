// Every worked case, through each screen that shows its result.
import { screen, within } from '@testing-library/react-native';
import cases from '@/testing/cases/lives.json';
import { busyLife, lifeNamed } from '@/testing/lives';
import { user } from '@/testing/phoneUser';
import { makeSaved, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { savedLife } from '@/testing/savedLives';

const HIDDEN_TOO = { includeHiddenElements: true };

const money = (amount) => `$${(Math.ceil(amount - 0.005) || 0).toLocaleString('en-US')}`;
const monthOf = (day, month = 'long') =>
  new Date(day).toLocaleDateString('en-US', { month, year: 'numeric', timeZone: 'UTC' });
const dayAt = (monthIndex) => Date.UTC(2027, monthIndex);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const textIn = (testID) => textOf(screen.getByTestId(testID, HIDDEN_TOO));
const amountsIn = (text) =>
  text
    .match(/−?\$\d{1,3}(,\d{3})*/g)
    .map((amount) => +amount.replace('−', '-').replace(/[$,]/g, ''));
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const expectWholeWords = () =>
  expect(textOf(screen.root)).not.toMatch(/NaN|undefined|null|Infinity|false/);

function titleOf(monthIndex, month) {
  if (monthIndex === null) return 'Not reached by 100';
  return monthIndex === 0 ? 'Reached' : monthOf(dayAt(monthIndex), month);
}

function expectPartsToAddUp() {
  const rows = within(screen.getByTestId('target-parts')).getAllByText(/^[+−]?\$[\d,]+$/);
  const amounts = rows.flatMap((row) => amountsIn(textOf(row)));
  expect(sum(amounts.slice(0, -1))).toBe(amounts.at(-1));
  return amounts;
}

/** The model's date with one assumption changed. */
const dateWith = (input, change) =>
  reference({ ...input, assumptions: { ...input.assumptions, ...change } }).indexes.fiMonthIndex;

async function checkDashboard({ input, expected }) {
  const { fiNumber, fiMonthIndex, enoughMonthIndex, shortMonthIndex } = expected;
  user.reads('fi-date', titleOf(fiMonthIndex));
  user.reads('target', money(fiNumber));
  const total = sum(input.accounts.map(({ balance }) => balance));
  const share = fiNumber && Math.min(99, Math.floor((total * 100) / fiNumber + 1e-9));
  user.reads('progress', `${fiMonthIndex === 0 ? 100 : share}%`);
  expect(user.has('saving more would help')).toBe(fiMonthIndex === null);

  const heldBack = user.has(/^Locked accounts (cost|leave) you/);
  expect(heldBack).toBe(enoughMonthIndex !== fiMonthIndex);
  if (heldBack) expect(textIn('lock-cost')).toContain(titleOf(enoughMonthIndex));
  expect(user.has(/ short in /)).toBe(shortMonthIndex !== null);
  if (shortMonthIndex)
    expect(textIn('shortfall-line')).toContain(titleOf(shortMonthIndex, 'short'));

  const { nominalReturnPct } = input.assumptions;
  // No return beyond the dial's 12% is advised.
  const atOneMore =
    nominalReturnPct > 11
      ? fiMonthIndex
      : dateWith(input, { nominalReturnPct: nominalReturnPct + 1 });
  const [, years = 0, months = 0] = `${textIn('movers')} point higher`.match(
    /point higher(?:−(?:(\d+) y ?)?(?:(\d+) m)?)?/,
  );
  expect(years * 12 + +months).toBe(fiMonthIndex - atOneMore);

  await user.tap('Get there by an age');
  const [spending] =
    textIn('goal').match(/(?<=(?:spending to|rise to|spend in retirement)\$)[\d,]+/) ?? [];
  const [birthYear, birthMonth] = input.profile.birthDate.split('-');
  const monthsToGoal = (textIn('goal-age') - (2027 - birthYear)) * 12 + (birthMonth - 1);
  const isInTime = (retirementSpending) =>
    (dateWith(input, { retirementSpending }) ?? Infinity) <=
    (fiMonthIndex === 0 ? 0 : monthsToGoal);
  // There is no row if even half of today's spending is too much, or if all of it is just the most.
  const { annualSpending } = input.profile;
  if (!spending && !isInTime(annualSpending / 2)) return user.lacks(/^Cut retirement/);
  const most = spending ? +spending.replaceAll(',', '') : annualSpending;
  return expect([isInTime(most), isInTime(most + 1)]).toEqual([true, false]);
}

function checkBreakdown({ input, expected }) {
  const { fiNumber, fiMonthIndex, coastNumber } = expected;
  const rows = screen.getAllByTestId(/^year-/).map(({ props }) => props['aria-label']);
  const cell = (row, name) => amountsIn(row.match(`${name} [+−]?\\$[\\d,]+`)?.[0] ?? '$0')[0];
  rows.slice(1).forEach((row, last) => {
    const flows = ['Put in', 'Events', 'Growth'].map((name) => cell(row, name));
    expect(cell(rows[last], 'Balance') + sum(flows)).toBe(cell(row, 'Balance'));
  });
  if (input.events.length === 0) expect(rows.join()).not.toMatch(/Events/);
  if (fiMonthIndex > 0) expect(rows.at(-1)).toContain(`Up to ${titleOf(fiMonthIndex, 'short')}`);
  const [first, last] = [0, -1].map((at) => money(expected.seriesSample.at(at).target));
  if (first !== last) expect(rows[0]).toContain(`Target ${first}`);

  const workings = textIn('workings');
  if (screen.queryByTestId('target-parts'))
    expect(money(expectPartsToAddUp().at(-1))).toBe(money(fiNumber));
  else expect(workings).toContain(`${input.assumptions.withdrawalRatePct}% = ${money(fiNumber)}`);
  expect(workings).toContain(`${money(coastNumber)} today`);
  if (fiMonthIndex > 0)
    expect(workings).toMatch(
      new RegExp(`first (meets the target|enough)[^.]*${titleOf(fiMonthIndex)}`),
    );
}

function checkMilestones({ expected: { fiNumber, fiDate, coastNumber, coastDate, halfwayDate } }) {
  for (const [kind, date, amount] of [
    ['coast', coastDate, coastNumber],
    ['halfway', halfwayDate, fiNumber / 2],
    ['full', fiDate, fiNumber],
  ]) {
    const card = textIn(`milestone-${kind}`);
    expect(card).toContain(date === null ? 'not reached by 100' : monthOf(date));
    expect(card.includes('Reached at')).toBe(date === TODAY);
    expect(card.slice(card.lastIndexOf('$'))).toBe(money(amount));
  }
  expect(user.has(/half of your target/)).toBe(fiNumber > 0);
}

test.each(cases.filter(({ input }) => !input.dial))('$name', async (life) => {
  await user.launch(savedLife(life));
  await checkDashboard(life);
  await user.tap(/^Year by year/);
  checkBreakdown(life);
  expectWholeWords();
  await user.tap('Back');
  await user.tap('Milestones');
  checkMilestones(life);
  expectWholeWords();
  await user.open('Settings');
  await user.tap('Export snapshot');
  expect(textIn('snapshot')).toContain(titleOf(life.expected.fiMonthIndex));
  expect(textIn('snapshot')).toContain(money(life.expected.fiNumber));
  expectWholeWords();
});

test('a pension, and the dial at 500 extra', async () => {
  await user.launch(savedLife(lifeNamed('a pension, and the dial')));
  await user.holdDial(0, 0.1);
  user.reads('fi-date', 'June 2043');
  user.reads('target', '$868,772');
  user.reads('chip-coast', /Jul 2028/);
});

test('with everything locked, the 70 months until it opens are what is missing', async () => {
  await user.launch(savedLife(lifeNamed('all locked')));
  user.reads('lock-cost', /in March 2048, but you'd need \$233,334 more .* until January 2054/);
});

test('the parts of 100 events are folded until asked for, and add up either way', async () => {
  await user.launch(makeSaved(busyLife(100, 10)));
  await user.tap(/^Year by year/);
  expect(expectPartsToAddUp()).toHaveLength(11);
  await user.tap(/^Show all/);
  expect(expectPartsToAddUp().length).toBeGreaterThan(40);
});
