import { editedAt, type Position, type Reaction, reactionSchema, type Stamp } from '@rdt/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { Failure } from '../errors';
import type { Database, Tx } from './database';
import { deleteDraft } from './drafts';
import { reactionColumns, reactionRow } from './rows';
import { reactions } from './tables';
import { walkAt } from './walk-links';

export type ReactionChanges = Partial<Omit<Reaction, 'id' | 'walkId' | 'updatedAt'>>;

const selectReactions = (tx: Tx) => tx.select(reactionColumns).from(reactions);

const findReaction = async (tx: Tx, id: string): Promise<Reaction | null> =>
  (await selectReactions(tx).where(eq(reactions.id, id)).get()) ?? null;

export const readReaction = (db: Database, id: string) => db.read((tx) => findReaction(tx, id));

/** Newest first. For one page of ids at a time. */
export const readReactions = (db: Database, ids: string[]): Promise<Reaction[]> =>
  db.read((tx) =>
    selectReactions(tx)
      .where(inArray(reactions.id, ids))
      .orderBy(desc(reactions.at), desc(reactions.id)),
  );

export const reactionsOfWalk = (db: Database, walkId: string): Promise<Reaction[]> =>
  db.read((tx) => selectReactions(tx).where(eq(reactions.walkId, walkId)).orderBy(reactions.at));

export const unfinishedReactions = (db: Database, dogId: string, limit: number) =>
  db.read((tx) =>
    selectReactions(tx)
      // Spelled as in the partial index, which SQLite uses for literal values only.
      .where(and(eq(reactions.dogId, dogId), sql`(scoreSource = 'preset' OR detailPending = 1)`))
      .orderBy(desc(reactions.at))
      .limit(limit),
  );

/**
 * Stores a new reaction on the walk in which its time falls, in place of its draft.
 * Adding the same id again changes nothing.
 */
export const addReaction = (db: Database, reaction: Reaction, timerOff = false) =>
  db.write(async (tx) => {
    const row = reactionRow(reactionSchema.parse(reaction));
    await tx
      .insert(reactions)
      .values({ ...row, timerOff, walkId: walkAt(row.dogId, row.at) })
      .onConflictDoNothing({ target: reactions.id });
    await deleteDraft(tx, { kind: 'reaction', id: row.id });
  });

/** Changes only the named fields, and returns the reaction as it was and as it is now. */
export const updateReaction = (db: Database, id: string, changes: ReactionChanges, now: Stamp) =>
  db.erase(async (tx) => {
    const before = await findReaction(tx, id);
    if (!before) throw new Failure('recordGone');
    const after = reactionSchema.parse({
      ...before,
      ...changes,
      updatedAt: editedAt(before.updatedAt, now),
    });
    const row = reactionRow(after);
    const moved = after.dogId !== before.dogId || after.occurredAt !== before.occurredAt;
    const [stored] = await tx
      .update(reactions)
      .set({ ...row, walkId: moved ? walkAt(row.dogId, row.at) : before.walkId })
      .where(eq(reactions.id, id))
      .returning({ walkId: reactions.walkId });
    return { before, after: { ...after, ...stored } };
  });

/** Returns what `addReaction` needs to put the reaction back. */
export const deleteReaction = (db: Database, id: string) =>
  db.erase(async (tx) => {
    const [removed] = await tx
      .delete(reactions)
      .where(eq(reactions.id, id))
      .returning({ ...reactionColumns, timerOff: reactions.timerOff });
    if (!removed) throw new Failure('recordGone');
    const { timerOff, ...reaction } = removed;
    return { reaction, timerOff };
  });

/** For a fix that came after the save. A reaction that was deleted or moved in time takes none. */
export const attachPosition = (
  db: Database,
  { id, occurredAt }: Reaction,
  position: Position,
  now: Stamp,
) =>
  db.write((tx) =>
    tx
      .update(reactions)
      .set({ ...position, updatedAt: now })
      .where(and(eq(reactions.id, id), eq(reactions.occurredAt, occurredAt))),
  );
