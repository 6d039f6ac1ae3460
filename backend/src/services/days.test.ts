import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { ok, outcome } from '../testing';
import { ARRIVALS, arriving, openKitchen, tally, times } from '../testing/for-vitest';

test("a day opens on the kitchen's date, with the active menu by station", async () => {
  const { admin, menu, stations, clock, snapshot } = await openKitchen();
  await ok(admin.post('/day/close'));
  await ok(admin.put(`/menu/${menu.Roti.id}`, { archived: true }));
  await ok(admin.put(`/stations/${stations.Drinks.id}`, { sort: -1 }));
  const open = (item) => admin.post('/day/open', { counts: [{ menu_item_id: item.id, qty: 7 }] });
  expect(outcome(await open(menu.Roti))).toBe('404 not_found');

  clock.set('2027-01-15T18:30:00Z');
  const { status, body } = await open(menu.Rice);
  expect(status).toBe(201);
  expect(body.day.business_date).toBe('2027-01-16');
  expect(body.items.map(({ name, left }) => `${name} ${left}`)).toEqual([
    'Chai 0',
    'Dal 0',
    'Rice 7',
  ]);
  expect(body).toEqual(await snapshot());
});

test('of ten simultaneous openings, one opens a day', async () => {
  const { admin } = await openKitchen();
  await ok(admin.post('/day/close'));
  const replies = await times(10, () => admin.post('/day/open', { counts: [] }));
  expect(tally(replies.map(outcome))).toEqual({ 201: 1, '409 day_already_open': 9 });
});

test("a menu change leaves today's copy alone, and a new item can join today, last", async () => {
  const { admin, menu, stations, place, snapshot } = await openKitchen();
  await ok(admin.put(`/menu/${menu.Dal.id}`, { name: 'Dal Makhani', price_cents: 999 }));
  expect((await place({ Dal: 1 })).total_cents).toBe(200);

  const kheer = { name: 'Kheer', price_cents: 0, station_id: stations.Curry.id };
  const added = { menu_item_id: (await ok(admin.post('/menu', kheer))).id, qty: 4 };
  expect(await admin.post('/day/items', added)).toMatchObject({ status: 201, body: { left: 4 } });
  expect(outcome(await admin.post('/day/items', added))).toBe('409 already_on_sale');
  const names = (await snapshot()).items.map(({ name }) => name);
  expect(names).toEqual(['Dal', 'Rice', 'Roti', 'Chai', 'Kheer']);
});

test.each(['no day', 'the next day'])('a closed day is read-only with %s open', async (open) => {
  const kitchen = await openKitchen();
  const { admin, counter, day, lines } = kitchen;
  const waiting = await kitchen.place({ Dal: 1 });
  const collected = await ok(kitchen.collect(await kitchen.place({ Dal: 1 }), 'Curry'));
  const oldLines = [{ day_item_id: randomUUID(), qty: 1 }, ...lines({ Dal: 1 })];
  const stock = { day_item_id: kitchen.items.Dal.id, qty: 1, reason: 'Cold', sold_out: true };
  await ok(admin.post('/day/close', { day_id: day.id }));
  if (open === 'the next day') await kitchen.openDay();
  const { seq } = await kitchen.snapshot();

  const replies = await Promise.all([
    counter.post('/orders', { lines: oldLines }),
    counter.put(`/orders/${waiting.id}`, { version: 1, payment: 'paid' }),
    counter.put(`/orders/${randomUUID()}`, { version: 1, lines: oldLines }),
    kitchen.cancel(waiting),
    kitchen.collect(waiting, 'Curry'),
    kitchen.undo(collected, 'Curry'),
    ...['restock', 'waste', 'sold-out'].map((action) => admin.post(`/day/${action}`, stock)),
    admin.post('/day/close', { day_id: day.id }),
  ]);
  expect(replies.map(outcome)).toEqual(Array(10).fill('403 day_closed'));
  expect((await kitchen.snapshot()).seq).toBe(seq);
});

test('a board that stays on through closing and opening shows the new #1', async () => {
  const { admin, place, openDay, board, day } = await openKitchen();
  await place({ Dal: 1 });
  await ok(admin.post('/day/close'));
  const dinner = await openDay();
  const order = await place({ Roti: 1 });

  await board.waitFor((message) => message.order?.id === order.id);
  expect(board.view().orders).toMatchObject([{ id: order.id, number: 1 }]);
  expect((await ok(admin.get('/days'))).map(({ id }) => id)).toEqual([dinner.id, day.id]);
});

describe.each(ARRIVALS)('arriving %s', (how) => {
  test("an order at closing time is in the day's totals or is refused", async () => {
    const { order, admin, day } = await openKitchen();
    const [placed] = await arriving(
      how,
      () => order({ Dal: 1 }),
      () => admin.post('/day/close'),
    );
    const { all_time } = await ok(admin.get(`/reports?day_id=${day.id}`));
    expect(['201: 200', '403 day_closed: 0']).toContain(
      `${outcome(placed)}: ${all_time.owed_cents}`,
    );
  });
});

test('an unknown id is not found, in a path or a body', async () => {
  const { admin, place, partPath } = await openKitchen();
  const order = await place({ Dal: 1 });
  const id = randomUUID();
  const lines = [{ day_item_id: id, qty: 1 }];

  const replies = await Promise.all([
    admin.post('/orders', { lines }),
    admin.put(`/orders/${order.id}`, { version: 7, lines }),
    admin.post('/day/restock', lines[0]),
    admin.post('/day/items', { menu_item_id: id, qty: 1 }),
    admin.post('/day/close', { day_id: id }),
    admin.post('/menu', { name: 'Kheer', price_cents: 1, station_id: id }),
    admin.get(`/reports?day_id=${id}`),
    admin.get('/reports?date=2020-01-01'),
    admin.post(`${partPath(order, 'Curry')}x/collect`, { seen_version: 1 }),
    ...[id, '12', '%00', '%zz', 'x'.repeat(500)].flatMap((unknown) => [
      admin.post(`/orders/${unknown}/cancel`),
      ...['staff', 'menu', 'stations'].map((list) =>
        admin.put(`/${list}/${unknown}`, { name: 'A' }),
      ),
    ]),
  ]);
  expect(tally(replies.map(outcome))).toEqual({ '404 not_found': 29 });
});
