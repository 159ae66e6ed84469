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
  windfall: /^A windfall/,
};
const AMOUNT_FIELDS = {
  income: 'Amount, after tax',
  windfall: 'Amount, after tax',
  paymentEnds: 'Amount you pay',
  careerBreak: 'Amount you will live on',
};
const AGE_FIELDS = { paymentEnds: 'Ends at age', purchase: 'At age', windfall: 'At age' };
/** Each one's label, and its value in a new plan. */
const ASSUMPTIONS = {
  nominalReturnPct: ['Annual return', 7],
  inflationPct: ['Inflation', 3],
  withdrawalRatePct: ['Withdrawal rate', 4],
  savingGrowthPct: ['Saving growth', 0],
  retirementTaxPct: ['Tax in retirement', 0],
};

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
  else if (kind === 'careerBreak') await user.choose('Ends', 'Never');
  await user.tap('Save');
  await user.sees('With these events');
}

/** The type that a user would choose, and the taxed share that it starts with. */
function typeFor({ isCash, lockedUntilAge, paidIn, taxedPct }) {
  if (isCash) return ['Cash', 0];
  if (paidIn || taxedPct === 0) return ['Retirement after-tax', 0];
  return lockedUntilAge ? ['Retirement pre-tax', 100] : ['Brokerage', 50];
}

async function addAccount(user, account, name, isTaxed) {
  const { lockedUntilAge, returnPct, taxedPct = 100 } = account;
  const [type, usualTaxedPct] = typeFor(account);
  const hasOwnShare = isTaxed && taxedPct !== usualTaxedPct;
  const fill = (label, value) => typeof value === 'number' && user.type(label, `${value}`);
  await user.tap('Add account');
  await user.type('Name', name);
  await user.tap(type);
  await fill('Balance', account.balance);
  await fill('Monthly contribution', account.monthlyContribution);
  if (type.startsWith('Retirement')) await user.tap(lockedUntilAge ? 'From an age' : 'Any time');
  await fill('Locked until age', lockedUntilAge);
  if (account.isPartners) await user.tap("Partner's");
  await fill('Or years after I stop', account.opensYearsAfterStop);
  await fill('Paid in so far', account.paidIn);
  await fill('Keep up to', account.keepUpTo);
  if (returnPct || hasOwnShare) await user.tap('More');
  if (returnPct) await user.tap('Its own rate');
  await fill('Yearly rate', returnPct);
  if (hasOwnShare) await fill('Taxed share', taxedPct);
  await user.tap('Save');
  await user.sees('Combined total');
}

async function typeIn(user, { profile, accounts, assumptions, events }) {
  await user.launch();
  await completeSetup(user, {
    birthDate: profile.birthDate,
    spending: `${profile.annualSpending}`,
    // Income moves no date, but contributions out of all proportion to it are asked about.
    income: `${Math.max(profile.annualIncome, profile.annualSpending * 2)}`,
  });
  if (profile.partnerBirthDate || profile.extraMonthlySaving) {
    await user.open('Profile');
    await user.type('Extra monthly saving', `${profile.extraMonthlySaving}`);
    if (profile.partnerBirthDate)
      await user.pickDay("Partner's birth date", profile.partnerBirthDate);
    await user.tap('Save');
    await user.tap('Accounts');
  }
  for (const [index, account] of accounts.entries())
    await addAccount(user, account, `Account ${index + 1}`, assumptions.retirementTaxPct > 0);
  const changed = Object.entries(ASSUMPTIONS).filter(
    ([name, [, usual]]) => (assumptions[name] ?? usual) !== usual,
  );
  if (changed.length > 0) {
    await user.tap('Assumptions');
    await user.tap('More');
    for (const [name, [label]] of changed) await user.enter(label, `${assumptions[name]}`);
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
  ['a shortfall, and an account', 'September 2048', '$1,000,000'],
  ['a crash cut leaves a loan', 'October 2040', '$601,171'],
  ['70, with a partner', 'Reached', '$1,000,000', 'You have enough to stop now'],
  ['39, coast', 'August 2036', '$919,229', 'You could go part-time in'],
  ['39, no more saving', 'February 2051', '$1,125,000'],
  ['a break pauses a freed', 'March 2041', '$700,000'],
  ['accounts: 34', 'September 2045', '$1,936,317'],
  ['accounts: 46', 'August 2031', '$893,626'],
  ['accounts: 25', 'December 2062', '$895,000'],
  ['accounts: 31', 'May 2044', '$40,000,000'],
  ['accounts: 44', 'July 2037', '$744,666'],
  ['accounts: cash above', 'August 2048', '$1,000,000'],
  ['accounts: other savings', 'December 2049', '$1,134,329'],
  ['accounts: paid in', 'March 2048', '$1,000,000'],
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
