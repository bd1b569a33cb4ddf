import { readExports, type Source } from '@rdt/archive';

import type { Locker } from '../auth/locker';
import { type Restored, restoreRecords } from '../db/restore';
import { sweepPhotos } from '../photos/sweep-photos';

/** Merges zips and JSON files into the log. If `onProgress` throws, nothing changes. */
export async function restoreExport(
  locker: Locker,
  sources: readonly Source[],
  now: number,
  onProgress: (progress: number) => void = () => undefined,
): Promise<Restored> {
  const read = (knownDogIds: string[]) => readExports(sources, { knownDogIds });
  // Photos are not in the transaction, so those replaced, or added in vain, are swept after it.
  // Only then, since a sweep would also take a photo just chosen in the first dog's form.
  let needsSweep = false;
  function addPhoto(jpeg: Uint8Array) {
    needsSweep = true;
    return locker.photos.add(jpeg);
  }
  try {
    const restored = await restoreRecords(locker.db, addPhoto, read, onProgress);
    needsSweep ||= restored.counts.dogs > 0;
    return restored;
  } finally {
    if (needsSweep) await sweepPhotos(locker);
  }
}
