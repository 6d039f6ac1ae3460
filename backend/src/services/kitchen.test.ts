import { expect, test } from 'vitest';

import { ok } from '../testing';
import { openKitchen } from '../testing/for-vitest';

test('a currency with other decimals keeps the typed prices, on the menu and today', async () => {
  const { admin, snapshot } = await openKitchen();
  const prices = async () =>
    [await ok(admin.get('/menu')), (await snapshot()).items].map((items) =>
      items.map((item) => item.price_cents),
    );

  await ok(admin.put('/kitchen', { currency: 'KWD' }));
  expect(await prices()).toEqual(Array(2).fill([2000, 1500, 500, 300]));
  await ok(admin.put('/kitchen', { currency: 'JPY' }));
  expect(await prices()).toEqual(Array(2).fill([2, 2, 1, 0]));
});
