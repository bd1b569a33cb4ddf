import {
  type Fix,
  instantOf,
  LONGEST_WALK,
  type Position,
  readStamp,
  samplesToAdd,
  type Stamp,
  stampAt,
  type Walk,
} from '@rdt/core';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { routePoints } from './tables';
import { findUser } from './users';
import { changeWalk, selectActiveWalks } from './walks';

const isOverdue = (walk: Walk, now: Stamp) =>
  instantOf(now) - instantOf(walk.startedAt) > LONGEST_WALK;

export const readRoute = (db: Database, walkId: string): Promise<Position[]> =>
  db.read((tx) =>
    tx
      .select({ lat: routePoints.lat, lng: routePoints.lng })
      .from(routePoints)
      .where(eq(routePoints.walkId, walkId))
      .orderBy(routePoints.at),
  );

/** The active walks that take route points, and whether any still wants more at `now`. */
async function recordingWalks(tx: Tx, now: Stamp) {
  const user = await findUser(tx);
  const walks = user?.locationEnabled && user.recordRoutes ? await selectActiveWalks(tx) : [];
  return { walks, wanted: walks.some((walk) => !isOverdue(walk, now)) };
}

export const wantsRoute = (db: Database, now: Stamp): Promise<boolean> =>
  db.read(async (tx) => (await recordingWalks(tx, now)).wanted);

/**
 * Adds the fixes that are due to the route of every active walk, if the settings allow it.
 * Returns how many points it stored, and whether any walk still wants more at `now`.
 */
export const recordFixes = (db: Database, fixes: readonly Fix[], now: Stamp) =>
  db.write(async (tx) => {
    const { walks, wanted } = await recordingWalks(tx, now);
    const { at: nowAt, offset } = readStamp(now);
    const earliest = fixes.reduce((first, fix) => Math.min(first, fix.at), nowAt);

    let stored = 0;
    for (const { id: walkId, startedAt } of walks) {
      const lastBefore = sql`SELECT max(at) FROM routePoints WHERE walkId = ${walkId} AND at <= ${earliest}`;
      const around = await tx
        .select()
        .from(routePoints)
        .where(and(eq(routePoints.walkId, walkId), sql`at >= coalesce((${lastBefore}), 0)`));
      for (const { at, lat, lng } of samplesToAdd(fixes, around, instantOf(startedAt))) {
        await tx.insert(routePoints).values({ walkId, at, utcOffset: offset, lat, lng });
        stored++;
      }
    }
    return { stored, wanted };
  });

/** Ends each walk that has run for over 6 hours: at its last route point, or after the 6 hours. */
export const completeOverdueWalks = (db: Database, now: Stamp): Promise<number> =>
  db.write(async (tx) => {
    const overdue = (await selectActiveWalks(tx)).filter((walk) => isOverdue(walk, now));
    for (const walk of overdue) {
      const start = readStamp(walk.startedAt);
      const [last = { at: start.at + LONGEST_WALK, utcOffset: start.offset }] = await tx
        .select()
        .from(routePoints)
        .where(eq(routePoints.walkId, walk.id))
        .orderBy(desc(routePoints.at))
        .limit(1);
      const endedAt = stampAt(last.at, last.utcOffset);
      await changeWalk(tx, walk.id, { state: 'completed', endedAt }, now);
    }
    return overdue.length;
  });
