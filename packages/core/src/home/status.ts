import type { Clock } from '../calendar';
import { type Change, overallChange } from '../insights/change/change';
import { changeWindows } from '../insights/change/windows';
import { selectDays, type Selection } from '../insights/selection';
import { lastDays, within } from '../insights/span';
import { isCalm } from '../scores';
import type { Timeline } from '../timeline';
import type { RestTip, Tip } from './tips';

const HARD_DAY_REACTIONS = 3;

/** In order of precedence. */
export type Status =
  | { kind: 'recovering' }
  | RestTip
  /** `count` reactions of 4 or more today. */
  | { kind: 'hardDay'; count: number; selection: Selection }
  /** Insights' overall card. Its verdict may be `none`, with a reason and what is known so far. */
  | { kind: 'change'; change: Change };

export function homeStatus(
  timeline: Timeline,
  clock: Clock,
  recovering: boolean,
  tips: readonly Tip[],
): Status {
  if (recovering) return { kind: 'recovering' };

  const rest = tips.find((tip) => tip.kind === 'rest');
  if (rest) return rest;

  const today = lastDays(clock, 1);
  const count = within(timeline.logs, today, clock).filter((log) => !isCalm(log.score)).length;
  if (count >= HARD_DAY_REACTIONS) {
    return { kind: 'hardDay', count, selection: { ...selectDays(today), notCalm: true } };
  }
  return { kind: 'change', change: overallChange(changeWindows(timeline, clock)) };
}
