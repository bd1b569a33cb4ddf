import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { MailError, RateLimitedError, reasonOf, UndeliverableError } from '../errors';

export function replyToFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof RateLimitedError) {
    reply.header('retry-after', error.retryAfterSeconds);
    return reply.code(429).send({ error: 'rate_limited' });
  }
  if (error instanceof ZodError) {
    const issues = error.issues.map(
      ({ path, message }) => `${path[0]?.toString() ?? 'body'}: ${message}`,
    );
    return reply.code(400).send({ error: 'invalid_request', message: issues.join('; ') });
  }
  if (error instanceof UndeliverableError) {
    request.log.warn(`The mail server refused an address: ${error.message}`);
    return reply.code(422).send({ error: 'undeliverable' });
  }
  if (error instanceof MailError || error instanceof DrizzleQueryError) {
    const part = error instanceof MailError ? 'mail server' : 'database';
    request.log.error(`The ${part} failed: ${reasonOf(error)}`);
    return reply.code(503).send({ error: 'unavailable' });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ error: 'invalid_request', message: error.message });
  }
  request.log.error(error);
  return reply.code(500).send({ error: 'internal' });
}
