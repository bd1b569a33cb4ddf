import { RECORD_KINDS } from '@rdt/core';

import type { Salvaged, Share } from '../db/repair/salvage';
import { t } from '.';

export type { Salvaged };

const isWhole = ({ read, of }: Share) => read === of;

function formatShare({ read, of }: Share): string {
  if (of !== null) return t('errors.repair.share', { read, of });
  return read ? t('errors.repair.unknownShare', { read }) : t('errors.repair.noShare');
}

/** How a repair went, what to do next, and how much of each kind of record it could read. */
export function describeRepair({ records, lostRoutes, lostDrafts, lostSettings }: Salvaged) {
  const shares = Object.values(records);
  const nothingLost = shares.every(isWhole) && !lostRoutes && !lostDrafts && !lostSettings;
  const anyRead = shares.some(({ read }) => read > 0);
  const outcome = nothingLost ? 'all' : anyRead ? 'part' : 'none';
  const losses = [
    !isWhole(records.dogs) && t('errors.repair.lost.dogs'),
    lostRoutes && t('errors.repair.lost.routes'),
    lostDrafts && t('errors.repair.lost.drafts'),
  ].filter((loss) => anyRead && loss);
  if (lostSettings) losses.push(t('errors.repair.lost.settings'));
  return {
    anyRead,
    title: t(`errors.repair.outcome.${outcome}.title`),
    next: t(`errors.repair.outcome.${outcome}.next`),
    shares: RECORD_KINDS.filter((kind) => records[kind].of !== 0).map((kind) => ({
      title: t(`errors.repair.kind.${kind}`),
      value: formatShare(records[kind]),
    })),
    losses: losses.join(' '),
  };
}
