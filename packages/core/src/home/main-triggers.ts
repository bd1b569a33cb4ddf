import type { Clock } from '../calendar';
import { type CategoryFigures, categoryFigures } from '../insights/category-figures';
import { compareAverages } from '../insights/figures';
import { selectDays } from '../insights/selection';
import { lastDays, within } from '../insights/span';
import type { Timeline } from '../timeline';

export const TRIGGER_DAYS = 30;

/** The categories of the last 30 days: by count, then by average, then in their own order. */
export function mainTriggers(timeline: Pick<Timeline, 'logs'>, clock: Clock): CategoryFigures[] {
  const span = lastDays(clock, TRIGGER_DAYS);
  return categoryFigures(within(timeline.logs, span, clock), selectDays(span)).sort(
    (a, b) => b.count - a.count || compareAverages(b, a),
  );
}

export const commonestTrigger = (
  timeline: Pick<Timeline, 'logs'>,
  clock: Clock,
): CategoryFigures | null => mainTriggers(timeline, clock)[0] ?? null;
