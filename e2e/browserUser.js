// A user of the web build. `testing/phoneUser.jsx` has the same methods for Jest.
import { test as base, expect } from '@playwright/test';
import { ARC, pointAt } from '../features/dashboard/dial/arc';
import { NOW } from '../testing/plans';

const MOVES = 12;
const FRAME_MS = 16;
const DOUBLE_TAP_MS = 100;

/** Runs in the page. Playwright's own clock would also replace the frame timer. */
function startClockAt(now) {
  let offset = Date.parse(sessionStorage.now ?? now) - Date.now();
  window.moveClockTo = (moment) => {
    offset += Date.parse(moment) - Date.now();
    sessionStorage.now = moment;
  };
  window.Date = class extends Date {
    constructor(...parts) {
      super(...(parts.length ? parts : [window.Date.now()]));
    }
    static now() {
      return super.now() + offset;
    }
  };
}

/** Runs in the page. Resolves when nothing has changed, scrolled or faded for several frames. */
async function untilStill() {
  let stillFrames = 0;
  const stir = () => (stillFrames = 0);
  const changes = new MutationObserver(stir);
  changes.observe(document, { subtree: true, childList: true, attributes: true });
  addEventListener('scroll', stir, true);
  while (stillFrames++ < 6) {
    await new Promise(requestAnimationFrame);
    if (document.getAnimations().some(({ playState }) => playState === 'running')) stir();
  }
  changes.disconnect();
  removeEventListener('scroll', stir, true);
}

function seedOnce(saved) {
  if (sessionStorage.isSeeded) return;
  sessionStorage.isSeeded = 'yes';
  for (const [key, value] of Object.entries(saved)) {
    localStorage[key] = typeof value === 'string' ? value : JSON.stringify(value);
  }
}

export async function createUser(page) {
  const devtools = await page.context().newCDPSession(page);
  /** The browser tells flings and double taps by a touch's time, which `agoMs` sets back. */
  const touch = (type, point, agoMs = 0) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: (Date.now() - agoMs) / 1000,
    });
  const shown = (locator) => locator.filter({ visible: true });
  const field = (label) => shown(page.getByLabel(label, { exact: true }));
  const ready = () => shown(page.getByRole('heading')).first().waitFor();

  async function boxOf(locator) {
    await locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));
    return locator.boundingBox();
  }

  /** Waits for the tap shield to lift, and for the screen to stop moving. */
  async function settle() {
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
    await page.evaluate(untilStill);
  }

  /** Drags along `pointFor(0)` to `pointFor(1)`, and returns a function that lifts the finger. */
  async function drag(pointFor) {
    // The moves are dated back: a finger that lifts while moving flings, and swallows the next tap.
    const agoMs = (move) => 200 + (MOVES - move) * FRAME_MS;
    await touch('touchStart', pointFor(0), agoMs(0));
    for (let move = 1; move <= MOVES; move++)
      await touch('touchMove', pointFor(move / MOVES), agoMs(move));
    return async () => {
      await touch('touchEnd');
      await settle();
    };
  }

  /**
   * Taps a point twice. The page's clock is stopped meanwhile, so the gap is the same on any machine.
   * `afterFirst` waits for what the first tap does.
   */
  async function doubleTap({ x, y }, afterFirst) {
    const time = await page.evaluate(() => Date.now());
    await page.clock.install({ time });
    await page.clock.pauseAt(time + 60000);
    await page.touchscreen.tap(x, y);
    await afterFirst();
    await page.clock.runFor(DOUBLE_TAP_MS);
    await page.touchscreen.tap(x, y);
    await page.clock.resume();
    await settle();
  }

  async function arcPoints() {
    const arc = page.getByTestId('dial-arc');
    const { y: top } = await arc.boundingBox();
    if (top < 60 || top + ARC.height > page.viewportSize().height - 80) await boxOf(arc);
    const box = await arc.boundingBox();
    return (fraction) => {
      const { x, y } = pointAt(fraction, ARC.radius);
      return { x: box.x + x, y: box.y + y };
    };
  }

  async function sliderPoints(label) {
    const { x, y, width, height } = await boxOf(field(`${label} slider`));
    return (fraction) => ({ x: x + 11 + (width - 22) * fraction, y: y + height / 2 });
  }

  const dragBetween = (pointAtFraction, from, to) =>
    drag((share) => pointAtFraction(from + (to - from) * share));

  const user = {
    page,
    devtools,
    touch,
    drag,
    doubleTap,
    settle,
    field,
    arcPoints,
    sliderPoints,

    async visit(saved) {
      await page.addInitScript(startClockAt, NOW);
      await page.addInitScript(seedOnce, saved);
      await page.goto('/');
    },
    async launch(saved = {}) {
      await user.visit(saved);
      await ready();
    },
    async launchOn(route, saved) {
      await user.launch(saved);
      await (route === 'Settings' ? user.open(route) : user.tap(route));
    },
    async restart() {
      await page.reload();
      await ready();
    },
    comeBackAt: (moment) =>
      page.evaluate((now) => {
        window.moveClockTo(now);
        document.dispatchEvent(new Event('visibilitychange'));
      }, moment),
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
      await page.context().setOffline(true);
      await devtools.send('Network.clearBrowserCache');
    },
    stored: () =>
      page.evaluate(() =>
        Object.fromEntries(
          Object.entries(localStorage).map(([key, text]) => [key, JSON.parse(text)]),
        ),
      ),

    async control(name) {
      const dialog = page.getByRole('dialog');
      const scope = (await page.locator('[aria-modal]').count()) ? dialog : page;
      const [button, tab, radio, toggle] = ['button', 'tab', 'radio', 'switch'].map((role) =>
        scope.getByRole(role, { name, exact: true }),
      );
      return button.or(tab).or(radio).or(toggle).and(page.locator(':not([inert] *)')).first();
    },
    tap: async (name) => (await user.control(name)).tap(),
    choose: (group, name) => field(group).getByRole('radio', { name }).tap(),
    async open(screen) {
      await user.tap('Open menu');
      await page
        .getByRole('navigation', { name: 'Menu' })
        .getByRole('button', { name: screen })
        .tap();
    },
    type: (label, text) => field(label).fill(text),
    async enter(label, text) {
      await user.type(label, text);
      await field(label).press('Enter');
    },
    leave: (label) => field(label).blur(),
    async paste(label, text) {
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
      await field(label).press('ControlOrMeta+A');
      await field(label).press('ControlOrMeta+V');
    },
    async edit(label, selection, keys) {
      await field(label).tap();
      if (selection !== null) {
        const [from, to = from] = [selection].flat();
        await page.keyboard.press('Home');
        for (let at = 0; at < to; at++)
          await page.keyboard.press(at < from ? 'ArrowRight' : 'Shift+ArrowRight');
      }
      for (const key of keys) await page.keyboard.press(key);
    },
    pickBirthDate: (day) => user.type('Birth date', day),
    pickDay: (label, day) => user.type(label, day),

    holdDial: async (from, to) => dragBetween(await arcPoints(), from, to),
    holdSlider: async (label, from, to) => dragBetween(await sliderPoints(label), from, to),
    async swipeRow(name) {
      const { x, y, width, height } = await boxOf(await user.control(name));
      const lift = await drag((share) => ({ x: x + width - 30 - 160 * share, y: y + height / 2 }));
      await lift();
    },
    async openChooser(button) {
      const chooser = page.waitForEvent('filechooser');
      await user.tap(button);
      return chooser;
    },
    async pickFile(button, text) {
      const chooser = await user.openChooser(button);
      await chooser.setFiles({ name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
    },
    async exportSnapshot() {
      const download = page.waitForEvent('download');
      await user.tap('Export snapshot');
      return (await download).suggestedFilename();
    },

    sees: (text) => expect(shown(page.getByText(text, { exact: true })).first()).toBeVisible(),
    lacks: (text) => expect(shown(page.getByText(text, { exact: true }))).toHaveCount(0),
    reads: (testID, text) => expect(page.getByTestId(testID)).toHaveText(text),
    holds: (label, text) => expect(field(label)).toHaveValue(text),
  };
  return user;
}

/** Every test fails on a console error, and on a request that leaves the origin. */
export const test = base.extend({
  user: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('requestfailed', (request) => faults.push(request.url()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      if (![baseURL, 'data:', 'blob:'].some((start) => request.url().startsWith(start)))
        faults.push(request.url());
    });
    await run(await createUser(page));
    expect(faults).toEqual([]);
  },
});
