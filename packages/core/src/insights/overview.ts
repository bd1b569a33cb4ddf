import { type Clock, countedDay, rangeStart } from '../calendar';
import { recoveryTrend, type RecoveryWeek } from '../recovery/recovery-trend';
import { ENOUGH_REACTIONS, type Log, type Timeline } from '../timeline';
import { type Figures, figuresOf } from './figures';
import { type HourFigures, hourFigures } from './hours';
import type { DaySelection } from './selection';
import { splitIntoWeeks, type TrendWeek, weeklyTrend } from './weekly-trend';

/** The ranges on offer, in weeks. */
export const INSIGHT_RANGES = [4, 12, 52] as const;
export type InsightRange = (typeof INSIGHT_RANGES)[number];
export const DEFAULT_INSIGHT_RANGE: InsightRange = 12;

export type DataState =
  | { kind: 'ready' }
  /** Fewer than 3 reactions in the dog's whole history. */
  | { kind: 'tooFew' }
  | {
      kind: 'tooFewInRange';
      /** The shortest longer range that reaches the dog's latest record and adds to this one. */
      longerRange: InsightRange | null;
    };

/** What the main page and a category's page both show of the chosen range. */
export interface Overview {
  /** The other fields are filled in whatever the state. */
  state: DataState;
  /** All the page's logs in the range. */
  total: Figures;
  trend: TrendWeek[];
  hours: HourFigures[];
  recoveryTrend: RecoveryWeek[];
}

function dataState(timeline: Timeline, clock: Clock, from: number, count: number): DataState {
  if (!timeline.enoughData) return { kind: 'tooFew' };
  if (count >= ENOUGH_REACTIONS) return { kind: 'ready' };
  if ((timeline.firstDay ?? from) >= from) return { kind: 'tooFewInRange', longerRange: null };
  const reach = Math.min(from - 1, countedDay(timeline.lastDay ?? clock.today, clock));
  const longerRange = INSIGHT_RANGES.find((weeks) => rangeStart(clock, weeks) <= reach) ?? null;
  return { kind: 'tooFewInRange', longerRange };
}

export function overviewOf(
  timeline: Timeline,
  clock: Clock,
  logs: readonly Log[],
  range: DaySelection,
): Overview {
  const weeks = splitIntoWeeks(logs, range);
  return {
    state: dataState(timeline, clock, range.from, logs.length),
    total: figuresOf(logs, range),
    trend: weeklyTrend(weeks),
    hours: hourFigures(logs, range),
    recoveryTrend: recoveryTrend(weeks),
  };
}
