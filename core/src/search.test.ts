import { expect, test } from 'vitest';

import { searchOrders, typedOrderNumber } from './search';

const orders = [
  { number: 120, label: null },
  { number: 112, label: 'Gurpreet' },
  { number: 12, label: null },
  { number: 7, label: 'Table 4' },
  { number: 1, label: 'ਸਿਮਰਨ (veg)' },
];
const found = (typed) => searchOrders(orders, typed).map((order) => order.number);

test.each(['12', '#12', '# 12', ' 012', '੧੨', '१२', 'No. 12'])(
  '%j finds order 12 first, before 120',
  (typed) => {
    expect(found(typed)).toEqual([12, 120]);
  },
);

test.each([
  [' GURP', [112]],
  ['ਸਿਮ', [1]],
  ['table ੪', [7]],
  ['4', [7]],
  ['(veg', [1]],
  ['.*', []],
  ['99', []],
])('%j finds %j by label', (typed, numbers) => {
  expect(found(typed)).toEqual(numbers);
});

test.each(['', ' ', '#', '0', '#00'])('%j hides nothing yet', (typed) => {
  expect(searchOrders(orders, typed)).toBe(orders);
});

test.each(['', 'twelve', '1 2', '1.5', '-12'])('%j is no order number', (typed) => {
  expect(typedOrderNumber(typed)).toBeNull();
});
