import * as edits from '@/store/edits';
import { device } from '@/testing/device';
import { settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const BROKEN = { ...makeSaved(), accounts: '[{' };

test('a Try again that works takes away the message of one that did not', async () => {
  device.storage.fill(makeSaved());
  device.storage.fail('getItem', { key: 'accounts', times: 2 });
  await user.restart();
  await user.tap('Try again');
  user.sees("It still couldn't be read");
  await user.tap('Try again');
  user.reads('fi-date', 'March 2048');
  user.lacks("It still couldn't be read");
});

test('a Reset that stops halfway says so, and the next leaves no message', async () => {
  await user.launch(BROKEN);
  user.sees(/Nothing has been changed/);
  device.storage.fail('removeItem', { key: 'accounts' });
  await user.tap('Reset');
  await user.tap('Reset');
  user.sees("Couldn't erase everything");
  user.sees(/^The reset did not finish/);
  user.lacks(/Nothing has been changed/);
  await user.tap('Reset');
  await user.tap('Reset');
  user.sees('Start');
  user.lacks("Couldn't erase everything");
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', /out of space/],
  ['database is locked', /storage refused the change/],
])('a write that fails with "%s" names its cause', async (message, cause) => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  device.storage.fail('setItem', { message });
  await user.tap('Apply');
  user.sees(cause);
});

test('a fault in the app is not blamed on storage', async () => {
  await user.launchOn('Settings', makeSaved());
  jest.spyOn(edits, 'setProfile').mockReturnValueOnce(({ missing }) => missing.field);
  await user.enter('Your own symbol', 'kr');
  user.sees(/^Something went wrong in the app/);
});

test('a read that hangs is shown, and opens the plan if it answers after all', async () => {
  device.storage.fill(makeSaved());
  const release = device.storage.stall('getItem');
  await user.restart();
  await settle(5000);
  user.sees("Couldn't read saved data");
  release();
  await settle();
  user.reads('fi-date', 'March 2048');
});

test('a read that never answers does not hold up Try again', async () => {
  device.storage.fill(makeSaved());
  device.storage.stall('getItem');
  await user.restart();
  await settle(5000);
  await user.tap('Try again');
  user.reads('fi-date', 'March 2048');
});

test('a write that hangs is shown until it is done', async () => {
  await user.launchOn('Assumptions', makeSaved());
  const release = device.storage.stall('setItem');
  await user.enter('Inflation', '2');
  await settle(5000);
  user.sees('Not saved yet');
  user.sees('This change is not saved yet');
  release();
  await settle();
  user.lacks(/not saved yet/i);
  expect(user.stored().assumptions.inflationPct).toBe(2);
});
