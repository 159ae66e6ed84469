// Takes the README's screenshots from the web build.
import { chromium } from '@playwright/test';
import { createUser } from '../e2e/browserUser';
import { PHONE, serve } from '../e2e/site';
import { tourPlan } from '../e2e/tour';
import { TYPICAL } from '../testing/plans';
import launchOptions from './chromium';

const WANTED = { light: ['dial', 'accounts'], dark: ['insights', 'assumptions'] };

async function takeScreenshots() {
  const browser = await chromium.launch(launchOptions);
  const baseURL = await serve('dist');
  for (const [colorScheme, names] of Object.entries(WANTED)) {
    const page = await browser.newPage({ ...PHONE, baseURL, colorScheme, deviceScaleFactor: 1.5 });
    await tourPlan(await createUser(page), TYPICAL, async (name) => {
      await page.waitForTimeout(500);
      if (names.includes(name)) await page.screenshot({ path: `docs/images/${name}.png` });
    });
  }
  await browser.close();
}

takeScreenshots();
