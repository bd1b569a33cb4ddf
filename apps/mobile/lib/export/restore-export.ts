import {
  type Findings,
  type OnProgress,
  readExports,
  type Shortfall,
  type Source,
} from '@rdt/archive';

import type { Locker } from '../auth/locker';
import { type Merged, restoreRecords } from '../db/restore';
import { reportError } from '../diagnostics/report-error';
import { sweepPhotos } from '../photos/sweep-photos';

export type Restored = Merged & Findings;

/** Nothing was restored, because the owner has not yet agreed to do without a part. */
export class IncompleteExport extends Error {
  constructor(readonly shortfall: Shortfall) {
    super('The export is not whole');
    this.name = 'IncompleteExport';
  }
}

interface Options {
  /** If it throws, nothing changes. */
  onProgress?: OnProgress;
  acceptShortfall?: boolean;
}

/** Merges zips and JSON files into the log. */
export async function restoreExport(
  locker: Locker,
  sources: readonly Source[],
  { onProgress = () => undefined, acceptShortfall = false }: Options = {},
): Promise<Restored> {
  let findings: Findings = { shortfall: null, ignored: [] };
  function onFindings(found: Findings) {
    if (found.shortfall && !acceptShortfall) throw new IncompleteExport(found.shortfall);
    findings = found;
  }
  const read = (knownDogIds: string[]) => readExports(sources, { knownDogIds, onFindings });
  // Photos are not in the transaction, so those replaced, or added in vain, are swept after it.
  // Only then, since a sweep would also take a photo just chosen in the first dog's form.
  let needsSweep = false;
  function addPhoto(jpeg: Uint8Array) {
    needsSweep = true;
    return locker.photos.add(jpeg);
  }
  try {
    const merged = await restoreRecords(locker.db, addPhoto, read, onProgress);
    needsSweep ||= merged.counts.dogs > 0;
    return { ...merged, ...findings };
  } finally {
    if (needsSweep) await sweepPhotos(locker).catch(reportError);
  }
}
