import {
  asksForReactions,
  CATEGORIES,
  type Day,
  dayOfDate,
  earliestInstantOf,
  horizonOf,
  type LogFilter,
  SCORES,
} from '@rdt/core';
import { type SQL, sql } from 'drizzle-orm';

import { hasWords } from './text-search';

/** Whose records to find, and which. */
export interface Search {
  dogId: string;
  filter: LogFilter;
  today: Day;
  /** The instant of asking. */
  now: number;
}

/** Instants, both included. */
export interface Interval {
  earliest?: number;
  latest?: number;
}

const FAR = Number.MAX_SAFE_INTEGER;

/**
 * The days decide, with one after today counted as today. An index finds only instants, and takes
 * one bound at each end, so the dates and the interval are folded into a single range around them.
 */
function inDates(
  { dogId, filter, today, now }: Search,
  { earliest = -FAR, latest = FAR }: Interval,
): SQL {
  const first = filter.from === null ? -FAR : dayOfDate(filter.from);
  const last = filter.to === null ? FAR : dayOfDate(filter.to);
  const start = Math.max(earliest, earliestInstantOf(first));
  // No time zone ends a day as much as a day after UTC does.
  const end = Math.min(
    latest,
    last >= today ? FAR : earliestInstantOf(last + 3),
    // What was logged under a wrong clock has no date to go by.
    (filter.from ?? filter.to) === null ? FAR : horizonOf(now),
  );
  return sql`dogId = ${dogId} AND at BETWEEN ${start} AND ${end}
    AND min(day, ${today}) BETWEEN ${first} AND ${last}`;
}

/** The FROM and WHERE of the walks that match. */
export const matchingWalks = (search: Search, interval: Interval): SQL =>
  sql`FROM walks INDEXED BY walks_by_start WHERE ${inDates(search, interval)}
    AND ${hasWords(['note', 'weatherFeel'], search.filter.text)}`;

/**
 * The events with a day and an instant. An event has no time, so it takes that of its day's newest
 * record, and heads the day. Failing one it takes 10:00 UTC, when nearly every zone is in that day.
 */
export const TIMED_EVENTS = sql`(SELECT *, coalesce(
    (SELECT max(at) FROM (
      SELECT at FROM reactions INDEXED BY reactions_by_day WHERE dogId = dated.dogId AND day = dated.day
      UNION ALL SELECT at FROM walks INDEXED BY walks_by_day WHERE dogId = dated.dogId AND day = dated.day)),
    unixepoch(date, '10 hours') * 1000) AS at
  FROM (SELECT rowid, *, unixepoch(date) / 86400 AS day FROM events) AS dated)`;

/** The FROM and WHERE of the events that match. */
export const matchingEvents = (search: Search, interval: Interval): SQL =>
  sql`FROM ${TIMED_EVENTS} WHERE ${inDates(search, interval)}
    AND ${hasWords(['label', 'note'], search.filter.text)}`;

const reactionFits = (search: Search, interval: Interval): SQL =>
  sql`${inDates(search, interval)} AND ${hasWords(['triggerDetail', 'note'], search.filter.text)}`;

/**
 * The FROM and WHERE of the reactions that match, in an index that also holds all that a pin needs.
 * Each pair of category and score is a run of it in time order. Given them as lists, SQLite leaves a
 * run as soon as it has nothing more for the page, so a rare match costs no scan.
 */
export function reactionsByKind(search: Search, interval: Interval): SQL {
  const { category, scores } = search.filter;
  const wanted = SCORES.filter((it) => !scores || (it >= scores.lowest && it <= scores.highest));
  return sql`FROM reactions INDEXED BY reactions_by_kind WHERE ${reactionFits(search, interval)}
    AND triggerCategory IN ${category ? [category] : [...CATEGORIES]} AND score IN ${wanted}`;
}

/** The same reactions, by whichever index finds the newest soonest. */
export const matchingReactions = (search: Search, interval: Interval): SQL =>
  asksForReactions(search.filter)
    ? reactionsByKind(search, interval)
    : sql`FROM reactions INDEXED BY reactions_by_time WHERE ${reactionFits(search, interval)}`;
