import { type Dog, dogSchema } from '@rdt/core';
import { eq, sql } from 'drizzle-orm';

import type { Database, Tx } from './database';
import { dogColumns, dogRow } from './rows';
import { dogs } from './tables';

/** In the order in which they were added. */
export const selectDogs = (tx: Tx) =>
  tx
    .select(dogColumns)
    .from(dogs)
    .orderBy(sql`rowid`);

export const listDogs = (db: Database): Promise<Dog[]> => db.read(selectDogs);

export const saveDog = (db: Database, dog: Dog) =>
  db.erase((tx) => {
    const row = dogRow(dogSchema.parse(dog));
    return tx.insert(dogs).values(row).onConflictDoUpdate({ target: dogs.id, set: row });
  });

/** Takes the dog's walks, routes, reactions and drafts with it. */
export const deleteDog = (db: Database, id: string) =>
  db.erase((tx) => tx.delete(dogs).where(eq(dogs.id, id)));
