import type { Source } from '@rdt/archive';
import { MINUTE } from '@rdt/core';
import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import { reportError } from '../diagnostics/report-error';
import type { OutgoingZips } from './types';

/** The app that was chosen in the share sheet may go on reading after the sheet has closed. */
const KEPT_AFTER_SHARING = 10 * MINUTE;
const ZIP = { mimeType: 'application/zip', UTI: 'public.zip-archive' };
/** Android's, then iOS's. */
const NO_FOLDER_CHOSEN = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const cacheFolder = (...path: string[]) => new Directory(Paths.cache, ...path);
const outgoingFolders = () => [cacheFolder('export'), cacheFolder('Print')];

/** The files and folders that are being shared or saved, by name, with the timer that ends that. */
const inUse = new Map<string, ReturnType<typeof setTimeout> | undefined>();

/** A copy that stays is no reason to call anything failed: the next launch tries again. */
function quietly(tidy: () => void) {
  try {
    tidy();
  } catch (error) {
    reportError(error);
  }
}

const remove = (entry: File | Directory) => quietly(() => entry.exists && entry.delete());

export function sourceOf({ name, uri }: DocumentPickerAsset): Source {
  const file = new File(uri);
  async function read(length?: number) {
    if (length === undefined) return file.bytes();
    const handle = file.open();
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }
  return { name, size: file.size, read };
}

/** Spares the entry during `work` and for `keptFor` milliseconds after, and then removes it. */
async function handOver<T>(entry: File | Directory, keptFor: number, work: () => Promise<T>) {
  clearTimeout(inUse.get(entry.name));
  inUse.set(entry.name, undefined);
  function release() {
    inUse.delete(entry.name);
    remove(entry);
  }
  try {
    return await work();
  } finally {
    if (keptFor > 0) inUse.set(entry.name, setTimeout(release, keptFor));
    else release();
  }
}

/** Offers a file in the cache to the share sheet, and removes it a while later. */
export const shareFile = (uri: string, options: SharingOptions): Promise<void> =>
  handOver(new File(uri), KEPT_AFTER_SHARING, () => shareAsync(uri, options));

function pickFolder(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (NO_FOLDER_CHOSEN.includes(error.code ?? '')) return null;
    throw error;
  });
}

/** An earlier backup is never replaced: a second of the same day is `… (2).zip`. */
function freeName(name: string, folder: Directory): string {
  // On Android a name is only the end of an encoded address.
  const taken = folder.list().map(({ uri }) => decodeURIComponent(uri));
  let free = name;
  for (let copy = 2; taken.some((uri) => uri.endsWith(free)); copy++) {
    free = name.replace(/\.zip$/, ` (${copy}).zip`);
  }
  return free;
}

async function saveInFolder(files: readonly File[]): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  for (const file of files) {
    const name = freeName(file.name, folder);
    if (name !== file.name) file.rename(name);
    await file.copy(folder);
  }
  return true;
}

/** Each export has a folder of its own, since the last one may still be being read. */
export function startZips(): OutgoingZips {
  const home = cacheFolder('export', randomUUID());
  const files: File[] = [];
  return {
    open(name) {
      home.create({ intermediates: true, idempotent: true });
      const file = new File(home, name);
      file.create();
      files.push(file);
      return (chunk) => file.write(chunk, { append: true });
    },
    offer: () =>
      handOver(home, KEPT_AFTER_SHARING, async () => {
        for (const { uri } of files) await shareAsync(uri, ZIP);
      }),
    saveToFolder: () => handOver(home, 0, () => saveInFolder(files)),
    discard: () => remove(home),
  };
}

/** iOS puts a first copy of a picked file in an inbox, which the picker copies again and leaves. */
function pickerInboxes() {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

/** Removes the copies of files that were picked for a restore. */
export function discardPickedFiles(): void {
  quietly(() => [cacheFolder('DocumentPicker'), ...pickerInboxes()].forEach(remove));
}

/** Removes every export and printed summary but those that are still being shared or saved. */
export function discardLeftovers(): void {
  quietly(() => {
    const entries = outgoingFolders().flatMap((folder) => (folder.exists ? folder.list() : []));
    entries.filter(({ name }) => !inUse.has(name)).forEach(remove);
  });
}

/** Removes every export, printed summary and picked file at once. */
export function discardTransferFiles(): void {
  inUse.forEach((timer) => clearTimeout(timer));
  inUse.clear();
  outgoingFolders().forEach(remove);
  discardPickedFiles();
}
