export type FailureCode =
  | 'newerDatabase'
  | 'otherTab'
  | 'reloadPage'
  | 'browserSettings'
  | 'locationOff'
  | 'recordGone'
  | 'walksOverlap'
  | 'notAPhoto'
  | 'invalidCode'
  | 'undeliverable'
  | 'offline'
  | 'rateLimited'
  | 'serviceUnavailable'
  | 'serviceAddress';

/** A failure that the app expects. The language file has its words, under its code. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly figures: { count?: number } = {},
  ) {
    super(code);
    this.name = 'Failure';
  }
}

// SQLite's fixed phrases are all that its errors have in common on iOS, Android and the web.
// The others are the file system's: Android's, iOS's, and a browser's.
const DISK_FAULTS = [
  [
    'damaged',
    /image is malformed|file is not a database|malformed database schema|unsupported file format/,
  ],
  ['full', /disk is full|No space left|enough space|out of space|Code=640\b|QuotaExceeded/],
  ['failing', /disk I\/O error|unable to open database file|readonly database|database is locked/],
] as const;

/** What is wrong with the disk, if that is what a library's error is about. */
export const diskFaultOf = (error: unknown) =>
  DISK_FAULTS.find(([, phrases]) => error instanceof Error && phrases.test(String(error)))?.[0];

export const isDamage = (error: unknown): boolean => diskFaultOf(error) === 'damaged';
