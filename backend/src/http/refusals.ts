import { LIMITS, REFUSAL_STATUS } from '@kitchen/core';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

import { notFound, Refused, refused, type ReportFailure } from '../errors';

/** Names the first field at fault, as `lines.0.qty: Must be…`. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  const whole = httpPart === 'querystring' ? 'query' : httpPart;
  return (input) => {
    const { data, error } = schema.safeParse(input);
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    return { error: refused('invalid', `${issue.path.join('.') || whole}: ${issue.message}`) };
  };
};

function asRefusal(error: FastifyError | Refused): Refused | undefined {
  if (error instanceof Refused) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return refused('too_large', `A request can be at most ${LIMITS.messageBytes / 1024} KiB`);
  }
  // A path that is malformed or too long, or that leads out of the public folder.
  if (error.code === 'FST_ERR_BAD_URL' || [403, 404, 414].includes(status)) return notFound('Page');
  if (status < 500) return refused('invalid', 'request: It is malformed or was cut short');
  return undefined;
}

/** Every failure leaves as `{ code, message }`. */
export function refusalSender(reportFailure: ReportFailure) {
  return (error: FastifyError | Refused, request: FastifyRequest, reply: FastifyReply) => {
    const known = asRefusal(error);
    // The route's pattern is logged and never the path, which can hold a tracking token.
    if (!known) reportFailure(`${request.method} ${request.routeOptions.url}`, error);
    const { refusal, retryAfterSeconds } =
      known ?? refused('internal', 'Something went wrong on the server. Try again.');
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    void reply
      .code(REFUSAL_STATUS[refusal.code])
      .type('application/json; charset=utf-8')
      .send(JSON.stringify(refusal));
  };
}
