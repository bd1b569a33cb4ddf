import {
  awaitsRecovery,
  editedAt,
  instantOf,
  isEnteredLate,
  MINUTE,
  type Position,
  type Reaction,
  reactionSchema,
  type Stamp,
} from '@rdt/core';
import { and, desc, eq, inArray, lte, sql } from 'drizzle-orm';

import { Failure } from '../errors';
import type { Database, Tx } from './database';
import { deleteDraft } from './drafts';
import { reactionColumns, reactionRow } from './rows';
import { drafts, reactions, users, walks } from './tables';
import { walkAt } from './walk-links';

/** With what only this phone keeps about it. */
export type StoredReaction = Reaction & { timerOff: boolean };

export type ReactionChanges = Partial<Omit<StoredReaction, 'id' | 'walkId' | 'updatedAt'>>;

const storedColumns = { ...reactionColumns, timerOff: reactions.timerOff };

const selectReactions = (tx: Tx) => tx.select(reactionColumns).from(reactions);

export const readReaction = (db: Database, id: string): Promise<Reaction | null> =>
  db.read(async (tx) => (await selectReactions(tx).where(eq(reactions.id, id)).get()) ?? null);

/** Newest first. For one page of ids at a time. */
export const readReactions = (db: Database, ids: string[]): Promise<Reaction[]> =>
  db.read((tx) =>
    selectReactions(tx)
      .where(inArray(reactions.id, ids))
      .orderBy(desc(reactions.at), desc(reactions.id)),
  );

export const reactionsOfWalk = (db: Database, walkId: string): Promise<Reaction[]> =>
  db.read((tx) => selectReactions(tx).where(eq(reactions.walkId, walkId)).orderBy(reactions.at));

/**
 * Whether a log at this instant continues Practice, as the latest log before it on its walk tells.
 * A walk that ends in this very minute is over, and passes nothing on.
 */
export const isPractising = (db: Database, dogId: string, at: number): Promise<boolean> =>
  db.read(async (tx) => {
    const latest = await tx
      .select({ isPractice: reactions.isPractice })
      .from(reactions)
      .where(and(eq(reactions.walkId, walkAt(dogId, at + MINUTE)), lte(reactions.at, at)))
      .orderBy(desc(reactions.at), sql`rowid DESC`)
      .limit(1)
      .get();
    return latest?.isPractice ?? false;
  });

/**
 * Stores a reaction in place of its draft, on the walk that it was on or else the one in which its
 * time falls. Adding the same id again changes nothing.
 */
export const addReaction = (db: Database, reaction: Reaction, timerOff = false) =>
  db.write(async (tx) => {
    const row = reactionRow(reactionSchema.parse(reaction));
    const walkId = sql`coalesce(
      (SELECT id FROM ${walks} WHERE id = ${row.walkId}), ${walkAt(row.dogId, row.at)})`;
    await tx
      .insert(reactions)
      .values({ ...row, timerOff, walkId })
      .onConflictDoNothing({ target: reactions.id });
    await deleteDraft(tx, { kind: 'reaction', id: row.id });
  });

/**
 * Changes only the named fields, and returns the reaction as it was and as it is now. An edit that
 * would start its timer, or move it, counts as entering the reaction anew.
 */
export const updateReaction = (db: Database, id: string, changes: ReactionChanges, now: Stamp) =>
  db.erase(async (tx) => {
    const before = await tx.select(storedColumns).from(reactions).where(eq(reactions.id, id)).get();
    if (!before) throw new Failure('recordGone');
    const after = reactionSchema.parse({
      ...before,
      ...changes,
      updatedAt: editedAt(before.updatedAt, now),
    });
    const row = reactionRow(after);
    const moved = after.dogId !== before.dogId || after.occurredAt !== before.occurredAt;
    const isAnew = after.occurredAt !== before.occurredAt || !awaitsRecovery(before);
    const { timerOff = isAnew ? isEnteredLate(after, instantOf(now)) : before.timerOff } = changes;
    const [stored] = await tx
      .update(reactions)
      .set({ ...row, timerOff, walkId: moved ? walkAt(row.dogId, row.at) : before.walkId })
      .where(eq(reactions.id, id))
      .returning({ walkId: reactions.walkId });
    return { before, after: { ...after, ...stored, timerOff } };
  });

/** Returns what `addReaction` needs to put the reaction back. */
export const deleteReaction = (db: Database, id: string) =>
  db.erase(async (tx) => {
    const [removed] = await tx
      .delete(reactions)
      .where(eq(reactions.id, id))
      .returning(storedColumns);
    if (!removed) throw new Failure('recordGone');
    const { timerOff, ...reaction } = removed;
    return { reaction, timerOff };
  });

/** Undoes a save from the sheet. What the owner had entered there becomes its draft again. */
export const takeBackReaction = (db: Database, form: Reaction) =>
  db.erase(async (tx) => {
    const { id, dogId } = form;
    await tx.delete(reactions).where(eq(reactions.id, id));
    await tx.insert(drafts).values({ kind: 'reaction', id, dogId, isNew: true, form });
  });

/**
 * For a fix that came after the save. It is not stored if the reaction was deleted or moved in time
 * meanwhile, or if Location was switched off.
 */
export const attachPosition = (
  db: Database,
  { id, occurredAt }: Reaction,
  position: Position,
  now: Stamp,
) =>
  db.write(async (tx) => {
    const wanted = and(
      eq(reactions.id, id),
      eq(reactions.occurredAt, occurredAt),
      sql`(SELECT locationEnabled FROM ${users})`,
    );
    const saved = await selectReactions(tx).where(wanted).get();
    if (!saved) return;
    const updatedAt = editedAt(saved.updatedAt, now);
    await tx
      .update(reactions)
      .set({ ...position, updatedAt })
      .where(wanted);
  });
