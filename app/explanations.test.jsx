// What the screens say of tax, locks and a younger partner.
import { device } from '@/testing/device';
import { lifeNamed } from '@/testing/lives';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';

test('pre-tax money is offered a tax rate, which the workings then explain', async () => {
  await user.launch(makeSaved({ account: { type: 'pretax', taxedPct: 80 } }));
  await user.tap(/^Allow for 15% tax in retirement: \+/);
  await user.tap('Change it');
  // 1,000,000 ÷ (1 − 15% × 80%)
  user.reads('target', '$1,136,364');
  user.lacks(/^Allow for 15% tax in/);
  await user.tap(/^Year by year/);
  user.sees(/^15% × 80% = 12% of all that you draw/);
});

test('a target that only tax and a lock move is not said to weigh later years', async () => {
  await user.launch(savedLife(lifeNamed('accounts: other savings')));
  await user.tap(/^Year by year/);
  user.sees('Tax on what you draw');
  user.lacks('How later years count');
});

test('Coast says that it does without part-time pay', async () => {
  await user.launch(savedLife(lifeNamed('39, coast')));
  await user.tap(/^Year by year/);
  user.sees(/pay after that age, which Coast does without/);
});

test('the lock card counts what was paid in, and says what moving money may cost', async () => {
  await user.launch(savedLife(lifeNamed('accounts: 34')));
  user.reads('lock-cost', /paid in by then.*tax relief or an employer's match/);
});

test.each([
  ['US', true],
  ['GB', false],
])('in %s, that the lock card speaks of US rules is %s', async (regionCode, isSaid) => {
  device.locale = { ...device.locale, regionCode };
  await user.launch(makeSaved({ account: { lockedUntilAge: 59.5, opensYearsAfterStop: 0 } }));
  expect(user.has(/rule of 55, it doesn't cover stopping before 2052/)).toBe(isSaid);
  await user.launch(savedLife(lifeNamed('34, the same')));
  expect(user.has(/^If you can draw on them/)).toBe(isSaid);
});

describe('with a younger partner', () => {
  const couple = (profile) =>
    makeSaved({
      profile: {
        birthDate: '1957-01-06',
        partnerBirthDate: '1977-01-06',
        stoppedOn: '2027-01-01',
        ...profile,
      },
      account: { balance: 1000000 },
    });

  test("money that runs out after the user's 100 goes by the partner's age", async () => {
    await user.launch(couple({ annualSpending: 50000 }));
    user.reads('lasting', "Runs out at your partner's 87");
    await user.open('Will it last?');
    user.reads('lasts-until', "It runs out at your partner's 87");
    user.sees(/Ages are yours, and run on until your partner is 100/);
    await user.tap('In past markets');
    user.sees(/lasted to your partner's 100$/);
  });

  test('someone of 101 still has years to cover', async () => {
    await user.launch(couple({ birthDate: '1926-01-06', partnerBirthDate: '1967-01-06' }));
    await user.open('Will it last?');
    user.sees(/left at your partner's 100\.$/);
    user.lacks(/no years left/);
  });
});
