import { type Batch, newerRecords, type Versioned } from '@rdt/archive';
import {
  instantOf,
  perKind,
  readStamp,
  RECORD_KINDS,
  type RecordCounts,
  type RecordKind,
} from '@rdt/core';
import { eq } from 'drizzle-orm';

import type { PhotoStore } from '../photos/types';
import { placeholders, upsertRows } from './bulk';
import type { Database, Tx } from './database';
import { dogRow, reactionRow, walkRow } from './rows';
import { dogs, events, reactions, routePoints, users, walks } from './tables';

export interface Restored {
  /** How many records were added or replaced. */
  counts: RecordCounts;
  /** The dog that is now the active one, or null if the files had none. */
  dogId: string | null;
}

const idsOf = (records: readonly Versioned[]) => records.map(({ id }) => id);

async function newerThanStored<Item extends Versioned>(
  tx: Tx,
  table: RecordKind,
  records: readonly Item[],
): Promise<Item[]> {
  if (records.length === 0) return [];
  const rows = await tx.plain(
    `SELECT id, updatedAt FROM ${table} WHERE id IN ${placeholders(records.length)}`,
    idsOf(records),
  );
  const stored = rows.map(([id, updatedAt]) => ({ id: String(id), updatedAt: String(updatedAt) }));
  return newerRecords(records, stored);
}

async function mergeDogs(tx: Tx, batch: Batch, addPhoto: PhotoStore['add']) {
  const merged = [];
  for (const dog of batch.dogs) {
    const stored = await tx.select().from(dogs).where(eq(dogs.id, dog.id)).get();
    const lead = instantOf(dog.updatedAt) - (stored ? instantOf(stored.updatedAt) : -Infinity);
    // The same version lacks its photo here if it was restored from a JSON file alone.
    const jpeg = lead > 0 || (lead === 0 && !stored?.photoUri) ? await batch.readPhoto(dog) : null;
    if (lead <= 0 && !jpeg) continue;
    // A photo that did not come with the file is no reason to lose the one that is here.
    const photoUri = jpeg ? await addPhoto(jpeg) : dog.photoUri && (stored?.photoUri ?? null);
    const row = dogRow({ ...(lead > 0 ? dog : (stored ?? dog)), photoUri });
    await tx.insert(dogs).values(row).onConflictDoUpdate({ target: dogs.id, set: row });
    merged.push(dog);
  }
  return merged;
}

async function mergeWalks(tx: Tx, batch: Batch) {
  const newer = await newerThanStored(tx, 'walks', batch.walks);
  if (newer.length === 0) return newer;
  await upsertRows(tx, walks, newer.map(walkRow));
  await tx.plain(
    `DELETE FROM routePoints WHERE walkId IN ${placeholders(newer.length)}`,
    idsOf(newer),
  );
  const points = newer.flatMap(({ id: walkId, route }) =>
    route.map(({ lat, lng, t }) => {
      const { at, offset } = readStamp(t);
      return { walkId, at, utcOffset: offset, lat, lng };
    }),
  );
  await upsertRows(tx, routePoints, points);
  return newer;
}

async function mergeReactions(tx: Tx, batch: Batch) {
  const newer = await newerThanStored(tx, 'reactions', batch.reactions);
  const rows = newer.map((reaction) => Object.assign(reactionRow(reaction), { timerOff: true }));
  await upsertRows(tx, reactions, rows);
  return newer;
}

async function mergeEvents(tx: Tx, batch: Batch) {
  const newer = await newerThanStored(tx, 'events', batch.events);
  await upsertRows(tx, events, newer);
  return newer;
}

/** Stores those of the batch's records that are new or newer, and returns them. */
type Merge = (
  tx: Tx,
  batch: Batch,
  addPhoto: PhotoStore['add'],
) => Promise<{ id: string; dogId?: string }[]>;

const MERGES: Record<RecordKind, Merge> = {
  dogs: mergeDogs,
  walks: mergeWalks,
  reactions: mergeReactions,
  events: mergeEvents,
};

const UNLINK_FROM_MISSING_WALKS = `
  UPDATE reactions SET walkId = NULL
  WHERE walkId IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM walks WHERE walks.id = reactions.walkId AND walks.dogId = reactions.dogId
  )`;

/**
 * Merges records into the log by id, keeping the newer of two versions, all or nothing.
 * `read` is given the ids of the dogs that are in the log already.
 */
export const restoreRecords = (
  db: Database,
  addPhoto: PhotoStore['add'],
  read: (dogIds: string[]) => AsyncIterable<Batch>,
  onProgress: (progress: number) => void,
): Promise<Restored> =>
  db.erase(async (tx) => {
    // A record's dog or walk may be in a later file.
    await tx.plain('PRAGMA defer_foreign_keys = ON');
    const dogIds = (await tx.select({ id: dogs.id }).from(dogs)).map(({ id }) => id);
    const ids = perKind(() => new Set<string>());
    let firstDogId: string | undefined;
    let changedDogId: string | undefined;

    for await (const batch of read(dogIds)) {
      for (const kind of RECORD_KINDS) {
        for (const { id, dogId = id } of await MERGES[kind](tx, batch, addPhoto)) {
          ids[kind].add(id);
          changedDogId ??= dogId;
        }
      }
      firstDogId ??= batch.dogs[0]?.id;
      onProgress(batch.progress);
    }

    await tx.plain(UNLINK_FROM_MISSING_WALKS);
    const dogId = changedDogId ?? firstDogId ?? null;
    if (dogId !== null) await tx.update(users).set({ activeDogId: dogId });
    const counts = perKind((kind) => ids[kind].size);
    return { counts, dogId };
  });
