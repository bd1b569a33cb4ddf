import type { Log } from '../timeline';
import { figuresOf } from './figures';
import { groupBy } from './group';
import { rankByAverage, type Ranked } from './ranking';
import type { DaySelection } from './selection';

export interface RankedDetail extends Ranked {
  /** The commonest spelling. */
  detail: string;
  detailKey: string;
}

/** How the logs of one detail mostly spell it. A tie goes to the spelling used first. */
export function commonestSpelling(logs: readonly Log[]): string {
  let commonest = '';
  let most = 0;
  groupBy(logs, (log) => log.detail).forEach(({ length }, spelling) => {
    if (length <= most) return;
    commonest = spelling;
    most = length;
  });
  return commonest;
}

/** The details of one category's logs, hardest first. */
export const rankDetails = (logs: readonly Log[], scope: DaySelection): RankedDetail[] =>
  rankByAverage(
    [...groupBy(logs, (log) => log.detailKey)].map(([detailKey, group]) => ({
      detail: commonestSpelling(group),
      detailKey,
      ...figuresOf(group, { ...scope, detailKey }),
    })),
  );
