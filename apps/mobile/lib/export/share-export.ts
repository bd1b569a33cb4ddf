import { type OnProgress, zipName } from '@rdt/archive';
import type { Stamp } from '@rdt/core';

import type { Locker } from '../auth/locker';
import { noteExport } from '../db/backup-reminder';
import { reportError } from '../diagnostics/report-error';
import { exportAll } from './export-all';
import { startZips } from './transfer-files';
import type { OutgoingZips } from './types';

/** Makes the export: one zip, or more for a history that one cannot hold. */
export async function prepareExport(
  locker: Locker,
  now: Stamp,
  onProgress?: OnProgress,
): Promise<OutgoingZips> {
  const zips = startZips();
  try {
    await exportAll(locker, (number) => zips.open(zipName(now.slice(0, 10), number)), onProgress);
  } catch (error) {
    zips.discard();
    throw error;
  }
  return zips;
}

/** The export has been made, whether or not the disk has room to say so. */
const noteMade = ({ db }: Locker, now: Stamp) => noteExport(db, now).catch(reportError);

export async function shareExport(locker: Locker, zips: OutgoingZips, now: Stamp): Promise<void> {
  await zips.offer();
  await noteMade(locker, now);
}

/** False if the owner chose no folder. */
export async function saveExport(locker: Locker, zips: OutgoingZips, now: Stamp): Promise<boolean> {
  const saved = await zips.saveToFolder();
  if (saved) await noteMade(locker, now);
  return saved;
}
