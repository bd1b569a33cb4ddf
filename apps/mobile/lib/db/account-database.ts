import { type Database, openDatabase } from './database';
import { connectTo, deleteDatabaseFiles, isSetAside, setAside } from './files';
import { connectToDamaged } from './repair/connect-to-damaged';
import { salvage, type Salvaged } from './repair/salvage';
import { openStatements } from './statements';

// An account's database is the first of `key.db`, `key-1.db`, … that has not been set aside as damaged.
// No file is ever moved, so a repair that is cut short leaves everything as it was.

const nameOf = (key: string, repairs: number) => (repairs ? `${key}-${repairs}.db` : `${key}.db`);

async function countRepairs(key: string): Promise<number> {
  let repairs = 0;
  while (await isSetAside(nameOf(key, repairs))) repairs++;
  return repairs;
}

export const openAccountDatabase = async (key: string): Promise<Database> =>
  openDatabase(await connectTo(nameOf(key, await countRepairs(key))));

async function copyWhatIsLeft(from: string, to: string, email: string): Promise<Salvaged> {
  const fresh = await connectTo(to);
  try {
    const { query, release } = openStatements(fresh);
    const [pageSize] = await query('PRAGMA page_size').finally(release);
    const damaged = await connectToDamaged(from, Number(pageSize));
    return await salvage(damaged, fresh, email).finally(() => damaged.closeAsync());
  } finally {
    await fresh.closeAsync();
  }
}

/** Sets the closed database aside, for a new one that has all of it that can still be read. */
export async function repairAccountDatabase(key: string, email: string): Promise<Salvaged> {
  const repairs = await countRepairs(key);
  const [damaged, fresh] = [nameOf(key, repairs), nameOf(key, repairs + 1)];
  // An earlier try may have been cut short.
  await deleteDatabaseFiles(fresh);
  try {
    const salvaged = await copyWhatIsLeft(damaged, fresh, email);
    await setAside(damaged);
    return salvaged;
  } catch (error) {
    await deleteDatabaseFiles(fresh);
    throw error;
  }
}

/** Deletes the closed database, those set aside before it, and what an unfinished repair left. */
export async function deleteAccountDatabases(key: string): Promise<void> {
  for (let repairs = (await countRepairs(key)) + 1; repairs >= 0; repairs--) {
    await deleteDatabaseFiles(nameOf(key, repairs));
  }
}
