// What one tab does when another changes or replaces the plan under it.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { backupFile, BACKED_UP } from '../testing/backups';
import { makeAccount, makeSaved } from '../testing/plans';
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

/** Runs in the page. Each tab spins until the same moment of the machine's clock, and then clicks. */
function clickAt(button, moment) {
  while (performance.timeOrigin + performance.now() < moment);
  button.click();
}

test('two tabs that press Save at the same instant keep both edits', async ({ user, page }) => {
  const names = ['One', 'Two'];
  await user.launch(makeSaved({ accounts: names.map((name) => makeAccount({ name })) }));
  const other = await createUser(await page.context().newPage());
  await other.launch();
  const inBoth = (act) => Promise.all([user, other].map(act));
  await inBoth((tab) => tab.tap('Accounts'));

  for (let balance = 100001; balance <= 100003; balance++) {
    const buttons = await inBoth(async (tab, at) => {
      await tab.tap(new RegExp(`^${names[at]},`));
      await tab.type('Balance', `${balance}`);
      await tab.settle();
      return tab.control('Save');
    });
    const moment = Date.now() + 200;
    await inBoth((_, at) => buttons[at].evaluate(clickAt, moment));
    await inBoth((tab) => tab.lacks('Edit account'));
    await inBoth((tab) => tab.reads('accounts-total', `$${(2 * balance).toLocaleString('en-US')}`));
    expect((await user.stored()).accounts).toMatchObject([{ balance }, { balance }]);
  }
});

/** Runs in the page. With a bare lock, Chromium loses hundreds of these counts. */
async function countInTurns() {
  for (let turn = 0; turn < 500; turn++)
    await window.withLock(async () => {
      const count = Number(localStorage.count ?? 0) + 1;
      localStorage.bulk = `${count}`.padEnd(100000);
      localStorage.count = count;
    });
}

test('a tab that is handed the lock sees all that the last one wrote', async ({ context }) => {
  const source = await readFile('store/otherTabs.web.js', 'utf8');
  const body = `<script type="module">${source}; window.withLock = withLock;</script>`;
  await context.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body }));
  const tabs = [await context.newPage(), await context.newPage()];
  for (const tab of tabs) await tab.goto('/blank');
  await Promise.all(tabs.map((tab) => tab.evaluate(countInTurns)));
  await expect.poll(() => tabs[0].evaluate(() => localStorage.count)).toBe('1000');
});
