import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { dog, filesOf, reaction, readAll, sourceOf, TIME, walk, zipsOf } from './testing/files';

const exported = async (contents) => filesOf((await zipsOf(contents))[0]);
const rowsOf = (csv) => Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;

async function writtenNote(note) {
  const files = await exported({ reactions: [reaction('a', { note })] });
  const [row, ...others] = rowsOf(files['reactions.csv']);
  expect(others).toEqual([]);
  return { csv: row.note, json: JSON.parse(files['log-001.json']).reactions[0].note };
}

test('a note with a comma, quotes, a line break and an emoji is one identical cell', async () => {
  const note = 'Barked, then "settled"\nat the café 🐕';
  expect(await writtenNote(note)).toEqual({ csv: note, json: note });
});

test.each(['=1+1', '-tired', '+1', '@home', '=1+1\nsecond line', ' =1+1', '\tx'])(
  'the note %j is text to a spreadsheet, and unchanged in the JSON',
  async (note) => expect(await writtenNote(note)).toEqual({ csv: `'${note}`, json: note }),
);

test('the CSV files start with a byte order mark, and keep numbers as numbers', async () => {
  const files = await exported({
    walks: [walk('w')],
    reactions: [
      reaction('a', { lat: 51.5, lng: -0.12, recoveryMinutes: 0, behaviours: ['bark', 'pull'] }),
    ],
  });
  expect(Object.keys(files).sort()).toEqual([
    'dogs.csv',
    'events.csv',
    'log-001.json',
    'reactions.csv',
    'walks.csv',
  ]);
  for (const name of ['dogs.csv', 'walks.csv', 'reactions.csv']) {
    expect(files[name].toString()).toMatch(/^\uFEFFid,/);
  }
  expect(rowsOf(files['dogs.csv'])).toMatchObject([{ name: 'Zoë', breed: '' }]);
  expect(rowsOf(files['walks.csv'])).toMatchObject([{ id: 'w', isWin: 'false' }]);
  expect(rowsOf(files['reactions.csv'])).toMatchObject([
    { lng: '-0.12', recoveryMinutes: '0', behaviours: 'bark; pull', occurredAt: TIME },
  ]);
});

test('emoji survive wherever they fall in a long file, and the zip is compressed', async () => {
  const reactions = Array.from({ length: 99 }, (_, index) =>
    reaction(`r${index}`, { note: '🐕'.repeat(999) }),
  );
  const [zip] = await zipsOf({ reactions });
  expect((await readAll([sourceOf('export.zip', zip)])).reactions).toEqual(reactions);
  expect(zip.length).toBeLessThan(JSON.stringify(reactions).length / 10);
});

test('a dog whose photo is gone is exported without one', async () => {
  const files = await exported({ dogs: [dog({ photoUri: 'gone.jpg' })] });
  expect(JSON.parse(files['log-001.json']).dogs).toEqual([dog()]);
});

test('a throw from the progress callback stops the export, at whichever call', async () => {
  let calls = 0;
  await zipsOf({ reactions: [reaction('a')], onProgress: () => calls++ });
  for (let allowed = 0; allowed < calls; allowed++) {
    let left = allowed;
    const onProgress = () => {
      if (left-- === 0) throw new Error('Stop');
    };
    await expect(zipsOf({ reactions: [reaction('a')], onProgress })).rejects.toThrow('Stop');
  }
});

test('no file and no zip is over its limit, and together they hold every record once', () => {
  const limits = { file: 3000, zip: 12_000 };
  const notes = fc.array(
    fc.nat(1000).map((length) => 'é'.repeat(length)),
    { maxLength: 30, size: 'max' },
  );
  return fc.assert(
    fc.asyncProperty(notes, notes, async (walkNotes, reactionNotes) => {
      const walks = walkNotes.map((note, index) => walk(`w${index}`, { note }));
      const reactions = reactionNotes.map((note, index) => reaction(`r${index}`, { note }));
      const zips = await zipsOf({ walks, reactions, limits });
      const rows = [];
      for (const zip of zips) {
        const files = await filesOf(zip);
        expect(Buffer.concat(Object.values(files)).length).toBeLessThanOrEqual(limits.zip);
        for (const [name, bytes] of Object.entries(files)) {
          if (name.endsWith('.json')) expect(bytes.length).toBeLessThanOrEqual(limits.file);
        }
        rows.push(...rowsOf(files['reactions.csv']));
      }
      expect(rows.map(({ id }) => id)).toEqual(reactions.map(({ id }) => id));
      expect(await readAll(zips.map((zip) => sourceOf('export.zip', zip)))).toMatchObject({
        walks,
        reactions,
        shortfall: null,
      });
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('version 2 adds its columns after those of version 1, and a table of events', async () => {
  const event = {
    id: 'e',
    dogId: 'dog',
    date: '2026-06-01',
    kind: 'home',
    label: '=Moved',
    note: null,
    updatedAt: TIME,
  };
  const files = await exported({
    reactions: [reaction('a', { isPractice: true })],
    events: [event],
  });
  expect(files['reactions.csv'].toString()).toMatch(
    /^\uFEFFid,dogId,walkId,occurredAt,triggerCategory,triggerDetail,distanceBand,score,scoreSource,behaviours,recoveryMinutes,lat,lng,note,detailPending,updatedAt,isPractice\r\n.*,true\r\n$/,
  );
  expect(rowsOf(files['events.csv'])).toEqual([{ ...event, label: "'=Moved", note: '' }]);
  expect(JSON.parse(files['log-001.json'])).toMatchObject({
    version: 2,
    part: 1,
    totals: { dogs: 1, walks: 0, reactions: 1, events: 1 },
    events: [event],
  });
});
