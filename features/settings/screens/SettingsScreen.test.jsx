import { screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { device } from '@/testing/device';
import { addAccount, completeSetup } from '@/testing/journeys/steps';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const SNAPSHOT = 'file:///cache/exports/fire-calculator-2027-01-06.png';
const HIDDEN = { includeHiddenElements: true };

async function openSettings() {
  await user.launchOn('Settings', makeSaved());
}

test('export shares a cache file, without the Dashboard having been opened', async () => {
  await user.launch();
  await completeSetup(user);
  await addAccount(user, 'Index funds', '100000', '2000');
  await user.open('Settings');
  await user.exportSnapshot();
  expect(shareAsync.mock.calls).toEqual([[SNAPSHOT, { mimeType: 'image/png', UTI: 'public.png' }]]);
  expect([...device.files]).toEqual(['file:///cache/exports', SNAPSHOT]);
  user.lacks(/Couldn't/);

  await user.restart();
  expect([...device.files]).toEqual([]);
});

test('the snapshot shows the saved plan, and not a preview', async () => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  await user.open('Settings');
  await user.tap('Export snapshot');
  const snapshot = screen.getByTestId('snapshot', HIDDEN);
  expect(snapshot).toHaveTextContent(
    /March 2048.*\$100,000.*\$1,000,000.*Dec 2034.*not financial advice/,
  );
  expect(within(snapshot).getByTestId('saved-chart', HIDDEN)).toBeTruthy();
  expect(user.control('Export snapshot')).toBeDisabled();
});

test.each([
  ['capture', captureRef],
  ['share', shareAsync],
])('a failed %s shows a message, and export works again', async (_, step) => {
  await openSettings();
  step.mockRejectedValueOnce(new Error('Failed'));
  await user.exportSnapshot();
  user.sees("Couldn't export the snapshot");
  expect(await user.exportSnapshot()).toBe('fire-calculator-2027-01-06.png');
});

test("the user's own symbol is used everywhere, and converts nothing", async () => {
  await openSettings();
  await user.enter('Your own symbol', ' Ksh ');
  await user.tap('Dashboard');
  user.reads('target', 'Ksh 1,000,000');
  await user.tap('Accounts');
  await user.tap(/^Index funds,/);
  user.holds('Balance', 'Ksh 100,000');
});

test('Erase leaves no image, and no state in any screen', async () => {
  await user.launch(makeSaved({ assumptions: { inflationPct: 1 } }));
  await user.tap('Return');
  await user.tap('Step up');
  await user.tap('Get there by an age');
  await user.tap('A year older');
  await user.open('Settings');
  await user.exportSnapshot();
  await user.tap('Erase all data');
  await user.tap('Erase');
  expect([...device.files]).toEqual([]);

  await completeSetup(user);
  await addAccount(user, 'New', '100000', '2000');
  await user.tap('Dashboard');
  user.reads('fi-date', 'March 2048');
  user.reads('dial-value', '+$0');
  await user.tap('Get there by an age');
  user.reads('goal-age', '49');
});

test('an Erase that fails says so', async () => {
  await openSettings();
  device.storage.fail('removeItem');
  await user.tap('Erase all data');
  await user.tap('Erase');
  user.sees("Couldn't erase everything");
  user.sees('Settings');
});

test.each([
  ['Rs-', 'Leave out “-”, which would read as part of the amount'],
  ['shillings', 'Use at most 6 characters'],
  ['', 'Enter a symbol, or choose one above'],
])('the own symbol "%s" is refused aloud, even on the way out', async (text, error) => {
  await user.launchOn('Settings', makeSaved({ profile: { currency: 'Ksh' } }));
  await user.type('Your own symbol', text);
  await user.tap('Dashboard');
  user.sees(`Your own symbol: ${error}`);
  expect(user.stored().profile.currency).toBe('Ksh');
});

test('an own symbol that fails to save can be tried again, and a common one replaces it', async () => {
  await openSettings();
  device.storage.fail('setItem');
  await user.enter('Your own symbol', 'Ksh');
  await user.tap('Try again');
  expect(user.stored().profile.currency).toBe('Ksh');
  user.lacks(/not saved|Couldn't save/);
  await user.tap('€');
  user.holds('Your own symbol', '');
  expect(user.stored().profile.currency).toBe('€');
});
