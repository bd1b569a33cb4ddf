export type { CalmDistance } from './calm-distances';
export type { CategoryFigures } from './category-figures';
export * from './category-insights';
export type { CategoryChange, Change, WalkRate, WindowFigures } from './change/change';
export type { NoVerdictReason } from './change/no-verdict';
export { type ChangeVerdict, isClear, type NoVerdict, type Verdict } from './change/verdict';
export type { RankedDetail } from './detail-ranking';
export type { DistanceFigures } from './distance-figures';
export { type Figures, figuresOf } from './figures';
export { groupBy } from './group';
export { busiestHour, type HourFigures } from './hours';
export * from './insights';
export {
  type DataState,
  DEFAULT_INSIGHT_RANGE,
  INSIGHT_RANGES,
  type InsightRange,
  type Overview,
} from './overview';
export type { Pattern, PatternSide } from './patterns/patterns';
export * from './patterns/situation';
export type { WorthLogging } from './patterns/worth-logging';
export * from './select-logs';
export type { DaySelection, Selection } from './selection';
export * from './usual-behaviours';
export type { TrendWeek } from './weekly-trend';
export type { WhatCameBefore } from './what-came-before';
