import type { Clock } from '../calendar';
import type { Log, Timeline } from '../timeline';
import {
  type CalmDistance,
  calmDistances,
  type DistanceOutlook,
  distanceOutlooks,
} from './calm-distances';
import { byCategory } from './category-figures';
import { findPatterns, type Pattern } from './patterns/patterns';
import { precedingLogs } from './preceding';
import { rangeSpan } from './range';
import { selectDays } from './selection';
import { type Span, within } from './span';

/** What a range says about the situations that the dog finds hard or easy. */
export interface Findings {
  /** Strongest first. */
  patterns: Pattern[];
  /** In the categories' order. */
  distanceOutlooks: DistanceOutlook[];
  /** Those of them that have a calm distance. */
  calmDistances: CalmDistance[];
}

/** Takes the logs of the span. */
export function findingsIn(timeline: Timeline, logs: readonly Log[], span: Span): Findings {
  const outlooks = distanceOutlooks(byCategory(logs), selectDays(span));
  return {
    patterns: findPatterns(logs, precedingLogs(timeline.logs), span),
    distanceOutlooks: outlooks,
    calmDistances: calmDistances(outlooks),
  };
}

export function findingsOf(timeline: Timeline, clock: Clock, weeks: number): Findings {
  const span = rangeSpan(timeline, clock, weeks);
  return findingsIn(timeline, within(timeline.logs, span, clock), span);
}
