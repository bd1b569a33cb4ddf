import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { type Batch, type Findings, newerRecords, readExports, type Source } from '@rdt/archive';
import {
  coveredBy,
  groupBy,
  instantOf,
  type Reaction,
  type Records,
  recordsPerKind,
  type Walk,
} from '@rdt/core';

async function sourceAt(path: string): Promise<Source> {
  const unreadable = (error: Error) => {
    throw new Error(`${path} cannot be read: ${error.message}`);
  };
  const { size } = await stat(path).catch(unreadable);
  const read = (length = Infinity) =>
    buffer(createReadStream(path, { end: length - 1 })).catch(unreadable);
  return { name: path, size, read };
}

/** A damaged file stops the command. One part of an export may be all that was meant to be read. */
function warn({ shortfall, ignored }: Findings) {
  const { damaged = [], records = {}, files = [] } = shortfall ?? {};
  if (damaged[0]) throw damaged[0];
  const counts = Object.entries(records).flatMap(([kind, count]) =>
    count ? `${count} of its ${kind}` : [],
  );
  if (shortfall)
    console.warn(`The export is not whole. Missing: ${[...counts, ...files].join(', ')}`);
  if (ignored.length > 0) console.warn(`Skipped, as no part of an export: ${ignored.join(', ')}`);
}

/** A reaction whose walk is missing, or is another dog's, goes to the one in which its time falls. */
function onTheirWalks(reactions: Reaction[], walks: Walk[]): Reaction[] {
  const walkDogs = new Map<string | null, string>(walks.map(({ id, dogId }) => [id, dogId]));
  const covered = groupBy(
    walks.map((walk) => ({ ...walk, ...coveredBy(walk) })),
    ({ dogId }) => dogId,
  );
  return reactions.map((reaction) => {
    if (walkDogs.get(reaction.walkId) === reaction.dogId) return reaction;
    const at = instantOf(reaction.occurredAt);
    const walk = covered.get(reaction.dogId)?.find(({ from, to }) => from <= at && at <= to);
    return { ...reaction, walkId: walk?.id ?? null };
  });
}

/** The records of several zips or JSON files, as a restore would leave them. */
export async function readRecords(paths: readonly string[]): Promise<Records> {
  const sources = await Promise.all(paths.map(sourceAt));
  const batches: Batch[] = [];
  for await (const batch of readExports(sources, { onFindings: warn })) batches.push(batch);
  const records = recordsPerKind((kind) =>
    newerRecords(batches.flatMap((batch: Records) => batch[kind])),
  );
  return { ...records, reactions: onTheirWalks(records.reactions, records.walks) };
}
