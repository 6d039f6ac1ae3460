import { extname, join, resolve } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { UNLISTED, type Api } from '../http/api';

/** Expo puts a digest of the content in the name of each bundle, font and picture. */
const HASHED = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

interface ByPath {
  Params: { '*'?: string };
}

/** The staff web app under `/app/`, and the tracking page's script under `/tracking/`. */
export async function webFileRoutes(app: Api, publicDir: string): Promise<void> {
  const root = resolve(publicDir);
  await app.register(staticFiles, { root, serve: false, preCompressed: true });

  function sendFile(reply: FastifyReply, folder: string, file: string) {
    const caching = HASHED.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.sendFile(file, join(root, folder), caching);
  }

  const toApp = ({ url }: FastifyRequest, reply: FastifyReply) =>
    reply.redirect(`/app/${url.replace(/^[^?]*/, '')}`);
  app.get('/', UNLISTED, toApp);
  app.get('/app', UNLISTED, toApp);

  app.get<ByPath>('/app/*', UNLISTED, ({ params }, reply) => {
    const path = params['*'] ?? '';
    // A path that names no file is one of the app's own screens.
    return sendFile(reply, 'app', extname(path) ? path : 'index.html');
  });

  app.get<ByPath>('/tracking/*', UNLISTED, ({ params }, reply) =>
    sendFile(reply, 'tracking', params['*'] ?? ''),
  );
}
