import type { Clock } from '../calendar';
import type { DogHistory } from '../history';
import { type CategoryFigures, categoryFigures } from '../insights/category-figures';
import { compareAverages } from '../insights/figures';
import { selectDays } from '../insights/selection';
import { lastDays, within } from '../insights/span';

export const TRIGGER_DAYS = 30;

/** The categories of the last 30 days: by count, then by average, then in their own order. */
export function mainTriggers(history: Pick<DogHistory, 'logs'>, clock: Clock): CategoryFigures[] {
  const span = lastDays(clock, TRIGGER_DAYS);
  return categoryFigures(within(history.logs, span, clock), selectDays(span)).sort(
    (a, b) => b.count - a.count || compareAverages(b, a),
  );
}

export const commonestTrigger = (
  history: Pick<DogHistory, 'logs'>,
  clock: Clock,
): CategoryFigures | null => mainTriggers(history, clock)[0] ?? null;
