import {
  type Dog,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type Records,
  recordsPerKind,
  schemaOfKind,
} from '@rdt/core';

import { ArchiveError } from './archive-error';
import { asCompleted } from './merge';
import { describeFirstIssue, parseFile } from './parse-file';
import { type JsonSource, unpack } from './unpack';
import type { Source } from './zip-reader';

/** Some checked records of one file. */
export interface Batch extends Records {
  /** Null when the dog has no photo, or it did not come with the file. */
  readPhoto(dog: Dog): Promise<Uint8Array | null>;
  /** How much of all the sources has been read with this batch, from 0 to 1. */
  progress: number;
}

export interface ReadOptions {
  /** Dogs that records may belong to although no file has them. */
  knownDogIds?: readonly string[];
}

// Walks bring their routes, and so go in smaller batches.
const BATCH_SIZES: Record<RecordKind, number> = {
  dogs: 50,
  walks: 25,
  reactions: 500,
  events: 500,
};

interface Reading {
  dogIds: Set<string>;
  /** For each dog that has not turned up yet, the first record that needs it. */
  strays: Map<string, ArchiveError>;
}

async function* readFile(file: JsonSource, reading: Reading): AsyncGenerator<Batch> {
  const lists = parseFile(file.name, await file.read());
  const total = RECORD_KINDS.reduce((sum, kind) => sum + lists[kind].length, 0);
  let done = 0;

  function* checked<Kind extends RecordKind>(kind: Kind): Generator<RecordOf<Kind>[]> {
    const list = lists[kind];
    const schema = schemaOfKind(kind);
    for (let start = 0; start < list.length; start += BATCH_SIZES[kind]) {
      const raws = list.slice(start, start + BATCH_SIZES[kind]);
      // Frees a large file's memory as it is read.
      list.fill(null, start, start + raws.length);
      yield raws.map((raw, index) => {
        const fault = (problem: ArchiveError['problem'], detail: string) => {
          const { id } = Object(raw) as { id?: unknown };
          const shownId = typeof id === 'string' ? id.slice(0, 100) : null;
          const place = { kind, position: start + index + 1, id: shownId };
          return new ArchiveError(problem, file.name, detail, place);
        };
        const { data, error } = schema.safeParse(raw);
        if (error) throw fault('invalid', describeFirstIssue(error));
        const { dogId } = data as { dogId?: string };
        if (dogId && !reading.dogIds.has(dogId) && !reading.strays.has(dogId)) {
          reading.strays.set(dogId, fault('missingDog', `dogId: ${dogId}`));
        }
        done++;
        return data;
      });
    }
  }

  for (const kind of RECORD_KINDS) {
    for (const list of checked(kind)) {
      const records: Records = { ...recordsPerKind(() => []), [kind]: list };
      for (const { id } of records.dogs) reading.dogIds.add(id);
      yield {
        ...records,
        walks: records.walks.map(asCompleted),
        readPhoto: async ({ photoUri }) => (photoUri === null ? null : file.readBeside(photoUri)),
        progress: done / total,
      };
    }
  }
}

/**
 * Reads zips and JSON files, one JSON file in memory at a time. It can throw an `ArchiveError` up
 * to its very end, so nothing that it has given may be kept until then.
 */
export async function* readExports(
  sources: readonly Source[],
  { knownDogIds = [] }: ReadOptions = {},
): AsyncGenerator<Batch> {
  const reading: Reading = { dogIds: new Set(knownDogIds), strays: new Map() };
  for (const [sourcesDone, source] of sources.entries()) {
    const files = await unpack(source);
    for (const [filesDone, file] of files.entries()) {
      for await (const batch of readFile(file, reading)) {
        const ofSource = (filesDone + batch.progress) / files.length;
        yield { ...batch, progress: (sourcesDone + ofSource) / sources.length };
      }
    }
  }
  for (const [dogId, error] of reading.strays) if (!reading.dogIds.has(dogId)) throw error;
}
