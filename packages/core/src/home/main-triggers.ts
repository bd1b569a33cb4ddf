import type { Clock } from '../calendar';
import { type CategoryFigures, categoryFigures } from '../insights/category-figures';
import { rankDetails, type RankedDetail } from '../insights/detail-ranking';
import { compareAverages, type Total } from '../insights/figures';
import { selectDays } from '../insights/selection';
import { lastDays, type Span, within } from '../insights/span';
import type { Timeline } from '../timeline';

export const TRIGGER_DAYS = 30;

const commonestFirst = (a: Total, b: Total) => b.count - a.count || compareAverages(b, a);

/** The categories of the last 30 days: by count, then by average, then in their own order. */
export const mainTriggers = (
  timeline: Pick<Timeline, 'logs'>,
  clock: Clock,
  span: Span = lastDays(clock, TRIGGER_DAYS),
): CategoryFigures[] =>
  categoryFigures(within(timeline.logs, span, clock), selectDays(span)).sort(commonestFirst);

export interface CommonestTrigger extends CategoryFigures {
  commonestDetail: RankedDetail | null;
}

export function commonestTrigger(
  timeline: Pick<Timeline, 'logs'>,
  clock: Clock,
  span: Span = lastDays(clock, TRIGGER_DAYS),
): CommonestTrigger | null {
  const [trigger] = mainTriggers(timeline, clock, span);
  if (!trigger) return null;
  const logs = within(timeline.logs, span, clock).filter(
    (log) => log.category === trigger.category,
  );
  const details = rankDetails(logs, selectDays(span, trigger.category)).sort(commonestFirst);
  return { ...trigger, commonestDetail: details[0] ?? null };
}
