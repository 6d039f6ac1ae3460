import { once } from 'node:events';

import { foldEvent, type LiveEvent, type Snapshot } from '@kitchen/core';
import { WebSocket } from 'ws';

import { ok, type Client } from './client';

export type Listener = Awaited<ReturnType<typeof listen>>;
export type Board = Awaited<ReturnType<typeof subscribe>>;

/** Opens a socket and records all that it is sent. */
export async function listen(url: string, path: string) {
  const socket = new WebSocket(url.replace('http', 'ws') + path);
  const messages: any[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  /** Resolves to the close code. */
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** The first message that matches, past or future. Fails if the socket closes without one. */
  async function waitFor(matches: (message: any) => boolean) {
    for (let next = 0; ; next++) {
      if (next === messages.length) {
        const arrived = new Promise<void>((resolve) => socket.once('message', () => resolve()));
        const code = await Promise.race([arrived, closed]);
        if (next === messages.length) throw new Error(`The socket closed with ${code}`);
      }
      if (matches(messages[next])) return messages[next];
    }
  }

  return { socket, messages, closed, waitFor, close: () => socket.terminate() };
}

/** A staff device's live view: a snapshot (fresh unless given), then its events. */
export async function subscribe(client: Client, from?: Snapshot) {
  const start = from ?? (await ok<Snapshot>(client.get('/day/snapshot')));
  const listener = await listen(client.url, '/ws');
  listener.socket.send(
    JSON.stringify({ type: 'subscribe', token: client.token, after: start.seq }),
  );
  await listener.waitFor(({ type }) => type === 'ready');

  const events = (): LiveEvent[] => listener.messages.filter(({ type }) => type.includes('.'));
  return {
    ...listener,
    start,
    events,
    view: () => events().reduce(foldEvent, start),
    reach: (seq: number) => listener.waitFor((message) => message.seq >= seq),
  };
}

/** A customer's live page. */
export async function track(url: string, { track_token }: { track_token: string }) {
  const listener = await listen(url, `/track/${track_token}/ws`);
  await listener.waitFor(({ type }) => type === 'state');
  const states = () => listener.messages.flatMap(({ tracking }) => tracking ?? []);
  return { ...listener, states, latest: () => states().at(-1) };
}
