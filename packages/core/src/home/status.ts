import type { Clock } from '../calendar';
import { selectDays, type Selection } from '../insights/selection';
import { lastDays, within } from '../insights/span';
import { isCalm } from '../scores';
import type { Day } from '../stamp';
import type { Timeline } from '../timeline';
import type { News } from './news';
import type { RestTip, Tip } from './tips';

const HARD_DAY_REACTIONS = 3;

/** A bite leads Home for this many days, today included. */
export const BITE_DAYS = 3;

export interface Bite {
  reactionId: string;
  day: Day;
}

/** What the timeline does not hold. */
export interface Pressing {
  recovering: boolean;
  /** The latest in the last `BITE_DAYS`. */
  bite?: Bite;
}

/** In order of precedence. */
export type Status =
  | ({ kind: 'bite' } & Bite)
  | { kind: 'recovering' }
  | RestTip
  /** `count` reactions of 4 or more today. */
  | { kind: 'hardDay'; count: number; selection: Selection }
  | News;

/** Null when nothing is more pressing than the dog's news. */
export function pressingStatus(
  timeline: Timeline,
  clock: Clock,
  { bite, recovering }: Pressing,
  tips: readonly Tip[],
): Status | null {
  if (bite) return { kind: 'bite', ...bite };
  if (recovering) return { kind: 'recovering' };

  const rest = tips.find((tip) => tip.kind === 'rest');
  if (rest) return rest;

  const today = lastDays(clock, 1);
  const count = within(timeline.logs, today, clock).filter((log) => !isCalm(log.score)).length;
  if (count < HARD_DAY_REACTIONS) return null;
  return { kind: 'hardDay', count, selection: { ...selectDays(today), notCalm: true } };
}
