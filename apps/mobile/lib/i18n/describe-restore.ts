import { type ArchiveError, LIMITS, MEGABYTE, type Shortfall } from '@rdt/archive';

import type { Restored } from '../export/restore-export';
import { t } from '.';
import { describeCounts, joinAll } from './describe-counts';

const MOST_NAMED = 3;

const sentences = (...all: (string | false)[]) => all.filter(Boolean).join(' ');

function nameFiles(files: readonly string[]): string[] {
  const count = files.length - MOST_NAMED;
  const others = count > 0 ? [t('settings.restore.moreFiles', { count })] : [];
  return [...files.slice(0, MOST_NAMED), ...others];
}

export function describeRestored({ counts, dogId, shortfall, ignored }: Restored): string {
  const what = describeCounts(counts);
  const nothing = dogId === null ? 'empty' : 'nothingNew';
  return sentences(
    what ? t('settings.restore.done', { what }) : t(`settings.restore.${nothing}`),
    shortfall !== null && t('settings.restore.stillMissing'),
    ignored.length > 0 && t('settings.restore.ignored', { files: joinAll(nameFiles(ignored)) }),
  );
}

export function describeShortfall({ records, files, damaged }: Shortfall): string {
  const what = joinAll([describeCounts(records), ...nameFiles(files)].filter(Boolean));
  const unread = joinAll(nameFiles([...new Set(damaged.map(({ file }) => file))]));
  return sentences(
    what !== '' && t('settings.restore.incomplete.missing', { what }),
    unread !== '' && t('settings.restore.incomplete.unread', { files: unread }),
    t('settings.restore.incomplete.hint'),
  );
}

export function describeRefusal({ problem, file, record }: ArchiveError): string {
  const cause = t(`settings.restore.problem.${problem}`, {
    file,
    record: record
      ? t(`settings.restore.record.${record.kind}`, {
          position: record.position,
          id: record.id ?? t('common.none'),
        })
      : '',
    field: record?.field ?? 'id',
    fileLimit: LIMITS.file / MEGABYTE,
    zipLimit: LIMITS.zip / MEGABYTE,
  });
  return t('settings.restore.refused', { cause });
}
