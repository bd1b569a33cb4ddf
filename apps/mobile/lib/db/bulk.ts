import { getTableColumns, getTableName, type Table } from 'drizzle-orm';

import type { SqlValue } from './connection';
import type { Tx } from './database';

/** Well under SQLite's limit of 32,766. */
const VALUES_PER_STATEMENT = 5000;

export const placeholders = (count: number): string => `(${Array(count).fill('?').join()})`;

/**
 * Inserts rows, many to a statement. Each replaces any row with its key. `values` has them one after
 * another, as the driver takes them.
 */
export async function upsertValues(
  tx: Tx,
  table: Table,
  columns: readonly string[],
  values: readonly SqlValue[],
): Promise<void> {
  const replace = columns.map((name) => `${name} = excluded.${name}`).join();
  const perStatement = VALUES_PER_STATEMENT - (VALUES_PER_STATEMENT % columns.length);
  for (let start = 0; start < values.length; start += perStatement) {
    const batch = values.slice(start, start + perStatement);
    const tuples = Array(batch.length / columns.length)
      .fill(placeholders(columns.length))
      .join();
    await tx.plain(
      `INSERT INTO ${getTableName(table)} (${columns.join()}) VALUES ${tuples}
       ON CONFLICT DO UPDATE SET ${replace}`,
      batch,
    );
  }
}

/** `upsertValues` for rows that have every column. */
export function upsertRows<T extends Table>(tx: Tx, table: T, rows: readonly T['$inferSelect'][]) {
  const columns = getTableColumns(table);
  const entries = Object.entries(columns);
  const values: SqlValue[] = [];
  for (const row of rows) {
    for (const [name, column] of entries)
      values.push(column.mapToDriverValue(row[name]) as SqlValue);
  }
  return upsertValues(tx, table, Object.keys(columns), values);
}
