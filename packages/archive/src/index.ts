export { ArchiveError } from './archive-error';
export { zipName } from './file-names';
export { LIMITS, MEGABYTE } from './limits';
export { newerRecords, type Versioned } from './merge';
export { type Batch, type Findings, readExports } from './read-exports';
export type { Shortfall } from './shortfall';
export {
  type ExportContents,
  type OnProgress,
  type Page,
  type StoredError,
  writeExport,
} from './write-export';
export type { Source } from './zip-reader';
export type { Sink } from './zip-writer';
