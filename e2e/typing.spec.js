// Fingers, tabs and long lists, where only a browser shows what a touch lands on.
import { expect } from '@playwright/test';
import { addAccount } from '../testing/journeys/steps';
import { makeSaved, manyAccounts, TYPICAL } from '../testing/plans';
import { createUser, test } from './browserUser';

/** A point in the right half of a control, once that is at rest in the middle of the screen. */
async function pointOn(user, name) {
  const target = await user.control(name);
  await target.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await user.settle();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width * 0.75, y: y + height / 2 };
}

test('a double tap on the first account opens it, and changes nothing', async ({ user }) => {
  await user.launch(TYPICAL);
  await user.tap('Accounts');
  await user.doubleTap(await pointOn(user, /^Work plan,/), () => user.sees('Edit account'));
  await expect(await user.control('Retirement pre-tax')).toBeChecked();
  await user.tap('Back');
  await user.sees('Combined total');
});

test('a double tap on Reset does not answer its own question', async ({ user, page }) => {
  await user.launch({ ...makeSaved(), accounts: '{' });
  await user.doubleTap(await pointOn(user, 'Reset'), () => user.sees('Reset the app?'));
  await user.sees('Reset the app?');
  expect(await page.evaluate(() => localStorage.accounts)).toBe('{');
});

test('a scroll that starts on a slider scrolls the page, and a tap sets it', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved());
  await user.tap('Assumptions');
  const { x, y } = (await user.sliderPoints('Inflation'))(0.7);
  const lift = await user.drag((share) => ({ x: x + 4 * share, y: y - 150 * share }));
  await user.holds('Inflation', '3');
  await lift();
  expect(await page.getByTestId('assumptions').evaluate((node) => node.scrollTop)).toBeGreaterThan(
    50,
  );
  await expect(user.field('Inflation slider')).toHaveValue('30');
  expect(await user.stored()).toEqual(makeSaved());

  const spot = (await user.sliderPoints('Inflation'))(0.4);
  await page.touchscreen.tap(spot.x, spot.y);
  await expect.poll(async () => (await user.stored()).assumptions.inflationPct).toBe(6);
});

test('a slider dragged away and back leaves an exact value alone', async ({ user }) => {
  const saved = makeSaved({ assumptions: { nominalReturnPct: 7.1 } });
  await user.launch(saved);
  await user.tap('Assumptions');
  const pointAt = await user.sliderPoints('Annual return');
  await (
    await user.drag((share) => pointAt(0.9 - Math.abs(share - 0.5) * 0.6))
  )();
  await user.holds('Annual return', '7.1');
  expect(await user.stored()).toEqual(saved);
});

test('a refused Save brings a far-off invalid balance into view', async ({ user, page }) => {
  await user.launch(makeSaved({ accounts: manyAccounts(300) }));
  await user.tap('Accounts');
  await user.tap('Update balances');
  await user.enter('Account 3', 'x');
  const list = page.getByTestId('balances');
  await expect(async () => {
    await list.evaluate((node) => node.scroll(0, node.scrollHeight));
    await expect(user.field('Account 300')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await user.tap('Save');
  await expect(user.field('Account 3')).toBeInViewport();
});

test.describe('with a second tab', () => {
  async function openSecond({ page }) {
    const second = await createUser(await page.context().newPage());
    await second.launch();
    return second;
  }

  test('each sees and keeps what the other saves', async ({ user }) => {
    await user.launch(makeSaved());
    const second = await openSecond(user);
    await user.tap('Accounts');
    await user.tap('Update balances');

    await second.tap('Accounts');
    await addAccount(second, 'Second', '5,000');
    await second.tap(/^Index funds,/);
    await second.type('Balance', '110000');
    await second.tap('Save');

    await user.holds('Index funds', '$110,000');
    await user.tap('Save');
    await addAccount(user, 'First', '1,000');
    for (const tab of [user, second]) await tab.reads('accounts-total', '$116,000');
  });

  test('a tab that missed an Erase does not bring the data back', async ({ user, page }) => {
    await user.launch(makeSaved());
    await user.tap('Step up');
    // A page gets no event for its own change, so this stands for one that it slept through.
    await page.evaluate(() => localStorage.clear());
    await user.tap('Apply');
    await user.sees('Start');
    expect(await user.stored()).toEqual({});
  });

  test('an Erase in one returns the other to Welcome', async ({ user }) => {
    await user.launch(makeSaved());
    const second = await openSecond(user);
    await second.open('Settings');
    await second.tap('Erase all data');
    await second.tap('Erase');
    await user.sees('Start');
    expect(await user.stored()).toEqual({});
  });
});

/** Runs in the page: the point just after some characters of an input's text. */
function pointAfter(input, count) {
  const pen = document.createElement('canvas').getContext('2d');
  pen.font = getComputedStyle(input).font;
  const { left, top, height } = input.getBoundingClientRect();
  return { x: left + pen.measureText(input.value.slice(0, count)).width, y: top + height / 2 };
}

for (const how of ['tap', 'click']) {
  test(`a ${how} selects the whole amount, and a second one places the caret`, async ({
    user,
    page,
  }) => {
    await user.launch(makeSaved({ account: { balance: 120000 } }));
    await user.tap('Accounts');
    await user.tap(/^Index funds,/);
    // Taps are dated a second apart, so that the browser takes none for a double tap.
    let agoMs = 3000;
    async function pressAfter(count) {
      await user.settle();
      const point = await user.field('Balance').evaluate(pointAfter, count);
      if (how === 'click') return page.mouse.click(point.x, point.y);
      agoMs -= 1000;
      await user.touch('touchStart', point, agoMs);
      await user.touch('touchEnd', null, agoMs);
      return user.settle();
    }

    await pressAfter(2);
    await user.holds('Balance', '120000');
    await page.keyboard.type('95000');
    await user.holds('Balance', '95000');

    await user.leave('Balance');
    await pressAfter(4);
    await pressAfter(2);
    await page.keyboard.press('Backspace');
    await page.keyboard.press('8');
    await user.tap('Save');
    await user.reads('accounts-total', '$98,000');
  });
}

test('a tap on an assumption selects it, and leaving the tab saves what was typed', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved());
  await user.tap('Assumptions');
  await user.edit('Annual return', null, ['6']);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(async () => (await user.stored()).assumptions.nominalReturnPct).toBe(6);
  await page.keyboard.type('.5');
  await user.holds('Annual return', '6.5');
});
