import { readFile, stat } from 'node:fs/promises';

import { type Batch, newerRecords, readExports, type Source } from '@rdt/archive';
import { type Records, recordsPerKind } from '@rdt/core';

async function sourceAt(path: string): Promise<Source> {
  const unreadable = (error: Error) => {
    throw new Error(`${path} cannot be read: ${error.message}`);
  };
  const { size } = await stat(path).catch(unreadable);
  return { name: path, size, read: () => readFile(path).catch(unreadable) };
}

/** The records of several zips or JSON files, as a restore would leave them. */
export async function readRecords(paths: readonly string[]): Promise<Records> {
  const batches: Batch[] = [];
  for await (const batch of readExports(await Promise.all(paths.map(sourceAt)))) {
    batches.push(batch);
  }
  const records = recordsPerKind((kind) =>
    newerRecords(batches.flatMap((batch: Records) => batch[kind])),
  );
  const walkDogs = new Map<string | null, string>(
    records.walks.map(({ id, dogId }) => [id, dogId]),
  );
  return {
    ...records,
    reactions: records.reactions.map((reaction) =>
      walkDogs.get(reaction.walkId) === reaction.dogId ? reaction : { ...reaction, walkId: null },
    ),
  };
}
