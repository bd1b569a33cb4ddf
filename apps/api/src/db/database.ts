import { fileURLToPath } from 'node:url';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Database = PgDatabase<PgQueryResultHKT>;

export interface Connection {
  db: Database;
  close(): Promise<void>;
}

/** The build copies this folder next to the bundle, so the path holds there too. */
export const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
