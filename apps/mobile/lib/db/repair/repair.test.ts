import fs from 'node:fs';

import { simulateRecords } from '@rdt/simulator';
import fc from 'fast-check';

import { closeLocker, eraseLocker, openLocker, repairLocker } from '@/lib/auth/locker';
import { isDamage } from '@/lib/errors';
import { exportBytes, jsonFile, restore, sourceOf } from '@/testing/archives';
import { databaseFiles, overwrite, PAGE, pagesOf, zeroPage } from '@/testing/damage';
import { emptySandbox, filesHolding } from '@/testing/doubles/expo-file-system';
import * as sqlite from '@/testing/doubles/expo-sqlite';
import { anEvent, aReaction, NOW, OWNER } from '@/testing/records';
import { installRelease1, RELEASE_1 } from '@/testing/release-1';

import { listDogs } from '../dogs';
import { listDrafts } from '../drafts';
import { addReaction, readReaction } from '../reactions';
import { ensureUser, readUser } from '../users';

const { email } = OWNER;
const RECORDS = {
  ...simulateRecords({ reactions: 400, walks: 40, days: 90, now: NOW, dogId: 'dog' }),
  events: [anEvent()],
};
const TABLES = ['dogs', 'walks', 'routePoints', 'reactions', 'events', 'drafts'];

const ask = ({ db }, source) => db.read((tx) => tx.plain(source));

async function rowsOf(locker) {
  const rows = {};
  for (const table of TABLES)
    rows[table] = await ask(locker, `SELECT * FROM ${table} ORDER BY 1, 2`);
  return rows;
}

/** Leaves a closed log on the phone, and returns its rows. */
async function fillDatabase() {
  const locker = await openLocker(email);
  await ensureUser(locker.db, OWNER);
  await restore(locker, jsonFile(RECORDS));
  const rows = await rowsOf(locker);
  await closeLocker(email);
  return rows;
}

async function expectSound(locker) {
  expect(await ask(locker, 'PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await ask(locker, 'PRAGMA foreign_key_check')).toEqual([]);
  await restore(locker, sourceOf(await exportBytes(locker)));
}

const leavesOf = (name) => pagesOf(name).filter(({ type }) => type === 'leaf');

afterEach(async () => {
  jest.restoreAllMocks();
  await closeLocker(email);
});

test('damage that an export meets is announced, and a repair loses only that page’s rows', async () => {
  const before = await fillDatabase();
  const page = leavesOf('reactions')[5];
  zeroPage(page.number);
  const damaged = await openLocker(email);
  await expect(exportBytes(damaged)).rejects.toThrow('malformed');
  expect(isDamage(await damaged.db.damage)).toBe(true);

  const { locker, salvaged } = await repairLocker(email);

  expect(salvaged).toEqual({
    records: {
      dogs: { read: 1, of: 1 },
      walks: { read: 40, of: 40 },
      reactions: { read: 400 - page.rows, of: 400 },
      events: { read: 1, of: 1 },
    },
    lostRoutes: false,
    lostSettings: false,
    lostDrafts: false,
  });
  await expectSound(locker);
  await restore(locker, jsonFile(RECORDS));
  await closeLocker(email);
  expect(await rowsOf(await openLocker(email))).toEqual(before);
});

test('whichever pages of a table are lost, the rows of every other page are kept', async () => {
  await fillDatabase();
  const [file] = databaseFiles();
  const sound = fs.readFileSync(file);
  const leaves = leavesOf('reactions');
  await fc.assert(
    fc.asyncProperty(fc.subarray(leaves, { minLength: 1, maxLength: 6 }), async (lost) => {
      await eraseLocker(email);
      fs.writeFileSync(file, sound);
      for (const { number } of lost) zeroPage(number);
      const { salvaged } = await repairLocker(email);
      const gone = lost.reduce((sum, { rows }) => sum + rows, 0);
      expect(salvaged.records.reactions).toEqual({ read: 400 - gone, of: 400 });
    }),
    {
      seed: 1,
      numRuns: 12,
      examples: [[[leaves[0]]], [[leaves.at(-1)]], [[leaves[1], leaves[3]]]],
    },
  );
});

test.each([
  ['zeroed', () => new Uint8Array(PAGE)],
  ['noise', (seed) => fc.sample(fc.uint8Array({ minLength: PAGE }), { seed, numRuns: 1 })[0]],
])('with any one page of a release 1 log %s, a repair gives a sound log', async (_, bytesOf) => {
  for (let page = 1; page <= 28; page++) {
    emptySandbox();
    installRelease1();
    // Closing moves the write-ahead log into the file.
    const pages = pagesOf();
    overwrite((page - 1) * PAGE, bytesOf(page).subarray(0, PAGE));

    const { locker, salvaged } = await repairLocker(email);

    const { name } = pages.find(({ number }) => number === page);
    const { read } = salvaged.records.reactions;
    if (name !== 'sqlite_schema')
      expect([name, read]).toEqual([name, name === 'reactions' ? 0 : 7]);
    expect(await ask(locker, 'SELECT count(*) FROM reactions')).toEqual([[read]]);
    await expectSound(locker);
    await closeLocker(email);
  }
});

test('a damaged index costs nothing', async () => {
  const before = await fillDatabase();
  zeroPage(pagesOf('reactions_by_time')[0].number);
  expect(await rowsOf((await repairLocker(email)).locker)).toEqual(before);
});

test('a zeroed header stops the log from opening, and costs nothing', async () => {
  const before = await fillDatabase();
  overwrite(0, new Uint8Array(100));
  expect(isDamage(await openLocker(email).catch((error) => error))).toBe(true);
  expect(await rowsOf((await repairLocker(email)).locker)).toEqual(before);
});

test('a release 1 log without its header keeps even what was in its write-ahead log', async () => {
  installRelease1();
  overwrite(0, new Uint8Array(100));
  const { db } = (await repairLocker(email)).locker;
  expect(await listDogs(db)).toMatchObject(RELEASE_1.dogs);
  expect(await readReaction(db, 'recovering')).toMatchObject(RELEASE_1.reactions.at(-1));
  expect(await listDrafts(db)).toMatchObject([{ kind: 'reaction', form: RELEASE_1.drafts[0] }]);
});

test('damage that stops a migration is repaired at the old version, then migrated', async () => {
  installRelease1();
  zeroPage(pagesOf('drafts')[0].number);
  expect(isDamage(await openLocker(email).catch((error) => error))).toBe(true);

  const { locker, salvaged } = await repairLocker(email);

  expect(salvaged).toMatchObject({ lostDrafts: true, records: { reactions: { read: 7, of: 7 } } });
  expect(await readUser(locker.db)).toMatchObject({ ...RELEASE_1.user, distanceUnit: 'metres' });
});

test('the logs of a lost dog stay under a stand-in, until a restore brings the dog back', async () => {
  const before = await fillDatabase();
  zeroPage(pagesOf('dogs')[0].number);

  const { locker, salvaged } = await repairLocker(email);

  expect(salvaged.records).toMatchObject({ dogs: { read: 0, of: 1 }, reactions: { read: 400 } });
  expect(await listDogs(locker.db)).toMatchObject([{ id: 'dog', name: 'Unnamed dog 1' }]);
  await restore(locker, jsonFile(RECORDS));
  expect(await rowsOf(locker)).toEqual(before);
});

test('a route loses only the points of the damaged page', async () => {
  const before = await fillDatabase();
  const page = leavesOf('routePoints')[3];
  zeroPage(page.number);
  const { locker, salvaged } = await repairLocker(email);
  const { routePoints } = await rowsOf(locker);
  expect(salvaged.lostRoutes).toBe(true);
  const original = new Set(before.routePoints.map(String));
  expect(routePoints.filter((point) => !original.has(String(point)))).toEqual([]);
  // A page's two neighbours in the page above are reached only through it.
  expect(before.routePoints.length - routePoints.length - page.rows).toBeLessThanOrEqual(2);
});

test('a long note that lost its end is not passed off as whole', async () => {
  await fillDatabase();
  await addReaction((await openLocker(email)).db, aReaction({ note: '犬'.repeat(1400) }));
  await closeLocker(email);
  zeroPage(pagesOf('reactions').find(({ type }) => type === 'overflow').number);
  const { locker, salvaged } = await repairLocker(email);
  expect(salvaged.records.reactions).toEqual({ read: 400, of: 401 });
  await expectSound(locker);
});

test('a file that was cut short gives up what is before the cut', async () => {
  await fillDatabase();
  const leaves = leavesOf('reactions');
  const last = leaves[10].number;
  fs.truncateSync(databaseFiles()[0], last * PAGE);
  const { salvaged } = await repairLocker(email);
  const spared = leaves.filter(({ number }) => number <= last);
  expect(salvaged.records.reactions.read).toBe(spared.reduce((sum, { rows }) => sum + rows, 0));
});

test('with nothing readable the log is empty, Location is off, and a backup restores', async () => {
  const before = await fillDatabase();
  fs.writeFileSync(databaseFiles()[0], 'not a database at all');

  const { locker, salvaged } = await repairLocker(email);

  expect(salvaged).toMatchObject({ lostSettings: true, records: { dogs: { read: 0, of: null } } });
  expect(await readUser(locker.db)).toMatchObject({ email, locationEnabled: false });
  await restore(locker, jsonFile(RECORDS));
  expect((await rowsOf(locker)).reactions).toEqual(before.reactions);
});

test('a repair on a full disk changes nothing, and can be tried again', async () => {
  const before = await fillDatabase();
  overwrite(0, new Uint8Array(100));
  const { openDatabaseAsync } = sqlite;
  jest.spyOn(sqlite, 'openDatabaseAsync').mockImplementationOnce(async (name) => {
    const connection = await openDatabaseAsync(name);
    connection.raw.pragma('max_page_count = 50');
    return connection;
  });

  await expect(repairLocker(email)).rejects.toThrow('disk is full');
  expect(databaseFiles()).toHaveLength(1);
  expect(await rowsOf((await repairLocker(email)).locker)).toEqual(before);
});

test('whoever asks for the log during a repair gets the repaired one', async () => {
  await fillDatabase();
  const [{ locker }, meanwhile] = await Promise.all([repairLocker(email), openLocker(email)]);
  expect(meanwhile).toBe(locker);
});

test('each damaged file is kept as it was, until the account is erased', async () => {
  await fillDatabase();
  const damaged = [];
  for (let repairs = 0; repairs < 2; repairs++) {
    zeroPage(leavesOf('reactions')[0].number);
    damaged.push(fs.readFileSync(databaseFiles().at(-1)));
    await repairLocker(email);
    await closeLocker(email);
  }
  const kept = databaseFiles().map((file) => fs.readFileSync(file));
  expect(kept.map((bytes, index) => damaged[index]?.equals(bytes))).toEqual([
    true,
    true,
    undefined,
  ]);

  await eraseLocker(email);
  expect(filesHolding()).toEqual([]);
});
