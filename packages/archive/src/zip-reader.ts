import JSZip from 'jszip';

import { ArchiveError, messageOf } from './archive-error';

/** A file that is read only when its turn comes. */
export interface Source {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** What jszip has from the zip's directory, but offers no way to ask for. An empty file has none. */
interface Listing {
  _data: { uncompressedSize?: number; compression?: { magic: string } };
}

const listingOf = (entry: JSZip.JSZipObject) => (entry as unknown as Listing)._data;
const DEFLATED = '\x08\x00';

/**
 * Proves a file's checksum and stated size before it takes any memory. jszip checks only a whole
 * zip, which would stall a phone, so the file is copied as it is into a zip of its own.
 */
async function readChecked(entry: JSZip.JSZipObject): Promise<Uint8Array> {
  const alone = new JSZip();
  alone.files[entry.name] = entry;
  const compression = listingOf(entry).compression?.magic === DEFLATED ? 'DEFLATE' : 'STORE';
  const copy = await alone.generateAsync({ type: 'uint8array', compression });
  await JSZip.loadAsync(copy, { checkCRC32: true });
  return entry.async('uint8array');
}

/** The files of a zip, with their unpacked sizes. Nothing is unpacked yet. */
export async function listZip(name: string, bytes: Uint8Array): Promise<Source[]> {
  const damaged = (error: unknown) => {
    throw new ArchiveError('damagedZip', name, messageOf(error));
  };
  const { files } = await JSZip.loadAsync(bytes).catch(damaged);
  return Object.values(files).map((entry) => {
    const { uncompressedSize = 0 } = listingOf(entry);
    return {
      // PowerShell writes paths with backslashes.
      name: entry.name.replace(/\\/g, '/'),
      // jszip reads sizes as signed numbers.
      size: uncompressedSize < 0 ? Infinity : uncompressedSize,
      read: () => readChecked(entry).catch(damaged),
    };
  });
}
