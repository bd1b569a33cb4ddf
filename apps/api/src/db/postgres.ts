import { SECOND } from '@rdt/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { settleAddressKey } from './address-key';
import { type Connection, migrationsFolder } from './database';

// Short enough for a 503 to reach the app, which gives up after 10 seconds.
const TIMEOUT = 4 * SECOND;

async function prepare(client: pg.Client, addressKey?: string) {
  await client.connect();
  try {
    // Instances that start together take turns. Ending the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('reactive-dog-tracker migrations'))");
    const db = drizzle(client);
    await migrate(db, { migrationsFolder });
    return await settleAddressKey(db, addressKey);
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  connectionString: string,
  addressKey?: string,
): Promise<Connection> {
  const options = { connectionString, connectionTimeoutMillis: TIMEOUT };

  const { hashAddress } = await prepare(new pg.Client(options), addressKey);

  const pool = new pg.Pool({ ...options, query_timeout: TIMEOUT });
  // The pool replaces an idle connection that breaks; without a listener, the process would end.
  pool.on('error', () => {});
  return { db: drizzle(pool), hashAddress, close: () => pool.end() };
}
