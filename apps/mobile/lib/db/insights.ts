import {
  type Category,
  type Clock,
  computeCategoryInsights,
  computeDetailInsights,
  type DatedEvent,
  drilldownOf,
  eventCard,
  eventSpan,
  insightsSpans,
  openingRange,
  type Outline,
  type Overview,
  progressOf,
  progressSpans,
  rangeInsights,
  rangeSpans,
  type Selection,
  selectionSpans,
  selectionToday,
  selectLogs,
  type Span,
  type Timeline,
  usualBehaviours,
} from '@rdt/core';
import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { inSpan, readTimeline } from './timeline';

/** The behaviours of the dog's reactions in those days, by id. Only some pages need them. */
async function loadBehaviours(db: Database, dogId: string, clock: Clock, spans: Span[]) {
  const rows = await Promise.all(
    spans.map((span) =>
      db.read((tx) =>
        tx.values<[string, string]>(sql`
          SELECT id, behaviours FROM reactions
          WHERE ${inSpan(dogId, span, clock)} AND behaviours <> '[]'`),
      ),
    ),
  );
  const texts = new Map(rows.flat());
  return (id: string) => JSON.parse(texts.get(id) ?? '[]') as string[];
}

/** The verdicts alone, which are quick to read and which no range affects. */
export async function loadProgress(db: Database, dogId: string, clock: Clock) {
  const timeline = await readTimeline(db, dogId, clock, (outline) => progressSpans(outline, clock));
  return { ...progressOf(timeline, clock), enoughData: timeline.enoughData };
}

/** What Insights shows of a range. With `weeks` null, it suits the age of the log. */
export async function loadInsights(
  db: Database,
  dogId: string,
  clock: Clock,
  chosenWeeks: number | null,
) {
  const weeksFor = (outline: Outline) => chosenWeeks ?? openingRange(outline, clock);
  const timeline = await readTimeline(
    db,
    dogId,
    clock,
    (outline) => rangeSpans(outline, clock, weeksFor(outline)),
    { withWalks: false },
  );
  const weeks = weeksFor(timeline);
  return { ...rangeInsights(timeline, clock, weeks), weeks };
}

export type InsightsData = Awaited<ReturnType<typeof loadInsights>>;

/** A category's or a detail's page, with the behaviours of its logs. */
async function loadTriggerPage<Page extends Overview>(
  db: Database,
  dogId: string,
  clock: Clock,
  weeks: number,
  pageOf: (timeline: Timeline) => Page,
) {
  const timeline = await readTimeline(db, dogId, clock, (outline) =>
    insightsSpans(outline, clock, weeks),
  );
  const page = pageOf(timeline);
  const behavioursOf = await loadBehaviours(db, dogId, clock, [page.range]);
  const lists = selectLogs(timeline, clock, page.total.selection).map(({ id }) => behavioursOf(id));
  return { ...page, weeks, behaviours: usualBehaviours(lists) };
}

export const loadCategoryInsights = (
  db: Database,
  dogId: string,
  clock: Clock,
  weeks: number,
  category: Category,
) =>
  loadTriggerPage(db, dogId, clock, weeks, (timeline) =>
    computeCategoryInsights(timeline, clock, weeks, category),
  );

export type CategoryData = Awaited<ReturnType<typeof loadCategoryInsights>>;

export const loadDetailInsights = (
  db: Database,
  dogId: string,
  clock: Clock,
  weeks: number,
  category: Category,
  detailKey: string,
) =>
  loadTriggerPage(db, dogId, clock, weeks, (timeline) =>
    computeDetailInsights(timeline, clock, weeks, category, detailKey),
  );

export type DetailData = Awaited<ReturnType<typeof loadDetailInsights>>;

/** The cards of the events that `pick` keeps, newest first. Only their days are read. */
export async function loadEventCards(
  db: Database,
  dogId: string,
  clock: Clock,
  pick = (events: DatedEvent[]) => events,
) {
  const picked = ({ events }: Outline) => pick([...events].reverse());
  const timeline = await readTimeline(db, dogId, clock, (outline) =>
    picked(outline).map((event) => eventSpan(event, clock)),
  );
  return picked(timeline).map((event) => eventCard(timeline, clock, event));
}

/** The list behind a figure, for `readReactions` to fetch a page at a time. */
export async function loadDrilldown(
  db: Database,
  dogId: string,
  clock: Clock,
  opened: Selection,
  behaviour?: string,
) {
  const selection = selectionToday(opened, clock);
  const spans = selectionSpans(selection);
  let logs = selectLogs(
    await readTimeline(db, dogId, clock, () => spans, { withWalks: false }),
    clock,
    selection,
  );
  if (behaviour !== undefined) {
    const behavioursOf = await loadBehaviours(db, dogId, clock, spans);
    logs = logs.filter(({ id }) => behavioursOf(id).includes(behaviour));
  }
  return drilldownOf(logs, selection);
}
