import type { Change, ChangeVerdict, NoVerdict } from '@rdt/core';

import { t } from '.';
import { formatAverage, formatDate } from './format';
import { formatLogs, joinSentences } from './format-insights';

// Home and Insights both take these sentences, so that neither claims more than the other.

function whyNoVerdict({ reason }: NoVerdict, { recent }: Change): string {
  if (reason.kind !== 'fewLately') {
    const date = formatDate(reason.firstComparison, 'd MMMM');
    return t(reason.moreLogsHelp ? 'change.needsLogs' : `change.${reason.kind}`, { date });
  }
  const reactions = formatLogs(recent);
  if (reason.goodNews) {
    return t('change.goodNews', { reactions, walks: t('walks.count', { count: recent.walks }) });
  }
  if (recent.count + recent.walks > 0) return t('change.fewLately', { reactions });
  return t('change.nothingSince', { date: formatDate(reason.lastDay) });
}

/** Why there is no verdict, and whether more logs would help. */
export const explainNoVerdict = (verdict: NoVerdict, change: Change): string =>
  joinSentences(whyNoVerdict(verdict, change), verdict.reason.moreLogsHelp && t('change.logsHelp'));

/** The same, after what is known so far. */
export function describeNoVerdict(verdict: NoVerdict, change: Change): string {
  const { soFar, reason } = verdict;
  const known = t(soFar.count > 1 ? 'change.soFar' : 'change.soFarFew', {
    logs: formatLogs(soFar),
    average: formatAverage(soFar.average),
  });
  return joinSentences(reason.kind !== 'fewLately' && known, explainNoVerdict(verdict, change));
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
