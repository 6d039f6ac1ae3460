import { totalsOf, type Snapshot } from '@kitchen/core';

import { readTogether } from '../db/database';
import { listDayItems } from '../repositories/day-items';
import { findOpenDay } from '../repositories/days';
import { theKitchen } from '../repositories/kitchen';
import { lastOrderNumber, listOrders } from '../repositories/order-reads';
import { listStations } from '../repositories/stations';
import { lastSeq } from '../repositories/write-lock';
import type { Context } from './context';

/** The part of a snapshot that is the same for every caller at one `seq`. */
export type DayState = Omit<Snapshot, 'now' | 'public_url'>;

export const currentSeq = ({ db }: Context) => lastSeq(db);

export function readDayState(context: Context): Promise<DayState> {
  return readTogether(context.db, async (db) => {
    const day = (await findOpenDay(db)) ?? null;
    const orders = day
      ? await listOrders(db, { dayId: day.id, first: 1, last: await lastOrderNumber(db, day.id) })
      : [];
    return {
      seq: await lastSeq(db),
      kitchen: await theKitchen(db),
      stations: await listStations(db),
      day,
      items: day ? await listDayItems(db, day.id) : [],
      orders,
      totals: totalsOf(orders),
    };
  });
}
