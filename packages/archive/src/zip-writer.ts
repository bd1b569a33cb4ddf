import JSZip from 'jszip';

export type Sink = (chunk: Uint8Array) => void;

/** On a phone jszip never lets the screen draw by itself, so it is paused this often. */
const BUSY_MS = 200;

export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    joined.set(chunk, at);
    at += chunk.length;
  }
  return joined;
}

/** Gives the zip to `sink` piece by piece. A throw from there stops it. */
export function streamZip(zip: JSZip, sink: Sink): Promise<void> {
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    streamFiles: true,
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
  let busySince = Date.now();
  return new Promise((resolve, reject) => {
    let failed = false;
    function take(chunk: Uint8Array) {
      if (failed) return;
      try {
        sink(chunk);
      } catch (error) {
        failed = true;
        stream.pause();
        return reject(error);
      }
      if (Date.now() - busySince < BUSY_MS) return;
      busySince = Date.now();
      stream.pause();
      setTimeout(() => stream.resume());
    }
    stream.on('data', take).on('error', reject).on('end', resolve).resume();
  });
}

/**
 * jszip would hold every file uncompressed until the end. A file that it loads from another zip
 * stays compressed, so each is zipped by itself first.
 */
export async function addCompressed(zip: JSZip, name: string, bytes: Uint8Array): Promise<void> {
  const chunks: Uint8Array[] = [];
  const alone = new JSZip().file(name, bytes, { createFolders: false });
  await streamZip(alone, (chunk) => chunks.push(chunk));
  await zip.loadAsync(joinBytes(chunks));
}
