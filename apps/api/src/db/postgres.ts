import { SECOND } from '@rdt/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { type Connection, migrationsFolder } from './database';

// Short enough for a 503 to reach the app, which gives up after 10 seconds.
const TIMEOUT = 4 * SECOND;

export async function openPostgres(connectionString: string): Promise<Connection> {
  const options = { connectionString, connectionTimeoutMillis: TIMEOUT };

  const client = new pg.Client(options);
  await client.connect();
  try {
    // Instances that start together take turns. Ending the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('reactive-dog-tracker migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }

  const pool = new pg.Pool({ ...options, query_timeout: TIMEOUT });
  // The pool replaces an idle connection that breaks; without a listener, the process would end.
  pool.on('error', () => {});
  return { db: drizzle(pool), close: () => pool.end() };
}
