// 62 and retired, with 1,150,000, and spending 42,000. Every figure is worked by hand.
import { screen } from '@testing-library/react-native';
import { onArc, onCommit, outlineOf, settle, touchDial, user } from '@/testing/phoneUser';
import { makeSaved, onceWritten, TODAY } from '@/testing/plans';

const at62 = (profile) =>
  makeSaved({
    profile: {
      birthDate: '1965-01-06',
      annualSpending: 42000,
      extraMonthlySaving: 200,
      ...profile,
    },
    account: { balance: 1150000 },
  });

const WORKING_WORDS =
  /your date|date:|stop working|target|extra saving|saving growth|coast|reached/i;

test('they see what they can spend, and a year later are on plan', async () => {
  await user.launch(at62());
  await user.open('Profile');
  await user.tap('I have stopped working');
  user.sees('6 January 2027');
  user.lacks(WORKING_WORDS);
  await user.tap('Save');
  user.reads('can-spend', '$46,000');
  user.reads('can-spend-basis', 'a year, which is 4% of your $1,150,000');
  user.reads('spending-margin', '$4,000 to spare');
  user.reads('lasting', 'Lasts past 100');
  user.reads('outcome', 'with $1.31M left');
  await settle(1000);
  user.reads('odds', /^\d+%$/);
  user.lacks(WORKING_WORDS);

  // 1,150,000 × 1.07, less twelve withdrawals of 3,500 that rise with prices, which with their lost
  // growth come to 44,025.
  await user.comeBackAt('2028-01-06T18:00:00Z');
  await user.tap('Accounts');
  user.lacks(WORKING_WORDS);
  await user.tap(/Update balances$/);
  await user.type('Index funds', '1186475');
  user.reads('draft-note', 'On plan');
  user.reads('draft-result', /^(You can|Can) spend: \$47,459 a year/);
  await user.tap('Save');
  user.sees("You're on plan.");

  await user.open('Progress');
  user.reads('progress-gap', 'On plan');
  user.lacks(WORKING_WORDS);
  await user.tap('Back');
  await user.tap('Assumptions');
  await user.enter('Withdrawal rate', '3');
  user.reads('pinned-result', /You can spend ?\$35,594/);
  user.lacks(WORKING_WORDS);
});

test('the dial moves spending and return with no commit, and tells how long the money lasts', async () => {
  await user.launch(at62({ stoppedOn: TODAY }));
  await settle(1000);
  expect(screen.queryByLabelText('Extra saving')).toBeNull();
  const line = outlineOf('live-line');
  onCommit.mockClear();
  const finger = await touchDial(onArc(0.5));
  for (const fraction of [0.6, 0.8, 1]) await finger.moveTo(onArc(fraction));
  expect(onCommit).not.toHaveBeenCalled();
  // At 1.07 ÷ 1.03 a year, 5,250 a month runs out in month 376.
  user.sees('If you spend');
  user.reads('spending', '$63,000');
  const safe = Number(
    screen.getByTestId('safe-spending').props.children.split(' ')[0].replace(/\D/g, ''),
  );
  expect(safe).toBeGreaterThan(46000);
  user.reads('spending-margin', `$${(63000 - safe).toLocaleString('en-US')} over`);
  user.reads('lasting', 'Runs out at 93');
  user.reads('dial-delta', 'runs out at 93');
  expect(outlineOf('live-line')).not.toBe(line);
  await finger.lift();
  await settle(1000);
  user.reads('risk', /^Your spending is risky: \d+% lasted$/);

  await user.tap('Return');
  const lift = await user.holdDial(28 / 48, 0);
  await lift();
  // With no return, 3,500 a month runs out in month 241.
  user.reads('lasting', 'Runs out at 82');
  user.reads('outcome', 'in 2047');
  // An annuity of 456 months at 1 ÷ 1.03 a year.
  user.reads('can-spend', '$16,363');
});

test('the day can be corrected, and switching off brings back the date with nothing lost', async () => {
  const saved = makeSaved({ profile: { extraMonthlySaving: 500 } });
  await user.launch(saved);
  await user.open('Profile');
  await user.tap('I have stopped working');
  await user.pickDay('Day you stopped', '2027-01-07');
  user.sees(/^Choose a day from .*2013 to .*2027$/);
  await user.pickDay('Day you stopped', '2026-09-30');
  await user.tap('Save');
  expect(user.stored().profile.stoppedOn).toBe('2026-09-30');

  await user.open('Profile');
  user.sees('30 September 2026');
  await user.tap('I have stopped working');
  await user.tap('Save');
  user.reads('fi-date', 'June 2045');
  const profile = { ...onceWritten(saved).profile, stoppedOn: null, updatedAt: expect.any(String) };
  expect(user.stored()).toEqual({ ...saved, profile });
});
