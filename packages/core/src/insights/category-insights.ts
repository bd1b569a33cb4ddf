import type { Clock } from '../calendar';
import type { Category } from '../categories';
import { type MedianRecovery, medianRecovery } from '../recovery/median-recovery';
import type { Timeline } from '../timeline';
import { type CategoryChange, categoryChange } from './change/change';
import { changeWindows } from './change/windows';
import { rankDetails, type RankedDetail } from './detail-ranking';
import { type DistanceFigures, distanceFigures, usuallyCalmFrom } from './distance-figures';
import { type Overview, overviewOf } from './overview';
import { findPatterns, type Pattern } from './patterns/patterns';
import { precedingLogs } from './preceding';
import { selectDays } from './selection';
import { lastWeeks, within } from './span';
import { type WhatCameBefore, whatCameBefore } from './what-came-before';

export interface CategoryInsights extends Overview {
  category: Category;
  change: CategoryChange;
  /** Hardest first. There is no limit to their number. */
  details: RankedDetail[];
  /** All four known bands, nearest first. */
  distances: DistanceFigures[];
  usuallyCalmFrom: DistanceFigures | null;
  /** Over the range. Null without recovery times. */
  recovery: MedianRecovery | null;
  /** The main page's patterns that are about this category: those of its details. */
  patterns: Pattern[];
  whatCameBefore: WhatCameBefore;
}

export function computeCategoryInsights(
  timeline: Timeline,
  clock: Clock,
  weeks: number,
  category: Category,
): CategoryInsights {
  const span = lastWeeks(clock, weeks);
  const range = selectDays(span, category);
  const allLogs = within(timeline.logs, span, clock);
  const logs = allLogs.filter((log) => log.category === category);
  const preceding = precedingLogs(timeline.logs);
  const distances = distanceFigures(logs, range);
  return {
    ...overviewOf(timeline, clock, logs, range),
    category,
    change: categoryChange(changeWindows(timeline, clock), category),
    details: rankDetails(logs, range),
    distances,
    usuallyCalmFrom: usuallyCalmFrom(distances),
    recovery: medianRecovery(logs, { ...range, withRecovery: true }),
    patterns: findPatterns(allLogs, preceding, span).filter(
      ({ situation }) => situation.kind === 'detail' && situation.category === category,
    ),
    whatCameBefore: whatCameBefore(logs, preceding, range),
  };
}
