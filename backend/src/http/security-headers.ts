import type { IncomingMessage } from 'node:http';

import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

/** Before iOS 15.4, 'self' did not cover a page's own sockets. */
function ownSockets({ headers: { host = '' } }: IncomingMessage): string {
  return /^[a-z\d.-]+(:\d+)?$/i.test(host) ? `${SELF} ws://${host} wss://${host}` : SELF;
}

const setHeaders = helmet({
  // Helmet's own policy upgrades requests to HTTPS, which breaks a kitchen on plain Wi-Fi.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      connectSrc: [ownSockets],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false },
  // On plain HTTP, browsers ignore these two and log an error.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

/** Nothing is stored or indexed unless its route says so. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-robots-tag', 'noindex');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
