import { z } from 'zod';

import { dogSchema } from './dog';
import { eventSchema } from './event';
import { reactionSchema } from './reaction';
import { routedWalkSchema } from './walk';

export const EXPORT_FORMAT = 'reactive-dog-tracker';
export const EXPORT_VERSION = 2;

/**
 * The kinds of record that an owner enters, by the name of their list. Whatever treats each kind in
 * its own way is keyed by `RecordKind`, so a new one does not compile until the backup carries it.
 */
const LISTS = {
  dogs: z.array(dogSchema),
  walks: z.array(routedWalkSchema),
  reactions: z.array(reactionSchema),
  events: z.array(eventSchema),
};

export type RecordKind = keyof typeof LISTS;

type RecordTypes = { [Kind in RecordKind]: z.output<(typeof LISTS)[Kind]>[number] };
export type RecordOf<Kind extends RecordKind> = RecordTypes[Kind];
export type Records = { [Kind in RecordKind]: RecordOf<Kind>[] };
export type RecordCounts = Record<RecordKind, number>;

/** A record refers only to kinds before its own. */
export const RECORD_KINDS = Object.keys(LISTS) as RecordKind[];

type SchemaOf<Kind extends RecordKind> = z.ZodType<RecordOf<Kind>> & { shape: object };

export function schemaOfKind<Kind extends RecordKind>(kind: Kind): SchemaOf<Kind> {
  const lists: { [Each in RecordKind]: { element: SchemaOf<Each> } } = LISTS;
  return lists[kind].element;
}

export const perKind = <Value>(valueOf: (kind: RecordKind) => Value) =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, valueOf(kind)])) as Record<
    RecordKind,
    Value
  >;

/** `perKind` for lists of records, each of which keeps its type. */
export const recordsPerKind = (listOf: <Kind extends RecordKind>(kind: Kind) => RecordOf<Kind>[]) =>
  perKind(listOf) as Records;

/** One JSON file of an export, with every list. */
export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int().min(1).max(EXPORT_VERSION),
  ...LISTS,
});

export type ExportFile = z.output<typeof exportFileSchema>;
