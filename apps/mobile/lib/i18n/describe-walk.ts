import { type Day, type Dog, type Reaction, scoreBand, type Walk } from '@rdt/core';

import { t } from '.';
import { formatDayAndTime, formatWallTime } from './format';
import { formatCount } from './format-insights';

/** "Biscuit, Pip and Rex". */
export function joinNames(dogs: readonly Pick<Dog, 'name'>[]): string {
  const names = dogs.map(({ name }) => name);
  const last = names.pop() ?? '';
  return names.length === 0 ? last : t('walks.names', { first: names.join(', '), last });
}

export const countCalmTaps = (logs: readonly Reaction[]): number =>
  logs.filter(({ scoreSource }) => scoreSource === 'calmTap').length;

/** What a walk came to, such as "3 calm moments, nothing above 4". The good news comes first. */
export function describeOutcome(logs: readonly Reaction[]): string {
  const count = countCalmTaps(logs);
  const score = Math.max(...logs.map((log) => log.score));
  const worst = count === logs.length ? 'nothing' : scoreBand(score) === 'high' ? 'hard' : 'mild';
  if (count === 0) return t(`walks.outcome.${worst}`, { score });
  const moments = formatCount({ count, calmTaps: count });
  return t(`walks.outcome.withCalm.${worst}`, { moments, score });
}

export const describeOverlap = ({ startedAt, endedAt }: Walk, name: string, today: Day): string =>
  endedAt === null
    ? t('walks.overlap.running', { name, start: formatWallTime(startedAt) })
    : t('walks.overlap.finished', {
        name,
        start: formatDayAndTime(startedAt, today),
        end: formatWallTime(endedAt),
      });
