import type { RecordKind } from '@rdt/core';

import { LIMITS, MEGABYTE } from './limits';

const DESCRIPTIONS = {
  fileTooLarge: `is larger than ${LIMITS.file / MEGABYTE} MB`,
  zipTooLarge: `is larger than ${LIMITS.zip / MEGABYTE} MB unpacked`,
  damagedZip: 'is a zip that cannot be opened',
  noJson: 'holds no JSON file',
  notUtf8: 'is not UTF-8 text',
  notJson: 'is not JSON',
  foreign: 'is not an export file',
  newer: 'is an export from a newer version of the app',
  invalid: 'has an invalid record',
  missingDog: 'has a record whose dog is in no file',
} as const;

export type Problem = keyof typeof DESCRIPTIONS;

/** Where a record stands in its file. `position` counts from 1. */
export interface RecordPlace {
  kind: RecordKind;
  position: number;
  id: string | null;
}

/** Why a file cannot be restored. The message is for a terminal; the app words the facts itself. */
export class ArchiveError extends Error {
  constructor(
    readonly problem: Problem,
    readonly file: string,
    readonly detail = '',
    readonly record?: RecordPlace,
  ) {
    const place = record && `${record.kind} ${record.position} (id ${record.id ?? 'missing'})`;
    const parts = [`${file} ${DESCRIPTIONS[problem]}`, place, detail];
    super(parts.filter(Boolean).join(': ').replace(/\s+/g, ' '));
    this.name = 'ArchiveError';
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
