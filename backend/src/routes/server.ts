import * as z from 'zod';

import { call, UNLISTED, type Api } from '../http/api';
import type { Context } from '../services/context';
import { currentSeq } from '../services/snapshot';

export function serverRoutes(app: Api, context: Context): void {
  app.get(
    '/health',
    call('anyone', 'Check that the database answers', {
      response: { 200: z.object({ ok: z.boolean() }) },
    }),
    () => currentSeq(context).then(() => ({ ok: true })),
  );

  app.get('/openapi.json', UNLISTED, () => app.swagger());
}
