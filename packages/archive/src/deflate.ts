// A deflate stream (RFC 1951) of one block with the fixed codes. Without a JIT, the libraries' fastest
// levels spend most of an export on indexing every byte. This looks only where a match has ended.

const WINDOW = 32_768;
const SHORTEST_MATCH = 4;
const LONGEST_MATCH = 258;
const END_OF_BLOCK = 256;
const HASH_BITS = 14;
const GOLDEN_RATIO = 0x9e3779b1;

/** Bits to write, first bit lowest, packed with their number: `bits << 5 | width`. */
type Code = number;

/** A Huffman code, which is written from its highest bit, then any extra bits from their lowest. */
function code(huffman: number, width: number, extra = 0, extraWidth = 0): Code {
  let bits = extra;
  for (let bit = 0; bit < width; bit++) bits = (bits << 1) | ((huffman >> bit) & 1);
  return (bits << 5) | (width + extraWidth);
}

function symbolCode(symbol: number, extra?: number, extraWidth?: number): Code {
  if (symbol < 144) return code(0x30 + symbol, 8);
  if (symbol < 256) return code(0x190 + symbol - 144, 9);
  if (symbol < 280) return code(symbol - 256, 7, extra, extraWidth);
  return code(0xc0 + symbol - 280, 8, extra, extraWidth);
}

/** Lengths and distances come in ranges, `perDoubling` of them between two powers of two. */
function rangeOf(
  value: number,
  perDoubling: number,
): [range: number, extra: number, width: number] {
  const width = Math.max(0, Math.clz32(perDoubling) - Math.clz32(value));
  return [width * perDoubling + (value >> width), value & ((1 << width) - 1), width];
}

function lengthCode(length: number): Code {
  if (length === LONGEST_MATCH) return symbolCode(285);
  const [range, extra, width] = rangeOf(length - 3, 4);
  return symbolCode(257 + range, extra, width);
}

function distanceCode(distance: number): Code {
  const [range, extra, width] = rangeOf(distance - 1, 2);
  return code(range, 5, extra, width);
}

// Each code is worked out at its first use, and is never 0.
const literals = new Int32Array(256);
const lengths = new Int32Array(LONGEST_MATCH + 1);
const distances = new Int32Array(WINDOW + 1);

export function deflate(bytes: Uint8Array): Uint8Array {
  const output = new Uint8Array(Math.ceil((bytes.length * 9) / 8) + 4);
  let written = 0;
  // The header's three bits: the last block, with the fixed codes.
  let waiting = 0b011;
  let waitingWidth = 3;
  function write(next: Code) {
    waiting |= (next >> 5) << waitingWidth;
    for (waitingWidth += next & 31; waitingWidth >= 8; waitingWidth -= 8) {
      output[written++] = waiting;
      waiting >>= 8;
    }
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const lastSeen = new Int32Array(1 << HASH_BITS).fill(-WINDOW - 1);
  const size = bytes.length;
  for (let at = 0; at < size;) {
    if (at + SHORTEST_MATCH <= size) {
      const word = view.getInt32(at);
      const hash = Math.imul(word, GOLDEN_RATIO) >>> (32 - HASH_BITS);
      const distance = at - lastSeen[hash]!;
      lastSeen[hash] = at;
      if (distance <= WINDOW && view.getInt32(at - distance) === word) {
        const limit = Math.min(size, at + LONGEST_MATCH);
        let end = at + SHORTEST_MATCH;
        while (end < limit && bytes[end] === bytes[end - distance]) end++;
        write((lengths[end - at] ||= lengthCode(end - at)));
        write((distances[distance] ||= distanceCode(distance)));
        at = end;
        continue;
      }
    }
    const byte = bytes[at++]!;
    write((literals[byte] ||= symbolCode(byte)));
  }
  write(symbolCode(END_OF_BLOCK));
  if (waitingWidth > 0) output[written++] = waiting;
  return output.slice(0, written);
}
