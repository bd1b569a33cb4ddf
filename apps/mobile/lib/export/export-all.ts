import { type OnProgress, type Sink, writeExport } from '@rdt/archive';

import type { Locker } from '../auth/locker';
import { readAllRecords } from '../db/export';

/** Writes the whole log as a zip: see `writeExport`. */
export const exportAll = (
  { db, photos }: Locker,
  openZip: (number: number) => Sink,
  onProgress: OnProgress = () => undefined,
): Promise<void> =>
  readAllRecords(db, (contents) =>
    writeExport({ ...contents, readPhoto: photos.read }, openZip, onProgress),
  );
