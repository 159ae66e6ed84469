// What only a real layout engine, pointer and keyboard can show.
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { addAccount, completeSetup } from '../testing/journeys/steps';
import { makeAccount, makeEvent, makeSaved, manyAccounts, TYPICAL } from '../testing/plans';
import { test } from './browserUser';
import { setTextScale } from './tour';

const scrolled = (page) => page.getByTestId('dashboard').evaluate((node) => node.scrollTop);
const WHOLLY = { ratio: 1 };

test('the date, chart, delta and dial are in view together, clear of the bottom bar', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved());
  await user.holdDial(0, 0.1);
  for (const id of ['fi-date', 'chart', 'dial-delta', 'dial'])
    await expect(page.getByTestId(id)).toBeInViewport(WHOLLY);
  const [dial, bar] = await Promise.all([
    page.getByTestId('dial').boundingBox(),
    page.getByRole('tablist').boundingBox(),
  ]);
  // A phone's status bar and home bar take 65 more.
  expect(dial.y + dial.height).toBeLessThan(bar.y - 65);
  expect(await scrolled(page)).toBe(0);
});

test('the arc holds its place through every state, and the inside of it scrolls the page', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved({ milestones: [{ kind: 'coast', firstReachedAt: '2026-01-01' }] }));
  await user.tap('Return');
  // A thumb that is caught on its way keeps its distance from the finger, and stops short of the ends.
  await user.settle();
  const place = await page.getByTestId('dial').boundingBox();
  for (const [from, to] of [
    [0.58, 1],
    [0.9, 0],
  ]) {
    const lift = await user.holdDial(from, to);
    expect(await page.getByTestId('dial').boundingBox()).toEqual(place);
    await lift();
  }
  await user.reads('dial-value', '0%');

  await user.drag((share) => ({ x: place.x + place.width / 2, y: place.y + 90 - 150 * share }));
  await expect.poll(() => scrolled(page)).toBeGreaterThan(100);
  await user.reads('dial-value', '0%');
});

test('a touch on the chart reads it out', async ({ user, page }) => {
  await user.launch(makeSaved());
  const { x, y, width } = await page.getByTestId('live-line').boundingBox();
  await page.touchscreen.tap(x + (width * 10) / 25, y + 40);
  await user.reads('chart-reading', 'Jan 2037 · age 40 · $438,035');
});

test('a finger held on the chart reads it out before it lifts', async ({ user, page }) => {
  await user.launch(makeSaved());
  const { x, y, width } = await page.getByTestId('live-line').boundingBox();
  await user.touch('touchStart', { x: x + (width * 10) / 25, y: y + 40 });
  await user.reads('chart-reading', 'Jan 2037 · age 40 · $438,035');
});

test('a double tap on a suggestion previews it, and presses nothing else', async ({
  user,
  page,
}) => {
  const saved = makeSaved();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await user.launch(saved);
  const apply = await user.control('Apply');
  const row = await user.control(/^Save \$100 more/);
  // A first try shows where Apply comes to rest, and the row is then put in that place.
  await row.tap();
  await user.settle();
  const { x, y } = await apply.boundingBox();
  await user.tap('Reset');
  const distance = (await row.boundingBox()).y - y;
  await page.getByTestId('dashboard').evaluate((node, by) => node.scrollBy(0, by), distance);

  await user.settle();
  await user.doubleTap({ x: x + 40, y: y + 20 }, () => user.reads('dial-delta', '−8 m'));
  await user.reads('dial-delta', '−8 m');
  expect(await user.stored()).toEqual(saved);
});

for (const count of [40, 250]) {
  test(`a new account is brought into view below ${count} others`, async ({ user, page }) => {
    await user.launch(makeSaved({ accounts: manyAccounts(count) }));
    await user.tap('Accounts');
    await addAccount(user, 'Newest', '5');
    const [row, bar] = [await user.control(/^Newest,/), page.getByRole('tablist')];
    await expect(row).toBeInViewport(WHOLLY);
    const clearance = async () => {
      const { y, height } = await row.boundingBox();
      return (await bar.boundingBox()).y - y - height;
    };
    await expect.poll(clearance).toBeGreaterThan(0);
  });
}

test('a jump through 40 accounts lands on rows that are drawn already', async ({ user, page }) => {
  await user.launch(makeSaved({ accounts: manyAccounts(40) }));
  await user.tap('Accounts');
  const list = page.getByTestId('accounts');
  const last = await user.control(/^Account 40,/);
  await expect(async () => {
    await list.evaluate((node) => node.scroll({ top: node.scrollHeight }));
    await expect(last).toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(list.locator('[aria-label^="Account "]')).toHaveCount(40);
  await user.settle();
  const drawn = await list.evaluate((node) => {
    node.scroll({ top: 1200 });
    return node.querySelectorAll('[aria-label^="Account "]').length;
  });
  expect(drawn).toBe(40);
});

test('the second half of a double tap does not press the next screen', async ({ user, page }) => {
  await user.launch();
  await user.tap('Start');
  await user.pickBirthDate('1997-01-06');
  await user.type('Annual take-home income', '70000');
  await user.type('Annual spending', '40000');
  await user.settle();
  // The Events tab comes to lie under the middle of Save.
  const { x, y, width, height } = await (await user.control('Save')).boundingBox();
  const middle = { x: x + width / 2, y: y + height / 2 };
  await user.doubleTap(middle, () => user.sees('Add your first account'));
  await user.lacks('Life events');
  await page.touchscreen.tap(middle.x, middle.y);
  await user.sees('Life events');
});

test('export downloads a PNG of the whole card', async ({ user, page }) => {
  await user.launch(makeSaved());
  await user.open('Settings');
  const download = page.waitForEvent('download');
  expect(await user.exportSnapshot()).toBe('fire-calculator-2027-01-06.png');
  const png = readFileSync(await (await download).path());
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16)]).toEqual(['PNG', 390]);
  expect(png.readUInt32BE(20)).toBeGreaterThan(380);
});

test.describe('on a short phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the date stays in view while dragging', async ({ user, page }) => {
    await user.launch(makeSaved());
    await user.holdDial(0, 0.1);
    await user.reads('fi-date', 'June 2045');
    await expect(page.getByTestId('fi-date')).toBeInViewport(WHOLLY);
    await user.sees('Age 48 y 5 m · preview only');
  });

  for (const scale of [1, 2]) {
    test(`a shortfall and money that runs out are above the fold and never move the dial, at text size ${scale}`, async ({
      user,
      page,
    }) => {
      await setTextScale(user, scale);
      await user.launch(
        makeSaved({
          accounts: [makeAccount({ lockedUntilAge: 57, isCash: true })],
          events: [
            makeEvent({ name: 'School', kind: 'cost', amount: 9000, fromAge: 35, untilAge: 38 }),
          ],
        }),
      );
      await user.reads(
        'shortfall-line',
        '“School” leaves your savings short in Feb 2032, by $27,000 in all: the rest is locked.',
      );
      await user.reads('runs-out', /the money runs out at 9\d/);
      const [shortfall, runsOut, bar] = await Promise.all(
        [
          page.getByTestId('shortfall-line'),
          page.getByTestId('runs-out'),
          page.getByRole('tablist'),
        ].map((node) => node.boundingBox()),
      );
      expect(shortfall.y + shortfall.height).toBeLessThanOrEqual(runsOut.y);
      expect(runsOut.y + runsOut.height).toBeLessThanOrEqual(bar.y);

      const dialPlace = async () =>
        (await page.getByTestId('dial').boundingBox()).y + (await scrolled(page));
      const place = await dialPlace();
      const lift = await user.holdDial(0, 1);
      await user.reads('shortfall-line', /cover every cost/);
      expect(await dialPlace()).toBe(place);
      await lift();
      await user.reads('runs-out', /the money runs out at 7\d/);
      expect(await dialPlace()).toBe(place);
    });
  }

  test('a row, and the surplus on Accounts, scroll to the dial', async ({ user, page }) => {
    await user.launch(TYPICAL);
    await user.tap('Get there by an age');
    await user.tap(/^Earn a yearly return/);
    await expect(page.getByTestId('dial')).toBeInViewport(WHOLLY);
    await user.reads('fi-age', 'Age 49 y');
    await expect(page.getByTestId('fi-age')).toBeInViewport(WHOLLY);
    await page.getByTestId('dashboard').evaluate((node) => node.scroll(0, 0));
    await user.tap('Accounts');
    await user.tap(/Try it on the dial$/);
    await user.reads('dial-value', '+$500');
    await expect(page.getByTestId('dial')).toBeInViewport(WHOLLY);
  });
});

test.describe('in a region with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are read and written its way', async ({ user }) => {
    await user.launch();
    await user.tap('Start');
    await user.enter('Annual spending', '40,000');
    await user.sees('That could mean 40.000 or 40. Type 40000 or 40');
    await user.enter('Annual spending', '40.000,5');
    await user.holds('Annual spending', '40.000,50\u00a0€');
  });
});

test.describe('with a keyboard and a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  async function tabTo(page, name) {
    for (let presses = 0; presses < 60; presses++) {
      await page.keyboard.press('Tab');
      if ((await page.evaluate(() => document.activeElement.ariaLabel)) === name) return;
    }
    throw new Error(`Tab never reaches "${name}"`);
  }

  const byKeyboard = (user, page) => ({
    ...user,
    async tap(name) {
      await tabTo(page, name);
      await page.keyboard.press('Enter');
    },
    async type(label, text) {
      await tabTo(page, label);
      await page.keyboard.type(text, { delay: 30 });
    },
    pickBirthDate: () => byKeyboard(user, page).type('Birth date', '01061997'),
  });

  test('the whole job is done by keyboard', async ({ user, page }) => {
    const keys = byKeyboard(user, page);
    const press = async (...names) => {
      for (const name of names) await page.keyboard.press(name);
    };
    await user.launch();
    await completeSetup(keys);
    await keys.tap('Add account');
    await keys.type('Name', 'Funds');
    await tabTo(page, 'Health savings');
    await press('Space');
    await keys.type('Balance', '100000\n2000');
    await keys.tap('Any time');
    await keys.tap('Save');
    await keys.tap('Dashboard');

    await tabTo(page, 'Extra saving dial');
    await press('End');
    await user.reads('dial-value', '+$5,000');
    await press('Home', 'ArrowRight', 'ArrowUp', 'ArrowRight', 'ArrowLeft');
    await user.reads('dial-delta', '−8 m');
    await keys.tap('Apply');

    await keys.tap('Assumptions');
    await tabTo(page, 'Inflation slider');
    await press('ArrowLeft', 'ArrowLeft');
    await user.holds('Inflation', '2.8');
    await expect.poll(user.stored).toMatchObject({
      accounts: [{ type: 'hsa', monthlyContribution: 2000 }],
      profile: { extraMonthlySaving: 100 },
      assumptions: { inflationPct: 2.8 },
    });

    await keys.tap('Open menu');
    await keys.tap('Settings');
    await keys.tap('Erase all data');
    await user.sees('Erase all data?');
    await press('Escape');
    await user.lacks('Erase all data?');
  });

  test('a swipe with the mouse uncovers Delete, and does not open the account', async ({
    user,
    page,
  }) => {
    await user.launch(makeSaved());
    await (await user.control('Accounts')).click();
    const { x, y, width } = await (await user.control(/^Index funds,/)).boundingBox();
    await page.mouse.move(x + width - 20, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + width - 200, y + 30, { steps: 10 });
    await page.mouse.up();
    await (await user.control('Delete')).click();
    await user.sees('Delete this account?');
    await user.lacks('Edit account');
  });
});
