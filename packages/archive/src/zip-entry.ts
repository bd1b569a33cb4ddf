import type JSZip from 'jszip';

/** What jszip holds of a file that it loaded from a zip, but offers no way to ask for. */
interface Packed {
  compressedContent: Uint8Array;
  compressedSize: number;
  /** Signed, as the checksum is. */
  uncompressedSize: number;
  crc32: number;
}

/** An empty file has none of it. */
export const packedOf = (entry: JSZip.JSZipObject) =>
  (entry as unknown as { _data: Partial<Packed> })._data;
