import fc from 'fast-check';

import { ITEMS, type Plates } from './reference-kitchen';

const oneOf = fc.constantFrom;
const weighted = <Value>(...choices: [number, fc.Arbitrary<Value>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const byWeight = <Name extends string>(weights: Record<Name, number>) =>
  weighted(...Object.entries<number>(weights).map(([name, n]) => [n, oneOf(name as Name)] as any));

const item = oneOf(...ITEMS);
const qty = fc.integer({ min: 1, max: 3 });
const plates = fc
  .array(fc.tuple(item, qty), { minLength: 1, maxLength: 3 })
  .map((lines): Plates => Object.fromEntries(lines));
/** Each such number picks one of whatever there is to choose from when its step comes. */
const pick = fc.nat(11);

export const tap = fc.record({
  kind: byWeight({
    order: 30,
    edit: 14,
    'hand over': 16,
    undo: 10,
    pay: 8,
    cancel: 7,
    restock: 9,
    waste: 3,
    'sold out': 3,
    close: 1,
  }),
  device: pick,
  order: pick,
  part: pick,
  plates,
  item,
  qty,
  payment: oneOf('to_be_paid', 'paid'),
});
export type Tap = typeof tap extends fc.Arbitrary<infer Value> ? Value : never;

const step = (name: string, more = {}) => fc.record({ name: oneOf(name), ...more });
const device = pick;

export const randomStep = weighted<any>(
  [40, step('tap', { tap })],
  [15, step('spoilt tap', { tap, fault: oneOf('lose request', 'lose reply', 'resend') })],
  [10, step('race', { tap, other: tap })],
  [10, step('late reply', { tap, other: tap })],
  [5, step('lost order', { tap, plates, then: oneOf('reload', 'reconnect', 'change the cart') })],
  [6, step('freeze', { device })],
  [2, step('cut', { device })],
  [6, step('reconnect', { device, tap })],
  [2, step('reload', { device })],
  [4, step('wait', { ms: oneOf(1, 4_000, 10_000, 10_001, 86_400_000) })],
  [1, step('disable', { tap })],
);
