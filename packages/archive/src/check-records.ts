import {
  RECORD_KINDS,
  type RecordKind,
  type Records,
  recordsPerKind,
  schemaOfKind,
} from '@rdt/core';
import { z } from 'zod';

import { ArchiveError, type Problem } from './archive-error';
import { describeFirstIssue, type ParsedFile } from './parse-file';

// Walks bring their routes, and so go in smaller batches.
const BATCH_SIZES: Record<RecordKind, number> = {
  dogs: 50,
  walks: 25,
  reactions: 500,
  events: 500,
};

/** Checks the records of file after file. A record's dog may be in any of them, or be known already. */
export function startChecking(knownDogIds: readonly string[]) {
  const dogIds = new Set(knownDogIds);
  /** For each dog that has not turned up yet, the first record that needs it. */
  const strays = new Map<string, ArchiveError>();
  const schemas = new Map(RECORD_KINDS.map((kind) => [kind, z.compile(schemaOfKind(kind))]));

  function checked(file: string, kind: RecordKind, raw: unknown, position: number) {
    const fault = (problem: Problem, field: PropertyKey | undefined, detail: string) => {
      const { id } = Object(raw) as { id?: unknown };
      const shownId = typeof id === 'string' ? id.slice(0, 100) : null;
      const place = { kind, position, id: shownId, field: field?.toString() ?? null };
      return new ArchiveError(problem, file, detail, place);
    };
    const { data, error } = schemas.get(kind)!.safeParse(raw);
    if (error) throw fault('invalid', error.issues[0]?.path[0], describeFirstIssue(error));
    if (!('dogId' in data)) dogIds.add(data.id);
    else if (!dogIds.has(data.dogId) && !strays.has(data.dogId)) {
      strays.set(data.dogId, fault('missingDog', 'dogId', `dogId: ${data.dogId}`));
    }
    return data;
  }

  /** `progress` is how much of the file has been checked, from 0 to 1. */
  function* batchesOf(file: string, lists: ParsedFile) {
    const total = RECORD_KINDS.reduce((sum, kind) => sum + lists[kind].length, 0);
    let done = 0;
    for (const kind of RECORD_KINDS) {
      const list = lists[kind];
      for (let start = 0; start < list.length; start += BATCH_SIZES[kind]) {
        const batch = list
          .slice(start, start + BATCH_SIZES[kind])
          .map((raw, index) => checked(file, kind, raw, start + index + 1));
        // Frees a large file's memory as it is read.
        list.fill(null, start, start + batch.length);
        done += batch.length;
        const records: Records = { ...recordsPerKind(() => []), [kind]: batch };
        yield { records, progress: done / total };
      }
    }
  }

  function checkDogsTurnedUp() {
    for (const [dogId, error] of strays) if (!dogIds.has(dogId)) throw error;
  }

  return { batchesOf, checkDogsTurnedUp };
}
