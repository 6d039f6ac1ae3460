import type { Kitchen, UpdateKitchenRequest } from '@kitchen/core';

import type { Caller } from '../auth/access';
import { refused } from '../errors';
import { saveKitchen, theKitchen } from '../repositories/kitchen';
import { anyOrderExists } from '../repositories/order-reads';
import { listStations } from '../repositories/stations';
import type { Context } from './context';
import type { Change } from './write-path';

export async function emitKitchenUpdated({ db, emit }: Change): Promise<void> {
  emit({
    type: 'kitchen.updated',
    kitchen: await theKitchen(db),
    stations: await listStations(db),
  });
}

export function updateKitchen(
  { write }: Context,
  caller: Caller,
  update: UpdateKitchenRequest,
): Promise<Kitchen> {
  return write.as(caller, async (change) => {
    const before = await theKitchen(change.db);
    const kitchen = { ...before, ...update };
    if (kitchen.currency !== before.currency && (await anyOrderExists(change.db))) {
      throw refused('currency_fixed', 'The currency cannot change once an order has been placed');
    }
    await saveKitchen(change.db, kitchen);
    await emitKitchenUpdated(change);
    return kitchen;
  });
}
