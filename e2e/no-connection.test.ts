import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { openDevice, openKitchen, staffDevice } from './support/kitchen';
import { button, byId, enterPin, sees, signInOn } from './support/screens';
import { badWifi } from './support/wifi';

/** Reloads with the app's timers stopped, so that nothing is retried or timed out by itself. */
async function reloadWithTimersStopped(page: Page) {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await page.reload();
}

/** Lets the page's time creep on for as long as a step needs it to draw. */
async function creeping(page: Page, until: () => Promise<boolean>) {
  await expect.poll(() => page.clock.runFor(20).then(until)).toBe(true);
}

test.each([
  ['signed out', '/auth/names', 'staff-Gurpreet'],
  ['signed in', '/day/snapshot', 'item-Dal'],
])('starting %s with no server shows No connection, and Retry gets in', async (state, path, id) => {
  const { url, counter } = await openKitchen();
  const page = await (state === 'signed in' ? staffDevice(url, counter) : openDevice(url));
  await byId(page, id).waitFor();
  await page.route(`**${path}`, (route) => route.abort());
  await reloadWithTimersStopped(page);
  await creeping(page, () => page.getByText('No connection').isVisible());
  expect(await byId(page, id).count()).toBe(0);

  await page.unrouteAll();
  await Promise.all([page.waitForResponse(`**${path}`), button(page, 'Retry').click()]);
  await page.clock.resume();
  await byId(page, id).waitFor();
});

test('the PIN pad spins while the server is silent, gives up after 10 s, and works again', async () => {
  const { url, counter } = await openKitchen();
  const wifi = await badWifi(url);
  const page = await openDevice(wifi.url);
  // The browser keeps a call's time limit itself, out of reach of Playwright's clock.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body) document.body.dataset.timeout = String(this.timeout);
      send.call(this, body);
    };
  });
  wifi.holdNext('/auth/signin');
  await enterPin(page, counter.name, counter.pin);
  const spinner = byId(page, 'key-enter').getByRole('progressbar');
  await spinner.waitFor();
  expect(await page.locator('body').getAttribute('data-timeout')).toBe('10000');
  await sees(page, 'No reply from the server');
  await spinner.waitFor({ state: 'detached' });
  await signInOn(page, counter);
});
