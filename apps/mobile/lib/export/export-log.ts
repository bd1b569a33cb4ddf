import { type OnProgress, type Sink, writeExport } from '@rdt/archive';

import type { AccountLog } from '../auth/account-log';
import { readWholeLog } from '../db/export';

/** Writes the whole log as a zip: see `writeExport`. */
export const exportLog = (
  { db, photos }: AccountLog,
  openZip: (number: number) => Sink,
  onProgress: OnProgress = () => undefined,
): Promise<void> =>
  readWholeLog(db, (contents) =>
    writeExport({ ...contents, readPhoto: photos.read }, openZip, onProgress),
  );
