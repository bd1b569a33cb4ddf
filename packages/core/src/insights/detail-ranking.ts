import { detailKey, splitDetails } from '../details';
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

/** The logs of each detail, by its key and in their order. A log counts under each of its details. */
export function byDetail(logs: readonly Log[]): Map<string, Log[]> {
  const groups = new Map<string, Log[]>();
  const groupFor = (key: string) => groups.get(key) ?? groups.set(key, []).get(key)!;
  // Owners repeat a few texts, so each is split only once.
  const groupsOfText = new Map<string, Log[][]>();
  logs.forEach((log) => {
    const text = log.detailKey;
    if (text === null) return;
    let own = groupsOfText.get(text);
    if (!own) groupsOfText.set(text, (own = splitDetails(text).map(groupFor)));
    for (let index = 0; index < own.length; index++) own[index]!.push(log);
  });
  return groups;
}

/** How the logs of one detail mostly spell it. A tie goes to the spelling used first. */
export function commonestSpelling(logs: readonly Log[], key: string): string {
  const counts = new Map<string, number>();
  groupBy(logs, (log) => log.detail).forEach(({ length }, text) => {
    const spelling = splitDetails(text).find((detail) => detailKey(detail) === key) ?? key;
    counts.set(spelling, (counts.get(spelling) ?? 0) + length);
  });
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? key;
}

/** The details of one category's logs, hardest first. */
export const rankDetails = (logs: readonly Log[], scope: DaySelection): RankedDetail[] =>
  rankByAverage(
    [...byDetail(logs)].map(([key, group]) => ({
      detail: commonestSpelling(group, key),
      detailKey: key,
      ...figuresOf(group, { ...scope, detailKey: key }),
    })),
  );
