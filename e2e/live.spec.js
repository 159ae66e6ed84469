// What only a browser shows of a drag: the figures are written into the page, and then handed back.
import { expect } from '@playwright/test';
import { makeEvent, makeSaved } from '../testing/plans';
import { test } from './browserUser';

test('a drag writes the tone and the line, and Reset takes them back', async ({ user, page }) => {
  await user.launch(makeSaved());
  await user.tap('Return');
  const [line, delta] = ['live-line', 'dial-delta'].map((id) => page.getByTestId(id));
  const saved = await line.getAttribute('d');

  const lift = await user.holdDial(7 / 12, 0);
  await user.reads('dial-delta', 'no longer reached by 100');
  await expect(delta).toHaveCSS('color', 'rgb(185, 28, 28)');
  expect((await delta.boundingBox()).height).toBe(24);
  await expect(line).not.toHaveAttribute('d', saved);
  await lift();
  await user.reads('fi-date', 'Not reached by 100');

  await user.tap('Reset');
  await user.reads('fi-date', 'March 2048');
  await user.reads('dial-delta', '');
  await expect(page.getByTestId('fi-date')).toHaveCSS('font-size', '40px');
  await expect(line).toHaveAttribute('d', saved);
});

test('a figure that was shrunk to fit has its full size under a still finger', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved({ assumptions: { nominalReturnPct: 0 } }));
  await user.tap('Return');
  await expect(page.getByTestId('fi-date')).not.toHaveCSS('font-size', '40px');
  await user.holdDial(0, 7 / 12);
  await user.reads('fi-date', 'March 2048');
  await expect(page.getByTestId('fi-date')).toHaveCSS('font-size', '40px');
});

test('a second finger on another slider saves nothing', async ({ user }) => {
  await user.launchOn('Assumptions', makeSaved());
  const stray = { ...(await user.sliderPoints('Inflation'))(0.8), id: 1 };
  const held = { ...(await user.sliderPoints('Annual return'))(0.7), id: 0 };
  const lift = await user.holdSlider('Annual return', 0.6, 0.7);
  const send = (type, touchPoints) =>
    user.devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [held, stray]);
  await send('touchEnd', [stray]);
  await lift();
  await user.holds('Annual return', '9');
  await user.holds('Inflation', '3');
});

/** Runs in the page. The painter hears nothing until `wakePainter`, as when it is slow to start. */
function delayPainter() {
  const { postMessage } = Worker.prototype;
  const waiting = [];
  Worker.prototype.postMessage = function (...message) {
    waiting.push(() => this.postMessage(...message));
  };
  window.wakePainter = () => {
    Worker.prototype.postMessage = postMessage;
    waiting.forEach((send) => send());
  };
}

/** Runs in the page. While `isMoving` is set, the sheet's timer never finds the finger still. */
function holdSheet() {
  const { setInterval } = window;
  window.setInterval = (tick, ms) => setInterval(() => window.isMoving || tick(), ms);
}

/** Runs in the page. The share of pixels that plainly differ between two screenshots. */
async function shareUnlike(pictures) {
  const [one, other] = await Promise.all(
    pictures.map(async (bytes) => {
      const picture = await createImageBitmap(new Blob([Uint8Array.fromBase64(bytes)]));
      const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
      pen.drawImage(picture, 0, 0);
      return pen.getImageData(0, 0, picture.width, picture.height).data;
    }),
  );
  return one.filter((level, at) => Math.abs(level - other[at]) > 100).length / one.length;
}

/** Holds a control as if it were moving, and expects the page to look the same once it is still. */
async function expectPaintedAsWritten({ page }, hold, testID) {
  const picture = async () => (await page.screenshot()).toString('base64');
  await page.evaluate(() => (window.isMoving = true));
  const lift = await hold();
  const figure = page.getByTestId(testID).locator('xpath=descendant-or-self::*[text()]').first();
  await expect(figure).toHaveCSS('opacity', '0');
  await page.workers()[0].evaluate(() => new Promise(requestAnimationFrame));
  const painted = await picture();

  await page.evaluate(() => (window.isMoving = false));
  await expect(page.locator('canvas')).toHaveCount(0);
  await expect(figure).toHaveCSS('opacity', '1');
  // One small figure out of place is several times this.
  expect(await page.evaluate(shareUnlike, [painted, await picture()])).toBeLessThan(0.0001);
  return lift;
}

test.describe('on a sharp screen, what is painted in a drag is what a pause leaves as real text', () => {
  test.use({ deviceScaleFactor: 3 });
  test.beforeEach(({ page }) => page.addInitScript(holdSheet));

  test('for the dial, whose value is real text throughout, offline too', async ({ user, page }) => {
    await page.addInitScript(delayPainter);
    await user.launch(makeSaved());
    await user.goOffline();
    await user.restart();
    await user.settle();
    async function hold() {
      const lift = await user.holdDial(0, 0.2);
      await user.reads('dial-value', '+$1,000');
      // The age's row stays where the painter found it, so it takes over at an age as long as the last.
      await page.evaluate(() => window.wakePainter());
      await expect(page.getByTestId('fi-date')).toHaveCSS('opacity', '0');
      await user.touch('touchMove', (await user.arcPoints())(0.1));
      await user.reads('dial-value', '+$500');
      await expect(page.getByTestId('dial-value')).toHaveCSS('opacity', '1');
      return lift;
    }
    await expectPaintedAsWritten(user, hold, 'fi-date');
    await user.reads('fi-date', 'June 2045');
  });

  test('for figures that moved while the painter was starting', async ({ user, page }) => {
    await page.addInitScript(delayPainter);
    await user.launch(makeSaved({ assumptions: { nominalReturnPct: 0 } }));
    await user.tap('Return');
    await user.settle();
    async function hold() {
      await user.holdDial(0, 7 / 12);
      await user.reads('fi-date', 'March 2048');
      await page.evaluate(() => window.wakePainter());
    }
    await expectPaintedAsWritten(user, hold, 'fi-date');
  });

  test('for a sentence that wraps, on a page scrolled under its header', async ({ user, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const house = { name: 'House', kind: 'purchase', amount: 300000, per: null, fromAge: 33 };
    await user.launch(makeSaved({ events: [makeEvent(house)] }));
    await user.tap('Spending');
    await user.arcPoints();
    await user.settle();
    await expectPaintedAsWritten(user, () => user.holdDial(0.5, 0.8), 'dial-delta');
  });

  test('for a slider, whose field holds each value', async ({ user }) => {
    await user.launchOn('Assumptions', makeSaved());
    await user.sliderPoints('Annual return');
    await user.settle();
    async function hold() {
      const lift = await user.holdSlider('Annual return', 0.6, 0.7);
      await user.holds('Annual return', '9');
      return lift;
    }
    await expectPaintedAsWritten(user, hold, 'pinned-result');
    await user.reads('pinned-result', /October 2044/);
  });
});

test('a mouse drags the dial, and moving on after its release changes nothing', async ({
  user,
  page,
}) => {
  await user.launch(makeSaved());
  const [from, to] = [0, 0.1].map(await user.arcPoints());
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await user.reads('fi-date', 'June 2045');
  await page.mouse.up();
  await page.mouse.move(from.x, from.y);
  await user.tap('Apply');
  await user.sees('Applied');
  await user.reads('dial-value', '+$500');
});

test.describe('with the painter gone, as after a new release', () => {
  test.use({ serviceWorkers: 'block' });

  test('the page draws the drag itself', async ({ user, page }) => {
    await page.route(/painter/, (route) => route.fulfill({ contentType: 'text/javascript' }));
    await page.addInitScript(holdSheet);
    await user.launch(makeSaved());
    await page.evaluate(() => (window.isMoving = true));
    await user.holdDial(0, 0.1);
    await user.reads('fi-date', 'June 2045');
    await expect(page.getByTestId('fi-date')).toHaveCSS('opacity', '1');
  });
});
