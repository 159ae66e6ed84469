import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import * as solvers from '@/engine/projection/solvers';
import * as whatIfs from '@/engine/projection/whatIfs';
import { layOut, user } from '@/testing/phoneUser';
import { makeAccount, makeSaved } from '@/testing/plans';

test('the cards do no work while the dial moves', async () => {
  const work = [jest.spyOn(solvers, 'solveForAge'), jest.spyOn(whatIfs, 'dateMovers')];
  await user.launch(makeSaved());
  await user.tap('Get there by an age');
  const counts = () => work.map((spy) => spy.mock.calls.length);
  const before = counts();
  expect(before).not.toContain(0);
  const lift = await user.holdDial(0, 0.5);
  expect(counts()).toEqual(before);
  await lift();
  expect(counts()).toEqual(before);
});

test('a row scrolls to the dial', async () => {
  await user.launch(makeSaved());
  await layOut(screen.getByTestId('dashboard'), { height: 500 });
  await layOut(screen.getByTestId('dial'), { height: 700 });
  await user.tap(/^Save \$100 more/);
  user.reads('dial-delta', '−8 m');
  // The foot of the dial comes to rest 8 above the bottom bar, which is 64 high and floats by 16.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 288, animated: true });
});

async function openGoal(saved) {
  await user.launch(saved);
  await user.tap('Get there by an age');
}

async function aimFor(age, from) {
  for (let year = from; year > age; year--) await user.tap('A year younger');
}

test('with nothing saved, only saving is said to do it, and it is tried past the end of the dial', async () => {
  await user.launch(
    makeSaved({
      profile: { annualIncome: 300000, annualSpending: 168000 },
      account: { balance: 0, monthlyContribution: 0 },
      assumptions: { nominalReturnPct: 3 },
    }),
  );
  user.reads('movers', /For now, small changes aren't enough on their own to give you a date\.$/);
  await user.tap('Get there by an age');
  user.reads('goal', /65This would get you there\.Save extra each month\$10,000$/);

  // 4,200,000 over 420 months with no real growth.
  await user.tap(/^Save extra each month/);
  user.reads('dial-value', '+$10,000');
  await user.tap('Step down');
  user.reads('dial-value', '+$9,950');
  await user.tap('Step up');
  await user.tap('Apply');
  expect(user.stored().profile.extraMonthlySaving).toBe(10000);
});

test('it opens two years before the date, keeps its age, and drops advice that no one could take', async () => {
  await openGoal(makeSaved());
  user.reads('goal-age', '49');
  // By 44 the return would have to be 12.45%.
  await aimFor(44, 49);
  await user.tap('What moves my date');
  await user.tap('Get there by an age');
  user.reads('goal', /44Either of these is enough/);
  user.lacks(/^Earn/);
  await aimFor(40, 44);
  user.reads('goal', /40Getting there by 40 would ask too much.*together\.$/);
});

test('the age holds after its answer is applied, with no room to spare', async () => {
  await openGoal(makeSaved());
  await user.tap(/^Save extra each month/);
  await user.tap('Apply');
  user.reads('fi-age', 'Age 49 y');
  user.reads('goal', /49Your plan gets you there just in time/);
  user.lacks(/room to spare|could rise|could fall/);
});

test('a reached plan offers the spending that keeps it reached', async () => {
  await openGoal(makeSaved({ account: { balance: 2000000 } }));
  await user.tap('Retirement spending could rise to: $80,000 a year');
  await user.tap('Apply');
  user.reads('fi-date', 'Reached');
  user.reads('goal', /You are there already\.$/);
});

test('a reached plan says so, from the next birthday', async () => {
  await user.launch(makeSaved({ account: { balance: 2000000 } }));
  user.reads('movers', /For now, small changes leave you with enough/);
  await user.tap('Get there by an age');
  user.reads('goal', /31You are there already/);
  expect(user.control('A year younger')).toBeDisabled();
  await user.tap(/^Year by year/);
  user.reads('year-Today', /Coast: reached · Halfway: reached · Full: reached/);
  user.sees(/It meets the target today/);
});

test('the withdrawal rate is tried without the dial’s preview, and gives what its row said', async () => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  await user.tap('Withdraw a safer 3.5% a year: +2 years 2 months');
  user.reads('trial', /3\.5%/);
  expect(user.stored()).toEqual(makeSaved());
  await user.tap('Apply');
  await user.tap('Back');
  user.reads('fi-date', 'May 2050');
  expect(user.stored().assumptions.withdrawalRatePct).toBe(3.5);
});

test('when a lock sets the date, both views say where the saving must go', async () => {
  const accounts = [
    makeAccount({ name: 'Work plan', lockedUntilAge: 60, monthlyContribution: 1700 }),
    makeAccount({ balance: 0, monthlyContribution: 300 }),
  ];
  await user.launch(makeSaved({ accounts }));
  user.reads('lock-cost', /^Locked accounts cost you/);
  user.reads('movers', /Save \$100 more a month, outside locked accounts/);
  await user.tap('Get there by an age');
  user.reads('goal', /Save extra each month, outside locked accounts/);
});
