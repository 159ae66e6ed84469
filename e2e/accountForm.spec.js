// A plain account needs no scrolling, whichever question its type raises.
import { expect } from '@playwright/test';
import { makeSaved } from '../testing/plans';
import { test } from './browserUser';

test("a plain account's form is all above Save", async ({ user, page }) => {
  await user.launchOn('Accounts', makeSaved());
  await user.tap('Add account');
  await user.type('Balance', '1000');
  for (const taps of [
    ['Brokerage'],
    ['Cash'],
    ['Retirement pre-tax', 'Any time'],
    ['Health savings'],
  ]) {
    for (const name of taps) await user.tap(name);
    await expect(user.field('Name')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'More' })).toBeInViewport({ ratio: 1 });
  }
});
