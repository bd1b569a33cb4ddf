import { lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import type { Config } from '../config';
import type { Database } from '../db/database';
import { counters } from '../db/tables';
import { now, secondsFromNow } from '../db/time';
import { RateLimitedError } from '../errors';
import { keyedHash } from './hash';

/** One IPv6 customer holds a whole /64, so that counts as one client. */
function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

export type Limiter = ReturnType<typeof createLimiter>;

/** Counts an action in fixed windows, and throws `RateLimitedError` past a limit. */
export function createLimiter(db: Database, { secret, limits }: Config) {
  const windowEnd = secondsFromNow(limits.windowSeconds);
  const lapsed = lte(counters.expiresAt, now);

  async function count(action: 'code' | 'guess', kind: 'client' | 'address', who: string) {
    const [counter] = await db
      .insert(counters)
      .values({ key: keyedHash(secret, action, kind, who), count: 1, expiresAt: windowEnd })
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
    if (counter && counter.count > limits[action][kind]) {
      throw new RateLimitedError(counter.secondsLeft);
    }
  }

  return async (action: 'code' | 'guess', ip: string, email: string) => {
    // The client comes first, so that one who is refused cannot use up other people's allowances.
    await count(action, 'client', clientOf(ip));
    await count(action, 'address', email);
  };
}
