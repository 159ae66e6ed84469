// Years of check-ins. Every figure is worked out by hand, or comes from `testing/reference.js` or
// `testing/statements.js`.
import { makeAccount, makeEvent, makeSaved, TODAY } from '../plans';
import { reference } from '../reference';
import { statementsOf } from '../statements';

const dollars = (amount) => `$${Math.round(amount).toLocaleString('en-US')}`;
/** The 6th of the month that is `index` months after January 2027. */
const momentOf = (index) => new Date(Date.UTC(2027, index, 6, 18)).toISOString();
const dayOf = (index) => momentOf(index).slice(0, 10);
const nameOf = (index, month = 'long') =>
  new Date(momentOf(index)).toLocaleString('en-US', { month, year: 'numeric', timeZone: 'UTC' });

function spanOf(months) {
  const count = (number, noun) => (number ? `${number} ${noun}${number > 1 ? 's' : ''}` : '');
  return `${count(Math.floor(months / 12), 'year')} ${count(months % 12, 'month')}`.trim();
}

/** What the fund earns in each month: a calm start, a crash of 40%, a flat spell and a recovery. */
const RETURNS_PCT = [
  ...[0.57, 1.5, -0.5, 2, 1, 0],
  ...[-12, -20, -15],
  ...[0, 1, -1, 0.57],
  ...[9, 8, 7, 9, 6, 5, 7, 4, 3, 1, 2],
];
const PRICES = 1.03 ** (1 / 12);
const PRICES_TITLE = 'Keep up with prices';

const RISING = ['annualSpending', 'extraMonthlySaving', 'monthlyContribution'];
const raisedBy = (factor, part) =>
  Object.fromEntries(
    Object.entries(part).map(([field, value]) => [
      field,
      RISING.includes(field) ? Math.round(value * factor) : value,
    ]),
  );

function sentenceFor({ ahead, total, date }, moved) {
  const isOnPlan = Math.abs(ahead) <= total / 200;
  const standing = isOnPlan
    ? 'on plan'
    : `${dollars(Math.abs(ahead))} ${ahead > 0 ? 'ahead of' : 'behind'} your plan`;
  if (!moved) return `You're ${standing}, and your date is still ${nameOf(date)}.`;
  const link = (isOnPlan || ahead > 0) === moved < 0 ? 'and' : 'but';
  return `You're ${standing}, ${link} this moves your date ${spanOf(Math.abs(moved))} ${moved < 0 ? 'earlier' : 'later'}.`;
}

const ON_PLAN = /^You're on plan, /;

export const checkIns = {
  async 'three years on plan by both routes, and then $8,000 behind'(user, expect) {
    const plan = makeSaved({
      accounts: [
        makeAccount(),
        makeAccount({ name: 'Savings', isCash: true, balance: 20000, monthlyContribution: 100 }),
      ],
      // The roof is for October 2027, and the loan ends in July 2028.
      events: [
        makeEvent(),
        makeEvent({ name: 'New roof', kind: 'purchase', amount: 12000, per: null, fromAge: 30.75 }),
        makeEvent({ name: 'Car loan', kind: 'paymentEnds', amount: 3600, fromAge: 31.5 }),
      ],
    });
    const { fiMonthIndex } = reference({ ...plan, today: TODAY }).indexes;
    const onPlanDates = [-2, -1, 0, 1, 2].map((months) => nameOf(fiMonthIndex + months));
    const truth = statementsOf(plan);
    let [month, loss] = [0, 0];
    const balanceOf = (name) =>
      `${Math.round(name === 'Savings' ? truth(month)[1] : truth(month)[0] - loss)}`;
    const eventNames = async () => (await user.stored()).events.map(({ name }) => name);
    const liveUntil = (index) => user.comeBackAt(momentOf((month = index)));

    async function checkIn(...names) {
      await user.tap(/Update balances$/);
      for (const name of names) await user.type(name, balanceOf(name));
    }
    async function editAccount(name) {
      await user.tap(new RegExp(`^${name},`));
      await user.type('Balance', balanceOf(name));
      await user.tap('Save');
    }
    async function seesOnDashboard(notice) {
      await user.tap('Dashboard');
      await user.reads('fi-date', new RegExp(`^(${onPlanDates.join('|')})$`));
      if (notice) await user.sees(notice);
      else await user.lacks(/estimate/);
      await user.tap('Accounts');
    }
    async function seesOnProgress(gap) {
      await user.tap('See your progress');
      await user.reads('progress-gap', gap);
      await user.tap('Back');
    }

    await user.launchOn('Accounts', plan);
    await liveUntil(2);
    await checkIn('Index funds', 'Savings');
    await user.reads('draft-note', 'On plan');
    await user.tap('Save');
    await user.sees(ON_PLAN);

    await liveUntil(3);
    await editAccount('Savings');
    await seesOnDashboard(/^1 balance is an estimate/);

    // The roof is asked about by name, and Save waits for the answer.
    await liveUntil(12);
    await checkIn('Index funds', 'Savings');
    await user.sees('New roof, $12,000');
    await user.tap('Save');
    await user.sees('Choose “It happened” or “Not yet”');
    await user.tap('It happened');
    await user.reads(
      'prices',
      /up about 3% since January 2027.*\$40,000 → \$41,200.*\$2,000 → \$2,060.*\$20,000 → \$20,600/,
    );
    await user.tap('Save');
    await user.sees(ON_PLAN);
    expect(await eventNames()).toEqual(['State pension', 'Car loan']);
    await seesOnDashboard(null);

    // 40,000 less the loan's 3,600 has been raised by 1.03.
    await liveUntil(20);
    await seesOnDashboard('“Car loan” ended, so you now spend $37,492 a year');
    await editAccount('Index funds');
    await user.sees('Combined total');
    expect((await user.stored()).events[1]).toMatchObject({ name: 'Car loan', kind: 'saveMore' });
    await user.tap('Dashboard');
    await user.tap(/Got it$/);
    await user.tap('Accounts');

    // It rises again by 1.03 ^ (15 / 12), as does what the loan freed.
    await liveUntil(27);
    await checkIn('Index funds', 'Savings');
    await user.reads('prices', /\$37,492 → \$38,903.*\$3,708 → \$3,848/);
    await user.tap('Save');
    await user.sees(ON_PLAN);
    await seesOnDashboard(null);
    await seesOnProgress('On plan');

    // Raised amounts are rounded to whole dollars, which leaves a few dollars either way.
    const sum = /\$(7,99|8,00)\d behind/;
    await liveUntil(31);
    loss = 8000;
    await checkIn('Index funds');
    await user.reads('draft-note', sum);
    await user.tap('Save');
    await seesOnProgress(sum);

    // Keeping to the plan from there, the sum grows only by the return that it would have had: to 8,229.
    loss *= 1.07 ** (5 / 12);
    await liveUntil(36);
    await checkIn('Index funds', 'Savings');
    await user.tap('Save');
    await user.sees(/^You're \$8,2[23]\d behind/);
    await user.restart();
    await user.tap('Accounts');
    await seesOnProgress(/\$8,2[23]\d behind/);
  },

  async '24 months with a crash and a recovery, and then an Erase'(user, expect) {
    const fund = makeAccount({ balance: 300000 });
    const cash = makeAccount({ name: 'Savings', type: 'cash', isCash: true });
    Object.assign(cash, { balance: 20000, monthlyContribution: 100 });
    const plan = makeSaved({ accounts: [fund, cash], profile: { extraMonthlySaving: 250 } });
    const standing = (index) => {
      const { fiNumber, indexes } = reference({ ...plan, today: dayOf(index) });
      const total = fund.balance + cash.balance;
      return { index, total, fiNumber, date: index + indexes.fiMonthIndex };
    };
    const months = [standing(0)];

    await user.launchOn('Accounts', plan);
    await user.tap('Update balances');
    await user.tap(`No change in ${plan.accounts[0].name}`);
    await user.tap('Save');
    await user.sees(`Your total is $320,000, and your date is still ${nameOf(months[0].date)}.`);

    let pricedIn = 0;
    let planned = [fund.balance, cash.balance];
    for (const [at, returnPct] of RETURNS_PCT.entries()) {
      const index = at + 1;
      const rise = PRICES ** (index - pricedIn);
      const { extraMonthlySaving } = plan.profile;
      const carried = ([inFund, inCash]) => [
        inFund * 1.07 ** (1 / 12) + (fund.monthlyContribution + extraMonthlySaving) * rise,
        inCash * PRICES + cash.monthlyContribution * rise,
      ];
      const balances = carried([fund.balance, cash.balance]);
      planned = carried(planned);
      const expected = balances[0] + balances[1];
      await user.comeBackAt(momentOf(index));
      await user.tap(/Update balances$/);
      await user.reads('check-in-intro', new RegExp(`about \\${dollars(expected)} in all\\.$`));
      for (const amount of balances)
        await user.sees(new RegExp(`^Your plan expected about \\${dollars(amount)}\\.`));

      // Amounts are raised after a year, or once leaving them would move the date by two months.
      const dateAfter = (factor) =>
        reference({
          ...plan,
          profile: raisedBy(factor, plan.profile),
          accounts: plan.accounts.map((one, place) => ({
            ...raisedBy(factor, one),
            balance: balances[place],
          })),
          today: dayOf(index),
        }).indexes.fiMonthIndex;
      if (index - pricedIn >= 12 || dateAfter(rise) - dateAfter(1) >= 2) {
        await user.sees(PRICES_TITLE);
        for (const part of [plan.profile, fund, cash]) Object.assign(part, raisedBy(rise, part));
        pricedIn = index;
      } else await user.lacks(PRICES_TITLE);
      fund.balance = Math.round(fund.balance * (1 + returnPct / 100)) + 2250;
      cash.balance += 150;
      await user.type('Index funds', `${fund.balance}`);
      await user.type('Savings', `${cash.balance}`);
      await user.tap('Save');

      const ahead = fund.balance + cash.balance - planned[0] - planned[1];
      months.push({ ...standing(index), ahead });
      await user.sees(sentenceFor(months[index], months[index].date - months[at].date));
    }

    expect((await user.stored()).history).toEqual(
      months.map(({ index, total, fiNumber, date, ahead }) => ({
        day: dayOf(index),
        total,
        fiNumber: expect.closeTo(fiNumber, 2),
        fiDate: `${dayOf(date).slice(0, 8)}01`,
        ...(index > 0 && { ahead: expect.closeTo(ahead, 0) }),
      })),
    );

    const [first, last] = [months[0], months[24]];
    const share = `${Math.floor((100 * last.total) / last.fiNumber)}% of ${dollars(last.fiNumber)}`;
    await user.restart();
    await user.tap('Accounts');
    await user.tap('See your progress');
    await user.reads('progress-gap', `${dollars(last.ahead)} ahead`);
    await user.sees('As of 6 January 2029');
    await user.reads(
      'total-summary',
      `From $320,000 in January 2027 to ${dollars(last.total)} in January 2029, which is ${share}.`,
    );
    await user.reads(
      'date-summary',
      `Since January 2027, your date has moved ${spanOf(first.date - last.date)} earlier, from ${nameOf(first.date)} to ${nameOf(last.date)}.`,
    );
    await user.reads('entry-2029-01', new RegExp(`Date: ${nameOf(last.date, 'short')}`));

    await user.tap('Back');
    await user.open('Settings');
    await user.tap(/^Erase/);
    await user.tap(/^Erase/);
    await user.sees('Start');
    expect(await user.stored()).toEqual({});
  },
};
