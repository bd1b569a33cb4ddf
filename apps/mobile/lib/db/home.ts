import { type Clock, homeStart, horizonOf, isStillTiming, summariseHome } from '@rdt/core';
import { and, count, desc, eq, lte, sql } from 'drizzle-orm';

import type { Database } from './database';
import { timedReaction } from './recoveries';
import { reactionColumns } from './rows';
import { reactions, walks } from './tables';
import { loadTimeline } from './timeline';
import { latestWin } from './walks';

/** What Home shows of one dog. It reads the last twelve weeks, and a few rows by index. */
export async function loadHome(db: Database, dogId: string, clock: Clock) {
  const [timeline, timed, win] = await Promise.all([
    loadTimeline(db, dogId, homeStart(clock)),
    timedReaction(db, dogId),
    latestWin(db, dogId),
  ]);
  const recovering = isStillTiming(timed, clock.at);
  return { ...summariseHome(timeline, clock, { recovering }), timed, win };
}

export type HomeData = Awaited<ReturnType<typeof loadHome>>;

export const wasEverWalked = (db: Database, dogId: string): Promise<boolean> =>
  db.read(async (tx) => {
    const some = await tx
      .select({ id: walks.id })
      .from(walks)
      .where(eq(walks.dogId, dogId))
      .limit(1);
    return some.length > 0;
  });

const isUnfinished = (dogId: string, now: number) =>
  and(
    eq(reactions.dogId, dogId),
    lte(reactions.at, horizonOf(now)),
    // Spelled as in the partial index, which SQLite uses for literal values only.
    sql`(scoreSource = 'preset' OR detailPending = 1)`,
  );

export const countUnfinished = (db: Database, dogId: string, now: number): Promise<number> =>
  db.read(async (tx) => {
    const [row] = await tx.select({ all: count() }).from(reactions).where(isUnfinished(dogId, now));
    return row?.all ?? 0;
  });

/** The newest `limit` of them. */
export const listUnfinished = (db: Database, dogId: string, now: number, limit: number) =>
  db.read((tx) =>
    tx
      .select(reactionColumns)
      .from(reactions)
      .where(isUnfinished(dogId, now))
      .orderBy(desc(reactions.at))
      .limit(limit),
  );
