import { type ArchiveError, LIMITS, MEGABYTE } from '@rdt/archive';
import { RECORD_KINDS } from '@rdt/core';

import type { Restored } from '../db/restore';
import { t } from '.';

export function describeRestored({ counts, dogId }: Restored): string {
  const parts = RECORD_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(`settings.restore.${kind}`, { count: counts[kind] }),
  );
  const last = parts.pop();
  if (!last) return t(dogId === null ? 'settings.restore.empty' : 'settings.restore.nothingNew');
  const what = parts.length ? t('settings.restore.and', { most: parts.join(', '), last }) : last;
  return t('settings.restore.done', { what });
}

export function describeRefusal({ problem, file, detail, record }: ArchiveError): string {
  const cause = t(`settings.restore.problem.${problem}`, {
    file,
    detail,
    record: record
      ? t(`settings.restore.record.${record.kind}`, {
          position: record.position,
          id: record.id ?? t('common.none'),
        })
      : '',
    fileLimit: LIMITS.file / MEGABYTE,
    zipLimit: LIMITS.zip / MEGABYTE,
  });
  return t('settings.restore.refused', { cause });
}
