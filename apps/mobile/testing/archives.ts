import type { Source } from '@rdt/archive';
import {
  type Dog,
  type ExportFile,
  RECORD_KINDS,
  type RoutedWalk,
  routedWalkSchema,
} from '@rdt/core';
import JSZip from 'jszip';

import type { Locker } from '@/lib/auth/locker';
import { listDogs } from '@/lib/db/dogs';
import { exportAll } from '@/lib/export/export-all';
import { restoreExport } from '@/lib/export/restore-export';
import { openPhotoStore } from '@/lib/photos/photo-store';

import { aDog, NOW, openTestDb } from './records';

export const aWalk = (fields: Partial<RoutedWalk> = {}): RoutedWalk =>
  routedWalkSchema.parse({
    id: 'walk',
    dogId: 'dog',
    startedAt: NOW,
    endedAt: NOW,
    state: 'completed',
    isWin: false,
    route: [],
    updatedAt: NOW,
    ...fields,
  });

export const sourceOf = (bytes: Uint8Array, name = 'export.zip'): Source => ({
  name,
  size: bytes.length,
  read: async () => bytes,
});

/** One JSON file of an export: Biscuit's, unless other dogs are given. */
export function jsonFile(records: Partial<ExportFile>): Source {
  const file = {
    format: 'reactive-dog-tracker',
    version: 2,
    dogs: [aDog()],
    walks: [],
    reactions: [],
  };
  return sourceOf(Buffer.from(JSON.stringify({ ...file, ...records })), 'log.json');
}

export const restore = (locker: Locker, ...sources: Source[]) => restoreExport(locker, sources);

export async function exportBytes(locker: Locker): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await exportAll(locker, () => (chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

/** The text of each file in a zip, by name. */
export async function unzip(bytes: Uint8Array): Promise<Record<string, string>> {
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.name, await entry.async('string')])),
  );
}

/** A phone of its own, by default with no dog yet. */
export const openTestLocker = async (key = 'account', dogs: Dog[] = []) => ({
  ...(await openTestDb({ dogs })),
  email: 'owner@example.com',
  photos: openPhotoStore(key),
});

/** Every column of every record, with each photo's bytes in place of its name. */
export async function contentsOf({ db, photos }: Locker) {
  const contents: Record<string, unknown[]> = {};
  for (const table of [...RECORD_KINDS, 'routePoints']) {
    contents[table] = await db.read((tx) => tx.plain(`SELECT * FROM ${table} ORDER BY 1, 2`));
  }
  const dogs = (await listDogs(db)).map(async (dog) => ({
    ...dog,
    photoUri: dog.photoUri && (await photos.read(dog.photoUri)),
  }));
  return { ...contents, dogs: await Promise.all(dogs) };
}
