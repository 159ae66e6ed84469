// With "Hide amounts" on, no sum enters the page at any moment: at launch, in a drag or on any screen.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { backupFile } from '../testing/backups';
import { makeAccount, makeEvent, TYPICAL } from '../testing/plans';
import { SUM } from '../testing/sums';
import { test as base } from './browserUser';
import {
  tourCheckIn,
  tourCompare,
  tourDue,
  tourLife,
  tourOtherSavings,
  tourPlan,
  tourQuestions,
  tourStopped,
} from './tour';

const HIDDEN = { ...TYPICAL, hidesAmounts: true };

/** Runs in the page, before the app. It reports each sum that is written, drawn or given as a label. */
function watchForSums(source) {
  const sum = new RegExp(source);
  const check = (text) => sum.test(text) && window.reportSum(text);
  const WORDED = /^(aria-(label|value\w+|description)|placeholder|title|alt)$/;

  function read(node) {
    if (['SCRIPT', 'STYLE'].includes(node.nodeName)) return;
    if (node.nodeType === Node.TEXT_NODE && node.parentNode?.nodeName !== 'STYLE') check(node.data);
    for (const { name, value } of node.attributes ?? []) if (WORDED.test(name)) check(value);
    node.childNodes.forEach(read);
  }
  new MutationObserver((changes) =>
    changes.forEach(({ type, target, addedNodes, attributeName }) => {
      if (type === 'childList') addedNodes.forEach(read);
      else if (type === 'characterData') read(target);
      else if (WORDED.test(attributeName)) check(target.getAttribute(attributeName));
    }),
  ).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });

  (function readFields() {
    for (const input of document.querySelectorAll('input:not(:focus, [type=file])'))
      check(input.value);
    requestAnimationFrame(readFields);
  })();

  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function sendToPainter(message, ...rest) {
    message.changes?.forEach((reading) => reading?.text && check(reading.text));
    postMessage.call(this, message, ...rest);
  };
}

const test = base.extend({
  sums: async ({ page }, run) => {
    const sums = new Set();
    await page.exposeFunction('reportSum', (text) => void sums.add(text));
    await page.addInitScript(watchForSums, SUM.source);
    await run(async (user) => {
      await user.settle();
      return [...sums];
    });
  },
});

/** The lines of the accessibility tree in which a screen reader would meet the dots. */
async function spokenDots({ page }) {
  const tree = await page.locator('body').ariaSnapshot();
  const values = await page
    .locator('[aria-valuetext]')
    .evaluateAll((nodes) => nodes.map((node) => node.ariaValueText));
  return [...tree.split('\n'), ...values].filter((line) => line.includes('•••'));
}

async function expectCovered(user, label) {
  await user.holds(label, '');
  await expect(user.field(label)).toHaveAttribute('placeholder', 'hidden');
}

async function download(user, button) {
  const file = user.page.waitForEvent('download');
  await user.tap(button);
  return readFile(await (await file).path(), 'utf8');
}

test('the watch finds the sums while they are shown', async ({ user, sums }) => {
  await user.launch(TYPICAL);
  expect(await sums(user)).toEqual(expect.arrayContaining(['$100,000', '$1M']));
});

for (const tour of [
  tourPlan,
  tourLife,
  tourCheckIn,
  tourStopped,
  tourCompare,
  tourQuestions,
  tourDue,
  tourOtherSavings,
]) {
  test(`no sum, and no dots for a screen reader, in ${tour.name}`, async ({ user, sums }) => {
    await tour(user, HIDDEN, async (screen) => {
      expect(await sums(user), screen).toEqual([]);
      expect.soft(await spokenDots(user), screen).toEqual([]);
    });
  });
}

test('Next and Tab uncover nothing, and a tap selects the sum whole', async ({ user, page }) => {
  const accounts = ['First', 'Second', 'Third'].map((name) =>
    makeAccount({ name, balance: 50000 }),
  );
  await user.launchOn('Accounts', { ...HIDDEN, accounts });
  await user.tap('Update balances');
  await user.field('First').tap();
  await user.holds('First', '50000');
  await page.keyboard.press('Enter');
  await expect(user.field('Second')).toBeFocused();
  await expectCovered(user, 'Second');
  await page.keyboard.type('51000');
  await user.holds('Second', '51000');
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await user.field('Third').evaluate((node) => node.matches(':focus'))).toBe(true);
  }).toPass();
  await expectCovered(user, 'Third');
  await user.edit('Third', null, [...'52000']);
  await user.holds('Third', '52000');
});

test('no sum in a drag, or in what it saves', async ({ user, sums }) => {
  await user.launch(HIDDEN);
  for (const mode of ['Extra saving', 'Spending']) {
    await user.tap(mode);
    const lift = await user.holdDial(0.5, 0.9);
    await user.reads('dial-value', /^\+?\$•••\+?hidden$/);
    await lift();
    await expect(user.page.getByTestId('dial')).toHaveAttribute('aria-valuemax', '100');
    await user.tap('Apply');
  }
  await user.tap('Assumptions');
  const lift = await user.holdSlider('Retirement spending', 0.4, 0.6);
  await expectCovered(user, 'Retirement spending');
  await lift();
  expect(await sums(user)).toEqual([]);
});

test('no sum in a lock, a shortfall, or a question about loans or a slip', async ({
  user,
  sums,
}) => {
  const accounts = [
    makeAccount({ name: 'Work plan', lockedUntilAge: 60, monthlyContribution: 1700 }),
    makeAccount({ balance: 0, monthlyContribution: 300 }),
  ];
  const events = [
    makeEvent({ name: 'Mortgage', kind: 'paymentEnds', amount: 12000, fromAge: 55 }),
    makeEvent({ name: 'Roof', kind: 'purchase', amount: 9000, per: null, fromAge: 31 }),
  ];
  await user.launch({ ...HIDDEN, accounts, events });
  await user.tap(/^Put hidden a month/);
  await user.tap('Change it');
  await user.tap('Assumptions');
  await user.enter('Retirement spending', '20000');
  await user.tap('No, add it back');
  await user.settle();
  await user.enter('Retirement spending', '320000');
  await user.sees(/about 10 times what was expected/);
  await user.tap('Yes, save it');
  expect(await sums(user)).toEqual([]);
  expect((await user.stored()).assumptions.retirementSpending).toBe(320000);
});

test('no sum in the snapshot or a restore, and a backup keeps them all', async ({ user, sums }) => {
  await user.launchOn('Settings', HIDDEN);
  await user.exportSnapshot();
  const backup = JSON.parse(await download(user, 'Save a backup'));
  expect(backup).toMatchObject(TYPICAL);
  expect(backup).not.toHaveProperty('hidesAmounts');
  await user.pickFile('Restore a backup', backupFile());
  await user.tap('Restore');
  await user.reads('total', /^€•••/);
  expect(await sums(user)).toEqual([]);
});

test('no sum in an import, which can still be answered; an export keeps them', async ({
  user,
  sums,
}) => {
  await user.launch(HIDDEN);
  await user.open('Progress');
  const rows = ['Date;Saved;Total', '2026-09-30;1.500;45.000', '2026-10-31;1.600;47.000'];
  const bad = ['2026-11-30;1.700;about 48000', '49000;1.800;49.000'];
  await user.pickFile('Import history', [...rows, ...bad].join('\n'));
  await user.sees('What does the point in your totals mark?');
  await user.tap('Thousands');
  await user.sees("Row 4: couldn't read its total as an amount.");
  await user.tap('Import');
  await user.tap('Correct October 2026');
  await expectCovered(user, 'Total');
  await user.tap('Back');
  expect(await download(user, 'Export history')).toContain('2026-10-31,47000.00');
  expect(await sums(user)).toEqual([]);
});
