import assert from 'node:assert/strict';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startRun, type Run } from '@/testing/model-run';
import { choose } from '@/testing/play-taps';
import { randomStep } from '@/testing/random-steps';
import { apply } from '@/testing/reference-kitchen';
import { until, withHandTimers } from '@/testing/test-device';

const STEPS = Number(process.env.MODEL_STEPS ?? 1_500);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_KITCHEN = 250;

withHandTimers();

const PLAY: Record<string, (run: Run, step: any) => unknown> = {
  tap: (run, { tap }) => run.make(run.plan(tap)),

  async 'spoilt tap'(run, { tap, fault }) {
    const move = run.plan(tap);
    if (!move || tap.kind === 'close') return run.make(move);
    move.device.wifi.spoilNext(move.path, fault);
    const told = await move.send();
    // A volunteer who is told of no reply taps again.
    await run.judge(new Map([[move, told === 'no reply' ? await move.send() : told]]));
  },

  async race(run, { tap, other }) {
    const first = run.plan(tap);
    // With one pick for both, the two devices often aim at the same order.
    const second = run.plan({ ...other, order: tap.order }, first?.device);
    // A day that closes takes the cart with it, and with it the word on what became of the tap.
    const moves = [first, second].filter((move) => move && move.write.kind !== 'close');
    const told = await Promise.all(moves.map(async (move) => [move, await move.send()] as const));
    await run.judge(new Map(told), [moves, moves.toReversed()]);
  },

  /** Another device sees the change and makes its own, all before the first reply gets back. */
  async 'late reply'(run, { tap, other }) {
    const slow = run.plan(tap);
    if (!slow) return;
    const reply = slow.device.wifi.holdNext(slow.path, 'reply');
    const slowly = slow.send();
    await reply.held;
    await run.catchUp();
    const next = other.kind !== 'close' && run.plan({ ...other, order: tap.order }, slow.device);
    const told = next ? [[next, await next.send()] as const] : [];
    await run.catchUp();
    reply.release();
    await run.judge(new Map([[slow, await slowly], ...told]));
  },

  /** Neither the reply nor the event gets back to the Counter. */
  async 'lost order'(run, { tap, plates, then }) {
    const move = run.plan({ ...tap, kind: 'order' });
    if (!move) return;
    const { device } = move;
    const countBefore = run.reference.orders.length;
    run.troubles.set(device, 'frozen');
    device.wifi.freezeSockets();
    device.wifi.spoilNext(move.path, 'lose reply');
    assert.equal(await move.send(), 'no reply');
    apply(run.reference, move.write);
    if (run.reference.orders.length === countBefore) return;

    if (then === 'change the cart') {
      const payment = tap.payment === 'paid' ? 'to_be_paid' : 'paid';
      const next = run.planOn(device, { ...tap, kind: 'order', plates, payment })!;
      await next.send();
      assert.ok(device.app.draft.store.getState().overtaken, 'The earlier order went unmentioned');
      device.app.draft.keepAsNew();
      return run.make(next);
    }
    if (then === 'reload') await device.reload();
    await run.reconnect(device);
    const { lines, lastOrderId } = device.app.draft.store.getState();
    assert.deepEqual([lines, lastOrderId], [[], device.view().orders.at(-1)!.id]);
  },

  freeze(run, step) {
    const device = choose(run.devices, step.device);
    if (!run.troubles.has(device)) run.troubles.set(device, 'frozen');
    device.wifi.freezeSockets();
  },

  async cut(run, step) {
    const device = choose(run.devices, step.device);
    run.troubles.set(device, 'cut');
    device.wifi.cut();
    await device.becomes('offline');
  },

  /** Someone else taps between this device's snapshot and its subscribe. */
  async reconnect(run, step) {
    const device = choose([...run.troubles.keys()], step.device) ?? run.devices[0];
    const sockets = device.socketsOpened();
    const subscribe = device.wifi.holdNext('/ws');
    const reconnecting = run.reconnect(device);
    await subscribe.held;
    await run.make(run.plan(step.tap, device));
    subscribe.release();
    await reconnecting;
    assert.equal(device.socketsOpened(), sockets + 1, 'The replay did not close the gap');
  },

  async reload(run, step) {
    const device = choose(run.devices, step.device);
    run.troubles.delete(device);
    device.wifi.mend();
    await device.reload();
    await device.becomes('live');
  },

  wait(run, { ms }) {
    run.server.clock.advance(ms);
    run.reference.now += ms;
  },

  /** The cashier is disabled while their order is on its way. */
  async disable(run, { tap }) {
    const [cashier] = run.devices;
    const move = run.planOn(cashier, { ...tap, kind: 'order' });
    if (!move) return;
    const order = cashier.wifi.holdNext(move.path);
    const sending = move.send();
    await order.held;
    await run.setActive(false);
    order.release();
    await sending;
    await until(cashier.app.day.store, ({ snapshot }) => snapshot === null);
    await run.setActive(true);
    run.troubles.delete(cashier);
    cashier.wifi.mend();
    await cashier.signIn();
  },
};

test(
  'random work on bad Wi-Fi matches the reference, and every device ends equal to a fresh snapshot',
  { timeout: 60_000 + STEPS * 200 },
  async () => {
    const tally: Record<string, number> = {};
    let played = 0;
    const length = { minLength: STEPS_A_KITCHEN, maxLength: STEPS_A_KITCHEN };
    const property = fc.asyncProperty(fc.array(randomStep, length), async (steps) => {
      const run = await startRun(tally);
      try {
        for (const step of steps) {
          played++;
          await PLAY[step.name](run, step);
          await run.check();
          if (!run.reference.open) await run.openDay().then(run.check);
        }
        for (const device of run.troubles.keys()) await run.reconnect(device);
        await run.check();
      } finally {
        await run.close();
      }
    });
    const numRuns = Math.ceil(STEPS / STEPS_A_KITCHEN);
    const { failed, errorInstance, counterexample } = await fc.check(property, {
      seed: SEED,
      numRuns,
      endOnFailure: true,
    });
    if (failed) {
      const step = JSON.stringify(counterexample![0][(played - 1) % STEPS_A_KITCHEN]);
      console.error(`MODEL_SEED=${SEED} failed at step ${played}: ${step}`);
      throw errorInstance;
    }
    if (process.env.MODEL_STEPS) console.info(`${played} steps, seed ${SEED}`, tally);

    // A run that met no conflicts would prove little.
    const codes = Object.keys(tally).map((verdict) => verdict.split(': ')[1]);
    const conflicts = ['out_of_stock', 'version_conflict', 'pickup_started', 'already_collected'];
    expect(codes).toEqual(expect.arrayContaining([...conflicts, 'undo_expired', 'day_closed']));
  },
);
