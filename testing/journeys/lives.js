// Worked lives, typed in from Welcome through the screens.
import { lifeNamed } from '../lives';
import { makeSaved } from '../plans';
import { completeSetup } from './steps';

const CHOICES = {
  income: /^Pension/,
  cost: /^A cost/,
  paymentEnds: /^A mortgage/,
  spendLess: /^Spending less/,
  saveMore: /^Saving more/,
  careerBreak: /^A career break/,
  purchase: /^A big purchase/,
};
const AMOUNT_FIELDS = {
  income: 'Amount, after tax',
  paymentEnds: 'Amount you pay',
  careerBreak: 'Amount you will live on',
};
const AGE_FIELDS = { paymentEnds: 'Ends at age', purchase: 'At age' };

function choiceFor({ kind, forYears, isPartners }) {
  if (!forYears) return CHOICES[kind];
  return isPartners ? /^My partner works on/ : /^Part-time/;
}

async function addEvent(user, event, name) {
  const { kind, amount, fromAge, untilAge, forYears } = event;
  await user.tap('Add event');
  await user.tap(choiceFor(event));
  await user.type('Name', name);
  if (event.isPartners && !forYears) await user.tap("Partner's");
  await user.type(AMOUNT_FIELDS[kind] ?? 'Amount', `${amount}`);
  if (kind === 'paymentEnds' && event.risesWithInflation) await user.tap('Rises with inflation');
  if (forYears) await user.type('For how many years', `${forYears}`);
  else if (typeof fromAge === 'number')
    await user.type(AGE_FIELDS[kind] ?? 'Starts at age', `${fromAge}`);
  else await user.choose('Starts', fromAge === 'stop' ? 'When I stop' : 'Now');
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
  if (profile.partnerBirthDate || profile.extraMonthlySaving) {
    await user.open('Profile');
    await user.type('Extra monthly saving', `${profile.extraMonthlySaving}`);
    if (profile.partnerBirthDate)
      await user.pickDay("Partner's birth date", profile.partnerBirthDate);
    await user.tap('Save');
    await user.tap('Accounts');
  }
  for (const [index, account] of accounts.entries()) {
    await user.tap('Add account');
    await user.type('Name', `Account ${index + 1}`);
    if (account.isCash) await user.tap('Cash');
    await user.type('Balance', `${account.balance}`);
    await user.type('Monthly contribution', `${account.monthlyContribution}`);
    if (account.lockedUntilAge) await user.type('Locked until age', `${account.lockedUntilAge}`);
    if (account.isPartners) await user.tap("Partner's");
    if (account.opensYearsAfterStop)
      await user.type('Or years after I stop', `${account.opensYearsAfterStop}`);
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
  ['34, five', 'December 2044', '$1,670,763'],
  ['46', 'February 2033', '$894,152'],
  ['58', 'Reached', '$720,000', 'You have enough to stop now'],
  ['34, the locked', 'February 2040', '$1,280,105'],
  ['a younger partner', 'May 2031', '$818,699'],
  ['part-time work for five', 'November 2046', '$918,552', 'You could go part-time in'],
  ['a fixed mortgage that outlasts', 'January 2039', '$1,109,898'],
  ['a year off pauses', 'March 2046', '$1,000,000'],
  ['spending less from 80', 'July 2031', '$947,159'],
].map(([start, date, target, lead = 'You could stop working in']) => [
  lifeNamed(start).name,
  async (user) => {
    await typeIn(user, lifeNamed(start).input);
    await user.restart();
    await user.reads('lead', lead);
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
