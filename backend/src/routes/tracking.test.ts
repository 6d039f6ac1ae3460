import { expect, test } from 'vitest';

import { ok } from '../testing';
import { openKitchen } from '../testing/for-vitest';

test('the page holds the state and lines, and nothing else about the order', async () => {
  const { place, anyone, counter, collect, pickup, admin } = await openKitchen();
  await ok(admin.put('/kitchen', { name: '<b>Seva</b>' }));
  const order = await place({ Dal: 7, Roti: 1 }, { label: 'Ravi 98765' });
  await ok(collect(order, 'Curry'));
  const { status, body, headers } = await anyone.get(`/track/${order.track_token}`);

  expect(status).toBe(200);
  for (const shown of ['Partly collected', 'Dal', 'Tandoor', 'Seva']) expect(body).toContain(shown);
  const hidden = ['Ravi', '1450', '14.50', 'paid', order.id, order.day_id, '<b>Seva'];
  for (const text of [...hidden, counter.name, pickup.name, pickup.id]) {
    expect(body).not.toContain(text);
  }
  expect(headers).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});

test('any link that names no order gets the same Order not found page', async () => {
  const { place, anyone } = await openKitchen();
  const { id, track_token } = await place({ Dal: 1 });
  for (const token of ['', '1', id, track_token.slice(1), 'A'.repeat(22), '%00', 'x'.repeat(900)]) {
    const { status, body } = await anyone.get(`/track/${token}`);
    expect(status).toBe(404);
    expect(body).toContain('Order not found');
  }
});
