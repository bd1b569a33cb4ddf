import type { DistanceOutlook } from '@rdt/core';

import { t } from '.';
import { formatCalmFrom, formatWhere, joinSentences } from './format-insights';

/** A longer way to go than this many calm logs is not put into a number. */
const WITHIN_REACH = 5;

function describeMissing(outlook: DistanceOutlook): string | null {
  if (outlook.kind === 'fartherFallsShort') {
    const { distance, calm, count } = outlook.farther;
    return t('insights.distance.fartherFallsShort', { where: formatWhere(distance), calm, count });
  }
  if (!('needed' in outlook)) return null;
  return outlook.needed <= WITHIN_REACH
    ? t('insights.distance.nearly', { count: outlook.needed })
    : t('insights.distance.notCalmEnough');
}

/** The calm distance, or the best band so far and what is missing. No distance is called safe. */
export function describeDistance(outlook: DistanceOutlook): { answer: string; note: string } {
  if (outlook.kind === 'noDistances') {
    return {
      answer: t('insights.distance.noDistances'),
      note: t('insights.distance.noDistancesWhy'),
    };
  }
  const { distance, calm, count } = outlook.band;
  const where = formatWhere(distance);
  if (outlook.kind === 'noneCalm') {
    return {
      answer: t('insights.distance.noneCalm'),
      note: t('insights.distance.noneCalmWhy', { where }),
    };
  }
  return {
    answer:
      outlook.kind === 'calm' ? formatCalmFrom(distance) : t('insights.distance.best', { where }),
    note: joinSentences(t('insights.distance.calmOf', { calm, count }), describeMissing(outlook)),
  };
}
