import { randomUUID } from 'node:crypto';

import type { Db } from '../db/tables';

/**
 * The columns that put a new row at the end of one of the kitchen's lists. Rows are never deleted,
 * so under the write lock their count is the next position.
 */
export function newRowIn(
  db: Db,
  table: 'staff' | 'stations' | 'menu_items' | 'days',
  id: string = randomUUID(),
) {
  return {
    id,
    kitchen_id: db.selectFrom('kitchens').select('id'),
    position: db.selectFrom(table).select((eb) => eb.fn.countAll<number>().as('position')),
  };
}
