// What only a browser shows of a drag: the figures are written into the page, and then handed back.
import { expect } from '@playwright/test';
import { makeSaved } from '../testing/plans';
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

/** Runs in the page. Notes what is on show when a canvas is first painted. */
function watchSheet() {
  const opacityOf = (id) => getComputedStyle(document.querySelector(`[data-testid=${id}]`)).opacity;
  new MutationObserver(() => {
    const canvas = document.querySelector('canvas');
    if (!canvas) return;
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    window.painted ??= {
      hasInk: data.some(Boolean),
      pixelRatio: Math.round(canvas.width / canvas.clientWidth),
      date: opacityOf('fi-date'),
      value: opacityOf('dial-value'),
    };
  }).observe(document.body, { childList: true, subtree: true });
}

test.describe('on a sharp screen', () => {
  test.use({ deviceScaleFactor: 3 });

  test('a moving mouse is painted, and a pause brings back real text', async ({ user, page }) => {
    await user.launch(makeSaved());
    await page.evaluate(watchSheet);
    const [from, to] = [0, 0.1].map(await user.arcPoints());
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 5 });

    await user.reads('fi-date', 'June 2045');
    await expect(page.locator('canvas')).toHaveCount(0);
    await expect(page.getByTestId('fi-date')).toHaveCSS('opacity', '1');
    expect(await page.evaluate(() => window.painted)).toEqual({
      hasInk: true,
      pixelRatio: 3,
      date: '0',
      value: '1',
    });

    await page.mouse.up();
    await page.mouse.move(from.x, from.y);
    await user.tap('Apply');
    await user.sees('Applied');
    await user.reads('dial-value', '+$500');
  });
});
