import { expect, test } from 'vitest';

import { LIMITS } from './limits';
import { dog, jsonOf, reaction, readAll, sourceOf, TIME, walk, zipOf } from './testing/files';

const reactions = [reaction('a', { note: 'Café\nnext line' }), reaction('b')];
const readJson = (content, options) => readAll([sourceOf('log.json', content)], options);
const readZip = (bytes) => readAll([sourceOf('export.zip', bytes)]);

/** The zip with another unpacked size in its directory for every file. */
function claiming(zip, size) {
  for (let at = zip.indexOf('PK\x01\x02'); at >= 0; at = zip.indexOf('PK\x01\x02', at + 1)) {
    zip.writeUInt32LE(size, at + 24);
  }
  return zip;
}

test('reads a file that a Windows editor saved', async () => {
  const saved = `\uFEFF${jsonOf({ reactions }, 2).replace(/\n/g, '\r\n')}\r\n`;
  expect(await readJson(saved)).toMatchObject({ dogs: [dog()], reactions });
});

test.each([
  ['as exported', '', '/'],
  ['zipped again inside a folder', 'Zoë’s log/', '/'],
  ['zipped again by PowerShell', 'log\\', '\\'],
])('reads a zip %s, with its photo', async (_, folder, slash) => {
  const { batches, reactions: read } = await readZip(
    await zipOf({
      [`__MACOSX/${folder}._log.json`]: new Uint8Array([0, 5, 22, 7]),
      [`${folder}.DS_Store`]: 'clutter',
      [`${folder}LOG.JSON`]: jsonOf({ dogs: [dog({ photoUri: 'photos/1.jpg' })], reactions }),
      [`${folder}photos${slash}1.jpg`]: new Uint8Array([255, 216, 1]),
    }),
  );
  expect(read).toEqual(reactions);
  expect(await batches[0].readPhoto(batches[0].dogs[0])).toEqual(new Uint8Array([255, 216, 1]));
});

test('knows a zip that lost its name on the way', async () => {
  const zip = await zipOf({ 'log.json': jsonOf({ reactions }) });
  expect((await readAll([sourceOf('document', zip)])).reactions).toEqual(reactions);
});

test('ends a running walk at its last point, or at its start if it has none', async () => {
  const route = ['12:20', '12:05'].map((time) => ({
    lat: 1,
    lng: 2,
    t: `2026-06-15T${time}:00+02:00`,
  }));
  const running = { state: 'active', endedAt: null };
  const { walks } = await readJson(
    jsonOf({ walks: [walk('a', { ...running, route }), walk('b', running)] }),
  );
  expect(walks).toMatchObject([
    { state: 'completed', endedAt: '2026-06-15T12:20:00+02:00' },
    { state: 'completed', endedAt: TIME },
  ]);
});

test('a dog may be in a later file, or known already', async () => {
  const dogless = sourceOf('1.json', jsonOf({ dogs: [], reactions }));
  expect((await readAll([dogless, sourceOf('2.json', jsonOf())])).reactions).toHaveLength(2);
  expect((await readAll([dogless], { knownDogIds: ['dog'] })).reactions).toHaveLength(2);
});

test('progress rises to 1 over all the files', async () => {
  const many = Array.from({ length: 1200 }, (_, index) => reaction(`r${index}`));
  const zip = await zipOf({ '1.json': jsonOf({ reactions: many }), '2.json': jsonOf() });
  const { batches } = await readAll([sourceOf('a.zip', zip), sourceOf('b.json', jsonOf())]);
  const steps = batches.map(({ progress }) => progress);
  expect(steps).toEqual([...new Set(steps)].sort((a, b) => a - b));
  expect(steps.at(-1)).toBe(1);
});

test.each([
  ['other JSON', '{"foo":1}', { problem: 'foreign' }],
  ['null', 'null', { problem: 'foreign' }],
  [
    'a missing list',
    jsonOf({ walks: undefined }),
    { problem: 'foreign', detail: 'walks: expected a list' },
  ],
  ['a newer version', jsonOf({ version: 3, dogs: 'changed' }), { problem: 'newer' }],
  ['an empty file', '', { problem: 'notJson' }],
  ['a file that was cut short', jsonOf().slice(0, -20), { problem: 'notJson' }],
  ['UTF-16', Buffer.from(`\uFEFF${jsonOf()}`, 'utf16le'), { problem: 'notUtf8' }],
  ['an old code page', Buffer.from(jsonOf(), 'latin1'), { problem: 'notUtf8' }],
  [
    'a score off the scale',
    jsonOf({ reactions: [reactions[0], { ...reactions[1], score: 11 }] }),
    {
      problem: 'invalid',
      record: { kind: 'reactions', position: 2, id: 'b' },
      detail: expect.stringMatching(/^score: /),
    },
  ],
  [
    'a record that is null',
    jsonOf({ walks: [null] }),
    { problem: 'invalid', record: { kind: 'walks', position: 1, id: null } },
  ],
  [
    'a record without its dog',
    jsonOf({ walks: [walk('w', { dogId: 'fern' })] }),
    { problem: 'missingDog', record: { id: 'w' }, detail: 'dogId: fern' },
  ],
])('refuses %s', async (_, content, error) => {
  await expect(readJson(content)).rejects.toMatchObject({
    file: 'log.json',
    ...error,
  });
});

test.each([
  ['that was cut short', (zip) => zip.subarray(0, -30), 'damagedZip'],
  [
    'with one changed digit',
    (zip) => zip.fill('8', zip.indexOf('"score":7') + 8, zip.indexOf('"score":7') + 9),
    'damagedZip',
  ],
  ['that understates its size', (zip) => claiming(zip, 10), 'damagedZip'],
  ['with too large a file', (zip) => claiming(zip, LIMITS.file + 1), 'fileTooLarge'],
  ['that is too large in all', (zip) => claiming(zip, LIMITS.zip / 2 + 1), 'zipTooLarge'],
  ['of over 2 GB', (zip) => claiming(zip, 3e9), 'zipTooLarge'],
  ['of something else', () => zipOf({ 'notes.txt': 'walkies' }), 'noJson'],
])('refuses a zip %s', async (_, change, problem) => {
  const zip = await zipOf({ 'log.json': jsonOf({ reactions }), 'dogs.csv': 'id' });
  await expect(readZip(await change(zip))).rejects.toMatchObject({ problem });
});

test.each([
  ['log.json', LIMITS.file + 1, 'fileTooLarge'],
  ['export.zip', LIMITS.zip + 1, 'zipTooLarge'],
])('refuses an oversized %s without reading it', async (name, size, problem) => {
  const read = () => Promise.reject(new Error('It was read'));
  await expect(readAll([{ name, size, read }])).rejects.toMatchObject({ problem });
});

test('a compressed zip with any one byte damaged is read right, or refused', async () => {
  const zip = await zipOf({ 'log.json': jsonOf({ reactions }) }, 'DEFLATE');
  for (let at = 0; at < zip.length; at++) {
    const damaged = Buffer.from(zip).fill(zip[at] ^ 0x14, at, at + 1);
    await readZip(damaged).then(
      (read) => expect(read.reactions).toEqual(reactions),
      (error) => expect(error.name).toBe('ArchiveError'),
    );
  }
});
