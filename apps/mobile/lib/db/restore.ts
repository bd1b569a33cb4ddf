import { type Batch, newerRecords, type OnProgress, type Versioned } from '@rdt/archive';
import {
  instantOf,
  perKind,
  type Reaction,
  readStamp,
  RECORD_KINDS,
  type RecordCounts,
  type RecordKind,
  type RoutedWalk,
} from '@rdt/core';
import { eq } from 'drizzle-orm';

import type { PhotoStore } from '../photos/types';
import { placeholders, upsertRows, upsertValues } from './bulk';
import type { SqlValue } from './connection';
import type { Database, Tx } from './database';
import { dogRow, reactionRow, walkRow } from './rows';
import { dogs, events, reactions, routePoints, users, walks } from './tables';
import { takeInReactions } from './walk-links';

export interface Merged {
  /** How many records were added or replaced. */
  counts: RecordCounts;
  /** The dog that is now the active one, or null if the files had none. */
  dogId: string | null;
}

interface Merging {
  tx: Tx;
  addPhoto: PhotoStore['add'];
  /** Reactions that are on no walk here, but on one in the files. */
  onceOnWalks: Reaction[];
}

const idsOf = (records: readonly Versioned[]) => records.map(({ id }) => id);

/** The id and `updatedAt` of those of the records that are here already, with any `more` columns. */
async function findStored(
  tx: Tx,
  kind: RecordKind,
  records: readonly Versioned[],
  ...more: string[]
) {
  const columns = ['id', 'updatedAt', ...more].join();
  const where = `id IN ${placeholders(records.length)}`;
  const rows = await tx.plain(`SELECT ${columns} FROM ${kind} WHERE ${where}`, idsOf(records));
  return rows.map(([id, updatedAt, ...more]) => ({
    id: String(id),
    updatedAt: String(updatedAt),
    more,
  }));
}

async function mergeDogs({ tx, addPhoto }: Merging, batch: Batch) {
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

/** A year has 200,000 points, so no object is made for each, and an offset is read when it changes. */
function storeRoutes(tx: Tx, routed: readonly RoutedWalk[]) {
  const values: SqlValue[] = [];
  let [ending, offset] = ['Z', 0];
  for (const { id, route } of routed) {
    for (const { lat, lng, t } of route) {
      if (!t.endsWith(ending)) [ending, offset] = [t.slice(-6), readStamp(t).offset];
      values.push(id, instantOf(t), offset, lat, lng);
    }
  }
  return upsertValues(tx, routePoints, ['walkId', 'at', 'utcOffset', 'lat', 'lng'], values);
}

async function mergeWalks({ tx }: Merging, batch: Batch) {
  const pointCount = '(SELECT count(*) FROM routePoints WHERE walkId = walks.id)';
  const stored = await findStored(tx, 'walks', batch.walks, 'endedAt', pointCount);
  const newer = newerRecords(
    batch.walks,
    stored.map(({ more: [endedAt, points], ...version }) => ({
      ...version,
      endedAt: endedAt as string | null,
      route: { length: Number(points) },
    })),
  );
  await upsertRows(tx, walks, newer.map(walkRow));
  await tx.plain(
    `DELETE FROM routePoints WHERE walkId IN ${placeholders(newer.length)}`,
    idsOf(newer),
  );
  await storeRoutes(tx, newer);
  return newer;
}

async function mergeReactions({ tx, onceOnWalks }: Merging, batch: Batch) {
  const stored = await findStored(tx, 'reactions', batch.reactions, 'walkId');
  const loose = new Set(idsOf(stored.filter(({ more: [walkId] }) => walkId === null)));
  onceOnWalks.push(...batch.reactions.filter(({ id, walkId }) => walkId && loose.has(id)));
  const newer = newerRecords(batch.reactions, stored);
  const rows = newer.map((reaction) => Object.assign(reactionRow(reaction), { timerOff: true }));
  await upsertRows(tx, reactions, rows);
  return newer;
}

async function mergeEvents({ tx }: Merging, batch: Batch) {
  const newer = newerRecords(batch.events, await findStored(tx, 'events', batch.events));
  await upsertRows(tx, events, newer);
  return newer;
}

/** Stores those of the batch's records that are new or newer, and returns them. */
type Merge = (merging: Merging, batch: Batch) => Promise<{ id: string; dogId?: string }[]>;

const MERGES: Record<RecordKind, Merge> = {
  dogs: mergeDogs,
  walks: mergeWalks,
  reactions: mergeReactions,
  events: mergeEvents,
};

/** A walk that comes back has its reactions again, also one beyond an end that the app set. */
async function linkReactions({ tx, onceOnWalks }: Merging, walkIds: Set<string>) {
  for (const { id, walkId, occurredAt } of onceOnWalks) {
    if (!walkIds.has(walkId ?? '')) continue;
    await tx.plain(
      'UPDATE reactions SET walkId = ? WHERE id = ? AND occurredAt = ? AND walkId IS NULL',
      [walkId, id, occurredAt],
    );
  }
  await tx.plain(`
    UPDATE reactions SET walkId = NULL
    WHERE walkId IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM walks WHERE walks.id = reactions.walkId AND walks.dogId = reactions.dogId
    )`);
  await takeInReactions(tx, [...walkIds]);
}

/**
 * Merges records into the log by id, keeping the newer of two versions, all or nothing.
 * `read` is given the ids of the dogs that are in the log already.
 */
export const restoreRecords = (
  db: Database,
  addPhoto: PhotoStore['add'],
  read: (dogIds: string[]) => AsyncIterable<Batch>,
  onProgress: OnProgress,
): Promise<Merged> =>
  db.erase(async (tx) => {
    // A record's dog or walk may be in a later file.
    await tx.plain('PRAGMA defer_foreign_keys = ON');
    const dogIds = (await tx.select({ id: dogs.id }).from(dogs)).map(({ id }) => id);
    const merging: Merging = { tx, addPhoto, onceOnWalks: [] };
    const ids = perKind(() => new Set<string>());
    let firstDogId: string | undefined;
    let changedDogId: string | undefined;

    for await (const batch of read(dogIds)) {
      for (const kind of RECORD_KINDS.filter((each) => batch[each].length > 0)) {
        for (const { id, dogId = id } of await MERGES[kind](merging, batch)) {
          ids[kind].add(id);
          changedDogId ??= dogId;
        }
      }
      firstDogId ??= batch.dogs[0]?.id;
      onProgress(batch.progress);
    }

    await linkReactions(merging, ids.walks);
    const dogId = changedDogId ?? firstDogId ?? null;
    if (dogId !== null) await tx.update(users).set({ activeDogId: dogId });
    return { counts: perKind((kind) => ids[kind].size), dogId };
  });
