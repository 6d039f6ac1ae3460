import { onTestFinished } from 'vitest';

import type { Reply } from './client';
import { setUpKitchen, type Plates } from './fixture';
import { subscribe } from './listener';
import { reconcile } from './reconcile';
import { startServerProcess } from './server-process';
import { freshStorage, TEST_DATABASE_URL, type StorageKind } from './storage';
import { startTestServer, type TestServerOptions } from './test-server';

// Each of these cleans up after the test that calls it. Vitest runs such hooks last to first.

/** Storage that outlives a server, on whichever database the tests are running. */
export const DURABLE: StorageKind = TEST_DATABASE_URL ? 'postgres' : 'file';

export async function emptyServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** The fixture with a board listening. When the test ends, the kitchen has to reconcile. */
export async function openKitchen(stock: Plates = {}, options?: TestServerOptions) {
  const server = await emptyServer(options);
  const kitchen = await setUpKitchen(server.url, stock, server.setupCode!);
  const watcher = await kitchen.hire('station', { name: 'Watcher', pin: '9999' });
  const board = await subscribe(watcher);
  onTestFinished(async () => {
    const boards = board.socket.readyState === board.socket.OPEN ? [board] : [];
    await reconcile(watcher, { db: server.db, boards });
  });
  return { ...kitchen, server, clock: server.clock, board };
}

export async function storageForTest(kind: StorageKind = DURABLE) {
  const storage = await freshStorage(kind);
  onTestFinished(() => storage.remove());
  return storage;
}

export async function processForTest(env: Record<string, string>) {
  const server = await startServerProcess(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export const ARRIVALS = ['in order', 'in reverse', 'racing'] as const;

/** Makes two calls so that they arrive as told. The replies come back in the order given. */
export async function arriving(
  how: (typeof ARRIVALS)[number],
  first: () => Promise<Reply>,
  second: () => Promise<Reply>,
): Promise<[Reply, Reply]> {
  if (how === 'racing') return Promise.all([first(), second()]);
  if (how === 'in order') return [await first(), await second()];
  const early = await second();
  return [await first(), early];
}

/** Of two calls that exclude each other: the one that was accepted, and the one that was not. */
export function oneWinner(how: (typeof ARRIVALS)[number], replies: [Reply, Reply]) {
  const accepted = replies.map((reply) => reply.status < 300);
  const firstWon = how === 'racing' ? accepted[0]! : how === 'in order';
  if (accepted[0] !== firstWon || accepted[1] === firstWon) {
    throw new Error(`Arriving ${how}, they were answered ${replies.map(({ status }) => status)}`);
  }
  const [won, lost] = firstWon ? replies : [replies[1], replies[0]];
  return { firstWon, won, lost };
}

export const times = <Result>(count: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How often each text comes up. */
export function tally(texts: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const text of texts) counts[text] = (counts[text] ?? 0) + 1;
  return counts;
}

export const oneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);
