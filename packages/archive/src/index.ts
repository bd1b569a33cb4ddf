export { ArchiveError } from './archive-error';
export { LIMITS, MEGABYTE } from './limits';
export { newerRecords, type Versioned } from './merge';
export { type Batch, readExports } from './read-exports';
export type { Source } from './zip-reader';
export { type ExportContents, type Page, type StoredError, writeExport } from './write-export';
export type { OnProgress, Sink } from './zip-writer';
