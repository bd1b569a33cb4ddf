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
import { earliestInstantOf, loadHistory } from './dog-history';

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
  const history = await loadHistory(db, dogId, insightsStart(clock, weeks));
  const insights = computeInsights(history, clock, weeks);
  return { ...insights, weeks, tips: homeTips(history, clock, insights.mostChallenging) };
}

export type InsightsData = Awaited<ReturnType<typeof loadInsights>>;

export async function loadCategoryInsights(
  db: Database,
  dogId: string,
  clock: Clock,
  weeks: number,
  category: Category,
) {
  const [history, behaviours] = await Promise.all([
    loadHistory(db, dogId, insightsStart(clock, weeks)),
    loadBehaviours(db, dogId, rangeStart(clock, weeks), category),
  ]);
  const insights = computeCategoryInsights(history, clock, weeks, category);
  const logs = selectLogs(history, clock, insights.total.selection);
  const lists = logs.map(({ id }) => behaviours.get(id) ?? []);
  return { ...insights, weeks, behaviours: usualBehaviours(lists) };
}

export type CategoryData = Awaited<ReturnType<typeof loadCategoryInsights>>;

/** The ids behind a figure, newest first, for `readReactions` to fetch a page at a time. */
export async function loadEvidence(
  db: Database,
  dogId: string,
  clock: Clock,
  selection: Selection,
  behaviour?: string,
) {
  const from = selectionStart(selection);
  let logs = selectLogs(await loadHistory(db, dogId, from), clock, selection);
  if (behaviour !== undefined) {
    const behaviours = await loadBehaviours(db, dogId, from);
    logs = logs.filter(({ id }) => behaviours.get(id)?.includes(behaviour));
  }
  return { figures: figuresOf(logs, selection), ids: logs.map(({ id }) => id).reverse() };
}

export type Evidence = Awaited<ReturnType<typeof loadEvidence>>;
