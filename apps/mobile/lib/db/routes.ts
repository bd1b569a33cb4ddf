import {
  extendRoute,
  type Fix,
  instantOf,
  type Position,
  QUORUM,
  readStamp,
  type RouteChange,
  type Stamp,
  type Walk,
} from '@rdt/core';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { upsertRows } from './bulk';
import type { Database, Tx } from './database';
import { routePoints } from './tables';
import { findUser } from './users';
import { followClock, isOverdue, selectActiveWalks } from './walks';

export const readRoute = (db: Database, walkId: string): Promise<Position[]> =>
  db.read((tx) =>
    tx
      .select({ lat: routePoints.lat, lng: routePoints.lng })
      .from(routePoints)
      .where(eq(routePoints.walkId, walkId))
      .orderBy(routePoints.at),
  );

/** The active walks that take route points, newest first, and whether any wants more at `now`. */
async function recordingWalks(tx: Tx, now: Stamp) {
  const user = await findUser(tx);
  const isOn = user?.locationEnabled && user.recordRoutes;
  const walks = isOn ? await selectActiveWalks(tx).orderBy(sql`at DESC`) : [];
  return { walks, wanted: walks.some((walk) => !isOverdue(walk, now)) };
}

export const wantsRoute = (db: Database, now: Stamp): Promise<boolean> =>
  db.read(async (tx) => (await recordingWalks(tx, now)).wanted);

async function addToRoute(tx: Tx, walk: Walk, fixes: readonly Fix[], now: Stamp) {
  const { at: nowAt, offset: utcOffset } = readStamp(now);
  const walkId = walk.id;
  const onWalk = eq(routePoints.walkId, walkId);
  const earliest = fixes.reduce((first, fix) => Math.min(first, fix.at), nowAt);
  const lookBack = sql`SELECT at FROM routePoints WHERE walkId = ${walkId} AND at <= ${earliest}
    ORDER BY at DESC LIMIT 1 OFFSET ${QUORUM - 1}`;
  const around = await tx
    .select()
    .from(routePoints)
    .where(and(onWalk, sql`at >= coalesce((${lookBack}), 0)`))
    .orderBy(routePoints.at);

  const change = extendRoute(around, fixes, instantOf(walk.startedAt));
  const wrong = change.removed.map(({ at }) => at);
  if (wrong.length > 0) {
    await tx.delete(routePoints).where(and(onWalk, inArray(routePoints.at, wrong)));
  }
  const rows = change.added.map(({ at, lat, lng }) => ({ walkId, at, utcOffset, lat, lng }));
  await upsertRows(tx, routePoints, rows);
  return change;
}

/**
 * Adds the fixes that are due to the route of every active walk, if the settings allow it, in one
 * transaction. `latest` and `doubted` are the verdicts of the oldest walk, which knows the most.
 */
export const recordFixes = (db: Database, fixes: readonly Fix[], now: Stamp) =>
  db.write(async (tx) => {
    const { walks, wanted } = await recordingWalks(tx, now);
    const changes: RouteChange[] = [];
    for (const walk of walks) {
      changes.push(await addToRoute(tx, await followClock(tx, walk, now), fixes, now));
    }
    const { latest = null, doubted = [] } = changes.at(-1) ?? {};
    return { wanted, grew: changes.some(({ added }) => added.length > 0), latest, doubted };
  });
