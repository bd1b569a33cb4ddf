import { ArchiveError } from './archive-error';
import { folderOf } from './file-names';
import { LIMITS } from './limits';
import { HEAD_BYTES, unrelated } from './parse-file';
import { listZip, type Source } from './zip-reader';

export interface JsonSource extends Source {
  /** The name of the zip that it is in. */
  zip: string | null;
  /** A file by its path from this one's folder, or null if it is not there. */
  readBeside(path: string): Promise<Uint8Array | null>;
}

const isJson = (name: string) => /\.json$/i.test(name);
const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** What macOS adds to a folder that it zips. */
const isClutter = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

async function unzip({ name, size, read }: Source): Promise<JsonSource[]> {
  if (size > LIMITS.zip) throw new ArchiveError('zipTooLarge', name);
  const entries = await listZip(name, await read());
  const files = entries.filter((entry) => isJson(entry.name) && !isClutter(entry.name));
  if (files.length === 0) throw unrelated(name, 'noJson');
  if (entries.reduce((total, entry) => total + entry.size, 0) > LIMITS.zip) {
    throw new ArchiveError('zipTooLarge', name);
  }

  return files.map((file) => ({
    ...file,
    zip: name,
    async readBeside(path) {
      const entry = entries.find((each) => each.name === folderOf(file.name) + path);
      if (entry && entry.size > LIMITS.file) throw new ArchiveError('fileTooLarge', entry.name);
      return entry?.read() ?? null;
    },
  }));
}

/** The JSON files in a zip, or else the file itself. A large file is judged by its head alone. */
export async function unpack(source: Source): Promise<JsonSource[]> {
  const isLarge = source.size > LIMITS.file;
  const bytes = await source.read(isLarge ? HEAD_BYTES : undefined);
  const file = isLarge
    ? source
    : { name: source.name, size: bytes.length, read: async () => bytes };
  return isZip(bytes) ? unzip(file) : [{ ...file, zip: null, readBeside: async () => null }];
}
