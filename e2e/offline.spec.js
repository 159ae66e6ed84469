// The service worker: launches with no network, and the change from one release to the next.
import { expect } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import { addAccount, completeSetup } from '../testing/journeys/steps';
import { makeSaved } from '../testing/plans';
import { test as base, createUser } from './browserUser';
import { listen } from './site';

/** Each test has a site of its own, which it can take down or give a new release. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, run) => {
    let answer = sirv('dist', { etag: true });
    const downloads = [];
    await run({
      address: await listen((request, response) => {
        response.on('finish', () => response.statusCode === 200 && downloads.push(request.url));
        answer(request, response);
      }),
      /** The path of each file that was sent in full. */
      downloads,
      publish: (folder) => (answer = sirv(folder)),
      takeDown: () => (answer = (request) => request.socket.destroy()),
    });
  },
  baseURL: ({ site }, run) => run(site.address),
});

const bundleOf = (folder) =>
  /src="(.*?\.js)"/.exec(readFileSync(path.join(folder, 'index.html'), 'utf8'))[1];

/** A copy of the export in which one label differs, and so the names of its scripts do too. */
function makeRelease(folder, oldLabel, newLabel) {
  cpSync('dist', folder, { recursive: true });
  const renamed = (text) => text.replace(/(index|laterCode)-(?=[0-9a-f]{32})/g, '$1-next-');
  const scripts = path.join(folder, path.dirname(bundleOf(folder)));
  for (const file of [
    ...readdirSync(scripts).map((name) => path.join(scripts, name)),
    path.join(folder, 'index.html'),
  ]) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    writeFileSync(renamed(file), renamed(text).replaceAll(oldLabel, newLabel));
  }
  execFileSync(process.execPath, ['scripts/serviceWorker.js', folder]);
  return folder;
}

const workerTakesOver = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const keptBundles = (page) =>
  page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = (await Promise.all(all.map((cache) => cache.keys()))).flat();
    return requests
      .map(({ url }) => new URL(url).pathname)
      .filter((name) => name.includes('/index-'));
  });

async function cutNetwork(page, site) {
  site.takeDown();
  await page.context().setOffline(true);
  // Otherwise the browser's ordinary cache could stand in for the worker.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
}

test('after one visit, the whole job is done in a relaunch with no network', async ({
  user,
  page,
  site,
}) => {
  await user.launch();
  await workerTakesOver(page);
  await cutNetwork(page, site);
  await page.reload();

  await completeSetup(user);
  await addAccount(user, 'Index funds', '100000', '2000');
  await user.tap('Dashboard');
  await user.reads('fi-date', 'March 2048');
  const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
  await user.open('Settings');
  expect(await user.exportSnapshot()).toBe('fire-calculator-2027-01-06.png');
});

test('a first visit downloads the bundle once', async ({ user, page, site }) => {
  await user.launch();
  await workerTakesOver(page);
  expect(await keptBundles(page)).toEqual([bundleOf('dist')]);
  expect(site.downloads.filter((name) => name === bundleOf('dist'))).toHaveLength(1);
});

test('a new page opens the saved plan with no network', async ({ user, page, context, site }) => {
  await user.launch(makeSaved());
  await workerTakesOver(page);
  await cutNetwork(page, site);
  await page.close();

  const later = await createUser(await context.newPage());
  await later.launch();
  await later.reads('fi-date', 'March 2048');
  await later.open('Settings');
  expect(await later.exportSnapshot()).toBe('fire-calculator-2027-01-06.png');
});

test('a new release waits for the next launch, and replaces the old one', async ({
  user,
  page,
  site,
}, testInfo) => {
  const next = makeRelease(testInfo.outputPath('next'), 'Export snapshot', 'Export picture');
  await user.launch(makeSaved());
  await workerTakesOver(page);
  expect(await keptBundles(page)).toEqual([bundleOf('dist')]);

  // The release arrives while the user is typing.
  await page.reload();
  await user.open('Profile');
  await user.type('Annual spending', '412');
  site.publish(next);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(() => keptBundles(page), { timeout: 30000 }).toEqual([bundleOf(next)]);
  await page.keyboard.type('00');
  await user.tap('Save');
  await user.reads('target', '$1,030,000');
  await user.open('Settings');
  await cutNetwork(page, site);
  await user.exportSnapshot();

  await page.reload();
  await user.reads('target', '$1,030,000');
  await user.open('Settings');
  await user.sees('Export picture');
});

test('a launch finds a new release by itself', async ({ user, page, site }, testInfo) => {
  const next = makeRelease(testInfo.outputPath('next'), 'Extra saving', 'Further saving');
  await user.launch(makeSaved());
  await workerTakesOver(page);
  site.publish(next);

  await page.reload();
  await user.sees('Extra saving');
  await expect.poll(() => keptBundles(page), { timeout: 30000 }).toEqual([bundleOf(next)]);
  await page.reload();
  await user.sees('Further saving');
});

test('the worker and lasting storage are asked for after the first frame', async ({
  user,
  page,
}) => {
  await page.addInitScript(() => {
    window.asked = [];
    for (const [service, name] of [
      [navigator.serviceWorker, 'register'],
      [navigator.storage, 'persist'],
    ]) {
      const ask = service[name].bind(service);
      service[name] = (...parts) => {
        window.asked.push([name, document.querySelector('[data-testid="fi-date"]')?.textContent]);
        return ask(...parts);
      };
    }
  });
  await user.launch(makeSaved());
  await workerTakesOver(page);
  expect(await page.evaluate(() => window.asked)).toEqual([
    ['register', 'March 2048'],
    ['persist', 'March 2048'],
  ]);
});

test('the manifest is valid, and its icons are the sizes that it says', async ({ user, page }) => {
  await user.launch();
  const { errors, data } = await user.devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons, ...manifest } = JSON.parse(data);
  expect(manifest).toMatchObject({ name: 'Fire Calculator', display: 'standalone' });
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});
