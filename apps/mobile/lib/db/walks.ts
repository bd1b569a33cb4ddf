import {
  blankWalk,
  CLOCK_SLACK,
  coveredBy,
  editedAt,
  instantOf,
  LONGEST_WALK,
  readStamp,
  type Stamp,
  stampAt,
  type Walk,
  walkSchema,
} from '@rdt/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { Failure } from '../errors';
import type { Database, Tx } from './database';
import { walkColumns, walkRow } from './rows';
import { reactions, routePoints, walks } from './tables';
import { loggedDuring, relink, setLinks } from './walk-links';

// Spelled as in the partial index, which SQLite uses for literal values only.
const isActive = sql`state = 'active'`;

export const selectWalks = (tx: Tx) => tx.select(walkColumns).from(walks);

export const findWalk = async (tx: Tx, id: string): Promise<Walk | null> =>
  (await selectWalks(tx).where(eq(walks.id, id)).get()) ?? null;

export const readWalk = (db: Database, id: string) => db.read((tx) => findWalk(tx, id));

/** Of every dog. */
export const selectActiveWalks = (tx: Tx) => selectWalks(tx).where(isActive);

export const activeWalks = (db: Database): Promise<Walk[]> => db.read(selectActiveWalks);

/** The other dogs' walks that began and ended with this one. */
export const walksAlongside = (db: Database, walk: Walk): Promise<Walk[]> =>
  db.read((tx) => {
    const { at, until } = walkRow(walk);
    const ofOthers = sql`dogId IN (SELECT id FROM dogs WHERE id <> ${walk.dogId})`;
    return selectWalks(tx).where(and(ofOthers, eq(walks.at, at), eq(walks.until, until)));
  });

export async function putWalk(tx: Tx, walk: Walk) {
  const checked = walkSchema.parse(walk);
  const row = walkRow(checked);
  await tx.insert(walks).values(row).onConflictDoUpdate({ target: walks.id, set: row });
  return checked;
}

/** Changes the walk's own record only: its route and its reactions stay with it. */
export const changeWalk = (tx: Tx, walk: Walk, changes: Partial<Walk>, now: Stamp) =>
  putWalk(tx, { ...walk, ...changes, updatedAt: editedAt(walk.updatedAt, now) });

/** Returns the dog's active walk: the new one, or the one that was running already. */
export const startWalk = (db: Database, start: { id: string; dogId: string; now: Stamp }) =>
  db.write(async (tx): Promise<Walk> => {
    const { now, ...ids } = start;
    const running = await selectWalks(tx)
      .where(and(eq(walks.dogId, ids.dogId), isActive))
      .get();
    if (running) return running;
    const walk = await putWalk(tx, blankWalk({ ...ids, startedAt: now, endedAt: null }));
    const firstMinute = coveredBy({ startedAt: now, endedAt: now });
    await relink(tx, loggedDuring(walk.dogId, firstMinute), now);
    return walk;
  });

const lastPoint = (tx: Tx, walk: Walk) =>
  tx
    .select()
    .from(routePoints)
    .where(eq(routePoints.walkId, walk.id))
    .orderBy(desc(routePoints.at))
    .limit(1)
    .get();

/**
 * If the phone's clock was set back, moves a running walk's start and route back with it, so that
 * the walk keeps its length and goes on. Its reactions stay on it, at the times that they were given.
 * `seenAt` is what the clock showed last, if that is known.
 */
export async function followClock(tx: Tx, walk: Walk, now: Stamp, seenAt = 0): Promise<Walk> {
  const start = readStamp(walk.startedAt);
  const at = instantOf(now);
  const setBack = Math.max(seenAt, (await lastPoint(tx, walk))?.at ?? start.at) - at;
  if (setBack <= CLOCK_SLACK) return walk;

  const startedAt = stampAt(start.at - setBack, start.offset);
  const moved = await changeWalk(tx, walk, { startedAt }, now);
  await tx
    .update(routePoints)
    .set({ at: sql`at - ${setBack}` })
    .where(eq(routePoints.walkId, walk.id));
  // What was logged in the moment before the change was noticed.
  await relink(tx, loggedDuring(walk.dogId, { from: at - CLOCK_SLACK, to: at }), now);
  return moved;
}

/** For a clock that was seen to go back from `seenAt`. A walk that has followed it already stays. */
export const followClockBack = (db: Database, asSeen: Walk[], seenAt: number, now: Stamp) =>
  db.write(async (tx) => {
    for (const walk of await selectActiveWalks(tx)) {
      const seen = asSeen.find(({ id }) => id === walk.id);
      if (seen?.startedAt === walk.startedAt) await followClock(tx, walk, now, seenAt);
    }
  });

export const endWalk = (db: Database, { id }: Pick<Walk, 'id'>, now: Stamp) =>
  db.write(async (tx) => {
    const stored = await findWalk(tx, id);
    if (!stored) throw new Failure('recordGone');
    if (stored.state === 'completed') return;
    const walk = await followClock(tx, stored, now);
    const endedAt = instantOf(now) < instantOf(walk.startedAt) ? walk.startedAt : now;
    await changeWalk(tx, walk, { state: 'completed', endedAt }, now);
  });

export const isOverdue = (walk: Walk, now: Stamp) =>
  instantOf(now) - instantOf(walk.startedAt) > LONGEST_WALK;

/**
 * Brings the running walks up to the clock. One that has run for over 6 hours is ended at its last
 * route point, or after the 6 hours. Returns how many were ended, and whether any changed at all.
 */
export const tendWalks = (db: Database, now: Stamp) =>
  db.write(async (tx) => {
    let [ended, moved] = [0, false];
    for (const walk of await selectActiveWalks(tx)) {
      if (isOverdue(walk, now)) {
        const start = readStamp(walk.startedAt);
        const limit = { at: start.at + LONGEST_WALK, utcOffset: start.offset };
        const { at, utcOffset } = (await lastPoint(tx, walk)) ?? limit;
        await changeWalk(tx, walk, { state: 'completed', endedAt: stampAt(at, utcOffset) }, now);
        ended++;
      } else if ((await followClock(tx, walk, now)) !== walk) moved = true;
    }
    return { ended, changed: moved || ended > 0 };
  });

/** Reactions that are kept go to any other walk of their time. */
export const deleteWalk = (db: Database, id: string, itsReactions: 'keep' | 'delete', now: Stamp) =>
  db.erase(async (tx) => {
    const onWalk = eq(reactions.walkId, id);
    if (itsReactions === 'delete') await tx.delete(reactions).where(onWalk);
    const kept = await tx.select({ id: reactions.id }).from(reactions).where(onWalk);
    const ids = kept.map((reaction) => reaction.id);
    await setLinks(
      tx,
      ids.map((each) => ({ id: each, walkId: null })),
      now,
    );
    await tx.delete(walks).where(eq(walks.id, id));
    await relink(tx, inArray(reactions.id, ids), now);
  });
