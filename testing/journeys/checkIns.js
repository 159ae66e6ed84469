// Monthly check-ins. Every figure is worked out here, by hand or from `testing/reference.js`.
import { makeAccount, makeSaved } from '../plans';
import { reference } from '../reference';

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
/** The first check-in at which January 2027's spending is over a year old. */
const RAISED_IN = 13;
const PRICES = 1.03 ** (1 / 12);

function sentenceFor({ gap, expected, moved, index }) {
  const isOnPlan = Math.abs(gap) <= expected / 1000;
  const total = isOnPlan
    ? 'right where your plan expected'
    : `${dollars(Math.abs(gap))} ${gap > 0 ? 'ahead of your plan' : 'behind your plan for now'}`;
  const link = (isOnPlan || gap > 0) === moved <= 0 ? 'and' : 'but';
  const date = moved
    ? `is ${spanOf(Math.abs(moved))} ${moved < 0 ? 'earlier' : 'later'} than`
    : "hasn't moved since";
  const spending = index === RAISED_IN ? 'with your new spending ' : '';
  return `You're ${total}, ${link} ${spending}your date ${date} last month.`;
}

export const checkIns = {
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
    await user.tap('Save');
    await user.sees(
      `Your total this month is $320,000, and your date is ${nameOf(months[0].date)}.`,
    );

    for (const [at, returnPct] of RETURNS_PCT.entries()) {
      const index = at + 1;
      const expected = reference({ ...plan, today: dayOf(at) }).months[1].total * PRICES;
      await user.comeBackAt(momentOf(index));
      await user.tap(/Update balances$/);
      await user.reads('check-in-intro', new RegExp(`\\${dollars(expected)} in all, with \\$251 `));
      for (const amount of [
        fund.balance * 1.07 ** (1 / 12) + 2000 * PRICES,
        (cash.balance + 100) * PRICES,
      ])
        await user.sees(new RegExp(`^Expected by now: \\${dollars(amount)}\\s`));

      if (index === RAISED_IN) {
        // 40,000 × 1.03 ^ (13 / 12)
        await user.sees('Raise your spending to $41,302?');
        await user.tap('Raise it');
        plan.profile.annualSpending = 41302;
      }
      await user.lacks(/^Raise your spending/);
      fund.balance = Math.round(fund.balance * (1 + returnPct / 100)) + 2250;
      cash.balance += 150;
      await user.type('Index funds', `${fund.balance}`);
      await user.type('Savings', `${cash.balance}`);
      await user.tap('Save');

      months.push(standing(index));
      const { total, date } = months[index];
      const gap = total - Math.round(expected);
      await user.sees(sentenceFor({ gap, expected, moved: date - months[at].date, index }));
    }

    expect((await user.stored()).history).toEqual(
      months.map(({ index, total, fiNumber, date }) => ({
        day: dayOf(index),
        total,
        fiNumber: expect.closeTo(fiNumber, 2),
        fiDate: `${dayOf(date).slice(0, 8)}01`,
      })),
    );

    const [first, last] = [months[0], months[24]];
    const share = `${Math.floor(last.total / 10325.5)}% of $1,032,550`;
    await user.restart();
    await user.tap('Accounts');
    await user.tap('See your progress');
    await user.reads('progress-total', dollars(last.total));
    await user.sees(`Up ${dollars(last.total - first.total)} since January 2027`);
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
