import { perKind, RECORD_KINDS, type RecordKind } from '@rdt/core';

import { diskFaultOf, isDamage } from '../../errors';
import { placeholders } from '../bulk';
import { type Connection, inTransaction, type SqlValue } from '../connection';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { openStatements, type Query } from '../statements';
import { mendReferences } from './mend-references';
import { type Attempt, readRouteOf, readTable } from './read-around';

/** How many rows could be read, and how many there were, where that can be told. */
export interface Share {
  read: number;
  of: number | null;
}

export interface Salvaged {
  records: Record<RecordKind, Share>;
  lostRoutes: boolean;
  lostSettings: boolean;
  lostDrafts: boolean;
}

/** Each table's columns, separated by commas. */
type Tables = Map<string, string>;

const TABLES = `
  SELECT tables.name, group_concat(columns.name)
  FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' GROUP BY tables.name`;

/** A disk that is full or failing says nothing about a row, so it stops the copy. */
const forgiving =
  (query: Query): Attempt =>
  (source, params) =>
    query(source, params).catch((error: unknown) => {
      if (diskFaultOf(error) && !isDamage(error)) throw error;
      return null;
    });

/**
 * Gives the fresh file the tables that the damaged one has, and returns them.
 * A file without its header no longer states its version, which then shows in those columns.
 */
async function matchVersion(attempt: Attempt, fresh: Connection, query: Query) {
  const stated = Number((await attempt('PRAGMA user_version'))?.[0] ?? 0);
  const theirs = (await attempt(TABLES)) ?? [];
  for (let version = 1; ; version++) {
    await migrate(fresh, MIGRATIONS.slice(0, version));
    const ours: Tables = new Map((await query(TABLES)) as [string, string][]);
    const matches = theirs.every(([table, columns]) => ours.get(String(table)) === columns);
    if (version === MIGRATIONS.length || (stated ? version >= stated : matches)) return ours;
  }
}

/** A page of noise can pass for rows. The table's constraints turn those away, one by one. */
async function insertRows(query: Query, into: string, rows: SqlValue[][]): Promise<void> {
  if (rows.length === 0) return;
  const tuples = rows.map((row) => placeholders(row.length)).join();
  if (await forgiving(query)(`INSERT INTO ${into} VALUES ${tuples}`, rows.flat())) return;
  if (rows.length > 1) for (const row of rows) await insertRows(query, into, [row]);
}

/** A long row that lost its last page reads without an error, with nothing in its last columns. */
function tornRowsOf(table: string): string {
  if (table === 'drafts') return 'NOT json_valid(form)';
  return RECORD_KINDS.some((kind) => kind === table) ? 'julianday(updatedAt) IS NULL' : 'false';
}

async function copyTable(attempt: Attempt, query: Query, table: string, columns: string) {
  let seen = 0;
  const whole = await readTable(attempt, table, columns, (rows) => {
    seen += rows.length;
    return insertRows(query, `${table} (${columns})`, rows);
  });
  await query(`DELETE FROM ${table} WHERE ${tornRowsOf(table)}`);
  const counting = `SELECT count(*) FROM ${table}`;
  // SQLite counts in an index, which may have been spared.
  const had = whole ? seen : (await attempt(counting))?.[0];
  return { read: Number((await query(counting))[0]), of: had === undefined ? null : Number(had) };
}

async function copyRoutes(attempt: Attempt, query: Query, columns: string): Promise<boolean> {
  const keep = (rows: SqlValue[][]) => insertRows(query, `routePoints (${columns})`, rows);
  let whole = true;
  for (const [walkId = null] of await query('SELECT id FROM walks')) {
    whole = (await readRouteOf(attempt, walkId, columns, keep)) && whole;
  }
  return whole;
}

async function copyRows(attempt: Attempt, query: Query, tables: Tables): Promise<Salvaged> {
  const shares = new Map<string, Share>();
  for (const [table, columns] of tables) {
    if (table !== 'routePoints') shares.set(table, await copyTable(attempt, query, table, columns));
  }
  const shareOf = (table: string) => shares.get(table) ?? { read: 0, of: 0 };
  return {
    records: perKind(shareOf),
    lostRoutes: !(await copyRoutes(attempt, query, String(tables.get('routePoints')))),
    lostSettings: shareOf('users').read === 0,
    lostDrafts: shareOf('drafts').read !== shareOf('drafts').of,
  };
}

/** Copies every row that can still be read into an empty file, and brings that up to date. */
export async function salvage(damaged: Connection, fresh: Connection, email: string) {
  const [source, target] = [openStatements(damaged), openStatements(fresh)];
  const [attempt, query] = [forgiving(source.query), target.query];
  try {
    // With this, SQLite reads a file that is cut short, or has lost part of its list of tables.
    await attempt('PRAGMA writable_schema = ON');
    const tables = await matchVersion(attempt, fresh, query);
    await fresh.execAsync('PRAGMA foreign_keys = OFF');
    const salvaged = await inTransaction(fresh, async () => {
      const copied = await copyRows(attempt, query, tables);
      await mendReferences(query, email);
      return copied;
    });
    await migrate(fresh, MIGRATIONS);
    return salvaged;
  } finally {
    await source.release();
    await target.release();
  }
}
