import { act } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';
import { device } from '@/testing/device';
import { addAccount } from '@/testing/journeys/steps';
import { fire, settle, user } from '@/testing/phoneUser';
import { makeSaved, TYPICAL } from '@/testing/plans';

const lastFocused = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

async function open(control, saved = makeSaved()) {
  await user.launchOn('Accounts', saved);
  await user.tap(control);
}

test.each(['👩‍👩‍👧'.repeat(40), 'חשבון פנסיה', '<b>Mine</b> & "co"'])(
  'the name %s is stored and shown as typed',
  async (name) => {
    await user.launchOn('Accounts', makeSaved({ accounts: [] }));
    await addAccount(user, name, '10');
    expect(user.stored().accounts).toMatchObject([{ name, balance: 10, monthlyContribution: 0 }]);
  },
);

test('a refused save shows each error, and focuses the first', async () => {
  await open('Add account');
  await user.type('Name', 'Cash');
  await user.tap('Cash');
  await user.type('Balance', '40.000');
  await user.type('Monthly contribution', '-5');
  await user.tap('Save');
  user.sees('That could mean 40,000 or 40. Type 40000 or 40');
  user.sees('Enter 0 or more');
  user.sees('Not saved');
  expect(lastFocused()).toBe('Balance');
  await user.type('Monthly contribution', '5');
  user.lacks('Enter 0 or more');
  await user.type('Balance', '40');
  await user.tap('Save');
  user.lacks('Not saved');
});

test('Next moves on, the last field has Done, and leaving a field shows how it was read', async () => {
  await open('Add account');
  await user.enter('Balance', '1.5m');
  user.holds('Balance', '$1,500,000');
  await fire(user.field('Balance'), 'submitEditing');
  expect(lastFocused()).toBe('Monthly contribution');
  expect(
    ['Name', 'Balance', 'Monthly contribution'].map(
      (label) => user.field(label).props.returnKeyType,
    ),
  ).toEqual(['next', 'next', 'done']);
});

test('typing replaces an amount, and shows the date that saving would give', async () => {
  await open(/^Index funds,/);
  await user.type('Monthly contribution', '2100');
  expect(TextInput.prototype.setSelection.mock.calls).toEqual([[0, '2000'.length]]);
  user.reads('draft-result', /July 2047 \(−8 m\)/);
  expect(device.storage.writeCount).toBe(0);
});

test('a double tap on Save makes one account, and goes back once', async () => {
  await open('Add account');
  await user.type('Name', 'Cash');
  await user.tap('Health savings');
  await user.tap('Any time');
  await user.type('Balance', '10');
  const release = device.storage.stall('setItem');
  await user.tap('Save');
  await user.tap('Save');
  release();
  await settle();
  expect(user.stored().accounts.map(({ type }) => type)).toEqual(['brokerage', 'hsa']);
  user.reads('accounts-total', '$100,010');
});

test('leaving during a slow save goes back one screen, and not two', async () => {
  await open(/^Index funds,/);
  await user.type('Balance', '123000');
  const release = device.storage.stall('setItem');
  await user.tap('Save');
  await user.tap('Back');
  await user.tap('Discard');
  release();
  await settle();
  user.reads('accounts-total', '$123,000');
});

test('a failed write keeps what was typed, and Save works again', async () => {
  await open(/^Index funds,/);
  await user.type('Balance', '123000');
  device.storage.fail('setItem');
  await user.tap('Save');
  user.sees("Couldn't save");
  user.holds('Balance', '123000');
  await user.tap('Save');
  user.reads('accounts-total', '$123,000');
});

test('typed changes are not thrown away without a question, and never reach the next account', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open(/^Work plan,/, TYPICAL);
  await user.type('Balance', '1');
  await act(async () => listen.mock.lastCall[1]());
  user.sees('Discard your changes?');
  await user.tap('Keep editing');
  user.holds('Balance', '1');
  await user.tap('Back');
  await user.tap('Discard');

  await user.tap(/^HSA,/);
  user.holds('Balance', '$6,000');
  await user.tap('Back');
  await user.tap('Add account');
  user.holds('Name', '');
  expect(user.stored()).toEqual(TYPICAL);
});

test('Delete needs no swipe', async () => {
  await open(/^HSA,/, TYPICAL);
  await user.tap('Delete');
  await user.tap('Delete');
  user.reads('accounts-total', '$94,000');
});
