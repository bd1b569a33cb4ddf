import { type Dog, EXPORT_FORMAT, EXPORT_VERSION, reactionSchema, walkSchema } from '@rdt/core';

import { ArchiveError } from './archive-error';
import { csvRows } from './csv';
import type { Records } from './merge';

export type Entries = Omit<Records, 'dogs'>;

/** One JSON file, with its rows of the CSV files. */
export type Part = Record<'json' | keyof Entries, Uint8Array>;

export const WALK_COLUMNS = walkSchema.keyof().options;
export const REACTION_COLUMNS = reactionSchema.keyof().options;

// jszip's own encoder breaks an emoji that falls on the edge of one of its blocks.
export const encode = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Roughly how many bytes the entries make in JSON. */
export const weightOf = ({ walks, reactions }: Entries): number =>
  400 * reactions.length + walks.reduce((sum, { route }) => sum + 300 + 70 * route.length, 0);

/** The entries as one JSON file or, if that would be over `limit` bytes, as several. */
export function* partsOf(dogs: Dog[], entries: Entries, limit: number): Generator<Part> {
  const { walks, reactions } = entries;
  const file = { format: EXPORT_FORMAT, version: EXPORT_VERSION, dogs, walks, reactions };
  const json = encode(JSON.stringify(file));
  if (json.length <= limit) {
    return yield {
      json,
      walks: encode(csvRows(WALK_COLUMNS, walks)),
      reactions: encode(csvRows(REACTION_COLUMNS, reactions)),
    };
  }
  const half = Math.floor((walks.length + reactions.length) / 2);
  if (half === 0) throw new ArchiveError('fileTooLarge', 'A single record');
  const cut = Math.max(0, half - walks.length);
  yield* partsOf(dogs, { walks: walks.slice(0, half), reactions: reactions.slice(0, cut) }, limit);
  yield* partsOf(dogs, { walks: walks.slice(half), reactions: reactions.slice(cut) }, limit);
}
