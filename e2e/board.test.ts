import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { ok } from '../backend/src/testing';
import { openDevice, openKitchen, staffDevice } from './support/kitchen';
import { button, byId, isLive, sees, signInOn, TABLET, words } from './support/screens';

async function tandoorBoard(kitchen: Awaited<ReturnType<typeof openKitchen>>) {
  const page = await staffDevice(kitchen.url, kitchen.station, TABLET);
  await byId(page, 'station-Tandoor').click();
  return page;
}

const toServe = async (page: Page) =>
  (await byId(page, 'to-serve').innerText()).replace(/\s+/g, ' ');
const fontSize = (page: Page, text: string) =>
  words(byId(page, 'card-1'), text).evaluate((node) => parseFloat(getComputedStyle(node).fontSize));

test('a board shows its own open orders oldest first, in full, and totals what is to serve', async () => {
  const kitchen = await openKitchen();
  const page = await tandoorBoard(kitchen);
  const first = await kitchen.place({ Dal: 1, Roti: 4 });
  await kitchen.place({ Chai: 1 });
  await kitchen.place({ Roti: 3 });
  await expect.poll(() => toServe(page)).toBe('To serve 7 Roti');

  const [one, three] = await Promise.all([1, 3].map((n) => byId(page, `card-${n}`).boundingBox()));
  expect(one!.x).toBeLessThan(three!.x);
  expect(await byId(page, 'card-2').count()).toBe(0);
  expect(await fontSize(page, 'Roti')).toBeGreaterThan(await fontSize(page, 'Dal'));

  await ok(kitchen.collect(first, 'Tandoor'));
  await sees(byId(page, 'card-1'), 'Served here');
  expect(await toServe(page)).toBe('To serve 3 Roti');
  await button(page, 'Hide served').click();
  await sees(page, '1 served hidden');
  await expect.poll(() => byId(page, 'card-1').count()).toBe(0);
});

test('headers turn amber at 5 minutes and red at 10, each with a word', async () => {
  const kitchen = await openKitchen();
  for (const minutesToNext of [1, 4, 1, 4]) {
    await kitchen.place({ Roti: 1 });
    kitchen.server.clock.advance(minutesToNext * 60_000);
  }
  const page = await tandoorBoard(kitchen);
  const header = (number: number) =>
    byId(page, `card-${number}`)
      .locator('> div')
      .first()
      .evaluate((node: HTMLElement) => [
        node.innerText.replace(/\s+/g, ' ').trim(),
        getComputedStyle(node).backgroundColor,
      ]);
  expect(await Promise.all([1, 2, 3, 4].map(header))).toEqual([
    ['#1 10 min Late', 'rgb(185, 28, 28)'],
    ['#2 9 min Waiting', 'rgb(180, 83, 9)'],
    ['#3 5 min Waiting', 'rgb(180, 83, 9)'],
    ['#4 4 min', 'rgb(43, 26, 18)'],
  ]);
});

test('cooks are told of changes here, and for 30 s of plates that are no longer wanted', async () => {
  const kitchen = await openKitchen({ Roti: 50 });
  const [more, elsewhere, moved, cancelled] = [
    await kitchen.place({ Roti: 1 }),
    await kitchen.place({ Roti: 1, Dal: 1 }),
    await kitchen.place({ Roti: 2 }),
    await kitchen.place({ Roti: 3 }),
  ];
  const page = await tandoorBoard(kitchen);
  await page.clock.install();
  await byId(page, 'card-4').waitFor();

  await ok(kitchen.edit(more, { Roti: 6 }));
  await ok(kitchen.edit(elsewhere, { Roti: 1, Dal: 2 }));
  await ok(kitchen.edit(moved, { Chai: 1 }));
  await ok(kitchen.cancel(cancelled));
  await sees(page, '#3 no longer needs: 2 Roti');
  await sees(page, '#4 cancelled: 3 Roti');
  expect(await byId(page, 'card-1').innerText()).toContain('Changed');
  expect(await byId(page, 'card-2').innerText()).not.toContain('Changed');

  await page.clock.fastForward(30_000);
  await page.getByText('#4 cancelled').waitFor({ state: 'detached' });
});

test('a board comes back to its station with no tap, and keeps the screen awake', async () => {
  const kitchen = await openKitchen();
  await kitchen.place({ Roti: 1 });
  const page = await tandoorBoard(kitchen);
  await page.addInitScript(`
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => (window.wakeLocks++, { release() {} });
  `);
  await page.goto(kitchen.url);
  await byId(page, 'card-1').waitFor();
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(1);

  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await isLive(page);
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(2);
});

test('the app works on plain HTTP beyond localhost, where browsers withhold some features', async () => {
  const kitchen = await openKitchen();
  const page = await openDevice(kitchen.url.replace('127.0.0.1', 'kitchen.test'));
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await signInOn(page, kitchen.admin);
  await page.getByRole('tab', { name: 'Counter' }).click();
  await byId(page, 'item-Roti').click();
  await byId(page, 'submit-order').click();
  await sees(page, /^http:\/\/kitchen\.test:\d+\/track\//);
  await page.getByRole('tab', { name: 'Stations' }).click();
  await byId(page, 'station-Tandoor').click();
  await byId(page, 'card-1').waitFor();
  await page.getByRole('tab', { name: 'Pickup' }).click();
  await byId(page, 'order-1').waitFor();
});
