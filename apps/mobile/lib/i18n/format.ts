import {
  BUILT_IN_BEHAVIOURS,
  type Category,
  dateOfDay,
  type Day,
  type Distance,
  MAX_RECOVERY_MINUTES,
  type Reaction,
  readKnownTrigger,
  readStamp,
  type Score,
  SECOND,
  type Stamp,
  type Walk,
  walkMinutes,
} from '@rdt/core';
import { format } from 'date-fns/format';
import { getCalendars, getLocales } from 'expo-localization';

import { type PlainKey, t } from '.';
import { useDistanceUnit } from './distance-unit';

/** Half past one on the afternoon of 22 November, as the phone's language and region write it. */
const localSample = (parts: Intl.DateTimeFormatOptions): string =>
  new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...parts, timeZone: 'UTC' }).format(
    Date.parse('2000-11-22T13:30Z'),
  );

// A browser does not tell the owner's own choice.
export const uses24HourClock =
  getCalendars()[0].uses24hourClock ?? localSample({ hour: 'numeric' }).includes('13');

const monthComesFirst = /11.*22/.test(localSample({ month: 'numeric', day: 'numeric' }));

const inPhoneOrder = (pattern: string): string =>
  monthComesFirst
    ? pattern
        .replace(/d (M+)/, '$1 d')
        .replace('E M', 'E, M')
        .replace('d y', 'd, y')
    : pattern;

/**
 * A day in a date-fns pattern that has the day first: "10 Mar 2026" becomes "Mar 10, 2026" where
 * the phone has it so. Noon exists in every zone on every day.
 */
export const formatDate = (day: Day, pattern = 'd MMM yyyy'): string =>
  format(new Date(`${dateOfDay(day)}T12:00:00`), inPhoneOrder(pattern));

/** "Today", "Yesterday", "Tue 10 Mar", or with the year when that is another. */
export function formatDay(day: Day, today: Day): string {
  // A flight west can leave a record a day ahead. Any further, and the clock was wrong.
  if (day === today || day === today + 1) return t('common.today');
  if (day === today - 1) return t('common.yesterday');
  const sameYear = dateOfDay(day).slice(0, 4) === dateOfDay(today).slice(0, 4);
  return formatDate(day, sameYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** The time that the clock showed where the stamp was logged. */
export function formatWallTime(stamp: string): string {
  if (uses24HourClock) return stamp.slice(11, 16);
  const hour = Number(stamp.slice(11, 13));
  return `${hour % 12 || 12}${stamp.slice(13, 16)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const formatDayAndTime = (stamp: Stamp, today: Day): string =>
  t('common.dayAndTime', {
    day: formatDay(readStamp(stamp).day, today),
    time: formatWallTime(stamp),
  });

/** Rounded to one decimal, halves up: `toFixed` alone shows 4.35 as 4.3. */
export const formatAverage = (value: number | null): string =>
  value === null ? t('common.none') : (Math.round(value * 10 + 1e-9) / 10).toFixed(1);

/** A rate such as reactions per walk: 1.0, 0.15. */
export const formatRate = (rate: number): string => rate.toFixed(2).replace(/0$/, '');

/** A recovery time, or a median or mean of some. */
export const formatRecovery = (minutes: number): string =>
  minutes >= MAX_RECOVERY_MINUTES
    ? t('vocabulary.longestRecovery')
    : t('common.minutes', { minutes: Number(formatAverage(minutes)) });

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return minutes ? t('common.hoursAndMinutes', { hours, minutes }) : t('common.hours', { hours });
}

export function formatWalkLength(walk: Pick<Walk, 'startedAt' | 'endedAt'>): string {
  const minutes = walkMinutes(walk);
  return minutes === null ? t('common.none') : formatDuration(minutes);
}

/** A running timer: 4:07 or 1:04:07. */
export function formatElapsed(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / SECOND));
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return (parts[0] ? parts : parts.slice(1))
    .map((part, index) => String(part).padStart(index ? 2 : 1, '0'))
    .join(':');
}

/** Facts on one line. Missing ones are left out. */
export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');

export const formatCategory = (category: Category): string => t(`vocabulary.category.${category}`);

export const formatDistanceBand = (distance: Distance): string =>
  distance !== 'unknown' && useDistanceUnit.getState() === 'feet'
    ? t(`vocabulary.distanceInFeet.${distance}`)
    : t(`vocabulary.distance.${distance}`);

const BAND_ENDS = {
  metres: { lt5: 5, '5to15': 15, '15to30': 30 },
  feet: { lt5: 15, '5to15': 50, '15to30': 100 },
};

/** Where a band ends: "15 m" or "50 ft". */
export function formatDistanceLimit(upTo: keyof typeof BAND_ENDS.metres): string {
  const unit = useDistanceUnit.getState();
  return t(`vocabulary.length.${unit}`, { distance: BAND_ENDS[unit][upTo] });
}

export const formatTrigger = (reaction: Pick<Reaction, 'triggerCategory' | 'triggerDetail'>) =>
  joinFacts(formatCategory(reaction.triggerCategory), reaction.triggerDetail);

export const formatScoreMeaning = (score: number): string =>
  t(`vocabulary.score.${score as Score}`);

export function formatKnownTrigger(entry: string): string {
  const { category, detail } = readKnownTrigger(entry);
  return formatTrigger({ triggerCategory: category, triggerDetail: detail });
}

/** A restored file may hold behaviours that the app does not offer. They show as written. */
export function formatBehaviour(behaviour: string): string {
  const key = `vocabulary.behaviour.${behaviour}`;
  return BUILT_IN_BEHAVIOURS.has(behaviour) ? t(key as PlainKey) : behaviour;
}
