import type { StaffMessage, TrackingMessage } from '@kitchen/core';
import type { WebSocket } from 'ws';

/** Room for a replay of every kept event. A listener further behind is better off refetching. */
export const MOST_BYTES_BEHIND = 4 * 1024 * 1024;

export const CLOSE_BECAUSE = { stopping: 1001, tryAgain: 1013 } as const;

/** Encoded once, however many sockets it goes to. */
export const encode = (message: StaffMessage | TrackingMessage) =>
  Buffer.from(JSON.stringify(message));

export function send(socket: WebSocket, json: Buffer): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MOST_BYTES_BEHIND) socket.terminate();
  else socket.send(json, { binary: false });
}
