export type { CalmDistance, DistanceOutlook } from './calm-distances';
export type { CategoryFigures } from './category-figures';
export * from './category-insights';
export type { Change, Verdict } from './change/change';
export type { Comparison, Sides, WalkRate, WindowFigures } from './change/comparison';
export * from './change/event-card';
export type { LongView } from './change/long-view';
export type { NoVerdict, NoVerdictReason } from './change/no-verdict';
export { type ChangeVerdict, isClear, type Judgement } from './change/verdict';
export type { RankedDetail } from './detail-ranking';
export type { DistanceFigures } from './distance-figures';
export * from './drilldown';
export { type Figures, figuresOf } from './figures';
export { type Findings, findingsOf } from './findings';
export { groupBy } from './group';
export { busiestHour, type HourFigures } from './hours';
export * from './insights';
export type { DataState, Overview } from './overview';
export type { Pattern, PatternSide } from './patterns/patterns';
export * from './patterns/situation';
export type { WorthLogging } from './patterns/worth-logging';
export type { PracticeFigures } from './practice';
export {
  type CategoryChange,
  type Progress,
  progressOf,
  progressSpans,
  type Standing,
} from './progress';
export { ALL_WEEKS, DEFAULT_INSIGHT_RANGE, INSIGHT_RANGES, openingRange, rangeSpan } from './range';
export { selectionSpans, selectLogs } from './select-logs';
export { type DaySelection, type Selection, selectionToday } from './selection';
export { boundsOf, mergeSpans, type Span } from './span';
export * from './usual-behaviours';
export type { TrendWeek } from './weekly-trend';
export type { WhatCameBefore } from './what-came-before';
