import { instantOf, type RoutedWalk, type Stamp } from '@rdt/core';

export interface Versioned {
  id: string;
  updatedAt: Stamp;
}

/**
 * The records that are newer than the `known` version of the same id, one for each id.
 * A tie goes to the one that was there first.
 */
export function newerRecords<Item extends Versioned>(
  records: readonly Item[],
  known: readonly Versioned[] = [],
): Item[] {
  const latest = new Map(known.map(({ id, updatedAt }) => [id, instantOf(updatedAt)]));
  const newer = new Map<string, Item>();
  for (const record of records) {
    const at = instantOf(record.updatedAt);
    if (at <= (latest.get(record.id) ?? -Infinity)) continue;
    latest.set(record.id, at);
    newer.set(record.id, record);
  }
  return [...newer.values()];
}

/** Nothing is recording a restored walk, so one that was running ends at its last point. */
export function asCompleted(walk: RoutedWalk): RoutedWalk {
  if (walk.state === 'completed' && walk.endedAt !== null) return walk;
  const endedAt = walk.route.reduce(
    (last, { t }) => (instantOf(t) > instantOf(last) ? t : last),
    walk.endedAt ?? walk.startedAt,
  );
  return { ...walk, state: 'completed', endedAt };
}
