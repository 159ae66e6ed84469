import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { addAccount } from '@/testing/journeys/steps';
import { fire, settle, user } from '@/testing/phoneUser';
import { makeAccount, makeSaved, manyAccounts, TYPICAL } from '@/testing/plans';

async function openWith(saved) {
  await user.launchOn('Accounts', saved);
}

test('the top shows the totals, the date and the split', async () => {
  await openWith(TYPICAL);
  user.reads('accounts-total', '$100,000');
  user.sees('$2,000 a month · independent in March 2048');
  user.sees('Retirement pre-tax 58%');
  user.sees('Health savings 6%');
});

test('the extra saving is a line of its own, and can be removed', async () => {
  await openWith(makeSaved({ profile: { extraMonthlySaving: 100 } }));
  user.sees('+$100 a month, on top of your contributions');
  user.sees('$2,100 a month · independent in July 2047');
  await user.tap('Remove extra saving');
  await user.tap('Remove');
  expect(user.stored().profile.extraMonthlySaving).toBe(0);
});

test('the surplus goes to the dial, on top of the applied extra', async () => {
  await openWith(makeSaved({ profile: { extraMonthlySaving: 125 } }));
  user.sees('You keep 43% of your take-home');
  user.sees('You have $375 a month left over that you could save.');
  await user.tap(/Try it on the dial$/);
  user.reads('dial-value', '+$500');
  user.reads('fi-date', 'June 2045');
});

test('saving more than take-home pay allows is no error', async () => {
  await openWith(makeSaved({ account: { monthlyContribution: 4000 } }));
  user.sees('You keep 43% of your take-home');
  user.lacks(/left over/);
});

test('old balances are flagged until Update balances dates them all today', async () => {
  const updatedAt = '2026-11-20T20:00:00.000Z';
  const accounts = ['One', 'Two.x[0]'].map((name) =>
    makeAccount({ name, balance: 50000, updatedAt }),
  );
  await openWith(makeSaved({ accounts }));
  user.sees('Over a month old: from 20 Nov 2026');
  await user.tap('Dashboard');
  await user.tap(/Update balances$/);
  await user.tap('No change in One');
  await user.type('Two.x[0]', '61k');
  await user.type('Annual spending', '41,200');
  await user.tap('Save');

  user.lacks(/over a month old|out of date|estimate/i);
  user.reads('total', '$111,000');
  user.reads('target', '$1,030,000');
  expect(user.stored().accounts.map((account) => account.updatedAt.slice(0, 10))).toEqual([
    '2027-01-06',
    '2027-01-06',
  ]);
});

test('a screen reader can delete a row, and Cancel keeps it', async () => {
  await openWith(makeSaved());
  await fire(user.control(/^Index funds,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  user.sees('Delete this account?');
  await user.tap('Cancel');
  expect(device.storage.writeCount).toBe(0);
});

test('with 500 accounts, a 501st is refused and all 500 can be updated', async () => {
  await openWith(makeSaved({ accounts: manyAccounts(500) }));
  await user.tap('Add account');
  user.sees('500 accounts is the limit');
  await user.tap('Update balances');
  await user.type('Account 1', '1,200');
  await user.tap('Save');
  user.reads('accounts-total', '$101,000');
});

test('spending with no income gets its warning', async () => {
  await openWith(makeSaved({ profile: { annualIncome: 0 } }));
  user.sees('You spend $40,000 a year more than your take-home');
});

test('swiping a row closes the one that was open', async () => {
  await openWith(TYPICAL);
  await user.swipeRow(/^Work plan,/);
  await user.swipeRow(/^HSA,/);
  await settle(2000);
  expect(screen.getAllByLabelText('Delete')).toHaveLength(1);
  await user.tap('Delete');
  user.sees(/HSA.*\$6,000/);
});

test('saving the first account offers the date, until it has been seen', async () => {
  await openWith(makeSaved({ accounts: [] }));
  user.lacks('See my date');
  await addAccount(user, 'Index funds', '100000', '2000');
  await user.tap('See my date');
  user.reads('fi-date', 'March 2048');
  await user.tap('Accounts');
  user.lacks('See my date');
  user.sees('Update balances');
});

test('a balance over the limit is told the way through', async () => {
  await openWith(makeSaved());
  await user.tap('Add account');
  await user.enter('Balance', '12bn');
  user.sees('Enter at most $10,000,000,000. For more, split it over two accounts');
});
