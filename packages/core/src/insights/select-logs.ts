import type { Clock } from '../calendar';
import { splitDetails } from '../details';
import { latestRecoveries } from '../recovery/median-recovery';
import { isCalm, scoreBand } from '../scores';
import type { Log, Timeline } from '../timeline';
import { chosenOnly } from './evidence/score-test';
import { listComparisons } from './patterns/comparisons';
import { situationKey } from './patterns/situation';
import { precedingLogs, withLookBack } from './preceding';
import type { DaySelection, Selection } from './selection';
import { type Span, within } from './span';

/** The days that `selectLogs` reads. */
export const selectionSpans = (selection: Selection): Span[] =>
  selection.kind === 'latestRecoveries' ? [] : [withLookBack(selection)];

/** The logs behind a figure, oldest first. */
export function selectLogs(timeline: Timeline, clock: Clock, selection: Selection): Log[] {
  if (selection.kind === 'latestRecoveries') return latestRecoveries(timeline);

  const logs = within(timeline.logs, selection, clock);
  const preceding = precedingLogs(timeline.logs);
  if (selection.kind === 'days') {
    return logs.filter((log) => matches(selection, log, preceding.get(log)));
  }

  const key = situationKey(selection.situation);
  const comparison = listComparisons(chosenOnly(logs), preceding).find(
    ({ situation }) => situationKey(situation) === key,
  );
  if (!comparison) return [];
  const inside = new Set(comparison.inside);
  return comparison.among.filter((log) => inside.has(log) === (selection.side === 'inside'));
}

const allows = <Value>(wanted: Value | undefined, value: Value) =>
  wanted === undefined || wanted === value;

const hasDetail = (log: Log, key: string) => splitDetails(log.detailKey).includes(key);

const matches = (selection: DaySelection, log: Log, before: Log | undefined): boolean =>
  allows(selection.category, log.category) &&
  allows(selection.hour, log.hour) &&
  (selection.detailKey === undefined || hasDetail(log, selection.detailKey)) &&
  (selection.withoutDetail === undefined || !hasDetail(log, selection.withoutDetail)) &&
  allows(selection.calmTap, log.source === 'calmTap') &&
  allows(selection.preset, log.source === 'preset') &&
  allows(selection.practice, log.isPractice) &&
  allows(selection.distance, log.distance) &&
  allows(selection.band, scoreBand(log.score)) &&
  allows(selection.withRecovery, log.recovery !== null) &&
  allows(selection.notCalm, !isCalm(log.score)) &&
  allows(selection.onWalk, log.onWalk) &&
  (selection.after === 'any'
    ? before !== undefined
    : allows(selection.after, before?.category ?? 'none'));
