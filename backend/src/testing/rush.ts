import { randomUUID } from 'node:crypto';

import type { Order } from '@kitchen/core';

import type { Fixture } from './fixture';

/**
 * Eight devices place the orders that `ids` names until they run out or the server goes away.
 * `onAnswer` hears of each one that is acknowledged.
 */
export async function rush(kitchen: Fixture, ids: string[], onAnswer: (order: Order) => void) {
  const queue = ids.values();
  const device = async () => {
    for (const id of queue) {
      const reply = await kitchen.order({ Dal: 1, Roti: 2 }, { id }).catch(() => undefined);
      if (!reply) return;
      if (reply.status < 300) onAnswer(reply.body);
    }
  };
  await Promise.all(Array.from({ length: 8 }, device));
}

export const orderIds = (count: number) => Array.from({ length: count }, () => randomUUID());
