import type { Connection, SqlValue, Statement } from './connection';

export type Query = (source: string, params?: SqlValue[]) => Promise<SqlValue[][]>;

const MOST_KEPT = 64;

// Finalising a failed statement repeats its failure in vaguer words.
const finalize = (statement: Statement) => statement.finalizeAsync().catch(() => undefined);

/**
 * Runs one statement at a time and returns its rows as arrays of values. Recent statements stay
 * prepared, because each call into SQLite crosses to another thread and back.
 */
export function openStatements(connection: Connection) {
  // In order of use, the latest last.
  const kept = new Map<string, Statement>();

  async function keepAtMost(count: number) {
    for (const [source, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(source);
      await finalize(statement);
    }
  }

  const query: Query = async (source, params = []) => {
    const statement = kept.get(source) ?? (await connection.prepareAsync(source));
    kept.delete(source);
    try {
      const rows = await (await statement.executeForRawResultAsync(params)).getAllAsync();
      kept.set(source, statement);
      await keepAtMost(MOST_KEPT);
      return rows as SqlValue[][];
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  };

  return { query, release: () => keepAtMost(0) };
}
