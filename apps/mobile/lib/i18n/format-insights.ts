import {
  type Category,
  type Comparison,
  dateOfDay,
  type Day,
  type Figures,
  type KnownDistance,
} from '@rdt/core';

import { t } from '.';
import { formatAverage, formatDate, formatDistanceBand, formatWallTime } from './format';

/** "Usually calm from 15–30 m away". It never calls a distance safe. */
export const formatCalmFrom = (band: KnownDistance): string =>
  t('insights.distance.calmFrom', { distance: formatWhere(band) });

/** So that a unit does not wrap alone. */
export const keepTogether = (measure: string): string => measure.replace(' ', '\u00a0');

/** A band of distance as it would be said aloud. */
export function formatWhere(band: KnownDistance): string {
  const distance = keepTogether(formatDistanceBand(band).replace(/^[<>]/, ''));
  return t(`insights.distance.where.${band}`, { distance });
}

type Counted = Pick<Figures, 'count' | 'calmTaps'>;

const formatReactions = (count: number): string => t('reactions.count', { count });

/** "12 reactions, 3 calm moments": a calm tap is never called a reaction. */
export function formatCount({ count, calmTaps }: Counted): string {
  const moments = t('insights.calmMoments', { count: calmTaps });
  if (calmTaps === 0) return formatReactions(count);
  return calmTaps === count ? moments : `${formatReactions(count - calmTaps)}, ${moments}`;
}

/** The same where room is short: a mix of the two is "15 logs". */
export const formatLogs = (logs: Counted): string =>
  logs.calmTaps > 0 && logs.calmTaps < logs.count
    ? t('insights.logs', { count: logs.count })
    : formatCount(logs);

/** Counts that stand together share a word: with a calm moment in any, all are "logs". */
export const formatLogsAmong = (count: number, all: readonly Counted[]): string =>
  all.some(({ calmTaps }) => calmTaps > 0) ? t('insights.logs', { count }) : formatReactions(count);

export const formatShare = (share: number | null): string =>
  share === null ? t('common.none') : t('insights.percent', { percent: Math.round(share * 100) });

/** "6.1 → 4.3". A steady pair is its later average alone, as an arrow would say that it moved. */
export function formatShift({ earlier, recent }: Comparison, { kind }: { kind: string }): string {
  const [from, to] = [formatAverage(earlier.average), formatAverage(recent.average)];
  return kind === 'steady' ? to : t('insights.fromTo', { from, to });
}

/** For the middle of a sentence: "dogs". */
export const formatTriggers = (category: Category): string =>
  t(`vocabulary.categoryPlural.${category}`);

/** "17:00" or "5 pm". */
export const formatHour = (hour: number): string =>
  formatWallTime(`0000-00-00T${String(hour % 24).padStart(2, '0')}:00`).replace(':00 ', ' ');

export const formatHourSlot = (hour: number): string =>
  t('insights.hours.span', { from: formatHour(hour), to: formatHour(hour + 1) });

const isSameYear = (a: Day, b: Day) => dateOfDay(a).slice(0, 4) === dateOfDay(b).slice(0, 4);

/** "3 Oct", with the year if that is not this one. */
export const formatPastDay = (day: Day, today: Day): string =>
  formatDate(day, isSameYear(day, today) ? 'd MMM' : undefined);

export function formatSpan({ from, to }: { from: Day; to: Day }): string {
  if (from === to) return formatDate(to);
  return t('insights.span', { from: formatPastDay(from, to), to: formatDate(to) });
}

/** Missing ones are left out. */
export const joinSentences = (...sentences: (string | null | false)[]): string =>
  sentences.filter(Boolean).join(' ');

export const joinLines = (...lines: (string | null | false)[]): string =>
  lines.filter(Boolean).join('\n');

/** "Week of 9 Nov: 7.0". */
export const formatNamed = (name: string, value: string): string =>
  t('insights.named', { name, value });
