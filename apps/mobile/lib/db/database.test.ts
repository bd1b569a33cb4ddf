import { sql } from 'drizzle-orm';

import { aReaction, openTestDb } from '@/testing/records';
import { connectToFile } from '@/testing/sqlite';

import { openDatabase } from './database';
import { addReaction, readReaction } from './reactions';

test('a read never sees a write that is still under way, or one that failed', async () => {
  const { db } = await openTestDb();
  const failing = db.write(async (tx) => {
    await tx.run(sql`UPDATE dogs SET name = 'Half'`);
    await new Promise((resolve) => setTimeout(resolve, 10));
    throw new Error('interrupted');
  });
  const reading = db.read((tx) => tx.get(sql`SELECT name FROM dogs`));

  await expect(failing).rejects.toThrow('interrupted');
  expect(await reading).toEqual(['Biscuit']);
});

test('a full disk is named without quoting the note, and the next save works', async () => {
  const { db, raw } = await openTestDb();
  const reaction = aReaction({ note: '🐕'.repeat(1000) });
  raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true })}`);

  await expect(addReaction(db, reaction)).rejects.toThrow(/^database or disk is full$/);
  expect(await readReaction(db, reaction.id)).toBeNull();

  raw.pragma('max_page_count = 1000');
  await addReaction(db, reaction);
  expect(await readReaction(db, reaction.id)).toEqual(reaction);
});

test.each([
  'score = 11',
  'recoveryMinutes = 241',
  "triggerCategory = 'cat'",
  "dogId = 'nobody'",
  'lat = 91',
])('the database itself refuses %s', async (change) => {
  const { db } = await openTestDb();
  await addReaction(db, aReaction());
  const breaking = db.write((tx) => tx.run(sql.raw(`UPDATE reactions SET ${change}`)));
  await expect(breaking).rejects.toThrow('constraint failed');
});

test('a statement is prepared once, and every one is finalised before the log closes', async () => {
  const connection = connectToFile();
  const [prepared, open] = [[], new Set()];
  const { prepareAsync } = connection;
  connection.prepareAsync = async (source) => {
    const statement = await prepareAsync(source);
    prepared.push(source);
    open.add(statement);
    return { ...statement, finalizeAsync: async () => void open.delete(statement) };
  };
  const db = await openDatabase(connection);
  const ask = (source, params) => db.read((tx) => tx.plain(source, params));

  for (let count = 0; count < 200; count++) {
    expect(await ask('SELECT ?', [count])).toEqual([[count]]);
    await ask(`SELECT ${count}`);
  }
  await expect(ask('SELECT json(?)', ['{'])).rejects.toThrow('malformed JSON');

  expect(prepared.filter((source) => source === 'SELECT ?')).toHaveLength(1);
  expect(open.size).toBeLessThan(100);
  await db.close();
  expect(open.size).toBe(0);
});
