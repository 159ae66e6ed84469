// A launch draws the date, chart and dial first, and the rest around them.
import { expect } from '@playwright/test';
import { makeSaved } from '../testing/plans';
import { test } from './browserUser';

function recordLaunch() {
  window.moved = [];
  new PerformanceObserver((shifts) => {
    for (const { sources } of shifts.getEntries())
      window.moved.push(...sources.map(({ node }) => node?.textContent));
  }).observe({ type: 'layout-shift' });

  new MutationObserver((_, observer) => {
    const has = (selector) => document.querySelector(selector) !== null;
    if (!has('[data-testid="fi-date"]')) return;
    observer.disconnect();
    window.drawnWithDate = {
      chart: has('[data-testid="saved-chart"]'),
      dial: has('[data-testid="dial"]'),
      tabs: has('[role="tablist"]'),
      fonts: [...document.fonts].map(({ status }) => status),
    };
  }).observe(document, { childList: true, subtree: true });
}

test('the date, chart and dial come first, and nothing moves as the rest arrives', async ({
  user,
  page,
}) => {
  await page.addInitScript(recordLaunch);
  await user.launch(makeSaved());
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(page.getByTestId('odds')).toBeVisible();
  await user.settle();

  expect(await page.evaluate(() => window.drawnWithDate)).toEqual({
    chart: true,
    dial: true,
    tabs: false,
    fonts: ['loaded', 'loaded', 'loaded'],
  });
  expect(await page.evaluate(() => window.moved)).toEqual([]);
});
