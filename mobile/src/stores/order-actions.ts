import type { Order, Payment } from '@kitchen/core';

import type { Api } from '@/api';
import { refusalIn, Refused } from '@/api/client';

import type { LiveDay } from './day';

/** The one-tap changes to an order. Each leaves the day's store holding the current order. */
export function orderActions({ orders }: Api, day: LiveDay) {
  return {
    setPayment: ({ id, version }: Order, payment: Payment) =>
      day.taking(orders.update(id, { version, payment })),

    cancel: ({ id, version }: Order) => day.taking(orders.cancel(id, { version })),

    async handOver(orderId: string, stationId: string, seenVersion: number): Promise<Order> {
      try {
        return await day.taking(orders.collect(orderId, stationId, { seen_version: seenVersion }));
      } catch (error) {
        const changed = refusalIn(error, 'version_conflict');
        if (changed) {
          const message = 'This part changed on another device. Check it before handing over.';
          throw new Refused({ ...changed, message });
        }
        throw error;
      }
    },

    undo: (orderId: string, stationId: string, collectedAt: string) =>
      day.taking(orders.undo(orderId, stationId, { collected_at: collectedAt })),
  };
}
