import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { ok, reconcile, setUpKitchen, startTestServer } from '@kitchen/backend/testing';

import { choose, observed, plan, type Move } from './play-taps';
import type { Tap } from './random-steps';
import { apply, expected, openDay, type Reference, type Write } from './reference-kitchen';
import { comparable, startDevice, type TestDevice } from './test-device';

/** Few enough that plates often run out. */
const START = 6;
const STOCK = { Chai: START, Dal: START, Rice: START, Roti: START };

const ROLE_FOR = { order: 'counter', edit: 'counter', pay: 'counter', cancel: 'counter' };
const roleFor = ({ kind }: Tap) =>
  kind === 'hand over' || kind === 'undo' ? 'pickup' : (ROLE_FOR[kind] ?? 'admin');

/** A refusal may go unmentioned only where the order is as the volunteer wanted it anyway. */
function isAsWanted(reference: Reference, write: Write) {
  const today = reference.open && write.day === reference.day;
  const order = today && 'number' in write && expected(reference).orders[write.number - 1];
  if (!order) return false;
  if (write.kind === 'cancel') return order.status === 'cancelled';
  if (write.kind === 'undo') return !order.collected[write.station];
  if (write.kind === 'hand over') return order.collected[write.station]?.by === write.by;
  if (write.kind === 'edit' && !isDeepStrictEqual(order.plates, write.plates)) return false;
  return order.payment === write.payment;
}

export type Run = Awaited<ReturnType<typeof startRun>>;

/** The real server and four real devices, two of them on one account, beside the reference. */
export async function startRun(tally: Record<string, number>) {
  const server = await startTestServer();
  const kitchen = await setUpKitchen(server.url, STOCK);
  const people = [kitchen.counter, kitchen.pickup, kitchen.admin, kitchen.admin];
  const devices = await Promise.all(people.map((person) => startDevice(server.url, person)));
  const days = [kitchen.day.id];
  const blank = { now: server.clock.now(), day: 0, open: false, stock: {}, orders: [] };

  const hearing = () => devices.filter((device) => !run.troubles.has(device));

  const run = {
    server,
    kitchen,
    devices,
    reference: blank as Reference,
    /** A frozen device hears no events and still writes. A cut one does neither. */
    troubles: new Map<TestDevice, 'frozen' | 'cut'>(),

    planOn(device: TestDevice, tap: Tap) {
      const { day } = device.view();
      if (!day || run.troubles.get(device) === 'cut') return undefined;
      return plan(tap, device, days.indexOf(day.id) + 1);
    },

    /** On any device whose role allows it. */
    plan(tap: Tap, except?: TestDevice) {
      const allowed = devices.filter((device) => {
        const { role } = device.app.session.getState().staff!;
        return device !== except && (role === 'admin' || role === roleFor(tap));
      });
      return run.planOn(choose(allowed, tap.device), tap);
    },

    /**
     * Takes the reference through these writes in whichever of the given sequences explains both
     * what each volunteer was told and what the server now holds. Fails if none does.
     */
    async judge(told: Map<Move, string>, sequences: Move[][] = [[...told.keys()]]) {
      const actual = observed(await kitchen.snapshot());
      const tries = sequences.map((moves) => {
        const after = structuredClone(run.reference);
        const verdicts = moves.map((move) => {
          const { write } = move;
          const [due, heard] = [apply(after, write), told.get(move)];
          const quiet = heard === 'ok' || heard === 'already done';
          const fits = heard === due || (quiet && isAsWanted(after, write));
          return { write, due, heard, fits };
        });
        return { after, verdicts, fits: verdicts.every(({ fits }) => fits) };
      });
      const best =
        tries.find(({ after, fits }) => fits && isDeepStrictEqual(actual, expected(after))) ??
        tries[0];
      assert.ok(best.fits, `The wrong answer: ${JSON.stringify(best.verdicts)}`);
      assert.deepEqual(actual, expected(best.after), 'The server differs from the reference');
      run.reference = best.after;
      for (const { write, due } of best.verdicts) {
        tally[`${write.kind}: ${due}`] = (tally[`${write.kind}: ${due}`] ?? 0) + 1;
      }
    },

    async make(move: Move | undefined) {
      if (move) await run.judge(new Map([[move, await move.send()]]));
    },

    async reconnect(device: TestDevice) {
      run.troubles.delete(device);
      await device.reconnect();
    },

    async openDay() {
      days.push((await kitchen.openDay(STOCK)).id);
      openDay(run.reference, START);
    },

    async catchUp() {
      const fresh = await kitchen.snapshot();
      for (const device of hearing()) await device.reaches(fresh);
    },

    /** Everything adds up, and each device that can hear equals a fresh snapshot. */
    async check() {
      const fresh = await reconcile(kitchen.admin, { db: server.db });
      assert.deepEqual(observed(fresh), expected(run.reference), 'The server has strayed');
      for (const device of hearing()) {
        await device.reaches(fresh);
        assert.deepEqual(comparable(device.view()), comparable(fresh), 'A device has strayed');
      }
    },

    setActive: (active: boolean) =>
      ok(kitchen.admin.put(`/staff/${kitchen.counter.id}`, { active })),

    async close() {
      await Promise.all(devices.map((device) => device.close()));
      await server.close();
    },
  };
  openDay(run.reference, START);
  return run;
}
