// Cash, locks and debts, through the screens. The dates are those of `testing/cases/lives.json`.
import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeSaved } from '@/testing/plans';

const CASH = 'Keeps pace with inflation';
const accounts = () => user.stored().accounts;
const isChosen = (name) => expect(user.control(name)).toBeChecked();
const hasNoOffer = () => expect(screen.queryByTestId('cash-offer')).toBeNull();

async function open(parts, control) {
  await user.launch(makeSaved(parts));
  await user.tap('Accounts');
  if (control) await user.tap(control);
}

describe('the form', () => {
  test('the type Cash selects inflation, and changing the type undoes only that', async () => {
    await open({}, /^Index funds,/);
    await user.tap('Cash');
    await user.tap('Cash');
    isChosen(CASH);
    user.reads('draft-result', /July 2064/);
    await user.tap('Other');
    isChosen('Invested');

    await user.tap(CASH);
    await user.tap('Cash');
    await user.tap('Health savings');
    isChosen(CASH);
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ type: 'hsa', isCash: true }]);
    user.sees(CASH);
  });

  test('a new cash account that is marked as invested is not asked about again', async () => {
    await open({ accounts: [] }, 'Add account');
    await user.type('Name', 'Money fund');
    await user.tap('Cash');
    await user.tap('Invested');
    await user.tap('Cash');
    await user.type('Balance', '10');
    await user.tap('Save');
    expect(accounts()).toMatchObject([{ type: 'cash', isCash: false }]);
    hasNoOffer();
  });

  test.each([{}, { type: 'cash' }, { isCash: true, lockedUntilAge: 57.123456789012 }])(
    'opening and saving %j changes nothing',
    async (account) => {
      await open({ account }, /^Index funds,/);
      await user.tap('Save');
      user.sees('Combined total');
      expect(user.stored()).toEqual(makeSaved({ account }));
      expect(device.storage.writeCount).toBe(0);
    },
  );

  test('a lock shows its month, can be corrected, and goes when it is emptied', async () => {
    await open({}, /^Index funds,/);
    user.lacks(/59½ in the US/);
    await user.tap('Retirement pre-tax');
    user.sees(/401\(k\).*SIPP/);
    user.sees(/59½ in the US, and 57 in the UK from 2028/);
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
    await user.type('Locked until age', '');
    await user.tap('Save');
    user.sees(/independent in March 2048/);
    user.lacks(/Locked/);
  });

  test('a row does not call an account locked once its age has come', async () => {
    await open({ account: { lockedUntilAge: 30 } });
    user.sees('Index funds');
    user.lacks(/Locked/);
  });
});

describe('cash accounts from 1.0', () => {
  test('one tap counts one as cash, with the date that was offered, and a failure can be retried', async () => {
    await open({ account: { type: 'cash' } });
    user.reads('cash-offer', /“Index funds”.*July 2064 \(\+16 y 4 m\)/);
    expect(device.storage.writeCount).toBe(0);
    device.storage.fail('setItem');
    await user.tap('Count as cash');
    user.sees("Couldn't save");
    await user.tap('Count as cash');
    expect(accounts()).toEqual([makeAccount({ type: 'cash', isCash: true })]);
    user.sees(/independent in July 2064/);
    hasNoOffer();
  });

  test('declining covers only those that were asked about, and is for good', async () => {
    const list = [
      makeAccount({ name: 'Bank', type: 'cash' }),
      makeAccount({ name: 'Jar', type: 'cash' }),
      makeAccount({ name: 'Decided', type: 'cash', isCash: true }),
      makeAccount(),
    ];
    await open({ accounts: list });
    user.sees('Count 2 accounts as cash?');
    const release = device.storage.stall('setItem');
    await user.tap('Keep invested');
    await user.tap('Count as cash');
    release();
    await settle();
    expect(accounts().map(({ isCash }) => isCash)).toEqual([false, false, true, undefined]);
    await user.restart();
    await user.tap('Accounts');
    hasNoOffer();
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
