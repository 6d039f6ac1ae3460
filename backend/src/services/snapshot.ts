import { setImmediate as nextTurn } from 'node:timers/promises';

import { NO_TOTALS, withOrderCounted, type Order, type Snapshot } from '@kitchen/core';

import { readTogether } from '../db/database';
import { listDayItems } from '../repositories/day-items';
import { findOpenDay } from '../repositories/days';
import { theKitchen } from '../repositories/kitchen';
import { lastOrderNumber, listOrders } from '../repositories/order-reads';
import { listStations } from '../repositories/stations';
import { lastSeq } from '../repositories/write-lock';
import type { Context } from './context';

const ORDERS_A_PAGE = 200;

export const currentSeq = ({ db }: Context) => lastSeq(db);

/**
 * One consistent read of all that every caller's snapshot shares. The orders are handed over a
 * page at a time, so a long day neither fills the memory nor keeps a new order waiting.
 */
export function readDayState(
  { longReads }: Context,
  onOrders: (orders: Order[]) => void,
): Promise<Omit<Snapshot, 'now' | 'public_url' | 'orders'>> {
  return readTogether(longReads, async (db) => {
    const seq = await lastSeq(db);
    const kitchen = await theKitchen(db);
    const stations = await listStations(db);
    const day = await findOpenDay(db);
    if (!day) return { seq, kitchen, stations, day: null, items: [], totals: NO_TOTALS };

    let totals = NO_TOTALS;
    const count = await lastOrderNumber(db, day.id);
    for (let first = 1; first <= count; first += ORDERS_A_PAGE) {
      if (first > 1) await nextTurn();
      const orders = await listOrders(db, {
        dayId: day.id,
        first,
        last: first + ORDERS_A_PAGE - 1,
      });
      for (const order of orders) totals = withOrderCounted(totals, order, 1);
      onOrders(orders);
    }
    return { seq, kitchen, stations, day, items: await listDayItems(db, day.id), totals };
  });
}
