import { type Dog, type RecordCounts, type Records, recordsPerKind, type Stamp } from '@rdt/core';

import { columnsOf, csvHeader, csvRows } from './csv';
import { LIMITS, type Limits, MEGABYTE } from './limits';
import { encode, numberedParts, SHARED_OUT, sharedOutCount, weightOf } from './parts';
import { startVolume } from './volume';
import type { Sink } from './zip-writer';

export type OnProgress = (progress: number) => void;

export type StoredError = { occurredAt: Stamp; message: string };

/** Some of the log: walks with the reactions of their time. */
export type Page = Omit<Records, 'dogs'>;

export interface ExportContents {
  dogs: readonly Dog[];
  readPhoto(name: string): Promise<Uint8Array | null>;
  pages: AsyncIterable<Page>;
  totals: RecordCounts;
  /** Null when diagnostics is off. */
  errors: readonly StoredError[] | null;
}

/** Small enough to parse on a phone without a long pause. */
const PART_WEIGHT = 2 * MEGABYTE;
/** The rest of the time goes into compressing the CSV files. */
const PAGES_SHARE = 0.9;

const csvFile = (...[columns, rows]: Parameters<typeof csvRows>) =>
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
  files.set('dogs.csv', csvFile(columnsOf('dogs'), exported));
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
  const partsOf = numberedParts(contents.totals, limits.file);
  const total = SHARED_OUT.reduce((sum, kind) => sum + contents.totals[kind], 0);
  let volume = startVolume(files, limits.zip);
  let volumes = 0;
  let pending: Records[] = [];
  let weight = 0;
  let done = 0;

  async function writePending() {
    const records = recordsPerKind((kind) => pending.flatMap((page) => page[kind]));
    pending = [];
    weight = 0;
    for (const part of partsOf({ ...records, dogs })) {
      while (!(await volume.add(part))) {
        await volume.finish(openZip(++volumes));
        volume = startVolume(files, limits.zip);
      }
    }
  }

  for await (const page of contents.pages) {
    if (weight >= PART_WEIGHT) await writePending();
    const records = { ...page, dogs: [] };
    pending.push(records);
    weight += weightOf(records);
    done += sharedOutCount(records);
    onProgress((PAGES_SHARE * done) / Math.max(1, total));
  }
  await writePending();
  await volume.finish(openZip(++volumes));
}
