// Takes the README's screenshots from the web build.
import { chromium } from '@playwright/test';
import { createUser } from '../e2e/browserUser';
import { PHONE, serve } from '../e2e/site';
import { lifeNamed } from '../testing/lives';
import { TYPICAL } from '../testing/plans';
import { savedLife } from '../testing/savedLives';
import launchOptions from './chromium';

const COUPLE = savedLife(lifeNamed('46'));

const SHOTS = {
  dial: ['light', TYPICAL, async (user) => (await user.holdDial(0, 0.1))()],
  events: ['dark', COUPLE, (user) => user.tap('Events')],
  odds: ['light', COUPLE, (user) => user.open('Will it last?')],
  accounts: ['dark', TYPICAL, (user) => user.tap('Accounts')],
};

async function takeScreenshots() {
  const browser = await chromium.launch(launchOptions);
  const baseURL = await serve('dist');
  for (const [name, [colorScheme, saved, reach]] of Object.entries(SHOTS)) {
    const page = await browser.newPage({ ...PHONE, baseURL, colorScheme, deviceScaleFactor: 1.5 });
    const user = await createUser(page);
    await user.launch(saved);
    await reach(user);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await browser.close();
}

takeScreenshots();
