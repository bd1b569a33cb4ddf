import { type Dog, dogSchema, type Stamp } from '@rdt/core';

import { csvHeader, csvRows } from './csv';
import { LIMITS, type Limits, MEGABYTE } from './limits';
import { encode, type Entries, partsOf, weightOf } from './parts';
import { startVolume } from './volume';
import type { OnProgress, Sink } from './zip-writer';

/** Some walks with their reactions. `progress` is how much has been read with it, from 0 to 1. */
export interface Page extends Entries {
  progress: number;
}

export interface StoredError {
  occurredAt: Stamp;
  message: string;
}

export interface ExportContents {
  dogs: readonly Dog[];
  readPhoto(name: string): Promise<Uint8Array | null>;
  pages: AsyncIterable<Page>;
  /** Null when diagnostics is off. */
  errors: readonly StoredError[] | null;
}

/** Small enough to parse on a phone without a long pause. */
const PART_WEIGHT = 2 * MEGABYTE;
/** The rest of the time goes into compressing reactions.csv. */
const PAGES_SHARE = 0.85;

const csvFile = <Row>(columns: readonly (keyof Row & string)[], rows: readonly Row[]) =>
  encode(csvHeader(columns) + csvRows(columns, rows));

async function sharedFiles({ dogs, readPhoto, errors }: ExportContents) {
  const files = new Map<string, Uint8Array>();
  const exported: Dog[] = [];
  for (const [index, dog] of dogs.entries()) {
    const jpeg = dog.photoUri === null ? null : await readPhoto(dog.photoUri);
    const path = `photos/dog-${index + 1}.jpg`;
    if (jpeg) files.set(path, jpeg);
    exported.push({ ...dog, photoUri: jpeg && path });
  }
  files.set('dogs.csv', csvFile(dogSchema.keyof().options, exported));
  if (errors) files.set('error-log.csv', csvFile(['occurredAt', 'message'], errors));
  return { files, dogs: exported };
}

/**
 * Writes the export to the sink that `openZip` returns. That is called again, with the next number,
 * only for a history too large for one zip. If `onProgress` throws, the export stops.
 */
export async function writeExport(
  contents: ExportContents,
  openZip: (number: number) => Sink,
  onProgress: OnProgress,
  limits: Limits = LIMITS,
): Promise<void> {
  const { files, dogs } = await sharedFiles(contents);
  let volume = startVolume(files);
  let volumes = 0;
  let pending: Entries[] = [];
  let weight = 0;
  let progress = 0;
  const reportAgain = () => onProgress(progress);

  async function writePending() {
    const entries = {
      walks: pending.flatMap(({ walks }) => walks),
      reactions: pending.flatMap(({ reactions }) => reactions),
    };
    pending = [];
    weight = 0;
    for (const part of partsOf(dogs, entries, limits.file)) {
      if (!volume.hasRoomFor(part, limits.zip)) {
        await volume.finish(openZip(++volumes), reportAgain);
        volume = startVolume(files);
      }
      await volume.add(part, reportAgain);
    }
  }

  for await (const page of contents.pages) {
    if (weight >= PART_WEIGHT) await writePending();
    pending.push(page);
    weight += weightOf(page);
    progress = page.progress * PAGES_SHARE;
    onProgress(progress);
  }
  await writePending();
  await volume.finish(openZip(++volumes), (last) =>
    onProgress(PAGES_SHARE + last * (1 - PAGES_SHARE)),
  );
}
