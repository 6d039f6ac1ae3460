import { expect, test } from 'vitest';

import { openKitchen, staffDevice } from './support/kitchen';
import { button, byId, isLive, sees } from './support/screens';

test('starting with no server shows No connection with Retry, and gets in once it is back', async () => {
  const kitchen = await openKitchen();
  const page = await staffDevice(kitchen.url, kitchen.counter);
  await page.route('**/day/snapshot', (route) => route.abort());
  await page.reload();
  await sees(page, 'No connection');
  expect(await byId(page, 'item-Dal').count()).toBe(0);

  // Done in one step, as an automatic retry may remove the button once the server is back.
  await page.exposeFunction('serverIsBack', () => page.unroute('**/day/snapshot'));
  await button(page, 'Retry').evaluate(async (retry: HTMLElement) => {
    await (window as any).serverIsBack();
    retry.click();
  });
  await isLive(page);
  await sees(byId(page, 'item-Dal'), '10 left');
});
