import { EXPORT_FORMAT, EXPORT_VERSION, perKind, type RecordKind } from '@rdt/core';
import { z } from 'zod';

import { ArchiveError, messageOf } from './archive-error';

const headSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() });
const list = z.custom<unknown[]>(Array.isArray, 'expected a list');
/** A list that came after the first version may be absent. */
const FIRST_LISTS: RecordKind[] = ['dogs', 'walks', 'reactions'];
const listsSchema = z.object({
  version: z.int().min(1),
  ...perKind((kind) => (FIRST_LISTS.includes(kind) ? list : list.default([]))),
});

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

function parseJson(name: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    if (error instanceof SyntaxError) throw new ArchiveError('notJson', name, messageOf(error));
    throw error instanceof RangeError ? error : new ArchiveError('notUtf8', name);
  }
}

/** The lists of one JSON file of an export. Their records are not checked yet. */
export function parseFile(name: string, bytes: Uint8Array) {
  const json = parseJson(name, bytes);
  const head = headSchema.safeParse(json);
  if (head.error) throw new ArchiveError('foreign', name, describeFirstIssue(head.error));
  if (head.data.version > EXPORT_VERSION) throw new ArchiveError('newer', name);
  const lists = listsSchema.safeParse(json);
  if (lists.error) throw new ArchiveError('foreign', name, describeFirstIssue(lists.error));
  return lists.data;
}
