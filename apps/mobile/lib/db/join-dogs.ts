import { type Dog, dogSchema, editedAt, instantOf, type Stamp } from '@rdt/core';
import { eq } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { DOG_OWNED } from './record-counts';
import { dogRow } from './rows';
import { dogs, users, walks } from './tables';
import { takeInReactions } from './walk-links';

/** Two profiles that may be of one dog, the older first. */
export type Namesakes = [older: Dog, newer: Dog];

export function findNamesakes(all: readonly Dog[]): Namesakes[] {
  const oldestFirst = [...all].sort((a, b) => instantOf(a.createdAt) - instantOf(b.createdAt));
  return oldestFirst.flatMap((dog): Namesakes[] => {
    const older = oldestFirst.find(({ name }) => name.toLowerCase() === dog.name.toLowerCase());
    return older && older !== dog ? [[older, dog]] : [];
  });
}

/** The older profile, with what only the newer has. It fails if together they exceed a limit. */
function joinedProfile([older, newer]: Namesakes, now: Stamp) {
  const notes = new Set([older.thresholdNotes, newer.thresholdNotes].filter(Boolean));
  return dogSchema.safeParse({
    ...older,
    breed: older.breed ?? newer.breed,
    birthDate: older.birthDate ?? newer.birthDate,
    sex: older.sex === 'unknown' ? newer.sex : older.sex,
    photoUri: older.photoUri ?? newer.photoUri,
    knownTriggers: [...new Set([...older.knownTriggers, ...newer.knownTriggers])],
    thresholdNotes: [...notes].join('\n'),
    updatedAt: editedAt(older.updatedAt, now),
  });
}

/** A dog has one running walk, and one draft of each form. Such a draft has the dog's id in its own. */
async function areBothBusy(tx: Tx, ...dogIds: [string, string]) {
  const clashes = await tx.plain(
    `SELECT 1 FROM (
       SELECT dogId, state AS slot FROM walks WHERE state = 'active'
       UNION ALL SELECT dogId, kind || replace(id, dogId, '') FROM drafts
     ) WHERE dogId IN (?, ?) GROUP BY slot HAVING count(*) > 1`,
    dogIds,
  );
  return clashes.length > 0;
}

/**
 * Moves everything of the newer dog to the older, whose id the owner's earlier exports have.
 * Returns why that cannot be done yet, or null when it is done.
 */
export const joinDogs = (db: Database, pair: Namesakes, now: Stamp) =>
  db.erase(async (tx): Promise<'profileTooLong' | 'bothBusy' | null> => {
    const [{ id: keptId }, { id: goneId }] = pair;
    const { data: profile } = joinedProfile(pair, now);
    if (!profile) return 'profileTooLong';
    if (await areBothBusy(tx, keptId, goneId)) return 'bothBusy';

    for (const kind of DOG_OWNED) {
      const rows = await tx.plain(`SELECT id, updatedAt FROM ${kind} WHERE dogId = ?`, [goneId]);
      for (const [id, updatedAt] of rows as [string, Stamp][]) {
        const values = [keptId, editedAt(updatedAt, now), id];
        await tx.plain(`UPDATE ${kind} SET dogId = ?, updatedAt = ? WHERE id = ?`, values);
      }
    }
    await tx.plain(
      `UPDATE drafts
       SET id = replace(id, dogId, ?), dogId = ?, form = json_replace(form, '$.dogId', ?)
       WHERE dogId = ?`,
      [keptId, keptId, keptId, goneId],
    );
    await tx.update(dogs).set(dogRow(profile)).where(eq(dogs.id, keptId));
    await tx.update(users).set({ activeDogId: keptId });
    await tx.delete(dogs).where(eq(dogs.id, goneId));
    const walked = await tx.select({ id: walks.id }).from(walks).where(eq(walks.dogId, keptId));
    await takeInReactions(
      tx,
      walked.map(({ id }) => id),
    );
    return null;
  });
