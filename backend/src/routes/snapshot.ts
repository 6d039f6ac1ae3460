import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import { Snapshot } from '@kitchen/core';
import type { FastifyReply } from 'fastify';

import { isoTime } from '../clock';
import { call, UNLISTED, type Api, type PublicUrl } from '../http/api';
import { shareJson, type SharedJson } from '../http/shared-json';
import type { Live } from '../realtime/live';
import type { Context } from '../services/context';
import { currentSeq, readDayState } from '../services/snapshot';
import { coalesced } from '../turns';

export function snapshotRoutes(app: Api, context: Context, live: Live, publicUrl: PublicUrl): void {
  // When the Wi-Fi comes back every device asks at once, and they share one read of the day.
  let held: SharedJson<{ seq: number }> | undefined;
  const current = coalesced(async () => {
    if (held?.fields.seq !== (await currentSeq(context))) {
      held = await shareJson('orders', (onOrders) => readDayState(context, onOrders));
    }
    return held;
  });

  app.get(
    '/day/snapshot',
    call('staff', 'Read the open day as it stands', { response: { 200: Snapshot } }),
    async (request, reply) => {
      const json = await current();
      const own = { now: isoTime(context.clock.now()), public_url: publicUrl(request) };
      const gzip = Readable.from(json.gzipWith(own));
      const takesGzip = negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
      if (takesGzip) reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
      return (reply as FastifyReply)
        .type('application/json; charset=utf-8')
        .send(takesGzip ? gzip : gzip.pipe(createGunzip()));
    },
  );

  // The token comes in the first message, so that it is never in a URL.
  app.get('/ws', { ...UNLISTED, websocket: true }, (socket, request) =>
    live.staff.accept(socket, request.socket),
  );
}
