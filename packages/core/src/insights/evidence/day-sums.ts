import type { Day } from '../../stamp';
import type { Log } from '../../timeline';

/** What a score may depend on, beside the situation that is tested. */
export interface Terms {
  /** The logs of one group share a usual score. */
  groupOf: (log: Log) => string | undefined;
  /** Whether scores may rise or fall steadily with the date. */
  progress: boolean;
}

/**
 * All that the regression needs of its logs. A log is a row of columns: a 1 under its group, then
 * its date if progress is a term, and last its score.
 */
export interface DaySums {
  count: number;
  /** The days with logs, oldest first, and how many each has. */
  days: Day[];
  sizes: number[];
  /** For each column, its mean on each day. */
  means: number[][];
  /** A lower triangle: the products of the columns, once each day's means are taken out. */
  withinDays: number[][];
  dayIndexes: Map<Day, number>;
  groupOf: Terms['groupOf'];
  columns: Map<string | undefined, { column: number }>;
}

/** The same for one more column, which is 1 for the logs inside a situation. */
export interface InsideSums {
  /** Only for the days with such a log, oldest first: their indexes, and the column's means. */
  indexes: number[];
  means: number[];
  /** Its products with each column, and last with itself. */
  withinDays: number[];
  daysOutside: number;
}

interface Group {
  column: number;
  /** The days on which it has logs. */
  indexes: number[];
  /** On each day, and in all. */
  counts: number[];
  count: number;
  sum: number;
}

const zeros = (length: number) => new Array<number>(length).fill(0);

/** The hottest loop of Insights, so it takes four steps at a time. `b` may be the longer. */
export function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  let at = a.length - 1;
  for (; at > 2; at -= 4) {
    sum +=
      a[at]! * b[at]! + a[at - 1]! * b[at - 1]! + a[at - 2]! * b[at - 2]! + a[at - 3]! * b[at - 3]!;
  }
  for (; at >= 0; at--) sum += a[at]! * b[at]!;
  return sum;
}

/** The same for a short list, each of whose values belongs at its index in `column`. */
function dotAt(values: number[], indexes: number[], column: number[]): number {
  let sum = 0;
  for (let at = 0, { length } = values; at < length; at++)
    sum += values[at]! * column[indexes[at]!]!;
  return sum;
}

const ascending = (values: Iterable<number>) => [...values].sort((a, b) => a - b);

/** The days that the logs count on, and where each log's own day is among them. */
function indexDays(logs: readonly Log[], today: Day) {
  const own = new Set<Day>();
  for (let at = 0, last = NaN, { length } = logs; at < length; at++) {
    const { day } = logs[at]!;
    if (day !== last) own.add((last = day));
  }
  const days: Day[] = [];
  const dayIndexes = new Map<Day, number>();
  ascending(own).forEach((day) => {
    const counted = day > today ? today : day;
    if (counted !== days[days.length - 1]) days.push(counted);
    dayIndexes.set(day, days.length - 1);
  });
  return { days, dayIndexes };
}

export function daySums(logs: readonly Log[], today: Day, { groupOf, progress }: Terms): DaySums {
  const { days, dayIndexes } = indexDays(logs, today);
  const sizes = zeros(days.length);
  const scores = zeros(days.length);
  const byName = new Map<string | undefined, Group>();
  let squares = 0;
  for (let at = 0, last = NaN, index = 0, { length } = logs; at < length; at++) {
    const log = logs[at]!;
    const { day, score } = log;
    if (day !== last) index = dayIndexes.get((last = day))!;
    const name = groupOf(log);
    let group = byName.get(name);
    if (!group) {
      group = { column: byName.size, indexes: [], counts: zeros(days.length), count: 0, sum: 0 };
      byName.set(name, group);
    }
    if (group.counts[index]!++ === 0) group.indexes.push(index);
    group.count++;
    group.sum += score;
    sizes[index]!++;
    scores[index]! += score;
    squares += score * score;
  }

  const groups = [...byName.values()].map(({ indexes, counts, ...totals }) => {
    const own = indexes.map((index) => counts[index]!);
    const means = zeros(days.length);
    indexes.forEach((index) => (means[index] = counts[index]! / sizes[index]!));
    return { ...totals, means, dotWith: (column: number[]) => dotAt(own, indexes, column) };
  });
  const groupMeans = groups.map(({ means }) => means);
  const scoreMeans = scores.map((sum, index) => sum / sizes[index]!);
  const dates = progress ? [days.map((day) => day - today)] : [];
  const withinDays = [
    ...groups.map(({ column, count, dotWith }) =>
      groupMeans
        .slice(0, column + 1)
        .map((means, other) => (other === column ? count : 0) - dotWith(means)),
    ),
    // The date is the same all day, so nothing of it is left within a day.
    ...dates.map(() => zeros(groups.length + 1)),
    [
      ...groups.map(({ sum, dotWith }) => sum - dotWith(scoreMeans)),
      ...zeros(dates.length),
      squares - dot(scores, scoreMeans),
    ],
  ];
  return {
    count: logs.length,
    days,
    sizes,
    means: [...groupMeans, ...dates, scoreMeans],
    withinDays,
    dayIndexes,
    groupOf,
    columns: byName,
  };
}

/** Reads only the logs of `inside`, however many `sums` holds. */
export function insideSums(sums: DaySums, inside: readonly Log[]): InsideSums {
  const width = sums.means.length;
  const totals = zeros(width);
  const countsByDay = zeros(sums.days.length);
  const seen: number[] = [];
  const { dayIndexes, columns, groupOf } = sums;
  for (let at = 0, { length } = inside; at < length; at++) {
    const log = inside[at]!;
    const index = dayIndexes.get(log.day)!;
    if (countsByDay[index]!++ === 0) seen.push(index);
    totals[columns.get(groupOf(log))!.column]!++;
    totals[width - 1]! += log.score;
  }

  const indexes = ascending(seen);
  const counts = indexes.map((index) => countsByDay[index]!);
  const means = indexes.map((index, at) => counts[at]! / sums.sizes[index]!);
  const withinDays = sums.means.map((column, at) =>
    // A column with no spread within any day has no product there either.
    sums.withinDays[at]![at] === 0 ? 0 : totals[at]! - dotAt(counts, indexes, column),
  );
  return {
    indexes,
    means,
    withinDays: [...withinDays, inside.length - dot(counts, means)],
    daysOutside: sums.days.length - means.filter((mean) => mean === 1).length,
  };
}
