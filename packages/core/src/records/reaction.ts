import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { DISTANCES } from '../distances';
import { CALM_TAP_SCORE, isCalm, PRESET_SCORE, SCORE_SOURCES } from '../scores';
import { instantOf, MINUTE } from '../stamp';
import {
  id,
  latitude,
  line,
  longitude,
  optionalLine,
  optionalText,
  orNull,
  score,
  stamp,
} from './fields';

/** The longest recovery that can be stored. It reads "4 hours or more". */
export const MAX_RECOVERY_MINUTES = 240;
export const MAX_DETAIL_LENGTH = 80;

export const behaviourSchema = line(40).min(1);

export const reactionSchema = z.object({
  id,
  dogId: id,
  walkId: orNull(id),
  occurredAt: stamp,
  triggerCategory: z.enum(CATEGORIES),
  triggerDetail: optionalLine(MAX_DETAIL_LENGTH),
  distanceBand: z.enum(DISTANCES),
  score,
  scoreSource: z.enum(SCORE_SOURCES).default('chosen'),
  behaviours: z.array(behaviourSchema).max(40),
  recoveryMinutes: orNull(z.int().min(0).max(MAX_RECOVERY_MINUTES)),
  lat: orNull(latitude),
  lng: orNull(longitude),
  note: optionalText(2000),
  detailPending: z.boolean().default(false),
  updatedAt: stamp,
  /** A planned set-up, as against something that just happened. */
  isPractice: z.boolean().default(false),
});

export type Reaction = z.output<typeof reactionSchema>;

export const isUnfinished = (reaction: Pick<Reaction, 'scoreSource' | 'detailPending'>): boolean =>
  reaction.scoreSource === 'preset' || reaction.detailPending;

type Signs = Pick<Reaction, 'behaviours' | 'recoveryMinutes'>;

const showsReaction = ({ behaviours, recoveryMinutes }: Signs) =>
  behaviours.length > 0 || recoveryMinutes !== null;

/**
 * What confirming or editing a log changes: the owner now stands by its score. A calm moment that
 * is given a behaviour or a recovery time becomes a reaction.
 */
export const finished = (log: Signs & Pick<Reaction, 'scoreSource'>) =>
  ({
    scoreSource: log.scoreSource === 'calmTap' && !showsReaction(log) ? 'calmTap' : 'chosen',
    detailPending: false,
  }) satisfies Partial<Reaction>;

/** A reaction as the sheet opens on it. It is spelled out, since a first parse would delay the sheet. */
export const presetReaction = (
  start: Pick<Reaction, 'id' | 'dogId' | 'occurredAt' | 'triggerCategory'>,
): Reaction => ({
  ...start,
  walkId: null,
  triggerDetail: null,
  distanceBand: 'unknown',
  score: PRESET_SCORE,
  scoreSource: 'preset',
  behaviours: [],
  recoveryMinutes: null,
  lat: null,
  lng: null,
  note: null,
  detailPending: false,
  updatedAt: start.occurredAt,
  isPractice: false,
});

/** Whether "Stayed calm" would contradict nothing that the owner has entered. */
export const couldBeCalm = (log: Reaction): boolean =>
  !showsReaction(log) && (log.scoreSource === 'preset' || isCalm(log.score));

/** The log as "Stayed calm" saves it. It only ever stands in for the preset score. */
export const asCalmTap = (log: Reaction): Reaction =>
  log.scoreSource === 'preset' && couldBeCalm(log)
    ? { ...log, score: CALM_TAP_SCORE, scoreSource: 'calmTap' }
    : log;

/** Whether its time has not come, so that the clock was wrong. `now` may be up to a minute old. */
export const isDatedAhead = ({ occurredAt }: Pick<Reaction, 'occurredAt'>, now: number): boolean =>
  instantOf(occurredAt) > now + MINUTE;
