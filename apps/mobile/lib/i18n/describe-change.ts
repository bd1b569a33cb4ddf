import type { Change, ChangeVerdict, NoVerdict } from '@rdt/core';

import { t } from '.';
import { formatAverage, formatDate } from './format';

// Home and Insights both take these sentences, so that neither claims more than the other.

function whyNoVerdict({ reason }: NoVerdict, { recent }: Change): string {
  if (reason.kind !== 'fewLately') {
    const date = formatDate(reason.firstComparison, 'd MMMM');
    return t(reason.moreLogsHelp ? 'change.needsLogs' : `change.${reason.kind}`, { date });
  }
  const reactions = t('reactions.count', { count: recent.count });
  if (reason.goodNews) {
    return t('change.goodNews', { reactions, walks: t('walks.count', { count: recent.walks }) });
  }
  if (recent.count + recent.walks > 0) return t('change.fewLately', { reactions });
  return t('change.nothingSince', { date: formatDate(reason.lastDay) });
}

/** What is known so far, why there is no verdict, and whether more logs would help. */
export function describeNoVerdict(verdict: NoVerdict, change: Change): string {
  const { count, sum, average } = verdict.soFar;
  const soFar = count
    ? t('change.soFar', { count, sum, average: formatAverage(average) })
    : t('change.soFarNone');
  return [
    verdict.reason.kind !== 'fewLately' && soFar,
    whyNoVerdict(verdict, change),
    verdict.reason.moreLogsHelp && t('change.logsHelp'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const isStillCalm = ({ recent }: Change): boolean => recent.calm === recent.count;

/** What accounts for a change other than the dog, if anything does. */
export const describeOnlyFrom = ({ kind, onlyFrom }: ChangeVerdict): string | null =>
  onlyFrom && t(`change.onlyFrom.${kind}.${onlyFrom}`);

/** That, or else a kind word about a worse month. */
export function describeCaveat(verdict: ChangeVerdict, change: Change): string | null {
  if (verdict.onlyFrom || verdict.kind === 'improving') return describeOnlyFrom(verdict);
  return t(isStillCalm(change) ? 'change.stillCalm' : 'change.setbacks');
}

export const VERDICT_LOOKS = {
  improving: { icon: 'trending-down', accent: 'calm' },
  worsening: { icon: 'trending-up', accent: 'moderate' },
  steady: { icon: 'trending-neutral', accent: 'tint' },
} as const;
