import {
  CALL_TIMEOUT_MS,
  CLOSE_CODE,
  retryDelayMs,
  TRACKING_SOCKET,
  type Tracking,
  type TrackingMessage,
} from '@kitchen/core';

import type { Freshness } from './freshness';

/** How long a connection may take before the customer is told that the page is in doubt. */
export const CHECKING_MS = 2_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

export interface Follower {
  /** Connects afresh at once. After a sleep, a socket that looks open may be dead. */
  wake: () => void;
  /** Gives the socket up and tries again after the backoff. */
  drop: () => void;
  /** Holds no socket and no timer until the next `wake`. */
  rest: () => void;
}

/** Keeps one order current over its socket, and says at each change how far it can be trusted. */
export function followOrder(
  url: string,
  first: Tracking,
  show: (tracking: Tracking | null, freshness: Freshness) => void,
): Follower {
  let tracking: Tracking | null = first;
  let freshness: Freshness = 'still';
  let socket: WebSocket | undefined;
  let failures = 0;
  /** The silence limit while there is a socket, and the next attempt while there is none. */
  let deadline: Timer;
  let doubt: Timer;

  /** An unknown order and a closed day never change again. */
  const isFinal = () => !tracking || tracking.day_closed;

  function report(next: Freshness) {
    clearTimeout(doubt);
    freshness = next;
    show(tracking, freshness);
  }

  function setDeadline(action: () => void, ms: number) {
    clearTimeout(deadline);
    deadline = setTimeout(action, ms);
  }

  function rest() {
    clearTimeout(deadline);
    clearTimeout(doubt);
    if (!socket) return;
    // A dead socket can take minutes to finish closing, so nothing waits for it.
    socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function settle(next: Tracking | null) {
    tracking = next;
    failures = 0;
    if (isFinal()) rest();
    report('live');
  }

  function connect() {
    rest();
    socket = new WebSocket(url);
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      setDeadline(drop, TRACKING_SOCKET.silenceMs);
      // Not parsed with the schema: zod alone would outweigh the whole page.
      const message = JSON.parse(data) as TrackingMessage;
      if (message.type === 'state') settle(message.tracking);
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE.orderNotFound) settle(null);
      else drop();
    };
    setDeadline(drop, CALL_TIMEOUT_MS);
  }

  function drop() {
    if (isFinal()) return;
    rest();
    report('reconnecting');
    setDeadline(connect, retryDelayMs(failures++));
  }

  function wake() {
    if (isFinal()) return;
    failures = 0;
    connect();
    if (freshness === 'reconnecting') return;
    report('checking');
    doubt = setTimeout(report, CHECKING_MS, 'reconnecting');
  }

  wake();
  return { wake, drop, rest };
}
