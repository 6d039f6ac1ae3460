// Makes the README's pictures from the demo kitchen.
import type { Page } from 'playwright-core';

import { startTestServer } from '../../backend/src/testing';
import { DEMO_STAFF } from '../../scripts/demo/data';
import { fillDemoKitchen } from '../../scripts/demo/fill';
import { launchChromium } from '../../scripts/lib/chromium';
import { fromRoot } from '../../scripts/lib/paths';
import { byId, PHONE, sees, signInOn, submitOrder, TABLET, tapItems } from './screens';

const server = await startTestServer({
  publicDir: fromRoot('dist/public'),
  env: { PUBLIC_URL: 'https://kitchen.example' },
});
const { setupCode, clock, url } = server;
const { orders } = await fillDemoKitchen(url, {
  setupCode: setupCode!,
  beforeOrder: () => clock.advance(170_000),
});
const browser = await launchChromium();

async function device(size: typeof TABLET, person?: { name: string; pin: string }) {
  const page = await browser.newPage({ ...size, locale: 'en-IN' });
  await page.goto(url);
  if (person) await signInOn(page, person);
  return page;
}

async function save(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.screenshot({ path: fromRoot(`docs/screenshots/${name}.png`), animations: 'disabled' });
}

const board = await device(TABLET, DEMO_STAFF.station);
await byId(board, 'station-Curry').click();
for (const [name, size] of Object.entries({ tablet: TABLET, phone: PHONE })) {
  const counter = await device(size, DEMO_STAFF.counter);
  await tapItems(counter, 'Dal makhani', 'Rajma', 'Roti', 'Roti');
  await save(counter, `counter-${name}`);
  await submitOrder(counter);
  if (size === PHONE) await save(counter, 'placed-phone');
}
await save(board, 'board-tablet');

const pickup = await device(PHONE, DEMO_STAFF.pickup);
await byId(pickup, 'order-6').click();
await byId(pickup, 'hand-over-Curry').click();
await byId(pickup, 'undo-6-Curry').waitFor();
await save(pickup, 'pickup-phone');

const customer = await device(PHONE);
await customer.goto(`${url}/track/${orders[5].track_token}`);
await sees(customer, 'This page updates by itself.');
await save(customer, 'tracking-phone');

await browser.close();
await server.close();
