import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { isDamage } from '../errors';
import { type Connection, inTransaction, type SqlValue } from './connection';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { openStatements, type Query } from './statements';

/** Runs queries. It exists only inside a job, which has the connection to itself. */
export type Tx = SqliteRemoteDatabase & {
  /** Plain SQL, for thousands of rows at a time: without a JIT, Drizzle is too slow for those. */
  plain: Query;
};

type Job = <T>(work: (tx: Tx) => PromiseLike<T>) => Promise<T>;

/**
 * One account's log: one connection and one queue, so that no job sees another's half-done work.
 * A job must not wait for another job.
 */
export interface Database {
  read: Job;
  /** All or nothing, and on disk when the promise resolves. */
  write: Job;
  /** A write that also clears what it removed out of the write-ahead log. For drafts. */
  scrub: Job;
  /** A scrub that edits or removes saved records. A locker then removes their copies too. */
  erase: Job;
  /** Resolves with the error of the first job that finds the file damaged. */
  damage: Promise<unknown>;
  close(): Promise<void>;
}

const SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Drizzle's own error quotes the query's values, the owner's notes among them. */
function throwCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

/** Takes over the connection. If the log cannot be opened, it is closed and left as it was. */
export async function openDatabase(connection: Connection): Promise<Database> {
  try {
    await connection.execAsync(SETTINGS);
    await migrate(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const { query, release } = openStatements(connection);
  const builder = drizzle(async (source, params: SqlValue[], method) => {
    const rows = await query(source, params);
    // For `get`, Drizzle wants the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const tx: Tx = Object.assign(builder, { plain: query });

  let onDamage: (error: unknown) => void;
  const damage = new Promise((resolve) => (onDamage = resolve));

  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<T>(job: () => PromiseLike<T>): Promise<T> {
    const result = queue.then(job).catch(throwCause);
    queue = result.catch((error: unknown) => isDamage(error) && onDamage(error));
    return result;
  }

  let checkpointOwed = false;
  async function commit<T>(work: (tx: Tx) => PromiseLike<T>, clears: boolean): Promise<T> {
    const result = await inTransaction(connection, async () => work(tx));
    checkpointOwed ||= clears;
    // The write stands even if the disk has no room for this. The next one tries again.
    if (checkpointOwed) {
      checkpointOwed = await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').then(
        () => false,
        () => true,
      );
    }
    return result;
  }

  const scrub: Job = (work) => enqueue(() => commit(work, true));

  return {
    read: (work) => enqueue(() => work(tx)),
    write: (work) => enqueue(() => commit(work, false)),
    scrub,
    erase: scrub,
    damage,
    close: () => enqueue(() => release().then(() => connection.closeAsync())),
  };
}
