import path from 'node:path';

import { sql } from 'drizzle-orm';

import { filesHolding, Paths } from '@/testing/doubles/expo-file-system';
import { aReaction, keepSheetDraft, openTestDb } from '@/testing/records';
import { connectToFile } from '@/testing/sqlite';

import { openDatabase } from './database';
import { discardDraft } from './drafts';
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
  raw.exec('VACUUM');
  raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true })}`);

  await expect(addReaction(db, reaction)).rejects.toThrow(/^database or disk is full$/);
  expect(await readReaction(db, reaction.id)).toBeNull();

  raw.pragma('max_page_count = 1000');
  await addReaction(db, reaction);
  expect(await readReaction(db, reaction.id)).toEqual(reaction);
});

const openOnDisk = () => openTestDb({ path: path.join(Paths.document.path, 'log.db') });

test.each([
  ['a few words', 'the neighbour’s name'],
  ['more than a page', '犬'.repeat(1900)],
])('text taken out of a draft is in no file: %s', async (_, note) => {
  const { db } = await openOnDisk();
  const form = aReaction({ note, triggerDetail: 'Postman' });
  const words = note.slice(0, 20);
  await keepSheetDraft(db, form);
  expect(filesHolding(words)).toHaveLength(1);

  await keepSheetDraft(db, { ...form, note: null });
  expect(filesHolding(words)).toEqual([]);
  await discardDraft(db, { kind: 'reaction', id: form.id });
  expect(filesHolding('Postman')).toEqual([]);
  await db.close();
});

test('a write stands when its checkpoint fails, and the next write makes up for it', async () => {
  const { db, connection } = await openOnDisk();
  await addReaction(db, aReaction({ note: 'regretted' }));
  const { execAsync } = connection;
  connection.execAsync = (source) =>
    source.includes('checkpoint') ? Promise.reject(new Error('disk I/O error')) : execAsync(source);

  await db.erase((tx) => tx.plain('DELETE FROM reactions'));
  expect(await db.read((tx) => tx.plain('SELECT id FROM reactions'))).toEqual([]);
  expect(filesHolding('regretted')).not.toEqual([]);

  connection.execAsync = execAsync;
  await addReaction(db, aReaction());
  expect(filesHolding('regretted')).toEqual([]);
  await db.close();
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
