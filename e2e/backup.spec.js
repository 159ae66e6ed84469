// The backup through the browser's own download and file chooser.
import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { BACKED_UP, backupFile } from '../testing/backups';
import { TYPICAL } from '../testing/plans';
import { test } from './browserUser';

const openChooser = (user) => user.openChooser('Restore a backup');
const pick = (user, text) => user.pickFile('Restore a backup', text);

test('a downloaded backup restores from Welcome after Erase', async ({ user, page }) => {
  await user.launch(BACKED_UP);
  await user.open('Settings');
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await (await user.control('Save a backup')).dblclick({ delay: 30 });
  await user.tap('Erase all data');
  await user.tap('Erase');
  await user.sees('Start');
  expect(downloads.map((one) => one.suggestedFilename())).toEqual([
    'fire-calculator-backup-2027-01-06.json',
  ]);
  const path = await downloads[0].path();
  expect(JSON.parse(await readFile(path, 'utf8'))).toEqual(
    JSON.parse(backupFile({ savedOn: '2027-01-06' })),
  );

  await (await openChooser(user)).setFiles(path);
  await user.tap('Restore');
  await user.reads('fi-date', 'March 2048');
  expect(await user.stored()).toEqual(BACKED_UP);
  await user.tap('Accounts');
  await user.sees('<img src=x> קרן 💰');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the question is accessible in ${colorScheme}, for a file saved again`, async ({
    user,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await user.launch(TYPICAL);
    await user.open('Settings');
    await pick(user, `\ufeff${backupFile().replaceAll('\n', '\r\n')}`);
    await user.sees(/20 November 2026, and has 2 accounts with €100,000 in all/);
    await user.settle();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await user.tap('Restore');
    await user.reads('total', '€100,000');
  });
}

test('cancelling and bad files change nothing, and then a good one replaces unreadable data', async ({
  user,
  page,
}) => {
  await user.launch({ ...TYPICAL, accounts: 7 });
  // Playwright cannot close a chooser, so this sends the event that closing one does.
  await (await openChooser(user)).element().dispatchEvent('cancel');
  await pick(user, backupFile().slice(0, -9));
  await user.sees('That file is cut short or damaged');
  await pick(user, ' '.repeat(6e6));
  await user.sees('That file is too large');
  await pick(user, backupFile());
  await user.tap('Cancel');
  expect(await user.stored()).toEqual({ ...TYPICAL, accounts: 7 });
  await expect(page.locator('input[type=file]')).toHaveCount(0);

  await pick(user, backupFile());
  await user.tap('Restore');
  await user.reads('fi-date', 'March 2048');
});
