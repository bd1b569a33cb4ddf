import { editedAt, instantOf, type Stamp, type Walk, walkSchema } from '@rdt/core';
import { and, desc, eq, sql } from 'drizzle-orm';

import { Failure } from '../errors';
import type { Database, Tx } from './database';
import { walkColumns, walkRow } from './rows';
import { reactions, walks } from './tables';
import { relinkReactions } from './walk-links';

export type WalkChanges = Partial<Omit<Walk, 'id' | 'dogId' | 'updatedAt'>>;

// Spelled as in the partial indexes, which SQLite uses for literal values only.
const isActive = sql`state = 'active'`;
const isWin = sql`isWin = 1`;

const selectWalks = (tx: Tx) => tx.select(walkColumns).from(walks);

const findWalk = async (tx: Tx, id: string): Promise<Walk | null> =>
  (await selectWalks(tx).where(eq(walks.id, id)).get()) ?? null;

export const readWalk = (db: Database, id: string) => db.read((tx) => findWalk(tx, id));

/** Of every dog. */
export const selectActiveWalks = (tx: Tx) => selectWalks(tx).where(isActive);

export const activeWalks = (db: Database): Promise<Walk[]> => db.read(selectActiveWalks);

export const latestWin = (db: Database, dogId: string): Promise<Walk | null> =>
  db.read(async (tx) => {
    const won = selectWalks(tx).where(and(eq(walks.dogId, dogId), isWin));
    return (await won.orderBy(desc(walks.at)).limit(1).get()) ?? null;
  });

/** Returns the dog's active walk: the new one, or the one that was running already. */
export const startWalk = (db: Database, start: { id: string; dogId: string; now: Stamp }) =>
  db.write(async (tx): Promise<Walk> => {
    const running = await selectWalks(tx)
      .where(and(eq(walks.dogId, start.dogId), isActive))
      .get();
    if (running) return running;
    const walk = walkSchema.parse({
      ...start,
      startedAt: start.now,
      state: 'active',
      isWin: false,
      updatedAt: start.now,
    });
    await tx.insert(walks).values(walkRow(walk));
    return walk;
  });

export async function changeWalk(tx: Tx, id: string, changes: WalkChanges, now: Stamp) {
  const before = await findWalk(tx, id);
  if (!before) throw new Failure('recordGone');
  const walk = walkSchema.parse({
    ...before,
    ...changes,
    updatedAt: editedAt(before.updatedAt, now),
  });
  const row = walkRow(walk);
  await tx.update(walks).set(row).where(eq(walks.id, id));
  if (walk.startedAt !== before.startedAt || walk.endedAt !== before.endedAt) {
    await relinkReactions(tx, row);
  }
}

export const updateWalk = (db: Database, id: string, changes: WalkChanges, now: Stamp) =>
  db.erase((tx) => changeWalk(tx, id, changes, now));

/** Ends the walk now, or at its start if the phone's clock has since been set back. */
export function endWalk(db: Database, walk: Walk, now: Stamp) {
  const endedAt = instantOf(now) < instantOf(walk.startedAt) ? walk.startedAt : now;
  return updateWalk(db, walk.id, { state: 'completed', endedAt }, now);
}

export const deleteWalk = (db: Database, id: string, itsReactions: 'keep' | 'delete', now: Stamp) =>
  db.erase(async (tx) => {
    const onWalk = eq(reactions.walkId, id);
    if (itsReactions === 'delete') await tx.delete(reactions).where(onWalk);
    else await tx.update(reactions).set({ walkId: null, updatedAt: now }).where(onWalk);
    await tx.delete(walks).where(eq(walks.id, id));
  });
