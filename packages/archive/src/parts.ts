import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  RECORD_KINDS,
  type RecordCounts,
  type Records,
  recordsPerKind,
} from '@rdt/core';

import { ArchiveError } from './archive-error';

/** One JSON file of an export. */
export interface Part {
  number: number;
  records: Records;
  json: Uint8Array;
}

// jszip's own encoder breaks an emoji that falls on the edge of one of its blocks.
export const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Every part has all the dogs, so that it stands alone. The other kinds are shared out. */
export const SHARED_OUT = RECORD_KINDS.filter((kind) => kind !== 'dogs');

export const sharedOutCount = (records: Records): number =>
  SHARED_OUT.reduce((count, kind) => count + records[kind].length, 0);

/** Roughly how many bytes the records make in JSON. */
export const weightOf = (records: Records): number =>
  400 * sharedOutCount(records) +
  records.walks.reduce((sum, { route }) => sum + 70 * route.length, 0);

function halves(records: Records): Records[] {
  const half = Math.floor(sharedOutCount(records) / 2);
  if (half === 0) throw new ArchiveError('fileTooLarge', 'A single record');
  let left = half;
  const first = recordsPerKind((kind) => {
    if (kind === 'dogs') return records[kind];
    const taken = records[kind].slice(0, left);
    left -= taken.length;
    return taken;
  });
  const second = recordsPerKind((kind) => records[kind].slice(first[kind].length));
  return [first, { ...second, dogs: records.dogs }];
}

/**
 * Returns a function that gives records as the next JSON file or, if that would be over `limit`
 * bytes, as several. Each names the export's totals, by which a reader knows that another is missing.
 */
export function numberedParts(totals: RecordCounts, limit: number) {
  let number = 1;
  return function* partsOf(records: Records): Generator<Part> {
    const head = { format: EXPORT_FORMAT, version: EXPORT_VERSION, part: number, totals };
    const json = encode(JSON.stringify({ ...head, ...records }));
    if (json.length <= limit) return yield { number: number++, records, json };
    for (const half of halves(records)) yield* partsOf(half);
  };
}
