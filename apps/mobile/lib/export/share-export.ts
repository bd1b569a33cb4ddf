import type { OnProgress } from '@rdt/archive';
import type { Stamp } from '@rdt/core';

import type { Locker } from '../auth/locker';
import { updateSettings } from '../db/users';
import { exportAll } from './export-all';
import { createZip, discardTransferFiles } from './transfer-files';
import type { OutgoingZip } from './types';

/** Makes the export. It returns one zip, or more for a history that one cannot hold. */
export async function prepareExport(
  locker: Locker,
  now: Stamp,
  onProgress?: OnProgress,
): Promise<OutgoingZip[]> {
  const zips: OutgoingZip[] = [];
  function openZip(number: number) {
    const part = number > 1 ? `-part-${number}` : '';
    const zip = createZip(`reactive-dog-tracker-${now.slice(0, 10)}${part}.zip`);
    zips.push(zip);
    return zip.append;
  }
  discardTransferFiles();
  try {
    await exportAll(locker, openZip, onProgress);
  } catch (error) {
    discardTransferFiles();
    throw error;
  }
  return zips;
}

/** The zips stay afterwards, because the app that was chosen may still be reading them. */
export async function shareExport({ db }: Locker, zips: readonly OutgoingZip[], now: Stamp) {
  for (const zip of zips) await zip.offer();
  await updateSettings(db, { lastExportAt: now });
}
