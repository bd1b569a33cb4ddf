import type { Clock } from '../calendar';
import { latestRecoveries } from '../recovery/median-recovery';
import { isCalm, scoreBand } from '../scores';
import type { Day } from '../stamp';
import type { Log, Timeline } from '../timeline';
import { listComparisons } from './patterns/comparisons';
import { situationKey } from './patterns/situation';
import { LOOK_BACK_DAYS, precedingLogs } from './preceding';
import type { DaySelection, Selection } from './selection';
import { within } from './span';

/** The first day that `selectLogs` reads. The latest recoveries need none, so theirs is far off. */
export const selectionStart = (selection: Selection): Day =>
  selection.kind === 'latestRecoveries' ? Number.MAX_SAFE_INTEGER : selection.from - LOOK_BACK_DAYS;

/** The logs behind a figure, oldest first. */
export function selectLogs(timeline: Timeline, clock: Clock, selection: Selection): Log[] {
  if (selection.kind === 'latestRecoveries') return latestRecoveries(timeline);

  const logs = within(timeline.logs, selection, clock);
  const preceding = precedingLogs(timeline.logs);
  if (selection.kind === 'days') {
    return logs.filter((log) => matches(selection, log, preceding.get(log)));
  }

  const key = situationKey(selection.situation);
  const comparison = listComparisons(logs, preceding).find(
    ({ situation }) => situationKey(situation) === key,
  );
  if (!comparison) return [];
  const inside = new Set(comparison.inside);
  return comparison.among.filter((log) => inside.has(log) === (selection.side === 'inside'));
}

const allows = <Value>(wanted: Value | undefined, value: Value) =>
  wanted === undefined || wanted === value;

const matches = (selection: DaySelection, log: Log, before: Log | undefined): boolean =>
  allows(selection.category, log.category) &&
  allows(selection.hour, log.hour) &&
  allows(selection.detailKey, log.detailKey) &&
  allows(selection.distance, log.distance) &&
  allows(selection.band, scoreBand(log.score)) &&
  allows(selection.withRecovery, log.recovery !== null) &&
  allows(selection.notCalm, !isCalm(log.score)) &&
  allows(selection.onWalk, log.onWalk) &&
  (selection.after === 'any'
    ? before !== undefined
    : allows(selection.after, before?.category ?? 'none'));
