import JSZip from 'jszip';

import { ArchiveError, messageOf } from './archive-error';
import { LIMITS } from './limits';

/** A file that is read only when its turn comes. */
export interface Source {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface JsonSource extends Source {
  /** A file by its path from this one's folder, or null if it is not there. */
  readBeside(path: string): Promise<Uint8Array | null>;
}

const isJson = (name: string) => /\.json$/i.test(name);
const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** What macOS adds to a folder that it zips. */
const isClutter = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

/** jszip has the size from the zip's directory, but offers no way to ask for it. */
const sizeOf = (entry: JSZip.JSZipObject): number =>
  (entry as unknown as { _data: { uncompressedSize?: number } })._data.uncompressedSize ?? 0;

function checkSize({ name, size }: Pick<Source, 'name' | 'size'>) {
  if (size > LIMITS.file) throw new ArchiveError('fileTooLarge', name);
}

async function unzip(name: string, bytes: Uint8Array): Promise<JsonSource[]> {
  const load = (checkCRC32: boolean) =>
    JSZip.loadAsync(bytes, { checkCRC32 }).catch((error: unknown) => {
      throw new ArchiveError('damagedZip', name, messageOf(error));
    });

  const entries = Object.values((await load(false)).files).map((entry) => ({
    // PowerShell writes paths with backslashes.
    name: entry.name.replace(/\\/g, '/'),
    // jszip reads sizes as signed numbers.
    size: sizeOf(entry) < 0 ? Infinity : sizeOf(entry),
    read: () => entry.async('uint8array'),
  }));
  if (entries.reduce((total, { size }) => total + size, 0) > LIMITS.zip) {
    throw new ArchiveError('zipTooLarge', name);
  }
  const files = entries.filter((entry) => isJson(entry.name) && !isClutter(entry.name));
  if (files.length === 0) throw new ArchiveError('noJson', name);
  files.forEach(checkSize);
  // Proves the contents, and the sizes trusted above, without keeping any of it.
  await load(true);

  return files.map((file) => ({
    ...file,
    async readBeside(path) {
      const wanted = file.name.replace(/[^/]*$/, '') + path;
      const entry = entries.find((each) => each.name === wanted);
      if (!entry) return null;
      checkSize(entry);
      return entry.read();
    },
  }));
}

/** The JSON files in a zip, or else the file itself. */
export async function unpack(source: Source): Promise<JsonSource[]> {
  if (isJson(source.name)) checkSize(source);
  if (source.size > LIMITS.zip) throw new ArchiveError('zipTooLarge', source.name);
  const bytes = await source.read();
  if (isZip(bytes)) return unzip(source.name, bytes);
  const file = { name: source.name, size: bytes.length };
  checkSize(file);
  return [{ ...file, read: async () => bytes, readBeside: async () => null }];
}
