import { changedTimes, coveredBy, MINUTE, type Stamp, type Walk } from '@rdt/core';
import { and, eq, gt, gte, lt, lte, ne, or } from 'drizzle-orm';

import { Failure } from '../errors';
import { upsertRows } from './bulk';
import type { Database, Tx } from './database';
import { reactionColumns } from './rows';
import { reactions, routePoints, walks } from './tables';
import { loggedDuring, relink, setLinks, type WalkLink } from './walk-links';
import { changeWalk, findWalk, putWalk, selectWalks } from './walks';

// What the owner does to a walk's times. Unlike an end that the app sets, it moves reactions and
// trims the route.

/**
 * The first of the dog's other walks that these times run into. Two may share a minute. A walk that
 * does not grow runs into none, so that an overlap which exists already does not block its edits.
 */
async function findOverlap(tx: Tx, walk: Walk): Promise<Walk | null> {
  const { from, to } = coveredBy(walk);
  const saved = await findWalk(tx, walk.id);
  if (saved && coveredBy(saved).from <= from && to <= coveredBy(saved).to) return null;
  const others = and(eq(walks.dogId, walk.dogId), ne(walks.id, walk.id));
  const overlapping = selectWalks(tx).where(
    and(others, gte(walks.until, from + MINUTE), lte(walks.at, to - MINUTE)),
  );
  return (await overlapping.orderBy(walks.until).limit(1).get()) ?? null;
}

export const readOverlap = (db: Database, entered: readonly Walk[]) =>
  db.read(async (tx) => {
    for (const walk of entered) {
      const other = await findOverlap(tx, walk);
      if (other) return other;
    }
    return null;
  });

/** The reactions that a walk with these times would take in. */
export const reactionsDuring = (db: Database, walk: Walk) =>
  db.read((tx) =>
    tx
      .select(reactionColumns)
      .from(reactions)
      .where(loggedDuring(walk.dogId, coveredBy(walk)))
      .orderBy(reactions.at),
  );

/** What a change of times took from a walk. */
export interface Trimming {
  before: Walk;
  points: (typeof routePoints.$inferSelect)[];
  links: WalkLink[];
}

async function saveWalk(tx: Tx, walk: Walk, now: Stamp): Promise<Trimming | null> {
  if (await findOverlap(tx, walk)) throw new Failure('walksOverlap');
  const before = await findWalk(tx, walk.id);
  await (before ? changeWalk(tx, before, walk, now) : putWalk(tx, { ...walk, updatedAt: now }));

  const changed = changedTimes(walk, before);
  if (changed.length === 0) return null;
  const { from, to } = coveredBy(walk);
  const isCutOff = ({ walkId, at }: typeof reactions | typeof routePoints) =>
    and(
      eq(walkId, walk.id),
      or(...changed.map((field) => (field === 'startedAt' ? lt(at, from) : gt(at, to)))),
    );
  const links = [
    ...(await relink(tx, isCutOff(reactions), now)),
    ...(await relink(tx, loggedDuring(walk.dogId, { from, to }), now)),
  ];
  const points = await tx.delete(routePoints).where(isCutOff(routePoints)).returning();
  return before && points.length > 0 ? { before, points, links } : null;
}

/** Adds or replaces finished walks, all or none. Returns what `undoTrimming` needs. */
export const saveWalks = (db: Database, entered: readonly Walk[], now: Stamp) =>
  db.erase(async (tx) => {
    const trimmings: Trimming[] = [];
    for (const walk of entered) {
      const trimming = await saveWalk(tx, walk, now);
      if (trimming) trimmings.push(trimming);
    }
    return trimmings;
  });

/** Puts back the times, the route and the reactions. What else was saved with them stays. */
export const undoTrimming = (db: Database, trimmings: readonly Trimming[], now: Stamp) =>
  db.write(async (tx) => {
    for (const { before, points, links } of trimmings) {
      const walk = await findWalk(tx, before.id);
      if (!walk) throw new Failure('recordGone');
      await changeWalk(tx, walk, { startedAt: before.startedAt, endedAt: before.endedAt }, now);
      await upsertRows(tx, routePoints, points);
      await setLinks(tx, links, now);
    }
  });
