import { instantOf, type Stamp } from '@rdt/core';

export interface Versioned {
  id: string;
  updatedAt: Stamp;
  /** Null while a walk is running. */
  endedAt?: Stamp | null;
  route?: { length: number };
}

const endOf = ({ endedAt }: Versioned) => (endedAt ? instantOf(endedAt) : Number.MAX_SAFE_INTEGER);

/** A walk grows without being edited, so of two copies of one edit the longer is the newer. */
const isNewer = (a: Versioned, b: Versioned) =>
  (instantOf(a.updatedAt) - instantOf(b.updatedAt) ||
    endOf(a) - endOf(b) ||
    (a.route?.length ?? 0) - (b.route?.length ?? 0)) > 0;

/**
 * The records that are newer than the `known` version of the same id, one for each id.
 * A tie goes to the one that was there first.
 */
export function newerRecords<Item extends Versioned>(
  records: readonly Item[],
  known: readonly Versioned[] = [],
): Item[] {
  const latest = new Map(known.map((record) => [record.id, record]));
  const newer = new Map<string, Item>();
  for (const record of records) {
    const rival = latest.get(record.id);
    if (rival && !isNewer(record, rival)) continue;
    latest.set(record.id, record);
    newer.set(record.id, record);
  }
  return [...newer.values()];
}
