// Cash, locks and debts, through the screens. The dates are those of `testing/cases/lives.json`.
import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { user } from '@/testing/phoneUser';
import { makeEvent, makeSaved, manyAccounts, onceWritten } from '@/testing/plans';

const CASH = 'Keeps pace with inflation';
const accounts = () => user.stored().accounts;
const isChosen = (name) => expect(user.control(name)).toBeChecked();

async function open(parts, control) {
  await user.launchOn('Accounts', onceWritten(makeSaved(parts)));
  if (control) await user.tap(control);
}

describe('the form', () => {
  test('the type Cash selects inflation, leaving it selects invested, and either can be changed', async () => {
    await open({}, /^Index funds,/);
    await user.tap('Cash');
    await user.tap('Cash');
    isChosen(CASH);
    user.reads('draft-result', /July 2064/);
    await user.tap('Other');
    isChosen('Invested');

    await user.tap(CASH);
    await user.tap('Health savings');
    await user.tap('Any time');
    isChosen(CASH);
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ type: 'hsa', isCash: true }]);
    user.sees(CASH);
  });

  test('a new cash account can be marked as invested', async () => {
    await open({ accounts: [] }, 'Add account');
    await user.type('Name', 'Money fund');
    await user.tap('Cash');
    await user.tap('More');
    await user.tap('Invested');
    await user.tap('Cash');
    await user.type('Balance', '10');
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ type: 'cash' }]);
    await user.tap(/^Money fund,/);
    isChosen('Invested');
  });

  test.each([
    {},
    { type: 'cash' },
    { isCash: true, lockedUntilAge: 57.123456789012 },
    { lockedUntilAge: 57, opensYearsAfterStop: 0 },
    { type: 'pretax', taxedPct: 100, isBeforePay: true },
    { lockedUntilAge: 57, paidIn: 0, returnPct: 0, keepUpTo: 0, taxedPct: 12.345 },
  ])('opening and saving %j changes nothing', async (account) => {
    await open({ account }, /^Index funds,/);
    await user.tap('Save');
    user.sees('Combined total');
    expect(user.stored()).toEqual(onceWritten(makeSaved({ account })));
    expect(device.storage.writeCount).toBe(0);
  });

  async function startAccount(type, parts = { accounts: [] }) {
    await open(parts, 'Add account');
    await user.type('Name', 'Pot');
    await user.type('Balance', '1000');
    if (type) await user.tap(type);
  }

  test('neither the type nor the question that it raises has a default', async () => {
    await startAccount();
    await user.tap('Save');
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    user.sees('Choose a type');
    await user.tap('Retirement pre-tax');
    user.lacks('Choose a type');
    user.lacks('Taxed share');
    await user.tap('Save');
    user.sees('Choose one');
    await user.tap('From an age');
    expect(screen.getAllByLabelText(/^(Balance|Locked until age)$/)[0]).toHaveAccessibleName(
      'Balance',
    );
    await user.tap('Save');
    user.sees('Enter an age from 16 to 100');
    expect(accounts()).toEqual([]);
  });

  test.each([
    ['Retirement pre-tax', { taxedPct: 100, isBeforePay: true }, 'Any time'],
    ['Retirement after-tax', { taxedPct: 0, isBeforePay: false }, 'Any time'],
    ['Health savings', { taxedPct: 0, isBeforePay: true }, 'Any time'],
    ['Brokerage', { taxedPct: 50, isBeforePay: false }, null],
  ])('%s starts as %j, whatever was chosen before', async (type, fields, answer) => {
    await startAccount('Retirement pre-tax');
    await user.tap('Cash');
    await user.type('Keep up to', '500');
    await user.tap(type);
    if (answer) await user.tap(answer);
    await user.tap('Save');
    expect(accounts()).toMatchObject([fields]);
    expect(accounts()[0]).not.toHaveProperty('keepUpTo');
    expect(accounts()[0]).not.toHaveProperty('isCash');
    await user.tap(/^Pot,/);
    user.lacks('Taxed share');
  });

  test('what was set under More outlasts a change of type, shows its errors, and opens again', async () => {
    await startAccount('Brokerage');
    await user.tap('More');
    await user.tap('Paid before take-home');
    await user.type('Taxed share', '75');
    await user.tap('Its own rate');
    await user.type('Keep up to', '5000');
    await user.tap('Retirement pre-tax');
    await user.tap('Other');
    await user.tap('More');
    await user.tap('Save');
    await user.type('Yearly rate', '6.5');
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ taxedPct: 75, isBeforePay: true, returnPct: 6.5 }]);
    await user.tap(/Earns 6.5% a year, Up to \$5,000$/);
    await user.tap('Invested');
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ returnPct: null, keepUpTo: null }]);
  });

  test.each(['Any time', 'Retirement pre-tax'])('%s clears what was paid in', async (choice) => {
    await open(
      { account: { type: 'roth', lockedUntilAge: 59.5, paidIn: 40000 } },
      /\$40,000 paid in$/,
    );
    await user.tap(choice);
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ paidIn: null }]);
  });

  test('a 41st kind of account is refused, but a plan that has more can still change', async () => {
    const kinds = (count) => ({
      accounts: manyAccounts(count).map((one, taxedPct) => ({
        ...one,
        balance: 10,
        monthlyContribution: 0,
        taxedPct,
        isBeforePay: false,
      })),
    });
    await startAccount('Brokerage', kinds(40));
    await user.tap('Save');
    user.sees('40 different kinds of account is the limit');
    await user.tap('More');
    await user.type('Taxed share', '20');
    await user.tap('Save');
    expect(accounts()).toHaveLength(41);

    await open(kinds(42), /^Account 1,/);
    await user.type('Name', 'Renamed');
    await user.tap('Save');
    expect(accounts()[0].name).toBe('Renamed');
  });

  test('no US term shows elsewhere', async () => {
    device.locale = { ...device.locale, regionCode: 'GB' };
    await startAccount();
    for (const type of ['Retirement pre-tax', 'Retirement after-tax', 'Health savings']) {
      await user.tap(type);
      await user.tap('From an age');
      user.lacks(/Roth|401|IRA|HSA|of 55|59½/);
    }
  });

  test('a lock shows its month, can be corrected, and goes when it is cleared', async () => {
    await open({}, /^Index funds,/);
    user.lacks(/59½/);
    await user.tap('Retirement pre-tax');
    user.sees(/401\(k\)/);
    user.sees(/from 59½/);
    await user.tap('From an age');
    await user.type('Locked until age', '59½');
    user.sees(/Opens in July 2056/);
    await user.type('Locked until age', '30');
    user.sees(/so this account is open/);
    await user.enter('Locked until age', '5');
    await user.tap('Save');
    user.sees('Not saved');
    await user.edit('Locked until age', 1, ['7']);
    await user.tap('Save');
    user.sees(/independent in January 2054/);

    await user.tap(/^Index funds,.*Locked until 57$/);
    await user.tap('Any time');
    await user.tap('Save');
    user.sees(/independent in March 2048/);
    user.lacks(/Locked/);
  });

  test("early access and a partner's age are asked under a lock, and go with it", async () => {
    const YEARS = 'Or years after I stop';
    await open({ profile: { partnerBirthDate: '2000-03-01' } }, /^Index funds,/);
    user.lacks(YEARS);
    user.lacks("Partner's");
    await user.tap('Retirement pre-tax');
    await user.tap('From an age');
    await user.type('Locked until age', '57');
    await user.tap("Partner's");
    user.sees(/^Opens in March 2057, when your partner is that age/);
    user.sees(/Roth ladder.*rule of 55/);
    await user.type(YEARS, '11');
    await user.tap('Save');
    user.sees('Enter whole years from 0 to 10');
    await user.type(YEARS, '0');
    user.reads('draft-note', /rule of 55, it doesn't cover stopping before 2055\.$/);
    await user.tap('Save');
    user.sees(/independent in March 2048/);

    await user.tap(/Locked until your partner is 57, or when you stop$/);
    await user.type(YEARS, 'x');
    await user.tap('Any time');
    await user.tap('Save');
    expect(accounts()).toMatchObject([
      { lockedUntilAge: null, opensYearsAfterStop: null, isPartners: false },
    ]);
  });

  test('someone who has stopped sees no saving and no date, and keeps what is stored', async () => {
    await open({ profile: { stoppedOn: '2026-01-01', extraMonthlySaving: 300 } });
    user.lacks(/a month|Extra saving|take-home|target|independent/);
    await user.tap(/^Index funds,/);
    user.lacks('Monthly contribution');
    await user.type('Name', 'Funds');
    await user.tap('Save');
    await user.tap('Add account');
    await user.type('Name', 'Pot');
    await user.tap('Other');
    await user.type('Balance', '5');
    await user.tap('Save');
    expect(accounts()).toMatchObject([
      { name: 'Funds', monthlyContribution: 2000 },
      { name: 'Pot', monthlyContribution: 0 },
    ]);
  });

  test('no savings rate is claimed during a career break', async () => {
    const events = [makeEvent({ kind: 'careerBreak', amount: 0, fromAge: 30, untilAge: 31 })];
    await open({ events });
    user.sees(/before events/);
    user.lacks(/take-home/);
  });

  test('a row does not call an account locked once its age has come', async () => {
    await open({ account: { lockedUntilAge: 30 } });
    user.sees('Index funds');
    user.lacks(/Locked/);
  });
});

describe('a debt', () => {
  test.each([
    ['Add account', 'Balance'],
    ['Update balances', 'Index funds'],
  ])('in %s it is explained, and leaving for the loan asks first', async (control, field) => {
    await open({}, control);
    await user.type(field, '-12,000');
    await user.tap(/Add a mortgage or loan$/);
    await user.tap('Keep editing');
    user.holds(field, '-12,000');
    await user.edit(field, 1, ['Backspace']);
    user.lacks('Is this a debt?');

    await user.type(field, '-12,000');
    await user.tap(/Add a mortgage or loan$/);
    await user.tap('Discard');
    user.holds('Name', 'Mortgage');
    await user.tap('Back');
    user.sees('Combined total');
  });

  test('Update balances names the payments that spending includes', async () => {
    const loan = { name: 'Mortgage', kind: 'paymentEnds', amount: 700, per: 'month', fromAge: 55 };
    await open({ events: [makeEvent(loan)] }, 'Update balances');
    user.sees(/Mortgage/);
  });
});
