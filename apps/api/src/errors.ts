import { DrizzleQueryError } from 'drizzle-orm';

export class RateLimitedError extends Error {
  constructor(readonly retryAfterSeconds: number) {
    super('A rate limit was reached');
  }
}

export class MailError extends Error {}

/** The mail server works, and says that the address takes no mail. */
export class UndeliverableError extends Error {}

/** What went wrong, fit for a log. Drizzle's own message lists the query's parameters. */
export function reasonOf(error: unknown): string {
  if (error instanceof DrizzleQueryError) return reasonOf(error.cause);
  if (error instanceof AggregateError) return error.errors.map(reasonOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}
