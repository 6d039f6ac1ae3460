import { describe, expect, test } from 'vitest';

import { CREW, ok, outcome, signIn, subscribe } from '../testing';
import { ARRIVALS, arriving, oneWinner, openKitchen, tally, times } from '../testing/for-vitest';

describe.each(ARRIVALS)('arriving %s', (how) => {
  test("a cashier's order commits before their disabling or not at all", async () => {
    const { admin, counter, order, board, snapshot } = await openKitchen();
    const [placed] = await arriving(
      how,
      () => order({ Dal: 1 }),
      () => admin.put(`/staff/${counter.id}`, { active: false }),
    );
    await board.reach((await snapshot()).seq);

    if (how !== 'racing') expect(placed.status).toBe(how === 'in order' ? 201 : 401);
    const before = placed.status === 401 ? [] : ['order.created', 'stock.changed'];
    expect(board.events().map(({ type }) => type)).toEqual([...before, 'staff.disabled']);
  });

  test('of two admins who disable each other, one stays', async () => {
    const { admin, hire, anyone } = await openKitchen();
    const other = await hire('admin', { name: 'Baldev', pin: '8765' });
    const replies = await arriving(
      how,
      () => admin.put(`/staff/${other.id}`, { active: false }),
      () => other.put(`/staff/${admin.id}`, { active: false }),
    );
    const { firstWon, lost } = oneWinner(how, replies);

    expect(outcome(lost)).toBe('401 signed_out');
    const { names } = await ok(anyone.get('/auth/names'));
    expect([names.includes('Asha'), names.includes('Baldev')]).toEqual([firstWon, !firstWon]);
  });

  test('of two admins who step down together, one stays', async () => {
    const { admin, hire } = await openKitchen();
    const other = await hire('admin', { name: 'Baldev', pin: '8765' });
    const replies = await arriving(
      how,
      () => admin.put(`/staff/${admin.id}`, { role: 'counter' }),
      () => other.put(`/staff/${other.id}`, { active: false }),
    );
    expect(outcome(oneWinner(how, replies).lost)).toBe('409 last_admin');
  });
});

test('no order follows a disabling, however many are in flight', async () => {
  const { admin, counter, order, board, snapshot } = await openKitchen({ Dal: 500 });
  await times(200, (index) =>
    index === 100 ? admin.put(`/staff/${counter.id}`, { active: false }) : order({ Dal: 1 }),
  );
  await board.reach((await snapshot()).seq);
  expect(board.events().at(-1)!.type).toBe('staff.disabled');
});

test.each([
  ['disabling', { active: false }, 'staff.disabled'],
  ['a PIN reset', { pin: '0042' }, 'staff.updated'],
  ['a role change', { role: 'pickup' }, 'staff.updated'],
])('%s ends every session at once, and enabling revives none', async (_, update, type) => {
  // With no timer to wake the feed, only the commit can have closed the sockets.
  const timings = { pollMs: 600_000, staffPingMs: 600_000, trackingPingMs: 600_000 };
  const { admin, counter, url, lines } = await openKitchen({}, { timings });
  const devices = [counter, await signIn(url, CREW.counter)];
  const boards = await Promise.all(devices.map((device) => subscribe(device)));

  await ok(admin.put(`/staff/${counter.id}`, update));
  await ok(admin.post('/orders', { lines: lines({ Dal: 1 }) }));
  await ok(admin.put(`/staff/${counter.id}`, { active: true }));

  for (const board of boards) {
    expect(await board.closed).toBe(4401);
    expect(board.events()).toEqual([{ type, seq: board.start.seq + 1, staff_id: counter.id }]);
  }
  for (const device of devices) {
    expect(outcome(await device.get('/day/snapshot'))).toBe('401 signed_out');
    await expect(subscribe(device, boards[0].start)).rejects.toThrow('closed with 4401');
  }
});

test('a new name, or the same role again, signs nobody out', async () => {
  const { admin, counter, place } = await openKitchen();
  const board = await subscribe(counter);
  await ok(admin.put(`/staff/${counter.id}`, { name: 'GURPREET', role: 'counter', active: true }));
  await place({ Dal: 1 });

  await board.waitFor(({ type }) => type === 'order.created');
  expect(await ok(counter.get('/auth/me'))).toEqual({
    id: counter.id,
    name: 'GURPREET',
    role: 'counter',
    active: true,
    locked_until: null,
  });
});

test('a name is taken whatever its case, spacing or Unicode form', async () => {
  const { admin, pickup } = await openKitchen();
  const add = (name) => admin.post('/staff', { name, role: 'counter', pin: '1111' });

  expect(outcome(await add('gurpreet '))).toBe('409 name_taken');
  expect(outcome(await admin.put(`/staff/${pickup.id}`, { name: 'ASHA' }))).toBe('409 name_taken');
  const replies = await Promise.all(['Jos\u00e9', 'JOSE\u0301', ' jos\u00e9'].map(add));
  expect(tally(replies.map(outcome))).toEqual({ 201: 1, '409 name_taken': 2 });
});

test("a disabled person's name is free, and then stops them being enabled", async () => {
  const { admin, counter, hire } = await openKitchen();
  const change = (update) => admin.put(`/staff/${counter.id}`, update);
  await ok(change({ active: false }));
  await hire('pickup', { name: 'Gurpreet', pin: '7777' });

  expect(outcome(await change({ active: true }))).toBe('409 name_taken');
  expect(await ok(admin.get('/staff'))).toContainEqual(expect.objectContaining({ active: false }));
  expect(outcome(await change({ active: true, name: 'Gurpreet K' }))).toBe('200');
});
