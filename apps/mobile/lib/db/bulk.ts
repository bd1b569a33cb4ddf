import { getTableColumns, getTableName, type Table } from 'drizzle-orm';

import type { SqlValue } from './connection';
import type { Tx } from './database';

/** Well under SQLite's limit of 32,766. */
const VALUES_PER_STATEMENT = 5000;

export const placeholders = (count: number): string => `(${Array(count).fill('?').join()})`;

/** Inserts rows that have every column, many to a statement. Each replaces any row with its key. */
export async function upsertRows<T extends Table>(
  tx: Tx,
  table: T,
  rows: readonly T['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([name]) => name);
  const replace = names.map((name) => `${name} = excluded.${name}`).join();
  const perStatement = Math.floor(VALUES_PER_STATEMENT / columns.length);

  for (let start = 0; start < rows.length; start += perStatement) {
    const batch = rows.slice(start, start + perStatement);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const [name, column] of columns) {
        values.push(column.mapToDriverValue(row[name]) as SqlValue);
      }
    }
    const tuples = Array(batch.length).fill(placeholders(columns.length)).join();
    await tx.plain(
      `INSERT INTO ${getTableName(table)} (${names.join()}) VALUES ${tuples}
       ON CONFLICT DO UPDATE SET ${replace}`,
      values,
    );
  }
}
