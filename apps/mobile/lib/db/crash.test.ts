import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { sandbox } from '@/testing/doubles/expo-file-system';
import { openTestDb } from '@/testing/records';

const KILLS = 100;

/** Kills the writer a little after its first save, and returns the saves that it acknowledged. */
async function writeAndKill(writer, file, delay) {
  const child = spawn(process.execPath, [writer, file], { stdio: ['ignore', 'pipe', 'inherit'] });
  let printed = '';
  child.stdout.on('data', (chunk) => (printed += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delay));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return printed.split('\n').slice(0, -1);
}

test('being killed mid-write loses no acknowledged save and leaves no half record', async () => {
  const writer = path.join(sandbox, 'writer.cjs');
  const file = path.join(sandbox, 'log.db');
  buildSync({
    entryPoints: [require.resolve('@/testing/endless-writer')],
    outfile: writer,
    bundle: true,
    platform: 'node',
    alias: { 'better-sqlite3': require.resolve('better-sqlite3') },
    external: [require.resolve('better-sqlite3')],
  });

  const acknowledged = [];
  for (let kill = 0; kill < KILLS; kill++) {
    acknowledged.push(...(await writeAndKill(writer, file, (kill * 7) % 25)));
  }

  const { db, raw } = await openTestDb({ path: file });
  const column = (source) => raw.prepare(source).pluck().all();
  const stored = new Set(column('SELECT id FROM reactions WHERE length(note) = 2000'));
  expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS);
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(column('SELECT id FROM drafts WHERE id IN (SELECT id FROM reactions)')).toEqual([]);
  expect(column('SELECT DISTINCT count(*) FROM routePoints GROUP BY walkId')).toEqual([20]);
  expect(column("SELECT id FROM walks WHERE (state = 'active') != (endedAt IS NULL)")).toEqual([]);
  expect(column('PRAGMA integrity_check')).toEqual(['ok']);
  expect(column('PRAGMA foreign_key_check')).toEqual([]);
  await db.close();
}, 300_000);
