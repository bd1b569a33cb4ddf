import {
  type Dog,
  dogSchema,
  instantOf,
  reactionSchema,
  routedWalkSchema,
  type Stamp,
} from '@rdt/core';
import type { z } from 'zod';

import { ArchiveError, type RecordPlace } from './archive-error';
import { asCompleted, type Records } from './merge';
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
  /** The last instant that does not count as the future. */
  latest?: number;
}

const walkSchema = routedWalkSchema.transform(asCompleted);
// Not `updatedAt`: the owner can neither see nor correct it, so it must not cost them a backup.
const TIMES = ['occurredAt', 'startedAt', 'endedAt'] as const;
type Checkable = { id: string; dogId?: string } & Partial<
  Record<(typeof TIMES)[number], Stamp | null>
>;

// Walks bring their routes, and so go in smaller batches.
const BATCH_SIZES = { dog: 50, walk: 25, reaction: 500 };

interface Reading {
  latest: number;
  dogIds: Set<string>;
  /** For each dog that has not turned up yet, the first record that needs it. */
  strays: Map<string, ArchiveError>;
}

async function* readFile(file: JsonSource, reading: Reading): AsyncGenerator<Batch> {
  const lists = parseFile(file.name, await file.read());
  const total = lists.dogs.length + lists.walks.length + lists.reactions.length;
  let done = 0;

  function* checked<Item extends Checkable>(kind: RecordPlace['kind'], schema: z.ZodType<Item>) {
    const list = lists[`${kind}s`];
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
        for (const field of TIMES) {
          const time = data[field];
          if (time && instantOf(time) > reading.latest) throw fault('future', `${field}: ${time}`);
        }
        const { dogId } = data;
        if (dogId && !reading.dogIds.has(dogId) && !reading.strays.has(dogId)) {
          reading.strays.set(dogId, fault('missingDog', `dogId: ${dogId}`));
        }
        done++;
        return data;
      });
    }
  }

  const batch = (records: Partial<Records>): Batch => ({
    dogs: [],
    walks: [],
    reactions: [],
    ...records,
    readPhoto: async ({ photoUri }) => (photoUri === null ? null : file.readBeside(photoUri)),
    progress: done / total,
  });

  for (const dogs of checked('dog', dogSchema)) {
    for (const { id } of dogs) reading.dogIds.add(id);
    yield batch({ dogs });
  }
  for (const walks of checked('walk', walkSchema)) yield batch({ walks });
  for (const reactions of checked('reaction', reactionSchema)) yield batch({ reactions });
}

/**
 * Reads zips and JSON files, one JSON file in memory at a time. It can throw an `ArchiveError` up
 * to its very end, so nothing that it has given may be kept until then.
 */
export async function* readExports(
  sources: readonly Source[],
  { knownDogIds = [], latest = Infinity }: ReadOptions = {},
): AsyncGenerator<Batch> {
  const reading: Reading = { latest, dogIds: new Set(knownDogIds), strays: new Map() };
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
