import { EXPORT_FORMAT, EXPORT_VERSION, perKind, type RecordKind } from '@rdt/core';
import { z } from 'zod';

import { ArchiveError, type Problem } from './archive-error';
import { isNamedAsExport } from './file-names';
import { LIMITS } from './limits';
import type { Source } from './zip-reader';

/** Enough of a file to tell what it is. */
export const HEAD_BYTES = 4096;

const markSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.unknown().optional() });
const list = z.custom<unknown[]>(Array.isArray, 'expected a list');
/** A list that came after the first version may be absent. */
const FIRST_LISTS: RecordKind[] = ['dogs', 'walks', 'reactions'];
const fileSchema = z.object({
  version: z.int().min(1),
  part: z.int().nullish(),
  totals: z.record(z.string(), z.int()).nullish(),
  ...perKind((kind) =>
    FIRST_LISTS.includes(kind) ? list : list.nullish().transform((records) => records ?? []),
  ),
});

/** One JSON file of an export. Its records are not checked yet. */
export type ParsedFile = z.output<typeof fileSchema>;

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** What to say of a file that is no export. */
export const unrelated = (name: string, problem: Problem = 'foreign') =>
  new ArchiveError(/\.(csv|tsv|xlsx?|ods|numbers)$/i.test(name) ? 'spreadsheet' : problem, name);

/** The problem is the owner's concern only if the file is named, or begins, as an export does. */
function unreadable(name: string, bytes: Uint8Array, problem: Problem, detail?: string) {
  // Without the zeros, UTF-16 reads as well.
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES).filter(Boolean));
  const isExport = isNamedAsExport(name) || head.includes(`"${EXPORT_FORMAT}"`);
  return isExport ? new ArchiveError(problem, name, detail) : unrelated(name);
}

function parseJson(name: string, bytes: Uint8Array): unknown {
  if (bytes.length === 0) throw new ArchiveError('empty', name);
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return JSON.parse(text);
  } catch (error) {
    if (text === undefined) throw unreadable(name, bytes, 'notUtf8');
    // Hermes parses by recursion, and runs out of stack.
    if (error instanceof RangeError) throw unreadable(name, bytes, 'tooDeep');
    throw unreadable(name, bytes, 'damagedJson', 'it is not valid JSON');
  }
}

export async function parseFile({ name, size, read }: Source): Promise<ParsedFile> {
  if (size > LIMITS.file) throw unreadable(name, await read(HEAD_BYTES), 'fileTooLarge');
  const json = parseJson(name, await read());
  const mark = markSchema.safeParse(json).data;
  if (!mark) throw unrelated(name);
  if (typeof mark.version === 'number' && mark.version > EXPORT_VERSION) {
    throw new ArchiveError('newer', name);
  }
  const { data, error } = fileSchema.safeParse(json);
  if (error) throw new ArchiveError('damagedJson', name, describeFirstIssue(error));
  return data;
}
