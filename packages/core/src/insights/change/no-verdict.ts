import { countedDay } from '../../calendar';
import type { Day } from '../../stamp';
import { CHANGE_WINDOW_DAYS, ENOUGH_REACTIONS, type Outline } from '../../timeline';
import { type Figures, figuresOf } from '../figures';
import { lastDays } from '../span';
import { perWalkOf } from './comparison';
import { FEWEST_WALKS, type Window, type Windows } from './windows';

export type NoVerdictReason = {
  /** Whether to ask for more logs. False when only time can bring a verdict. */
  moreLogsHelp: boolean;
} & (
  | {
      /** The history is too young, or the earlier window has too few reactions. */
      kind: 'tooYoung' | 'earlierThin';
      /** The first day on which the earlier window can hold enough reactions. */
      firstComparison: Day;
    }
  | {
      kind: 'fewLately';
      /** Walks went on, reactions of 4 or more per walk fell, and no score was a new high. */
      goodNews: boolean;
      /** The dog's latest day with a reaction or a walk. */
      lastDay: Day;
    }
);

export interface NoVerdict {
  kind: 'none';
  reason: NoVerdictReason;
  /** Both windows together. For a young history, that is all there is. */
  soFar: Figures;
}

/** The first day to come whose earlier window holds enough of the logs made so far. */
function firstComparison({ clock, earlier, recent }: Windows): Day | null {
  const days = [...earlier.logs, ...recent.logs]
    .map((log) => countedDay(log.day, clock))
    .sort((a, b) => a - b);
  for (let last = ENOUGH_REACTIONS - 1; last < days.length; last++) {
    const fitsOneWindow = days[last]! - days[last - ENOUGH_REACTIONS + 1]! < CHANGE_WINDOW_DAYS;
    if (fitsOneWindow) return days[last]! + CHANGE_WINDOW_DAYS;
  }
  return null;
}

const highestOf = ({ logs }: Window) => logs.reduce((most, { score }) => Math.max(most, score), 0);

function isGoodNews(windows: Windows): boolean {
  const perWalk = perWalkOf(windows);
  return (
    perWalk !== null &&
    perWalk.recent.rate < perWalk.earlier.rate &&
    highestOf(windows.recent) <= highestOf(windows.earlier)
  );
}

function reasonOf(windows: Windows, timeline: Outline): NoVerdictReason {
  const { clock, earlier, recent } = windows;
  const firstDay = timeline.firstDay ?? clock.today;

  if (firstDay < recent.scope.from && recent.logs.length < ENOUGH_REACTIONS) {
    return {
      kind: 'fewLately',
      goodNews: isGoodNews(windows),
      lastDay: countedDay(timeline.lastDay ?? firstDay, clock),
      moreLogsHelp: recent.walks < FEWEST_WALKS && earlier.logs.length >= ENOUGH_REACTIONS,
    };
  }

  const day = firstComparison(windows);
  return {
    kind: firstDay > earlier.scope.from ? 'tooYoung' : 'earlierThin',
    firstComparison: day ?? clock.today + CHANGE_WINDOW_DAYS,
    moreLogsHelp: day === null,
  };
}

/** Why the last 28 days cannot be compared with the 28 before, and what is known all the same. */
export function noVerdict(windows: Windows, outline: Outline): NoVerdict {
  const { clock, earlier, recent } = windows;
  const both = { ...recent.scope, ...lastDays(clock, 2 * CHANGE_WINDOW_DAYS) };
  const soFar = figuresOf([...earlier.logs, ...recent.logs], both);
  return { kind: 'none', reason: reasonOf(windows, outline), soFar };
}
