import type { RecordKind } from '@rdt/core';

import { isNamedAsExport } from './file-names';
import { LIMITS, MEGABYTE } from './limits';

const DESCRIPTIONS = {
  foreign: 'is not an export file, which is a zip or JSON',
  spreadsheet: 'is a spreadsheet; give the exported zip',
  noJson: 'holds no JSON file of an export',
  empty: 'is empty',
  fileTooLarge: `is larger than ${LIMITS.file / MEGABYTE} MB`,
  zipTooLarge: `is larger than ${LIMITS.zip / MEGABYTE} MB unpacked`,
  damagedZip: 'is damaged, incomplete or locked with a password',
  damagedJson: 'is damaged or cut short',
  notUtf8: 'is not UTF-8 text',
  tooDeep: 'is nested more deeply than any export',
  newer: 'is an export from a newer version of the app',
  invalid: 'has an invalid record',
  missingDog: 'has a record whose dog is in no file',
} as const;

export type Problem = keyof typeof DESCRIPTIONS;

const UNRELATED: Problem[] = ['foreign', 'spreadsheet', 'noJson'];

/** Where a record stands in its file. `position` counts from 1. */
export interface RecordPlace {
  kind: RecordKind;
  position: number;
  id: string | null;
  /** Null if it is no record at all. */
  field: string | null;
}

/** Why a file cannot be restored. The message is for a terminal; the app words the facts itself. */
export class ArchiveError extends Error {
  constructor(
    readonly problem: Problem,
    readonly file: string,
    detail = '',
    readonly record?: RecordPlace,
  ) {
    const place =
      record && `number ${record.position} of ${record.kind} (id ${record.id ?? 'missing'})`;
    const parts = [`${file} ${DESCRIPTIONS[problem]}`, place, detail];
    super(parts.filter(Boolean).join(': ').replace(/\s+/g, ' '));
    this.name = 'ArchiveError';
  }

  /** The file was never part of an export, so nothing is lost without it. */
  get isUnrelated(): boolean {
    if (this.problem === 'empty') return !isNamedAsExport(this.file);
    return UNRELATED.includes(this.problem);
  }
}
