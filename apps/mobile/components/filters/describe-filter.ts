import { type Day, dayOfDate, type LogFilter } from '@rdt/core';

import { t } from '@/lib/i18n';
import { formatCategory, formatDate, formatDay, joinFacts } from '@/lib/i18n/format';

function describeDates({ from, to }: LogFilter, today: Day): string | null {
  if (from && from === to && dayOfDate(from) <= today) return formatDay(dayOfDate(from), today);
  const dates = { from: from && formatDate(dayOfDate(from)), to: to && formatDate(dayOfDate(to)) };
  if (from) return t(to ? 'history.filter.dateRange' : 'history.filter.since', dates);
  return to && t('history.filter.until', dates);
}

const describeScores = ({ lowest, highest }: NonNullable<LogFilter['scores']>) =>
  lowest === highest
    ? t('vocabulary.scoreOf', { score: lowest })
    : t('history.filter.scoreRange', { lowest, highest });

export const describeFilter = (filter: LogFilter, today: Day): string =>
  joinFacts(
    describeDates(filter, today),
    filter.category && formatCategory(filter.category),
    filter.scores && describeScores(filter.scores),
  );
