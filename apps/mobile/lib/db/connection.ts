export type SqlValue = string | number | null;

interface Statement {
  executeForRawResultAsync(params: SqlValue[]): Promise<{ getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of an expo-sqlite database that the app uses. */
export interface Connection {
  execAsync(source: string): Promise<void>;
  prepareAsync(source: string): Promise<Statement>;
  closeAsync(): Promise<void>;
}

/** Runs one statement and returns its rows as arrays of values. */
export async function queryRows(connection: Connection, source: string, params: SqlValue[] = []) {
  const statement = await connection.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync(params);
    return (await result.getAllAsync()) as SqlValue[][];
  } finally {
    // Finalising a failed statement repeats its failure in vaguer words.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses to do so again.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
