import type { Clock } from '../clock';

export interface HandClock extends Clock {
  advance(ms: number): void;
  set(time: string): void;
}

/** A clock that moves only when told to. It starts at noon in Kolkata, the fixture's zone. */
export function handClock(start = '2027-01-15T06:30:00Z'): HandClock {
  let time = Date.parse(start);
  return {
    now: () => time,
    advance: (ms) => void (time += ms),
    set: (to) => void (time = Date.parse(to)),
  };
}
