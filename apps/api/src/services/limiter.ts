import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import ipaddr from 'ipaddr.js';

import type { Config } from '../config';
import type { Database } from '../db/database';
import { counters } from '../db/tables';
import { now, secondsFromNow } from '../db/time';
import { RateLimitedError } from '../errors';
import { keyedHash } from './hash';

export const PROXY_ADVICE =
  'Behind a proxy, all users are one client unless it sends X-Forwarded-For and TRUST_PROXY names it.';

/** One IPv6 customer holds a whole /64, so that counts as one client. */
function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

export type Limiter = ReturnType<typeof createLimiter>;

/** Counts an action in fixed windows, and throws `RateLimitedError` past a limit. */
export function createLimiter(db: Database, { secret, limits }: Config, log: FastifyBaseLogger) {
  const windowEnd = secondsFromNow(limits.windowSeconds);
  const lapsed = lte(counters.expiresAt, now);

  /** Returns a function that gives the turn back. */
  async function count(action: 'code' | 'guess', kind: 'client' | 'address', who: string) {
    const key = keyedHash(secret, action, kind, who);
    const [counter] = await db
      .insert(counters)
      .values({ key, count: 1, expiresAt: windowEnd })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${counters.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then ${windowEnd} else ${counters.expiresAt} end`,
        },
      })
      .returning({
        count: counters.count,
        secondsLeft: sql<number>`ceil(extract(epoch from ${counters.expiresAt} - now()))::int`,
      });
    const giveBack = async () => {
      await db
        .update(counters)
        .set({ count: sql`${counters.count} - 1` })
        .where(and(eq(counters.key, key), gt(counters.count, 0)));
    };

    const limit = limits[action][kind];
    if (counter && counter.count > limit) {
      await giveBack();
      throw new RateLimitedError(counter.secondsLeft);
    }
    if (kind === 'client' && counter?.count === limit) {
      log.warn(`One client has used up its ${action} allowance. ${PROXY_ADVICE}`);
    }
    return giveBack;
  }

  // The client comes first, so that one who is refused cannot use up other people's allowances.
  return async (action: 'code' | 'guess', ip: string, email: string) => ({
    client: await count(action, 'client', clientOf(ip)),
    address: await count(action, 'address', email),
  });
}
