import { inflateRawSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deflate } from './deflate';

const comesBack = (bytes) => inflateRawSync(deflate(bytes)).equals(bytes);
const noise = (length) => Buffer.from(fc.sample(fc.nat(255), { seed: length, numRuns: length }));

test('zlib reads back any mix of bytes and repeats', () => {
  const run = fc.tuple(fc.uint8Array({ maxLength: 12 }), fc.nat(60));
  fc.assert(
    fc.property(fc.array(run, { maxLength: 30 }), (runs) =>
      comesBack(Buffer.concat(runs.flatMap(([bytes, times]) => Array(times).fill(bytes)))),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('zlib reads back a repeat of every length, and of the distances at the edge of each range', () => {
  const phrase = noise(300);
  const lengths = Array.from({ length: 300 }, (_, length) => [phrase.subarray(0, length), 1]);
  const distances = Array.from({ length: 13 }, (_, power) => [4 << power, 6 << power, 8 << power])
    .flat()
    .flatMap((edge) => [edge, edge + 1])
    .map((distance) => [phrase.subarray(0, 4), distance - 4]);
  for (const [repeated, gap] of [...lengths, ...distances]) {
    expect(comesBack(Buffer.concat([repeated, Buffer.alloc(gap), repeated]))).toBe(true);
  }
});

test('bytes that take nine bits each still fit', () => {
  expect(comesBack(noise(5000).map((byte) => byte | 0xc0))).toBe(true);
});
