import type { Clock } from '../calendar';
import type { Category } from '../categories';
import { type MedianRecovery, medianRecovery } from '../recovery/median-recovery';
import type { Log, Timeline } from '../timeline';
import { type DistanceOutlook, distanceOutlook } from './calm-distances';
import { byDetail, commonestSpelling, rankDetails, type RankedDetail } from './detail-ranking';
import { type Figures, figuresOf } from './figures';
import { type Overview, overviewOf } from './overview';
import { findPatterns, type Pattern } from './patterns/patterns';
import { precedingLogs } from './preceding';
import { type CategoryChange, categoryChange } from './progress';
import { rangeSpan } from './range';
import { type DaySelection, selectDays } from './selection';
import { within } from './span';
import { type WhatCameBefore, whatCameBefore } from './what-came-before';

/** What a category's page and a detail's page both show. */
interface TriggerPage extends Overview {
  category: Category;
  distanceOutlook: DistanceOutlook;
  /** Over the range. Null without recovery times. */
  recovery: MedianRecovery | null;
}

export interface CategoryInsights extends TriggerPage {
  change: CategoryChange;
  /** Hardest first. There is no limit to their number. */
  details: RankedDetail[];
  /** The main page's patterns that are about this category: those of its details. */
  patterns: Pattern[];
  whatCameBefore: WhatCameBefore;
}

export interface DetailInsights extends TriggerPage {
  detailKey: string;
  /** The commonest spelling. Null without a log in the range. */
  detail: string | null;
  /** The category's other logs. */
  rest: Figures;
  pattern: Pattern | null;
}

function readCategory(timeline: Timeline, clock: Clock, weeks: number, category: Category) {
  const span = rangeSpan(timeline, clock, weeks);
  const allLogs = within(timeline.logs, span, clock);
  const preceding = precedingLogs(timeline.logs);
  return {
    range: selectDays(span, category),
    logs: allLogs.filter((log) => log.category === category),
    preceding,
    patterns: findPatterns(allLogs, preceding, span).filter(
      ({ situation }) => situation.kind === 'detail' && situation.category === category,
    ),
    pageOf: (logs: readonly Log[], page: DaySelection): TriggerPage => ({
      ...overviewOf(timeline, clock, logs, page),
      category,
      distanceOutlook: distanceOutlook(category, logs, page),
      recovery: medianRecovery(logs, { ...page, withRecovery: true }),
    }),
  };
}

export function computeCategoryInsights(
  timeline: Timeline,
  clock: Clock,
  weeks: number,
  category: Category,
): CategoryInsights {
  const { range, logs, preceding, patterns, pageOf } = readCategory(
    timeline,
    clock,
    weeks,
    category,
  );
  return {
    ...pageOf(logs, range),
    change: categoryChange(timeline, clock, category),
    details: rankDetails(logs, range),
    patterns,
    whatCameBefore: whatCameBefore(logs, preceding, range),
  };
}

export function computeDetailInsights(
  timeline: Timeline,
  clock: Clock,
  weeks: number,
  category: Category,
  detailKey: string,
): DetailInsights {
  const { range, logs, patterns, pageOf } = readCategory(timeline, clock, weeks, category);
  const own = byDetail(logs).get(detailKey) ?? [];
  const isOwn = new Set(own);
  return {
    ...pageOf(own, { ...range, detailKey }),
    detailKey,
    detail: own.length > 0 ? commonestSpelling(own, detailKey) : null,
    rest: figuresOf(
      logs.filter((log) => !isOwn.has(log)),
      { ...range, withoutDetail: detailKey },
    ),
    pattern:
      patterns.find(
        ({ situation }) => situation.kind === 'detail' && situation.detailKey === detailKey,
      ) ?? null,
  };
}
