import { readExports, type Source } from '@rdt/archive';
import { DAY } from '@rdt/core';

import type { AccountLog } from '../auth/account-log';
import { type Restored, restoreRecords } from '../db/restore';
import { sweepPhotos } from '../photos/sweep-photos';

/** A clock that was set by hand in the wrong time zone is off by up to this much. */
const CLOCK_SKEW = DAY;

/** Merges zips and JSON files into the log. If `onProgress` throws, nothing changes. */
export async function restoreLog(
  log: AccountLog,
  sources: readonly Source[],
  now: number,
  onProgress: (progress: number) => void = () => undefined,
): Promise<Restored> {
  const read = (knownDogIds: string[]) =>
    readExports(sources, { knownDogIds, latest: now + CLOCK_SKEW });
  try {
    return await restoreRecords(log.db, log.photos, read, onProgress);
  } finally {
    // Photos are not in the transaction: those replaced, or added in vain, are still there.
    await sweepPhotos(log);
  }
}
