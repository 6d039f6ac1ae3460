import { undoMsLeft } from '@kitchen/core';
import { useState } from 'react';

import { keepSlots, undoableHandOvers, type Slots } from '@/lib/undo-slots';
import { device } from '@/stores/this-device';

import { useDay, useSignedInStaff } from './use-day';
import { useServerTime } from './use-server-time';

/** The hand-overs that this volunteer can still undo, each in the place where it first appeared. */
export function useUndoSlots(): Slots {
  const staffId = useSignedInStaff()?.staffId ?? '';
  const orders = useDay((snapshot) => snapshot.orders);
  const [slots, setSlots] = useState<Slots>([]);
  // Draws again when one runs out.
  useServerTime((now) => slots.some((slot) => slot && undoMsLeft(slot.collectedAt, now) < 0));

  const next = keepSlots(slots, undoableHandOvers(orders, staffId, device.day.now()));
  if (next !== slots) setSlots(next);
  return next;
}
