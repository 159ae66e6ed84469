// Every screen and sheet: accessible in both themes, and whole on the smallest phone with large text.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { EXTREME, TYPICAL } from '../testing/plans';
import { test } from './browserUser';
import {
  setTextScale,
  tourCheckIn,
  tourCompare,
  tourDue,
  tourFirstRun,
  tourLife,
  tourOtherSavings,
  tourPast,
  tourPlan,
  tourProblems,
  tourQuestions,
  tourStopped,
} from './tour';

/** Runs in the page: controls smaller than a thumb, and text that spills out of its box or the screen. */
function findMisfits() {
  const isShown = (node) => node.checkVisibility() && !node.closest('[inert]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);

  const small = all('button, input, [role=tab], [role=radio], [role=switch], [role=slider]').filter(
    (node) => Math.min(node.offsetWidth, node.offsetHeight) < 44,
  );
  const spilt = all('[dir=auto]:not(input)').filter((node) => {
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right, width } = range.getBoundingClientRect();
    const isOutside =
      width > 0 &&
      (left < 0 || right > innerWidth) &&
      !document.querySelector('[aria-label=Delete]');
    return isOutside || node.scrollWidth > node.parentElement.clientWidth + 1;
  });
  const cutAmounts = all('input[inputmode]').filter(
    (node) => node.scrollWidth > node.clientWidth + 1,
  );
  return [...small, ...spilt, ...cutAmounts].map((node) => node.ariaLabel ?? node.textContent);
}

const SETUPS = {
  light: { saved: TYPICAL, scale: 1, use: { colorScheme: 'light' } },
  dark: { saved: TYPICAL, scale: 1, use: { colorScheme: 'dark' } },
  'light, extreme figures': { saved: EXTREME, scale: 1, use: { colorScheme: 'light' } },
  'dark, extreme figures, 320 wide, 200% text, reduced motion': {
    saved: EXTREME,
    scale: 2,
    use: { colorScheme: 'dark', viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' },
  },
};

for (const [title, { saved, scale, use }] of Object.entries(SETUPS)) {
  test.describe(title, () => {
    test.use(use);

    const TOURS = {
      'first run': tourFirstRun,
      'a plan': (user, look) => tourPlan(user, saved, look),
      'a life': (user, look) => tourLife(user, saved, look),
      'a check-in': (user, look) => tourCheckIn(user, saved, look),
      'earlier months': (user, look) => tourPast(user, saved, look),
      'after stopping': (user, look) => tourStopped(user, saved, look),
      'kept plans': (user, look) => tourCompare(user, saved, look),
      questions: (user, look) => tourQuestions(user, saved, look),
      'a date that is due': (user, look) => tourDue(user, saved, look),
      'other savings': (user, look) => tourOtherSavings(user, saved, look),
      problems: tourProblems,
    };
    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ user, page }) => {
        await setTextScale(user, scale);
        await tour(user, async (screen) => {
          await user.settle();
          const { violations } = await new AxeBuilder({ page }).analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
          expect.soft(found, screen).toEqual([]);
          expect.soft(await page.evaluate(findMisfits), screen).toEqual([]);
        });
      });
    }
  });
}
