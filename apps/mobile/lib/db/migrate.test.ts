import { getTableColumns, getTableName } from 'drizzle-orm';

import { aReaction, openTestDb } from '@/testing/records';
import { connectToFile } from '@/testing/sqlite';

import { openDatabase } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { addReaction } from './reactions';
import * as tables from './tables';

async function dbOfFifty() {
  const opened = await openTestDb();
  for (let count = 0; count < 50; count++) await addReaction(opened.db, aReaction());
  return opened;
}

test('a migration that fails halfway changes nothing', async () => {
  const { connection, raw } = await dbOfFifty();
  const faulty = 'DELETE FROM reactions WHERE rowid > 25; ALTER TABLE missing ADD COLUMN x';

  await expect(migrate(connection, [...MIGRATIONS, faulty])).rejects.toThrow('no such table');

  expect(raw.prepare('SELECT count(*) FROM reactions').pluck().get()).toBe(50);
  expect(raw.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
});

test('each migration runs once', async () => {
  const { connection, raw } = await dbOfFifty();
  const next = [...MIGRATIONS, 'UPDATE reactions SET score = score + 1'];

  await migrate(connection, next);
  await migrate(connection, next);

  expect(raw.prepare('SELECT DISTINCT score FROM reactions').pluck().all()).toEqual([8]);
});

test('a log from a newer app is refused and closed', async () => {
  const connection = connectToFile();
  connection.raw.pragma(`user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'newerDatabase' });
  expect(connection.raw.open).toBe(false);
});

test.each(Object.values(tables).map((table) => [getTableName(table), table]))(
  'queries and migrations agree on the columns of %s',
  async (name, table) => {
    const { raw } = await openTestDb();
    const created = raw.prepare(`SELECT name FROM pragma_table_info('${name}')`).pluck().all();
    expect(Object.keys(getTableColumns(table)).sort()).toEqual([...created].sort());
  },
);

test('rebuilding a table keeps the rows that refer to it', async () => {
  const { connection, raw } = await dbOfFifty();
  const definition = raw.prepare("SELECT sql FROM sqlite_schema WHERE name = 'dogs'").pluck().get();
  const rebuild = `${definition.replace('dogs', 'newDogs')};
    INSERT INTO newDogs SELECT * FROM dogs; DROP TABLE dogs; ALTER TABLE newDogs RENAME TO dogs`;

  await migrate(connection, [...MIGRATIONS, rebuild]);

  expect(raw.prepare('SELECT count(*) FROM reactions').pluck().get()).toBe(50);
  raw.exec('DELETE FROM dogs');
  expect(raw.prepare('SELECT count(*) FROM reactions').pluck().get()).toBe(0);
});

test('a migration that leaves rows without their dog is not committed', async () => {
  const { connection, raw } = await dbOfFifty();

  await expect(migrate(connection, [...MIGRATIONS, 'DELETE FROM dogs'])).rejects.toThrow(
    'foreign key',
  );

  expect(raw.prepare('SELECT count(*) FROM dogs').pluck().get()).toBe(1);
  expect(raw.pragma('foreign_keys', { simple: true })).toBe(1);
});
