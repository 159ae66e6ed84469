import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import * as yearTable from '@/engine/projection/yearTable';
import { device } from '@/testing/device';
import { settle, user } from '@/testing/phoneUser';
import { makeSaved, onceWritten } from '@/testing/plans';

const HOUR = 3600000;

test('after a read that fails once, Try again opens everything', async () => {
  device.storage.fill(makeSaved());
  device.storage.fail('getItem', { key: 'accounts' });
  await user.restart();
  user.sees("Couldn't read saved data");
  await user.tap('Try again');
  user.reads('fi-date', 'March 2048');
  expect(device.storage.writeCount).toBe(0);
});

test('data from 1.0 opens untouched, and the first change takes it to the present format', async () => {
  await user.launch({ ...makeSaved(), schemaVersion: 1 });
  user.reads('fi-date', 'March 2048');
  expect(device.storage.writeCount).toBe(0);
  await user.tap('Assumptions');
  await user.enter('Inflation', '2');
  await user.restart();
  const account = { taxedPct: 50, isBeforePay: false };
  expect(user.stored()).toEqual(
    onceWritten(makeSaved({ account, assumptions: { inflationPct: 2 } })),
  );
});

test('a launch finishes a change that was cut short', async () => {
  const { accounts, profile } = makeSaved();
  const old = makeSaved({ profile: { annualSpending: 90000 } });
  await user.launch({ ...old, pending: { accounts, profile } });
  user.reads('fi-date', 'March 2048');
  expect(user.stored()).toEqual(makeSaved());
});

test('corrupt data stays until Reset is confirmed', async () => {
  await user.launch({ ...makeSaved(), accounts: '[{' });
  await user.tap('Try again');
  await user.tap('Reset');
  expect(device.storage.texts().accounts).toBe('[{');
  await user.tap('Reset');
  user.sees('Start');
  expect(user.stored()).toEqual({});
});

test('a newer format asks for a newer app, and offers no Reset', async () => {
  await user.launch({ ...makeSaved(), schemaVersion: 5 });
  user.sees('A newer app is needed');
  user.lacks('Reset');
  expect(device.storage.writeCount).toBe(0);
});

test('a fault in a screen offers a way on, and leaves the data alone', async () => {
  const table = jest.spyOn(yearTable, 'yearByYear').mockImplementation(() => {
    throw new Error('A fault');
  });
  console.error.mockImplementation(() => {});
  await user.launch(makeSaved());
  await user.tap(/^Year by year/);
  user.sees('Something went wrong');
  expect(user.control('Open menu')).toBeTruthy();
  table.mockRestore();
  console.error.mockRestore();
  jest.spyOn(console, 'error');

  await user.tap('Try again');
  user.sees("How it's worked out");
  expect(device.storage.writeCount).toBe(0);
});

test('the countdown ticks at midnight, and on coming to the foreground', async () => {
  await user.launch(makeSaved());
  await settle(14 * HOUR);
  user.reads('countdown', '21 y 1 m 23 d to go');
  jest.setSystemTime(Date.now() + 72 * HOUR);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  user.reads('countdown', '21 y 1 m 20 d to go');
});

test('the bottom bar hides with the keyboard, and on edit screens', async () => {
  const keyboard = (event) =>
    act(async () =>
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 300 } }),
    );
  await user.launch(makeSaved());
  await keyboard('keyboardDidShow');
  expect(screen.queryByLabelText('Tabs')).toBeNull();
  await keyboard('keyboardDidHide');
  expect(screen.getByLabelText('Tabs')).toBeOnTheScreen();
  await user.open('Profile');
  expect(screen.queryByLabelText('Tabs')).toBeNull();
});
