import { expect, test, vi } from 'vitest';

import { LIMITS } from './limits';
import { dog, jsonOf, reaction, readAll, sourceOf, TIME, walk, zipOf } from './testing/files';

const reactions = [reaction('a', { note: 'Café\nnext line' }), reaction('b')];
const readJson = (content) => readAll([sourceOf('log.json', content)]);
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

test('ends a running walk at its last reaction, in whichever file, unless the clock was wrong', async () => {
  const during = (id, occurredAt) => reaction(id, { walkId: 'w', occurredAt });
  const logged = [
    during('a', '2026-06-15T12:40:00+02:00'),
    during('b', '2027-06-15T12:00:00+02:00'),
  ];
  const { walks } = await readAll([
    sourceOf('1.json', jsonOf({ reactions: logged })),
    sourceOf('2.json', jsonOf({ walks: [walk('w', { state: 'active', endedAt: null })] })),
  ]);
  expect(walks).toMatchObject([{ endedAt: '2026-06-15T12:40:00+02:00' }]);
});

test.each([1, 2])(
  'what version 2 adds may be absent from a file of version %i',
  async (version) => {
    const { isPractice, ...older } = reaction('a');
    expect(await readJson(jsonOf({ version, reactions: [older] }))).toMatchObject({
      reactions: [{ isPractice: false }],
      events: [],
      shortfall: null,
    });
  },
);

test('a dog may be in a later file, or known already', async () => {
  const dogless = sourceOf('1.json', jsonOf({ dogs: [], reactions }));
  expect((await readAll([dogless, sourceOf('2.json', jsonOf())])).reactions).toHaveLength(2);
  expect((await readAll([dogless], ['dog'])).reactions).toHaveLength(2);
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
    { problem: 'damagedJson', message: expect.stringContaining('walks: expected a list') },
  ],
  ['a newer version', jsonOf({ version: 3, dogs: 'changed' }), { problem: 'newer' }],
  ['an empty file', '', { problem: 'empty' }],
  ['a file that was cut short', jsonOf().slice(0, -20), { problem: 'damagedJson' }],
  ['a photo', Buffer.from([255, 216, 255, 224]), { problem: 'foreign' }],
  ['UTF-16', Buffer.from(`\uFEFF${jsonOf()}`, 'utf16le'), { problem: 'notUtf8' }],
  ['an old code page', Buffer.from(jsonOf(), 'latin1'), { problem: 'notUtf8' }],
  [
    'a score off the scale',
    jsonOf({ reactions: [reactions[0], { ...reactions[1], score: 11 }] }),
    {
      problem: 'invalid',
      record: { kind: 'reactions', position: 2, id: 'b', field: 'score' },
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
    { problem: 'missingDog', record: { id: 'w' }, message: expect.stringContaining('dogId: fern') },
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
  const zip = await zipOf({ 'log.json': jsonOf({ reactions }).padEnd(50_000), 'dogs.csv': 'id' });
  await expect(readZip(await change(zip))).rejects.toMatchObject({ problem });
});

test.each([
  ['log.json', jsonOf(), LIMITS.file + 1, 'fileTooLarge'],
  ['export.zip', 'PK', LIMITS.zip + 1, 'zipTooLarge'],
  ['walk.mp4', '\0\0\0 ftypisom', 500e6, 'foreign'],
])('refuses an oversized %s from its first bytes', async (name, head, size, problem) => {
  const read = async (length) => (length <= 4096 ? Buffer.from(head) : expect.unreachable());
  await expect(readAll([{ name, size, read }])).rejects.toMatchObject({ problem });
});

test.each([
  ['reactions.csv', () => '\uFEFFid,dogId\r\n'],
  ['reactions.xlsx', () => zipOf({ 'xl/workbook.xml': '<workbook/>' })],
])('knows %s for a spreadsheet', async (name, content) => {
  const refused = readAll([sourceOf(name, await content())]);
  await expect(refused).rejects.toMatchObject({ problem: 'spreadsheet', file: name });
});

test('refuses deep nesting, whether the engine can parse it or runs out of stack', async () => {
  const nested = jsonOf({ walks: '?' }).replace('"?"', '['.repeat(1e5) + ']'.repeat(1e5));
  await expect(readJson(nested)).rejects.toMatchObject({ problem: 'invalid' });
  vi.spyOn(JSON, 'parse').mockImplementationOnce(() => {
    throw new RangeError('Maximum call stack size exceeded');
  });
  await expect(readJson(nested)).rejects.toMatchObject({ problem: 'tooDeep' });
});

test('files that are no part of the export are skipped and named, in a zip or beside it', async () => {
  const zip = await zipOf({
    'log-001.json': jsonOf({ reactions }),
    'list.json': '[1]',
    'notes.json': 'walkies',
    'empty.json': '',
  });
  expect(await readAll([sourceOf('walks.csv', 'id'), sourceOf('export.zip', zip)])).toMatchObject({
    reactions,
    shortfall: null,
    ignored: ['walks.csv', 'list.json', 'notes.json', 'empty.json'],
  });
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
