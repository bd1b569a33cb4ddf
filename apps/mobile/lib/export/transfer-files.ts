import type { Source } from '@rdt/archive';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingZip } from './types';

const exportFolder = () => new Directory(Paths.cache, 'export');

export function sourceOf({ name, uri }: DocumentPickerAsset): Source {
  const file = new File(uri);
  return { name, size: file.size, read: () => file.bytes() };
}

export function createZip(name: string): OutgoingZip {
  const folder = exportFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  return {
    append: (chunk) => file.write(chunk, { append: true }),
    offer: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
  };
}

/** iOS puts a first copy of a picked file in an inbox, which the picker copies again and leaves. */
function pickerInboxes() {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter(({ name }) => name.endsWith('-Inbox')) : [];
}

/** Removes the last export, and the copies of files that were picked for a restore. */
export function discardTransferFiles(): void {
  const picked = new Directory(Paths.cache, 'DocumentPicker');
  for (const folder of [exportFolder(), picked, ...pickerInboxes()]) {
    if (folder.exists) folder.delete();
  }
}
