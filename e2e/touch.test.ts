import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { openKitchen, staffDevice } from './support/kitchen';
import { button, byId, sees } from './support/screens';

async function fingerOn(page: Page, target: Locator) {
  const devtools = await page.context().newCDPSession(page);
  const box = (await target.boundingBox())!;
  const at = (up: number) => [{ x: box.x + box.width / 2, y: box.y + box.height / 2 - up }];
  const send = (type, touchPoints, timestamp?: number) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  return {
    press: (epochMs?: number) => send('touchStart', at(0), epochMs && epochMs / 1_000),
    slide: (up: number) => send('touchMove', at(up)),
    lift: () => send('touchEnd', []),
  };
}

async function pickupWithLongList() {
  const kitchen = await openKitchen({ Dal: 30 });
  for (let count = 0; count < 30; count++) await kitchen.place({ Dal: 1 });
  const page = await staffDevice(kitchen.url, kitchen.pickup);
  await byId(page, 'order-4').waitFor();
  /** Whether the app took each lifting of the finger for a tap. */
  const taken = await page.evaluateHandle(() => {
    const seen: boolean[] = [];
    addEventListener('touchend', (event) => seen.push(event.defaultPrevented));
    return seen;
  });
  return { page, taken, finger: await fingerOn(page, byId(page, 'order-4')) };
}

test('each touch counts once, shows its press and puts the keyboard away', async () => {
  const kitchen = await openKitchen();
  const page = await staffDevice(kitchen.url, kitchen.counter);
  const dal = byId(page, 'item-Dal');
  const shading = () => dal.evaluate((tile) => getComputedStyle(tile).backgroundImage);

  const finger = await fingerOn(page, dal);
  await finger.press();
  await expect.poll(shading).not.toBe('none');
  await finger.lift();
  await expect.poll(shading).toBe('none');
  await dal.tap();

  await byId(page, 'cart').tap();
  await page.getByRole('textbox', { name: 'Name or label' }).fill('Table 4');
  await button(page, 'One more Dal').tap();
  expect(await page.locator('input:focus').count()).toBe(0);
  await byId(page, 'submit-order').tap();
  await sees(page, 'Order for Table 4');
  expect(await kitchen.left('Dal')).toBe(7);
});

test('a swipe scrolls a list and opens nothing', async () => {
  const { page, taken, finger } = await pickupWithLongList();
  await finger.press();
  for (const up of [30, 60, 90]) await finger.slide(up);
  await finger.lift();
  await expect.poll(() => taken.jsonValue()).toEqual([false]);
  await expect.poll(() => page.locator('.list').evaluate((list) => list.scrollTop)).not.toBe(0);
  expect(await page.locator('[data-testid^=hand-over-], [data-pressed]').count()).toBe(0);
});

test('a touch on a moving list is left to the browser, which knows if it only stopped it', async () => {
  const { page, taken, finger } = await pickupWithLongList();
  const scrolledAt = await page.locator('.list').evaluate(
    (list) =>
      new Promise<number>((resolve) => {
        list.addEventListener('scroll', () => resolve(Date.now()));
        list.scrollBy(0, 1);
      }),
  );
  await finger.press(scrolledAt);
  await finger.lift();
  await expect.poll(() => taken.jsonValue()).toEqual([false]);
});
