import Sqlite from 'better-sqlite3';

import type { Connection } from '../lib/db/connection';

/** Real SQLite behind the calls that the app makes of expo-sqlite. */
export function connectToFile(
  path: string | Buffer = ':memory:',
): Connection & { raw: Sqlite.Database } {
  const raw = new Sqlite(path);
  // As on a phone, where SQLite is not in defensive mode and foreign keys start off.
  raw.unsafeMode();
  raw.pragma('foreign_keys = OFF');
  // The driver's error class can come from another test's realm, where it is no `Error`.
  const attempt = async <T>(work: () => T) => {
    try {
      return work();
    } catch (error) {
      throw new Error((error as Error).message);
    }
  };
  return {
    raw,
    execAsync: (source) => attempt(() => void raw.exec(source)),
    closeAsync: () => attempt(() => void raw.close()),
    prepareAsync: (source) =>
      attempt(() => {
        const statement = raw.prepare(source);
        return {
          finalizeAsync: async () => undefined,
          executeForRawResultAsync: (params) =>
            attempt(() => {
              if (!statement.reader) statement.run(params);
              const rows = statement.reader ? statement.raw().all(params) : [];
              return { getAllAsync: async () => rows };
            }),
        };
      }),
  };
}
