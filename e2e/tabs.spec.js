// What one tab does when another replaces the plan under it.
import { expect } from '@playwright/test';
import { backupFile, BACKED_UP } from '../testing/backups';
import { makeSaved } from '../testing/plans';
import { createUser, test } from './browserUser';

async function openSettingsInAnotherTab({ page }) {
  const other = await createUser(await page.context().newPage());
  await other.launch();
  await other.open('Settings');
  return other;
}

async function openAccount(user) {
  await user.launch(makeSaved());
  await user.tap('Accounts');
  await user.tap(/^Index funds,/);
  await user.type('Balance', '123456');
}

test('a form closes when another tab restores an older copy of the same plan', async ({ user }) => {
  await openAccount(user);
  const other = await openSettingsInAnotherTab(user);
  await other.pickFile('Restore a backup', backupFile());
  await other.tap('Restore');

  await user.lacks('Edit account');
  await user.reads('total', '€100,000');
  expect(await user.stored()).toEqual(BACKED_UP);
});

test('a question closes when another tab erases', async ({ user }) => {
  await openAccount(user);
  await user.tap('Delete');
  await user.sees('Delete this account?');
  const other = await openSettingsInAnotherTab(user);
  await other.tap('Erase all data');
  await other.tap('Erase');

  await user.sees('Start');
  await user.lacks('Delete this account?');
});
