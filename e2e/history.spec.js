// Earlier months through the browser's own file chooser and download.
import { readFile, writeFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { makeSaved, manyEntries } from '../testing/plans';
import { test } from './browserUser';

async function pick(user, path) {
  const chooser = await user.openChooser('Import history');
  await chooser.setFiles(path);
}

test("a spreadsheet's file is imported, and its export reads back the same", async ({
  user,
  page,
}, testInfo) => {
  const path = testInfo.outputPath('Vermögen.csv');
  await writeFile(
    path,
    '\ufeffMein Vermögen;;\r\n;;\r\nMonat;Konto;Summe\r\nOkt 2025;500;80.000,50 €\r\nDez 2026;600;98.000,00 €\r\n',
  );
  const december = { day: '2026-12-06', total: 99000, fiNumber: 1000000, fiDate: '2048-03-01' };
  await user.launch(makeSaved({ history: [december] }));
  await user.open('Progress');
  await pick(user, path);
  await user.tap("Use the file's");
  await user.reads('import-outcome', 'Adds 1 month, and replaces 1.');
  await user.settle();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await user.tap('Import');
  await user.reads('total-summary', 'From $80,000.50 in October 2025 to $98,000 in December 2026.');

  const downloading = page.waitForEvent('download');
  await user.tap('Export history');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('fire-calculator-history-2027-01-06.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe(
    'Date,Total\r\n2025-10-01,80000.50\r\n2026-12-01,98000.00\r\n',
  );
  await pick(user, await download.path());
  await user.reads('import-summary', /already has the same total for 2 months\.$/);
  await user.reads('import-outcome', 'Adds 0 months, and replaces none.');
});

const STALE = { updatedAt: '2026-03-06T18:00:00.000Z' };

test('1,200 months under cards that fill two screens draw few rows', async ({ user, page }) => {
  await user.launch(makeSaved({ history: manyEntries(1200), account: STALE }));
  await user.open('Progress');
  await user.sees('December 2026');
  await user.settle();
  expect(await page.getByTestId(/^entry-/).count()).toBeLessThan(15);
});

test('a far month is still in view after it is corrected', async ({ user, page }) => {
  const history = manyEntries(1200).map(({ day, total }) => ({ day, total }));
  await user.launch(makeSaved({ history, account: STALE }));
  await user.open('Progress');
  const row = page.getByTestId('entry-2007-03');
  while ((await row.count()) === 0) {
    await page.getByTestId('entries').evaluate((list) => (list.scrollTop += 1000));
    await user.settle();
  }
  await row.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await user.settle();
  const before = await row.boundingBox();
  await user.tap('Correct March 2007');
  await user.type('Total', '81234');
  await user.tap('Save');
  await user.sees('$81,234');
  await user.settle();
  expect(await row.boundingBox()).toEqual(before);
  expect(await page.getByTestId(/^entry-/).count()).toBeLessThan(80);
});
