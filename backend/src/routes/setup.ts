import { FirstRunRequest, Kitchen, SetupState } from '@kitchen/core';
import type { FastifyRequest } from 'fastify';

import { isLoopback } from '../http/addresses';
import { call, type AddressLimit, type Api } from '../http/api';
import { jsonBody } from '../http/guard';
import type { Context } from '../services/context';
import { completeFirstRun, firstRunNeeded, requireSetupCode } from '../services/first-run';
import type { Settings } from '../settings';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|.*-(real|client|connecting)-ip)$/;

function typedSetupCode(request: FastifyRequest): unknown {
  try {
    return (jsonBody(request) as { setup_code?: unknown }).setup_code;
  } catch {
    return undefined;
  }
}

export function setupRoutes(
  app: Api,
  context: Context,
  { publicUrl }: Settings,
  limitByAddress: AddressLimit,
): void {
  // Behind a proxy every request comes from loopback, so any sign of one means a code is needed.
  const isFromThisMachine = ({ socket, headers }: FastifyRequest) =>
    !publicUrl &&
    isLoopback(socket.remoteAddress ?? '') &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));

  app.get(
    '/setup',
    call('anyone', 'Ask whether First run is needed', { response: { 200: SetupState } }),
    async (request) => {
      const needed = await firstRunNeeded(context);
      return { needed, needs_code: needed && !isFromThisMachine(request) };
    },
  );

  app.post(
    '/setup',
    {
      ...call('anyone', 'Create the kitchen and its first admin', {
        body: FirstRunRequest,
        response: { 201: Kitchen },
      }),
      onRequest: limitByAddress,
      async preValidation(request) {
        if (!isFromThisMachine(request)) await requireSetupCode(context, typedSetupCode(request));
      },
    },
    async ({ body }, reply) => reply.code(201).send(await completeFirstRun(context, body)),
  );
}
