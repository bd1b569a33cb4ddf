import { type Day, dayOfDate, type LogFilter } from '@rdt/core';

import { t } from '.';
import { formatCategory, formatDate, formatDay, joinFacts } from './format';

function describeDates({ from, to }: LogFilter, today: Day): string | null {
  if (from && from === to && dayOfDate(from) <= today) return formatDay(dayOfDate(from), today);
  const [first, last] = [from, to].map((date) => date && formatDate(dayOfDate(date)));
  if (first && last) return t('history.filter.dateRange', { from: first, to: last });
  if (first) return t('history.filter.since', { from: first });
  return last ? t('history.filter.until', { to: last }) : null;
}

const describeScores = ({ lowest, highest }: NonNullable<LogFilter['scores']>) =>
  lowest === highest
    ? t('vocabulary.scoreOf', { score: lowest })
    : t('history.filter.scoreRange', { lowest, highest });

export const describeFilter = (filter: LogFilter, today: Day): string =>
  joinFacts(
    filter.text && t('history.filter.words', { text: filter.text }),
    describeDates(filter, today),
    filter.category && formatCategory(filter.category),
    filter.scores && describeScores(filter.scores),
  );
