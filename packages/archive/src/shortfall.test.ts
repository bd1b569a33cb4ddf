import { describe, expect, test } from 'vitest';

import { zipName } from './file-names';
import { filesOf, jsonOf, reaction, readAll, sourceOf, zipOf, zipsOf } from './testing/files';

// Four parts of two reactions. A note's line break must not count as a row of the CSV file.
const reactions = [...'abcdefgh'].map((id) => reaction(id, { note: `${id}\r\n`.repeat(100) }));
const LIMITS = { file: 2500, zip: 1e6 };
const lacking = (count) => ({ records: { walks: 0, reactions: count }, files: [], damaged: [] });

async function exportOf(version, limits = LIMITS) {
  const zips = await Promise.all((await zipsOf({ reactions, limits })).map(filesOf));
  if (version === 2) return zips;
  // Version 1 names no totals, and numbers its parts from 1 in each zip.
  return zips.map((files) => {
    const entries = Object.entries(files).map(([name, bytes], index) =>
      name.endsWith('.json')
        ? [`log-00${index + 1}.json`, jsonOf({ reactions: JSON.parse(bytes).reactions })]
        : [name, bytes],
    );
    return Object.fromEntries(entries);
  });
}

const readZip = async (files) => readAll([sourceOf('export.zip', await zipOf(files))]);
const readLoose = (files, ...names) => readAll(names.map((name) => sourceOf(name, files[name])));

describe.each([1, 2])('an export of version %i', (version) => {
  test('that is whole lacks nothing', async () => {
    const [files] = await exportOf(version);
    expect(await readZip(files)).toMatchObject({ reactions, shortfall: null });
    const parts = ['log-004.json', 'log-001.json', 'log-003.json', 'log-002.json', 'log-002.json'];
    expect((await readLoose(files, ...parts)).shortfall).toBeNull();
  });

  test.each(['log-001.json', 'log-003.json', 'log-004.json'])(
    'without %s lacks its records',
    async (name) => {
      const [{ [name]: gone, ...files }] = await exportOf(version);
      expect((await readZip(files)).shortfall).toMatchObject(lacking(2));
    },
  );

  test('with a damaged part gives the others, and names it', async () => {
    const [files] = await exportOf(version);
    expect(await readZip({ ...files, 'log-002.json': Buffer.alloc(99) })).toMatchObject({
      reactions: { length: 6 },
      shortfall: { ...lacking(2), damaged: [{ file: 'log-002.json' }] },
    });
  });

  test('in two zips is whole in any order, and not without the first', async () => {
    const zips = await exportOf(version, { ...LIMITS, zip: 7500 });
    const [first, second, ...others] = await Promise.all(
      zips.map(async (files, index) =>
        sourceOf(zipName('2026-06-15', index + 1), await zipOf(files)),
      ),
    );
    expect(others).toEqual([]);
    expect((await readAll([second, first])).shortfall).toBeNull();
    expect((await readAll([second])).shortfall).toMatchObject(
      version === 1 ? { files: [first.name] } : lacking(4),
    );
  });
});

test('one JSON file of version 2 knows what the others hold, under any name', async () => {
  const [files] = await exportOf(2);
  const { shortfall } = await readAll([sourceOf('copy.json', files['log-001.json'])]);
  expect(shortfall).toMatchObject(lacking(6));
});

test('JSON files of version 1 show a gap by their numbers', async () => {
  const [files] = await exportOf(1);
  const { shortfall } = await readLoose(files, 'log-002.json', 'log-004.json');
  expect(shortfall.files).toEqual(['log-001.json', 'log-003.json']);
});
