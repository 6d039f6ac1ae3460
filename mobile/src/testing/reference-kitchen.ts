// The rules once more, as plainly as they can be put. Nothing is imported, so a mistake in the
// server or in core can't hide by being made here too.

export const ITEMS = ['Chai', 'Dal', 'Rice', 'Roti'] as const;
export type Item = (typeof ITEMS)[number];
export type Plates = Partial<Record<Item, number>>;
type Payment = 'paid' | 'to_be_paid';

const PRICE = { Chai: 30, Dal: 200, Rice: 150, Roti: 50 };
const STATION = { Chai: 'Drinks', Dal: 'Curry', Rice: 'Curry', Roti: 'Tandoor' };

interface Order {
  plates: Plates;
  payment: Payment;
  cancelled: boolean;
  version: number;
  /** By station: the version at which its plates last changed. */
  changed: Record<string, number>;
  collected: Record<string, { by: string; at: number }>;
}

export interface Reference {
  now: number;
  /** Counts the days opened so far. */
  day: number;
  open: boolean;
  stock: Record<string, { start: number; restocked: number; wasted: number; soldOut: boolean }>;
  orders: Order[];
}

/** A tap, with what its device was showing at the time. */
export type Write = { day: number } & (
  | { kind: 'order'; plates: Plates; payment: Payment }
  | { kind: 'edit'; number: number; version: number; plates: Plates; payment: Payment }
  | { kind: 'pay'; number: number; version: number; payment: Payment }
  | { kind: 'cancel'; number: number; version: number }
  | { kind: 'hand over'; number: number; version: number; station: string; by: string }
  | { kind: 'undo'; number: number; station: string; at: number }
  | { kind: 'restock' | 'waste'; item: Item; qty: number }
  | { kind: 'sold out'; item: Item; soldOut: boolean }
  | { kind: 'close' }
);

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
const cents = (plates: Plates) => sum(ITEMS.map((item) => (plates[item] ?? 0) * PRICE[item]));
const standing = (kitchen: Reference) => kitchen.orders.filter((order) => !order.cancelled);
const sold = (kitchen: Reference, item: Item) =>
  sum(standing(kitchen).map(({ plates }) => plates[item] ?? 0));

function left(kitchen: Reference, item: Item) {
  const { start, restocked, wasted } = kitchen.stock[item];
  return start + restocked - wasted - sold(kitchen, item);
}

function isShort(kitchen: Reference, wanted: Plates, held: Plates) {
  return ITEMS.some((item) => {
    const more = (wanted[item] ?? 0) - (held[item] ?? 0);
    return more > (kitchen.stock[item].soldOut ? 0 : left(kitchen, item));
  });
}

function setPlates(order: Order, plates: Plates) {
  const changed: Order['changed'] = {};
  for (const station of ITEMS.filter((item) => plates[item]).map((item) => STATION[item])) {
    const differs = (item: Item) =>
      STATION[item] === station && plates[item] !== order.plates[item];
    changed[station] = ITEMS.some(differs) ? order.version + 1 : order.changed[station];
  }
  Object.assign(order, { plates, changed });
}

function refusalOf(kitchen: Reference, order: Order, write: Write & { number: number }) {
  if (write.kind === 'undo' && !order.changed[write.station]) return 'not_found';
  if (write.kind !== 'pay' && order.cancelled) return 'order_cancelled';
  if (write.kind === 'undo') {
    const stands = order.collected[write.station]?.at === write.at;
    return stands && kitchen.now - write.at <= 10_000 ? null : 'undo_expired';
  }
  if (write.kind === 'hand over') {
    if (write.version < (order.changed[write.station] ?? Infinity)) return 'version_conflict';
    return order.collected[write.station] ? 'already_collected' : null;
  }
  if (write.kind !== 'pay' && Object.keys(order.collected).length > 0) return 'pickup_started';
  if (write.version !== order.version) return 'version_conflict';
  if (write.kind === 'edit' && isShort(kitchen, write.plates, order.plates)) return 'out_of_stock';
  return null;
}

/** Makes the change and answers `ok`, or changes nothing and answers the refusal's code. */
export function apply(kitchen: Reference, write: Write): string {
  if (!kitchen.open || write.day !== kitchen.day) return 'day_closed';
  if ('number' in write) {
    const order = kitchen.orders[write.number - 1];
    const refusal = refusalOf(kitchen, order, write);
    if (refusal) return refusal;
    if ('plates' in write) setPlates(order, write.plates);
    if ('payment' in write) order.payment = write.payment;
    if (write.kind === 'cancel') order.cancelled = true;
    if (write.kind === 'undo') delete order.collected[write.station];
    if ('by' in write) order.collected[write.station] = { by: write.by, at: kitchen.now };
    order.version++;
  } else if (write.kind === 'order') {
    if (isShort(kitchen, write.plates, {})) return 'out_of_stock';
    const blank = { plates: {}, cancelled: false, version: 0, changed: {}, collected: {} };
    const order = { ...blank, payment: write.payment };
    setPlates(order, write.plates);
    kitchen.orders.push({ ...order, version: 1 });
  } else if (write.kind === 'close') {
    Object.assign(kitchen, { open: false, stock: {}, orders: [] });
  } else if (write.kind === 'sold out') {
    kitchen.stock[write.item].soldOut = write.soldOut;
  } else if (write.kind === 'restock') {
    kitchen.stock[write.item].restocked += write.qty;
  } else {
    if (write.qty > left(kitchen, write.item)) return 'out_of_stock';
    kitchen.stock[write.item].wasted += write.qty;
  }
  return 'ok';
}

export function openDay(kitchen: Reference, start: number) {
  for (const item of ITEMS)
    kitchen.stock[item] = { start, restocked: 0, wasted: 0, soldOut: false };
  kitchen.day++;
  kitchen.open = true;
}

function statusOf({ cancelled, collected, changed }: Order) {
  const count = Object.keys(collected).length;
  if (cancelled) return 'cancelled';
  if (count === 0) return 'being_prepared';
  return count === Object.keys(changed).length ? 'picked_up' : 'partly_collected';
}

/** What every screen should be showing. */
export function expected(kitchen: Reference) {
  const owing = (payment: Payment) =>
    sum(standing(kitchen).map((order) => (order.payment === payment ? cents(order.plates) : 0)));
  return {
    items: (kitchen.open ? ITEMS : []).map((name) => ({
      name,
      ...kitchen.stock[name],
      sold: sold(kitchen, name),
      left: left(kitchen, name),
    })),
    orders: kitchen.orders.map((order, index) => ({
      number: index + 1,
      status: statusOf(order),
      cents: cents(order.plates),
      plates: order.plates,
      payment: order.payment,
      version: order.version,
      changed: order.changed,
      collected: order.collected,
    })),
    totals: {
      orders: standing(kitchen).length,
      paid_cents: owing('paid'),
      owed_cents: owing('to_be_paid'),
    },
  };
}
