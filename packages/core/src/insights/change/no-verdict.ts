import { countedDay } from '../../calendar';
import { isCalm } from '../../scores';
import type { Day } from '../../stamp';
import {
  CHANGE_WINDOW_DAYS,
  FEWEST_FOR_VERDICT,
  FEWEST_WALKS,
  type Window,
  type Windows,
} from './windows';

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
      /** Walks went on, and reactions of 4 or more became fewer or there were none. */
      goodNews: boolean;
      /** The dog's latest day with a reaction or a walk. */
      lastDay: Day;
    }
);

/** The first day to come whose earlier window holds enough of the logs made so far. */
function firstComparison({ clock, earlier, recent }: Windows): Day | null {
  const days = [...earlier.logs, ...recent.logs]
    .map((log) => countedDay(log.day, clock))
    .sort((a, b) => a - b);
  for (let last = FEWEST_FOR_VERDICT - 1; last < days.length; last++) {
    const fitsOneWindow = days[last]! - days[last - FEWEST_FOR_VERDICT + 1]! < CHANGE_WINDOW_DAYS;
    if (fitsOneWindow) return days[last]! + CHANGE_WINDOW_DAYS;
  }
  return null;
}

const notCalm = ({ logs }: Window) => logs.filter(({ score }) => !isCalm(score)).length;

export function noVerdictReason(windows: Windows): NoVerdictReason {
  const { clock, timeline, earlier, recent } = windows;
  const firstDay = timeline.firstDay ?? clock.today;

  if (firstDay < recent.from && recent.logs.length < FEWEST_FOR_VERDICT) {
    const walksWentOn = recent.walks >= FEWEST_WALKS;
    return {
      kind: 'fewLately',
      goodNews: walksWentOn && notCalm(recent) < Math.max(1, notCalm(earlier)),
      lastDay: countedDay(timeline.lastDay ?? firstDay, clock),
      moreLogsHelp: !walksWentOn && earlier.logs.length >= FEWEST_FOR_VERDICT,
    };
  }

  const day = firstComparison(windows);
  return {
    kind: firstDay > earlier.from ? 'tooYoung' : 'earlierThin',
    firstComparison: day ?? clock.today + CHANGE_WINDOW_DAYS,
    moreLogsHelp: day === null,
  };
}
