import { nameKey, withPlainDigits } from './text';
import type { Order } from './wire/shapes';

/** The order number in what was typed: `#12`, ` 012` and `੧੨` all mean 12. */
export function typedOrderNumber(typed: string): number | null {
  const digits = /^(?:#|no\.?)?\s*(\d+)\.?$/i.exec(withPlainDigits(typed))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** The exact number first, then numbers that begin with it and labels that hold it, as given. */
export function searchOrders<Found extends Pick<Order, 'number' | 'label'>>(
  orders: readonly Found[],
  typed: string,
): readonly Found[] {
  const key = nameKey(typed);
  // "#" and "0" are only the start of a number.
  if (/^#?\s*0*$/.test(key)) return orders;
  const number = typedOrderNumber(typed);
  const isNear = (order: Found) =>
    (number !== null && String(order.number).startsWith(String(number))) ||
    (order.label !== null && nameKey(order.label).includes(key));
  return [
    ...orders.filter((order) => order.number === number),
    ...orders.filter((order) => order.number !== number && isNear(order)),
  ];
}
