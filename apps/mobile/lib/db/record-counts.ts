import { perKind, RECORD_KINDS, type RecordCounts, type RecordKind } from '@rdt/core';

import type { Database, Tx } from './database';

// Each kind of record has a table of its name.

/** The kinds whose records belong to a dog. */
export const DOG_OWNED = RECORD_KINDS.filter((kind) => kind !== 'dogs');

async function count(tx: Tx, kinds: RecordKind[], where = '', values: string[] = []) {
  const counts = perKind(() => 0);
  for (const kind of kinds) {
    const [row] = await tx.plain(`SELECT count(*) FROM ${kind} ${where}`, values);
    counts[kind] = Number(row?.[0]);
  }
  return counts;
}

export const countRecords = (tx: Tx): Promise<RecordCounts> => count(tx, RECORD_KINDS);

/** What the dog has, not counting the dog. */
export const readDogCounts = (db: Database, dogId: string): Promise<RecordCounts> =>
  db.read((tx) => count(tx, DOG_OWNED, 'WHERE dogId = ?', [dogId]));
