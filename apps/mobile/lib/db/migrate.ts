import { Failure } from '../errors';
import { type Connection, inTransaction } from './connection';
import { openStatements } from './statements';

/** Applies the migrations that the file lacks, each whole or not at all. */
export async function migrate(connection: Connection, migrations: readonly string[]) {
  const statements = openStatements(connection);
  const [row] = await statements.query('PRAGMA user_version');
  await statements.release();
  const applied = Number(row?.[0]);
  if (applied > migrations.length) throw new Failure('newerDatabase');

  for (let version = applied + 1; version <= migrations.length; version++) {
    await inTransaction(connection, () =>
      connection.execAsync(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
