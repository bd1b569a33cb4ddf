import { RECORD_KINDS, type RecordCounts } from '@rdt/core';

import { t } from '.';

/** "a, b and c" */
export function joinAll(items: readonly string[]): string {
  const most = items.slice(0, -1).join(', ');
  const last = items[items.length - 1] ?? '';
  return most ? t('settings.and', { most, last }) : last;
}

/** "1 dog, 3 walks and 12 logs". It is empty when there is nothing. */
export const describeCounts = (counts: RecordCounts): string =>
  joinAll(
    RECORD_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
      t(`settings.counts.${kind}`, { count: counts[kind] }),
    ),
  );

export const describeDogCounts = (counts: RecordCounts): string =>
  describeCounts(counts) || t('settings.counts.none');
