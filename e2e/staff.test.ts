import { expect, test } from 'vitest';

import { ok } from '../backend/src/testing';
import { openDevice, openKitchen, staffDevice } from './support/kitchen';
import { byId, enterPin, sees, signInOn, tapItems } from './support/screens';
import { badWifi } from './support/wifi';

test("check 7: a disabled cashier's next action returns them to Sign-in, and saves nothing", async () => {
  const kitchen = await openKitchen();
  const wifi = await badWifi(kitchen.url);
  const page = await staffDevice(wifi.url, kitchen.counter);
  await tapItems(page, 'Dal');
  // Otherwise the socket would sign the device out before it could act.
  wifi.freezeSockets();
  await ok(kitchen.admin.put(`/staff/${kitchen.counter.id}`, { active: false }));
  await byId(page, 'submit-order').click();
  await sees(page, 'You were signed out by an admin');
  expect((await kitchen.snapshot()).orders).toEqual([]);
});

test.each([
  ['disabling', { active: false }],
  ['a PIN reset', { pin: '9999' }],
  ['a role change', { role: 'pickup' }],
])("%s sends an idle device to Sign-in and clears the day's data", async (_, change) => {
  const kitchen = await openKitchen();
  const page = await staffDevice(kitchen.url, kitchen.counter);
  await tapItems(page, 'Dal');
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain(kitchen.items.Dal.id);
  await ok(kitchen.admin.put(`/staff/${kitchen.counter.id}`, change));
  await sees(page, 'You were signed out by an admin');
  expect(await page.getByTestId('item-Dal').count()).toBe(0);
  expect(await saved()).not.toContain(kitchen.items.Dal.id);
  expect(await saved()).not.toContain('token');
});

test('check 10: five wrong PINs lock that name for 5 minutes', async () => {
  const { url, server, pickup } = await openKitchen();
  const page = await openDevice(url);
  async function isRefused(pin: string) {
    const [reply] = await Promise.all([
      page.waitForResponse('**/auth/signin'),
      enterPin(page, pickup.name, pin),
    ]);
    expect(reply.status()).toBe(401);
    await sees(page, 'Wrong name or PIN');
  }
  for (let tries = 0; tries < 5; tries++) await isRefused('0000');
  server.clock.advance(299_000);
  await isRefused(pickup.pin);
  server.clock.advance(2_000);
  await signInOn(page, pickup);
});
