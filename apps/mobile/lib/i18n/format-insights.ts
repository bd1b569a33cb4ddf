import { type Change, dateOfDay, type Day, type KnownDistance } from '@rdt/core';

import { t } from '.';
import { formatAverage, formatClockTime, formatDate, formatDistanceBand } from './format';

/** For the end of a sentence, where the unit must not wrap alone. */
export const formatCalmFrom = (band: KnownDistance): string =>
  t('insights.distance.calmFrom', {
    distance: formatDistanceBand(band).replace(' ', '\u00a0'),
  });

export const formatCount = (count: number): string => t('reactions.count', { count });

export const formatShare = (share: number | null): string =>
  share === null ? t('common.none') : t('insights.percent', { percent: Math.round(share * 100) });

/** "6.1 → 4.3": the earlier four weeks' average, then the recent one. */
export const formatAverages = ({ earlier, recent }: Change): string =>
  t('insights.fromTo', { from: formatAverage(earlier.average), to: formatAverage(recent.average) });

/** "17:00" or "5 pm". */
export const formatHour = (hour: number): string =>
  formatClockTime(`0000-00-00T${String(hour % 24).padStart(2, '0')}:00`).replace(':00 ', ' ');

export const formatHourSlot = (hour: number): string =>
  t('insights.hours.span', { from: formatHour(hour), to: formatHour(hour + 1) });

export const formatWeek = (start: Day): string =>
  t('insights.week', { date: formatDate(start, 'd MMM') });

export function formatSpan({ from, to }: { from: Day; to: Day }): string {
  if (from === to) return formatDate(to);
  const sameYear = dateOfDay(from).slice(0, 4) === dateOfDay(to).slice(0, 4);
  const first = formatDate(from, sameYear ? 'd MMM' : undefined);
  return t('insights.span', { from: first, to: formatDate(to) });
}
