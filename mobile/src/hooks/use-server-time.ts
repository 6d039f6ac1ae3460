import { useSyncExternalStore } from 'react';

import { device } from '@/stores/this-device';

const TICK_MS = 250;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** A value that follows the server's clock, such as whole minutes. Redraws when it changes. */
export function useServerTime<Value extends string | number | boolean>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => read(device.day.now()));
}
