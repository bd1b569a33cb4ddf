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
const removals = new Set<ReturnType<typeof setTimeout>>();

function remove(entry: File | Directory) {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // No reason to stop, or to call a backup failed: the next launch tries again.
    reportError(error);
  }
}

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

/** Offers a file in the cache to the share sheet, and removes it a while later. */
export async function shareFile(uri: string, options: SharingOptions): Promise<void> {
  try {
    await shareAsync(uri, options);
  } finally {
    removals.add(setTimeout(() => remove(new File(uri)), KEPT_AFTER_SHARING));
  }
}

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

/** Each export has a folder of its own, since the last one may still be being read. */
export function startZips(): OutgoingZips {
  const home = cacheFolder('export', randomUUID());
  const files: File[] = [];
  const discard = () => remove(home);
  return {
    open(name) {
      home.create({ intermediates: true, idempotent: true });
      const file = new File(home, name);
      file.create();
      files.push(file);
      return (chunk) => file.write(chunk, { append: true });
    },
    async offer() {
      for (const { uri } of files) await shareFile(uri, ZIP);
    },
    async saveToFolder() {
      try {
        const folder = await pickFolder();
        if (!folder) return false;
        for (const file of files) {
          const name = freeName(file.name, folder);
          if (name !== file.name) file.rename(name);
          await file.copy(folder);
        }
        return true;
      } finally {
        discard();
      }
    },
    discard,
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
  [cacheFolder('DocumentPicker'), ...pickerInboxes()].forEach(remove);
}

/** Removes every export, printed summary and picked file at once. */
export function discardTransferFiles(): void {
  removals.forEach(clearTimeout);
  removals.clear();
  [cacheFolder('export'), cacheFolder('Print')].forEach(remove);
  discardPickedFiles();
}
