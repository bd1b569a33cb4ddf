import type { Source } from '@rdt/archive';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { OutgoingZips } from './types';

export function sourceOf({ name, uri, file }: DocumentPickerAsset): Source {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error(`The browser gave no file for ${name}`);
  const read = async (length?: number) => new Uint8Array(await file.slice(0, length).arrayBuffer());
  return { name, size: file.size, read };
}

const downloads: string[] = [];

/** A browser has no share sheet for files, and a folder of its own, so both are a download. */
export function startZips(): OutgoingZips {
  const zips = new Map<string, Uint8Array<ArrayBuffer>[]>();
  async function offer() {
    for (const [name, chunks] of zips) {
      const href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
      downloads.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    }
  }
  return {
    open(name) {
      const chunks: Uint8Array<ArrayBuffer>[] = [];
      zips.set(name, chunks);
      return (chunk) => void chunks.push(chunk.slice());
    },
    offer,
    saveToFolder: () => offer().then(() => true),
    discard: () => zips.clear(),
  };
}

/** A browser reads a picked file where it is, and makes no copy. */
export const discardPickedFiles = (): void => undefined;

export const discardLeftovers = (): void => discardTransferFiles();

export function discardTransferFiles(): void {
  for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
}
