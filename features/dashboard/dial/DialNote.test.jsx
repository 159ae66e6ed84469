import { dragDial } from '@/testing/journeys/steps';
import { user } from '@/testing/phoneUser';
import { makeEvent, makePlan, makeSaved } from '@/testing/plans';
import { reference } from '@/testing/reference';

const monthsTo = (parts) => reference(makePlan(parts)).indexes.fiMonthIndex;
const span = (months) => `${Math.floor(months / 12)} y ${months % 12} m`.replace(' 0 m', '');

test('at rest, the dial has its ends and a hint', async () => {
  await user.launch(makeSaved());
  for (const text of ['$0', '$5k', 'Drag to try']) user.sees(text);
  await user.tap('Return');
  for (const text of ['0%', '12%']) user.sees(text);
});

test('in Spending, a line gives the shift if the difference were saved from today too', async () => {
  await user.launch(makeSaved());
  await user.tap('Spending');
  const lift = await user.holdDial(0.5, 28 / 80);
  user.reads('dial-note', 'Moves the target only, not what you save');
  await lift();
  user.reads('dial-value', '$34,000');
  const months = 254 - monthsTo({ profile: { annualSpending: 34000, extraMonthlySaving: 500 } });
  user.reads('dial-note', `If you saved the difference from today too: −${span(months)}`);
  await user.tap('Apply');
  expect(user.stored().profile.extraMonthlySaving).toBe(0);
});

test('more extra saving than the income leaves says so, before and after Apply', async () => {
  // 70,000 less 40,000 is 2,500 a month, and 2,000 of it goes into the account.
  const warning = "That's more than the $500 a month your income leaves";
  await user.launch(makeSaved());
  await dragDial(user, 0, 0.1);
  user.lacks(warning);
  await user.tap('Step up');
  await user.tap('Apply');
  user.reads('dial-note', warning);
  user.sees('Applied');
});

test('during a break, it blames the break and not the income', async () => {
  const pause = makeEvent({ kind: 'careerBreak', amount: 0, fromAge: 30, untilAge: 32 });
  await user.launch(makeSaved({ events: [pause] }));
  await user.tap('Step up');
  user.reads('dial-note', 'An event has paused all your saving, and this too');
});

test('in rupiah, a full sweep moves the date by years', async () => {
  const profile = { annualIncome: 3e8, annualSpending: 1.8e8, currency: 'Rp' };
  const account = { balance: 3e8, monthlyContribution: 8e6 };
  await user.launch(makeSaved({ profile, account }));
  user.reads('movers', /Save Rp 400,000 more a month/);
  await dragDial(user, 0, 1);
  user.reads('dial-value', '+Rp 10,000,000');
  const sooner = monthsTo({ profile: { ...profile, extraMonthlySaving: 1e7 }, account });
  user.reads('dial-delta', `−${span(monthsTo({ profile, account }) - sooner)}`);
});
