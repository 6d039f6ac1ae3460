import { expect, test } from 'vitest';

import { listen, ok, track } from '../testing';
import { openKitchen, times } from '../testing/for-vitest';

test('a customer is sent exactly the tracking fields, and each change of state', async () => {
  const { place, url, collect, undo } = await openKitchen();
  const order = await place({ Roti: 2, Dal: 1, Rice: 3 }, { label: 'Ravi' });
  const page = await track(url, order);
  const curry = [
    { name: 'Dal', qty: 1 },
    { name: 'Rice', qty: 3 },
  ];
  expect(page.messages).toEqual([
    {
      type: 'state',
      tracking: {
        kitchen_name: 'Seva Kitchen',
        number: 1,
        status: 'being_prepared',
        day_closed: false,
        parts: [
          { station_name: 'Curry', collected: false, lines: curry },
          { station_name: 'Tandoor', collected: false, lines: [{ name: 'Roti', qty: 2 }] },
        ],
      },
    },
  ]);

  const becomes = (status) => expect.poll(() => page.latest().status).toBe(status);
  await ok(collect(order, 'Tandoor'));
  await becomes('partly_collected');
  expect(page.latest().parts.map(({ collected }) => collected)).toEqual([false, true]);
  const done = await ok(collect(order, 'Curry'));
  await becomes('picked_up');
  await ok(undo(done, 'Curry'));
  await becomes('partly_collected');
});

test("a page hears nothing of payment or of anyone else's order", async () => {
  const { place, url, counter, cancel } = await openKitchen();
  const order = await place({ Dal: 1 });
  const page = await track(url, order);
  await ok(cancel(await place({ Roti: 1 })));
  const paid = await ok(counter.put(`/orders/${order.id}`, { version: 1, payment: 'paid' }));
  await ok(cancel(paid));

  await page.waitFor(({ tracking }) => tracking?.status === 'cancelled');
  expect(page.states().map(({ status }) => status)).toEqual(['being_prepared', 'cancelled']);
});

test('a phone that slept through a hand-over is sent the present state on waking', async () => {
  const { place, url, collect } = await openKitchen();
  const order = await place({ Dal: 1 });
  (await track(url, order)).close();
  await ok(collect(order, 'Curry'));
  expect((await track(url, order)).states()).toMatchObject([{ status: 'picked_up' }]);
});

test('edits, new names and Close day reach every open page', async () => {
  const { place, url, edit, admin, stations } = await openKitchen({ Dal: 60 });
  const orders = await times(60, () => place({ Dal: 1 }));
  const pages = await Promise.all([...orders, orders[0]].map((order) => track(url, order)));
  await ok(edit(orders[0], { Chai: 2 }));
  await pages[0].waitFor(({ tracking }) => tracking?.parts[0].lines[0].name === 'Chai');
  await ok(admin.put(`/stations/${stations.Drinks.id}`, { name: 'Tea' }));
  await pages[60].waitFor(({ tracking }) => tracking?.parts[0].station_name === 'Tea');
  await ok(admin.post('/day/close'));

  for (const page of pages) {
    const { tracking } = await page.waitFor((message) => message.tracking?.day_closed);
    expect(tracking.status).toBe('being_prepared');
  }
});

test('a page is pinged, and an unknown token is closed with 4404', async () => {
  const { place, url } = await openKitchen({}, { timings: { trackingPingMs: 20 } });
  const order = await place({ Dal: 1 });
  const page = await track(url, order);
  expect(await page.waitFor(({ type }) => type === 'ping')).toEqual({ type: 'ping' });

  for (const token of ['A'.repeat(22), order.id, '%00']) {
    const stranger = await listen(url, `/track/${token}/ws`);
    expect([await stranger.closed, stranger.messages]).toEqual([4404, []]);
  }
});
