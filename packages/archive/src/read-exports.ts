import { type Dog, type Records, recordsPerKind } from '@rdt/core';

import { ArchiveError } from './archive-error';
import { startChecking } from './check-records';
import { parseFile } from './parse-file';
import { holdRunningWalks } from './running-walks';
import { type Shortfall, startTally } from './shortfall';
import { unpack } from './unpack';
import type { Source } from './zip-reader';

/** Some checked records of one file. */
export interface Batch extends Records {
  /** Null when the dog has no photo, or it did not come with the file. */
  readPhoto(dog: Dog): Promise<Uint8Array | null>;
  /** How much of all the sources has been read with this batch, from 0 to 1. */
  progress: number;
}

export interface Findings {
  shortfall: Shortfall | null;
  /** The names of files that are no part of an export. */
  ignored: string[];
}

export interface ReadOptions {
  /** Dogs that records may belong to although no file has them. */
  knownDogIds?: readonly string[];
  /** Called after the last batch. It may throw, to refuse an export that is not whole. */
  onFindings(this: void, findings: Findings): void;
}

/**
 * Reads zips and JSON files, one JSON file in memory at a time. A file that cannot be read is a
 * finding, unless none can. It can throw an `ArchiveError` up to its very end, so nothing that it has
 * given may be kept until then.
 */
export async function* readExports(
  sources: readonly Source[],
  { knownDogIds = [], onFindings }: ReadOptions,
): AsyncGenerator<Batch> {
  const { batchesOf, checkDogsTurnedUp } = startChecking(knownDogIds);
  const tally = startTally();
  const running = holdRunningWalks();
  const damaged: ArchiveError[] = [];
  const unrelated: ArchiveError[] = [];
  let hasExport = false;

  function setAside(error: unknown): null {
    if (!(error instanceof ArchiveError) || error.problem === 'newer') throw error;
    (error.isUnrelated ? unrelated : damaged).push(error);
    return null;
  }

  for (const [sourcesDone, source] of sources.entries()) {
    const files = (await unpack(source).catch(setAside)) ?? [];
    for (const [filesDone, file] of files.entries()) {
      const parsed = await parseFile(file).catch(setAside);
      if (!parsed) continue;
      hasExport = true;
      await tally.add(file, parsed);
      const readPhoto = async ({ photoUri }: Dog) =>
        photoUri === null ? null : file.readBeside(photoUri).catch(setAside);
      for (const { records, progress } of batchesOf(file.name, parsed)) {
        const ofSource = (filesDone + progress) / files.length;
        const ofAll = (sourcesDone + ofSource) / sources.length;
        yield { ...running.sift(records), readPhoto, progress: ofAll };
      }
    }
  }
  const [refusal] = [...damaged, ...unrelated];
  if (refusal && !hasExport) throw refusal;
  checkDogsTurnedUp();

  const walks = running.release();
  if (walks.length > 0) {
    yield { ...recordsPerKind(() => []), walks, readPhoto: async () => null, progress: 1 };
  }
  onFindings({ shortfall: tally.shortfall(damaged), ignored: unrelated.map(({ file }) => file) });
}
