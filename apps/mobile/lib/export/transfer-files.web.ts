import type { Source } from '@rdt/archive';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { OutgoingZip } from './types';

export function sourceOf({ name, uri, file }: DocumentPickerAsset): Source {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error(`The browser gave no file for ${name}`);
  return { name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

const downloads: string[] = [];

/** A browser has no share sheet for files, so the zip is a download. */
export function createZip(name: string): OutgoingZip {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  return {
    append: (chunk) => void chunks.push(chunk.slice()),
    async offer() {
      const href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
      downloads.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
  };
}

export function discardTransferFiles(): void {
  for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
}
