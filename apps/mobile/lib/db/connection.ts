export type SqlValue = string | number | null;

export interface Statement {
  executeForRawResultAsync(params: SqlValue[]): Promise<{ getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of an expo-sqlite database that the app uses. */
export interface Connection {
  execAsync(source: string): Promise<void>;
  prepareAsync(source: string): Promise<Statement>;
  closeAsync(): Promise<void>;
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
