import { perKind, RECORD_KINDS, type RecordCounts } from '@rdt/core';

import type { Tx } from './database';

/** Each kind of record has a table of its name. */
export async function countRecords(tx: Tx): Promise<RecordCounts> {
  const counts = RECORD_KINDS.map((kind) => `(SELECT count(*) FROM ${kind})`);
  const [row = []] = await tx.plain(`SELECT ${counts.join()}`);
  return perKind((kind) => Number(row[RECORD_KINDS.indexOf(kind)]));
}
