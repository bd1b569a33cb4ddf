import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { jsonOf, reaction, walk, zipsOf } from '@rdt/archive/src/testing/files';
import { sampleDog } from '@rdt/simulator';
import { expect, test, vi } from 'vitest';

import { readRecords } from './read-exports';
import { workplace } from './testing/run-command';

function read(files) {
  const { folder } = workplace();
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return readRecords(Object.keys(files).map((name) => join(folder, name)));
}

test('reads an exported zip as it reads the JSON', async () => {
  const file = sampleDog('mixed', '2027-02-10T18:00:00-05:00');
  const [zip] = await zipsOf(file);
  const records = await read({ 'export.zip': zip });
  expect(records.reactions).toHaveLength(file.reactions.length);
  expect(records).toEqual(await read({ 'log.json': JSON.stringify(file) }));
});

test('a reaction joins the walk in which it falls, as in a restore', async () => {
  const reactions = [
    reaction('a'),
    reaction('b', { walkId: 'gone', occurredAt: '2026-06-16T12:00:00Z' }),
  ];
  const records = await read({ 'log.json': jsonOf({ walks: [walk('w')], reactions }) });
  expect(records.reactions).toMatchObject([{ walkId: 'w' }, { walkId: null }]);
});

test('warns of missing records and of other files, and stops at a damaged one', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const part = jsonOf({
    version: 2,
    part: 1,
    totals: { reactions: 3 },
    reactions: [reaction('a')],
  });
  expect((await read({ 'a.json': part, 'other.json': '{}' })).reactions).toHaveLength(1);
  expect(warn.mock.calls.flat()).toEqual([
    'The export is not whole. Missing: 2 of its reactions',
    expect.stringMatching(/^Skipped.*other\.json$/),
  ]);
  await expect(read({ 'a.json': part, 'b.json': part.slice(0, -9) })).rejects.toThrow(
    /b\.json is damaged/,
  );
});
