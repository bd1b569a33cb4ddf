import { Failure } from '../errors';
import { type Connection, inTransaction } from './connection';
import { openStatements } from './statements';

async function pragma(connection: Connection, name: string) {
  const statements = openStatements(connection);
  return statements.query(`PRAGMA ${name}`).finally(statements.release);
}

/**
 * Applies the migrations that the file lacks, each whole or not at all. Foreign keys are off
 * meanwhile, or dropping a table to rebuild it would delete every row that refers to it.
 */
export async function migrate(connection: Connection, migrations: readonly string[]) {
  const [row] = await pragma(connection, 'user_version');
  const applied = Number(row?.[0]);
  if (applied > migrations.length) throw new Failure('newerDatabase');
  if (applied === migrations.length) return;

  await connection.execAsync('PRAGMA foreign_keys = OFF');
  try {
    for (let version = applied + 1; version <= migrations.length; version++) {
      await inTransaction(connection, async () => {
        await connection.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`);
        const [orphan] = await pragma(connection, 'foreign_key_check');
        if (orphan) throw new Error(`Migration ${version} broke a foreign key of ${orphan[0]}`);
      });
    }
  } finally {
    await connection.execAsync('PRAGMA foreign_keys = ON');
  }
}
