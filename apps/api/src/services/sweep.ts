import { lte } from 'drizzle-orm';

import type { Database } from '../db/database';
import { codes, counters } from '../db/tables';
import { now } from '../db/time';

export async function clearExpired(db: Database) {
  await db.delete(codes).where(lte(codes.expiresAt, now));
  await db.delete(counters).where(lte(counters.expiresAt, now));
}
