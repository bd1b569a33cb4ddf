import CRC32 from 'crc-32';
import JSZip from 'jszip';

import { deflate } from './deflate';
import { packedOf } from './zip-entry';

export type Sink = (chunk: Uint8Array) => void;

export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    joined.set(chunk, at);
    at += chunk.length;
  }
  return joined;
}

const OPTIONS = { type: 'uint8array', compression: 'DEFLATE' } as const;

/** Gives the zip to `sink` piece by piece. A throw from there stops it. */
export function streamZip(zip: JSZip, sink: Sink): Promise<void> {
  const stream = zip.generateInternalStream({ ...OPTIONS, streamFiles: true });
  return new Promise((resolve, reject) => {
    let failed = false;
    function take(chunk: Uint8Array) {
      try {
        if (!failed) sink(chunk);
      } catch (error) {
        failed = true;
        stream.pause();
        reject(error);
      }
    }
    stream.on('data', take).on('error', reject).on('end', resolve).resume();
  });
}

/**
 * jszip would hold every file uncompressed until the end, and then compress it slowly. A file that
 * it loads from another zip is copied as it is, so one is loaded, and given the contents.
 */
export async function addCompressed(zip: JSZip, name: string, bytes: Uint8Array): Promise<void> {
  const standIn = new JSZip().file(name, ' ', { createFolders: false });
  await zip.loadAsync(await standIn.generateAsync(OPTIONS));
  const compressedContent = deflate(bytes);
  Object.assign(packedOf(zip.files[name]!), {
    compressedContent,
    compressedSize: compressedContent.length,
    uncompressedSize: bytes.length,
    crc32: CRC32.buf(bytes),
  });
  // On a phone, the screen draws and takes a tap on Cancel only between timers.
  await new Promise((resolve) => setTimeout(resolve));
}
