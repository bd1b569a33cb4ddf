import { ArchiveError } from './archive-error';
import { LIMITS } from './limits';
import { listZip, type Source } from './zip-reader';

export interface JsonSource extends Source {
  /** A file by its path from this one's folder, or null if it is not there. */
  readBeside(path: string): Promise<Uint8Array | null>;
}

const isJson = (name: string) => /\.json$/i.test(name);
const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b;

/** What macOS adds to a folder that it zips. */
const isClutter = (path: string) => /(^|\/)(__MACOSX\/|\._)/.test(path);

function checkSize({ name, size }: Pick<Source, 'name' | 'size'>) {
  if (size > LIMITS.file) throw new ArchiveError('fileTooLarge', name);
}

async function unzip(name: string, bytes: Uint8Array): Promise<JsonSource[]> {
  const entries = await listZip(name, bytes);
  if (entries.reduce((total, { size }) => total + size, 0) > LIMITS.zip) {
    throw new ArchiveError('zipTooLarge', name);
  }
  const files = entries.filter((entry) => isJson(entry.name) && !isClutter(entry.name));
  if (files.length === 0) throw new ArchiveError('noJson', name);
  files.forEach(checkSize);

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
