// Worked lives, typed in from Welcome through the screens.
import { lifeNamed } from '../lives';
import { makeSaved } from '../plans';
import { completeSetup } from './steps';

const CHOICES = {
  income: /^Pension/,
  cost: /^A cost/,
  paymentEnds: /^A mortgage/,
  purchase: /^A big purchase/,
};
const AMOUNT_FIELDS = { income: 'Amount, after tax', paymentEnds: 'Amount you pay' };
const AGE_FIELDS = { paymentEnds: 'Ends at age', purchase: 'At age' };

async function addEvent(user, { kind, amount, fromAge, untilAge }, name) {
  await user.tap('Add event');
  await user.tap(CHOICES[kind]);
  await user.type('Name', name);
  await user.type(AMOUNT_FIELDS[kind] ?? 'Amount', `${amount}`);
  await user.type(AGE_FIELDS[kind] ?? 'Starts at age', `${fromAge}`);
  if (untilAge) await user.type('Ends at age', `${untilAge}`);
  await user.tap('Save');
  await user.sees('With these events');
}

async function typeIn(user, { profile, accounts, assumptions, events }) {
  await user.launch();
  await completeSetup(user, {
    birthDate: profile.birthDate,
    spending: `${profile.annualSpending}`,
  });
  for (const [index, account] of accounts.entries()) {
    await user.tap('Add account');
    await user.type('Name', `Account ${index + 1}`);
    if (account.isCash) await user.tap('Cash');
    await user.type('Balance', `${account.balance}`);
    await user.type('Monthly contribution', `${account.monthlyContribution}`);
    if (account.lockedUntilAge) await user.type('Locked until age', `${account.lockedUntilAge}`);
    await user.tap('Save');
    await user.sees('Combined total');
  }
  if (assumptions.savingGrowthPct) {
    await user.tap('Assumptions');
    await user.tap('More');
    await user.enter('Saving growth', `${assumptions.savingGrowthPct}`);
  }
  await user.tap('Events');
  for (const [index, event] of events.entries()) await addEvent(user, event, `Event ${index + 1}`);
}

const typed = [
  ['25', 'November 2065', '$770,900'],
  ['34', 'December 2044', '$1,055,846'],
  ['46', 'February 2033', '$760,648'],
  ['58', 'Reached', '$720,000'],
].map(([age, date, target]) => [
  lifeNamed(age).name,
  async (user) => {
    await typeIn(user, lifeNamed(age).input);
    await user.restart();
    await user.reads('fi-date', date);
    await user.reads('target', target);
  },
]);

export const lives = {
  ...Object.fromEntries(typed),

  async 'the known scenario with 20,000 a year from 67'(user) {
    await user.launchOn('Events', makeSaved());
    await addEvent(user, { kind: 'income', amount: 20000, fromAge: 67 }, 'State pension');
    await user.restart();
    await user.reads('fi-date', 'July 2045');
    await user.reads('target', '$845,058');
  },
};
