import type { Tracking } from '@kitchen/core';

/** An order of two parts, the first `collected` of which are collected. */
export function sampleTracking(collected = 0, changes: Partial<Tracking> = {}): Tracking {
  return {
    kitchen_name: 'Riverside Seva Kitchen',
    number: 127,
    status: collected === 0 ? 'being_prepared' : collected === 1 ? 'partly_collected' : 'picked_up',
    day_closed: false,
    parts: [
      { station_name: 'Tandoor', collected: collected > 0, lines: [{ name: 'Roti', qty: 4 }] },
      { station_name: 'Curry', collected: collected > 1, lines: [{ name: 'Dal', qty: 1 }] },
    ],
    ...changes,
  };
}
