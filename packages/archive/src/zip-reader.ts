import CRC32 from 'crc-32';
import JSZip from 'jszip';

import { ArchiveError } from './archive-error';

/** A file that is read only when its turn comes. */
export interface Source {
  name: string;
  size: number;
  /** All of it or, given a length, at least that much of its start. */
  read(this: void, length?: number): Promise<Uint8Array>;
}

/** Missing from jszip's types, though it is in its manual. */
interface Streamed {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** What jszip knows of a file that it loaded, but offers no way to ask for. An empty one has none. */
interface Loaded {
  /** Both are signed. */
  _data: { uncompressedSize?: number; crc32?: number };
}

/** The first `length` bytes of a file, and whether more would have followed. */
function inflate(entry: JSZip.JSZipObject, length: number) {
  const bytes = new Uint8Array(length);
  const stream = (entry as unknown as Streamed).internalStream('uint8array');
  let filled = 0;
  return new Promise<{ bytes: Uint8Array; overflows: boolean }>((resolve, reject) => {
    function take(chunk: Uint8Array) {
      if (filled < length) bytes.set(chunk.subarray(0, length - filled), filled);
      filled += chunk.length;
      if (filled <= length) return;
      stream.pause();
      resolve({ bytes, overflows: true });
    }
    const end = () => resolve({ bytes, overflows: false });
    stream.on('data', take).on('error', reject).on('end', end).resume();
  });
}

/** The files of a zip, with their unpacked sizes. None takes more memory than its stated size. */
export async function listZip(name: string, bytes: Uint8Array): Promise<Source[]> {
  const damaged = (file: string) => (): never => {
    throw new ArchiveError('damagedZip', file);
  };
  // jszip would copy a Node Buffer byte by byte.
  const plain = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  const { files } = await JSZip.loadAsync(plain).catch(damaged(name));
  return Object.values(files).map((entry) => {
    const { uncompressedSize = 0, crc32 = 0 } = (entry as unknown as Loaded)._data;
    const size = uncompressedSize >>> 0;
    // PowerShell writes paths with backslashes.
    const path = entry.name.replace(/\\/g, '/');
    const fail = damaged(`${path} in ${name}`);
    // jszip's own check would unpack the whole zip at once, and then each file again.
    async function read(length = size) {
      const { bytes, overflows } = await inflate(entry, length).catch(fail);
      if (length === size && (overflows || CRC32.buf(bytes) !== crc32)) fail();
      return bytes;
    }
    return { name: path, size, read };
  });
}
