import { fileURLToPath } from 'node:url';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Database = PgDatabase<PgQueryResultHKT>;

export interface Store {
  db: Database;
  /** Gives what the database holds in place of an e-mail address. */
  hashAddress(email: string): string;
}

export interface Connection extends Store {
  close(): Promise<void>;
}

/** The build copies this folder next to the bundle, so the path holds there too. */
export const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
