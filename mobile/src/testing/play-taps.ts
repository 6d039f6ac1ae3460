import type { Order, Snapshot } from '@kitchen/core';

import { NoReply, refusalIn } from '@/api/client';
import { AlreadyDone } from '@/stores/order-actions';

import type { Tap } from './random-steps';
import type { Write } from './reference-kitchen';
import type { TestDevice } from './test-device';

export interface Move {
  device: TestDevice;
  write: Write;
  /** The end of the call's path, for the proxy. */
  path: string;
  /** Taps, and can tap again. Resolves to `ok`, `no reply`, `already done` or a refusal's code. */
  send: () => Promise<string>;
}

export const choose = <Value>(values: Value[], pick: number): Value => values[pick % values.length];

const nameIn = (rows: { id: string; name: string }[], id: string) =>
  rows.find((row) => row.id === id)!.name;

function outcomeOf(error: unknown) {
  if (error instanceof NoReply) return 'no reply';
  if (error instanceof AlreadyDone) return 'already done';
  const code = refusalIn(error)?.code;
  if (!code) throw error;
  return code;
}

/** The last few orders that the screen offers this tap on, so that devices often meet on one. */
function targets({ kind }: Tap, orders: Order[]) {
  const offered = ({ status, parts }: Order) => {
    if (kind === 'undo') return parts.some((part) => part.collected_at);
    if (kind === 'pay') return status !== 'cancelled';
    return status === 'being_prepared' || (kind === 'hand over' && status === 'partly_collected');
  };
  return orders.filter(offered).slice(-2);
}

/** Turns a random tap into what this device, on what it now shows, would really send. */
export function plan(tap: Tap, device: TestDevice, day: number): Move | undefined {
  const { api, draft, edit, orders, session, newId } = device.app;
  const view = device.view();
  const { kind, plates, payment, qty } = tap;
  const move = (write: object, path: string, send: () => Promise<unknown>): Move => ({
    device,
    write: { kind, day, ...write } as Write,
    path,
    send: () => send().then(() => 'ok', outcomeOf),
  });

  const item = view.items.find(({ name }) => name === tap.item)!;
  const stock = { id: newId(), day_item_id: item.id, qty };
  switch (kind) {
    case 'order':
      device.fill(plates);
      draft.setPayment(payment);
      return move({ plates, payment }, 'POST /orders', draft.submit);
    case 'restock':
      return move({ item: item.name, qty }, '/restock', () => api.day.restock(stock));
    case 'waste':
      return move({ item: item.name, qty }, '/waste', () =>
        api.day.waste({ ...stock, reason: 'Burnt' }),
      );
    case 'sold out': {
      const soldOut = qty === 3 && !item.sold_out;
      return move({ item: item.name, soldOut }, '/sold-out', () =>
        api.day.setSoldOut({ day_item_id: item.id, sold_out: soldOut }),
      );
    }
    case 'close':
      return move({}, '/close', () => api.day.close({ day_id: view.day!.id }));
  }

  const order = choose(targets(tap, view.orders), tap.order);
  if (!order) return undefined;
  const { id, number, version } = order;
  if (kind === 'cancel') return move({ number, version }, '/cancel', () => orders.cancel(order));
  if (kind === 'pay') {
    const payment = order.payment === 'paid' ? 'to_be_paid' : 'paid';
    return move({ number, version, payment }, id, () => orders.setPayment(order, payment));
  }
  if (kind === 'edit') {
    edit.open(order);
    device.fill(plates, edit);
    edit.setPayment(payment);
    return move({ number, version, plates, payment }, id, () => edit.save(order));
  }

  const parts = order.parts.filter((part) => !!part.collected_at === (kind === 'undo'));
  const { station_id, collected_at } = choose(parts, tap.part);
  const station = nameIn(view.stations, station_id);
  if (kind === 'undo') {
    return move({ number, station, at: Date.parse(collected_at!) }, '/undo', () =>
      orders.undo(id, station_id, collected_at!),
    );
  }
  const by = session.getState().staff!.staffId;
  return move({ number, version, station, by }, '/collect', () =>
    orders.handOver(id, station_id, version),
  );
}

/** A snapshot in the reference's terms. */
export function observed({ items, stations, orders, totals }: Snapshot) {
  const byStation = (parts: Order['parts'], value: (part: Order['parts'][0]) => unknown) =>
    Object.fromEntries(parts.map((part) => [nameIn(stations, part.station_id), value(part)]));
  return {
    items: items
      .toSorted((a, b) => a.name.localeCompare(b.name))
      .map(({ name, start_qty: start, restocked, wasted, sold_out: soldOut, sold, left }) => {
        return { name, start, restocked, wasted, soldOut, sold, left };
      }),
    orders: orders.map(({ number, status, total_cents, lines, payment, version, parts }) => ({
      ...{ number, status, cents: total_cents, payment, version },
      plates: Object.fromEntries(lines.map((line) => [nameIn(items, line.day_item_id), line.qty])),
      changed: byStation(parts, (part) => part.lines_version),
      collected: byStation(
        parts.filter((part) => part.collected_at),
        (part) => ({ by: part.collected_by, at: Date.parse(part.collected_at!) }),
      ),
    })),
    totals,
  };
}
