// The shares and ages are those of `testing/cases/lives.json`.
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as market from '@/engine/markets/backtest';
import { preview } from '@/store/planStore';
import { lifeNamed } from '@/testing/lives';
import { settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeSaved } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';

const life = (name) => savedLife(lifeNamed(name));
const NOTHING = { balance: 0, monthlyContribution: 0 };

async function openAssumed(saved, dial) {
  await user.launch(saved);
  if (dial) await act(async () => preview(dial));
  await user.open('Will it last?');
}

async function openWith(saved, dial) {
  await openAssumed(saved, dial);
  await user.tap('In past markets');
}

test('it shows a preview, and says so', async () => {
  await openWith(life('a pension from 67'), { mode: 'extraMonthly', value: 500 });
  user.sees("With the dial's preview");
  user.reads('stop', 'If you stop in June 2043, at 46');
  user.reads('worst', /November 1968, the money ran out at 65/);
  user.reads('way-spending', /^Stop as shown, and live on\$[\d,]+ a year$/);
});

test('a step shows its share at once, and nothing of the last age as current', async () => {
  await openWith(life('46'));
  expect(screen.getByTestId('paths').props['aria-label']).toMatch(/at 52\./);
  fireEvent.press(user.control('Stop earlier'));
  fireEvent.press(user.control('Stop earlier'));
  user.reads('lasted', '26%');
  user.reads('way-later', /working…$/);
  user.reads('way-spending', /working…$/);
  expect(screen.getByLabelText('Drawing the chart')).toHaveStyle({ opacity: 0.3 });
  await settle();
  expect(screen.getByTestId('paths').props['aria-label']).toMatch(/at 51\./);
});

test('a long search gives way, stops on leaving, and tries no month twice', async () => {
  let clock = 0;
  const now = jest.spyOn(performance, 'now').mockImplementation(() => (clock += 20));
  const search = jest.spyOn(market, 'isSafe');
  await openWith(makeSaved({ account: NOTHING }));
  user.reads('way-later', /working…$/);
  const triedSoFar = search.mock.calls.length;
  expect(triedSoFar).toBeGreaterThan(0);
  fireEvent.press(user.control('Back'));
  await settle(1000);
  expect(search).toHaveBeenCalledTimes(triedSoFar);

  await user.open('Will it last?');
  await user.tap('In past markets');
  await settle(3000);
  expect(screen.queryByTestId('way-later')).toBeNull();
  // The months after turning 65 and before turning 100.
  expect(search).toHaveBeenCalledTimes(419);

  await user.tap('Stop earlier');
  await settle(1000);
  expect(search).toHaveBeenCalledTimes(419 + 12);
  [now, search].forEach((spy) => spy.mockRestore());
});

test("the last age's search waits while the next age's share is worked out", async () => {
  let clock = 0;
  const now = jest.spyOn(performance, 'now').mockImplementation(() => (clock += 20));
  const search = jest.spyOn(market, 'isSafe');
  await openWith(makeSaved({ account: NOTHING }));
  expect(search).toHaveBeenCalled();
  const endless = jest.spyOn(market, 'backtestOf').mockImplementation(function* () {
    for (;;) yield;
  });
  search.mockClear();
  await user.tap('Stop earlier');
  expect(search).toHaveBeenCalledTimes(0);
  [now, search, endless].forEach((spy) => spy.mockRestore());
});

test('with old balances it opens on now, with an estimate', async () => {
  await openWith(makeSaved({ account: { balance: 2e6, updatedAt: '2026-10-04T18:00:00.000Z' } }));
  expect(user.control('Stop earlier')).toBeDisabled();
  user.reads('stop', 'If you stop now, at 30');
  // Three months at 1.07 ÷ 1.03 a year, each with 2,000.
  user.reads('tested', 'with an estimated $2,025,160 in Oct 2026 money');
});

test("a rate that was found with the dial's preview is saved with it", async () => {
  await openWith(makeSaved(), { mode: 'spending', value: 30000 });
  await settle();
  await user.tap(/^Plan to withdraw/);
  user.reads('trial', /Apply saves the dial's preview too\.$/);
  await user.tap('Apply');
  user.lacks(/preview/i);
  user.reads('lasted', /^9[5-9]%$/);
  expect(user.stored().assumptions.retirementSpending).toBe(30000);
  expect(user.stored().assumptions.withdrawalRatePct).toBeLessThan(4);
});

const debt = makeEvent({ kind: 'purchase', amount: 5000, per: null, fromAge: 40 });
test.each([
  ['nothing saved', makeSaved({ account: NOTHING }), /^You'd have nothing saved/],
  ['in debt', makeSaved({ account: NOTHING, events: [debt] }), /^You'd be \$5,000 in debt/],
  ['all in cash', life('all in cash'), /^Whatever markets did, .* as early as 92\.$/],
])('%s fails whatever markets do', async (_, saved, sentence) => {
  await openWith(saved);
  user.reads('lasted', '0%');
  user.reads('worst', sentence);
});

test('stopping before everything unlocks says so', async () => {
  await openWith(life('all locked'));
  user.reads('lasted', '100%');
  await user.tap('Stop earlier');
  user.reads('worst', /until a locked account opens/);
  user.reads('way-later', 'Stop 1 year laterJan 2054');
  expect(screen.queryByTestId('way-spending')).toBeNull();
});

test('at 100 there is nothing left to test', async () => {
  await openWith(makeSaved({ profile: { birthDate: '1927-01-06' } }));
  user.sees(/^The plan ends at 100/);
  expect(user.control('Stop earlier')).toBeDisabled();
  expect(user.control('Stop later')).toBeDisabled();
});

test('with no account it asks for one', async () => {
  await openAssumed(makeSaved({ accounts: [] }));
  user.sees('Add an account to find out');
  expect(screen.queryByTestId('lasted')).toBeNull();
});

test('it opens as assumed, and both views keep the month that Now or My date chose', async () => {
  await openAssumed(makeSaved());
  user.reads('lasts-until', 'It lasts past 100');
  user.reads('stop-detail', "You'd have $763k left at 100.");
  expect(screen.getByTestId('age-99')).toHaveAccessibleName(
    /You spend \$40k, Growth .*Left \$763k$/,
  );
  await user.tap('Now');
  // 100,000 pays 3,333 a month for 31 months at 3.9%.
  user.reads('lasts-until', 'It runs out at 32');
  await user.tap('In past markets');
  user.reads('lasted', '0%');
  await user.tap('My date');
  user.reads('lasted', '93%');
});

test("the Dashboard's card opens past markets, which count a wait for a lock apart", async () => {
  // Of 1,829 starts 1,535 last, and the other 294 only wait.
  await user.launch(life('34, five accounts'));
  user.reads('odds', '83%');
  user.reads('odds-locked', '17%');
  await user.tap(/^How sure is it/);
  user.reads('stop-detail', /^In another 17% you were only short until a locked account opened/);
  user.reads('start-years', /^None ran out\. 294 of 1,829 starts were only short/);
  user.reads('worst', /September 1929, you fell short at 57 .* as a whole never ran out\.$/);
  expect(screen.getByTestId('paths')).toHaveAccessibleName(/The worst waits .* ends with \$\d/);
});

test('a crash cut and fees change the odds, and a bad one changes nothing', async () => {
  const CUT = "In a crash I'd spend less by";
  await openWith(makeSaved());
  await user.tap('Why? How long crashes last');
  user.sees(/Over these 49 years, that typically meant 14 years of cuts, and 22 years at worst/);
  await user.enter(CUT, '10');
  user.reads('lasted', '95%');
  await user.enter(CUT, '51');
  user.sees('Enter a rate from 0% to 50%');
  expect(user.stored().assumptions.crashCutPct).toBe(10);
  await user.enter(CUT, '0');
  await user.enter('Fees', '1');
  user.reads('lasted', '77%');
  user.reads('stop', 'If you stop in March 2048, at 51');
  user.sees(/a year after inflation and fees/);
  expect(user.stored().assumptions).not.toHaveProperty('crashCutPct');
});

test("a fixed pension meets the record's own inflation", async () => {
  await openWith(life('60, a fixed pension'));
  user.reads('start-years', /^108 of 1,829 starts ran out/);
});

test('someone who has stopped gets now alone, and the mix with its third of cash', async () => {
  const accounts = [
    makeAccount({ name: 'Funds', balance: 600000 }),
    makeAccount({ name: 'Cash', balance: 300000, isCash: true }),
  ];
  const profile = { birthDate: '1965-01-06', stoppedOn: '2026-06-01' };
  await user.launch(makeSaved({ profile, accounts }));
  user.reads('odds', /^\d+%$/);
  expect(screen.queryByTestId('date-range')).toBeNull();
  await user.tap(/^How sure is it/);
  user.sees(/Your mix \(50% stocks, 17% bonds, 33% cash\)/);
  await user.tap('Back');

  await user.tap(/^How sure is it/);
  user.reads('stop', 'From now, at 62');
  user.reads('tested', 'with your balances of $900,000');
  user.sees('50% stocks, 17% bonds, 33% cash');
  user.reads('way-spending', /^Live on up to\$[\d,]+ a year$/);
  user.lacks(/^(Now|My date|Stop|Plan to withdraw)/);
  expect(screen.queryByLabelText('Stop later')).toBeNull();
});
