import { randomUUID } from 'node:crypto';

import pg from 'pg';

/** Set by scripts/with-postgres.sh. Without it, the tests run on PGlite alone. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string, url = postgresUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase() {
  if (!postgresUrl) throw new Error('TEST_DATABASE_URL is not set.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;

  return {
    url: url.href,
    run: (statements: string) => administer(statements, url.href),
    async goDown() {
      await administer(`alter database ${name} allow_connections false`);
      await administer(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
    },
    comeBack: () => administer(`alter database ${name} allow_connections true`),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
