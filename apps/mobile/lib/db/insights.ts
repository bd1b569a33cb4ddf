import {
  type Category,
  type Clock,
  computeCategoryInsights,
  computeInsights,
  type Day,
  figuresOf,
  homeTips,
  insightsStart,
  rangeStart,
  type Selection,
  selectionStart,
  selectLogs,
  usualBehaviours,
} from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { earliestInstantOf, loadTimeline } from './timeline';

/** The behaviours of the dog's reactions from that day on, by id. Only some pages need them. */
async function loadBehaviours(db: Database, dogId: string, from: Day, category?: Category) {
  const rows = await db.read((tx) =>
    tx.values<[string, string]>(sql`
      SELECT id, behaviours FROM reactions
      WHERE dogId = ${dogId} AND at >= ${earliestInstantOf(from)} AND behaviours <> '[]'
        AND triggerCategory = coalesce(${category ?? null}, triggerCategory)`),
  );
  return new Map(rows.map((row) => [row[0], JSON.parse(row[1]) as string[]]));
}

/** What Insights shows of one dog. It reads the range or the last eight weeks, and no further back. */
export async function loadInsights(db: Database, dogId: string, clock: Clock, weeks: number) {
  const timeline = await loadTimeline(db, dogId, insightsStart(clock, weeks));
  const insights = computeInsights(timeline, clock, weeks);
  return { ...insights, weeks, tips: homeTips(timeline, clock, insights.mostChallenging) };
}

export type InsightsData = Awaited<ReturnType<typeof loadInsights>>;

export async function loadCategoryInsights(
  db: Database,
  dogId: string,
  clock: Clock,
  weeks: number,
  category: Category,
) {
  const [timeline, behaviours] = await Promise.all([
    loadTimeline(db, dogId, insightsStart(clock, weeks)),
    loadBehaviours(db, dogId, rangeStart(clock, weeks), category),
  ]);
  const insights = computeCategoryInsights(timeline, clock, weeks, category);
  const logs = selectLogs(timeline, clock, insights.total.selection);
  const lists = logs.map(({ id }) => behaviours.get(id) ?? []);
  return { ...insights, weeks, behaviours: usualBehaviours(lists) };
}

export type CategoryData = Awaited<ReturnType<typeof loadCategoryInsights>>;

/** The ids behind a figure, newest first, for `readReactions` to fetch a page at a time. */
export async function loadDrilldown(
  db: Database,
  dogId: string,
  clock: Clock,
  selection: Selection,
  behaviour?: string,
) {
  const from = selectionStart(selection);
  let logs = selectLogs(await loadTimeline(db, dogId, from), clock, selection);
  if (behaviour !== undefined) {
    const behaviours = await loadBehaviours(db, dogId, from);
    logs = logs.filter(({ id }) => behaviours.get(id)?.includes(behaviour));
  }
  return { figures: figuresOf(logs, selection), ids: logs.map(({ id }) => id).reverse() };
}

export type Drilldown = Awaited<ReturnType<typeof loadDrilldown>>;
