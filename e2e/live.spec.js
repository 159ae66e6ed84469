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
