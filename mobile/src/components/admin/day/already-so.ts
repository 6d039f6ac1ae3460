import type { AddDayItemRequest, RefusalCode, Snapshot } from '@kitchen/core';

import { NoReply, refusalIn } from '@/api/client';
import { device } from '@/stores/this-device';

/**
 * Waits for a change to the day, which is no failure if the day is already as wanted. Its event can
 * get through where its reply does not, and a second sending is refused with `repeatCode`.
 */
export async function unlessAlreadySo(
  call: Promise<unknown>,
  repeatCode: RefusalCode,
  isSo: (snapshot: Snapshot) => boolean,
): Promise<void> {
  try {
    await call;
  } catch (error) {
    // A refusal can overtake the event, so the server is asked afresh.
    const snapshot =
      error instanceof NoReply
        ? device.day.store.getState().snapshot
        : refusalIn(error, repeatCode) && (await device.api.day.snapshot());
    if (!snapshot || !isSo(snapshot)) throw error;
  }
}

export function startedWith(counts: AddDayItemRequest[]) {
  return ({ items }: Snapshot) =>
    items.length > 0 &&
    counts.every(({ menu_item_id, qty }) =>
      items.some((item) => item.menu_item_id === menu_item_id && item.start_qty === qty),
    );
}
