import { z } from 'zod';

import { DAY, instantOf, MINUTE, readStamp, type Stamp, stampAt } from '../stamp';
import {
  brokenRule,
  id,
  latitude,
  longitude,
  optionalLine,
  optionalText,
  orNull,
  score,
  stamp,
} from './fields';
import { notAfter } from './past';

export const WALK_STATES = ['active', 'completed'] as const;

const routePointSchema = z.object({ lat: latitude, lng: longitude, t: stamp });

/** A walk without its route, which lists and forms never load. */
export const walkSchema = z
  .object({
    id,
    dogId: id,
    startedAt: stamp,
    endedAt: orNull(stamp),
    state: z.enum(WALK_STATES),
    overallScore: orNull(score),
    weatherFeel: optionalLine(80),
    isWin: z.boolean(),
    note: optionalText(2000),
    updatedAt: stamp,
  })
  .refine(
    (walk) => walk.endedAt === null || !(instantOf(walk.endedAt) < instantOf(walk.startedAt)),
    brokenRule('endBeforeStart', 'endedAt', 'the walk ends before it starts'),
  );

export const routedWalkSchema = walkSchema.safeExtend({ route: z.array(routePointSchema) });

export type RoutePoint = z.output<typeof routePointSchema>;
export type Walk = z.output<typeof walkSchema>;
export type RoutedWalk = z.output<typeof routedWalkSchema>;

export type WalkTimes = Pick<Walk, 'startedAt' | 'endedAt'>;

/** A walk of which only the times are known yet. */
export const blankWalk = (known: Pick<Walk, 'id' | 'dogId'> & WalkTimes): Walk =>
  walkSchema.parse({
    ...known,
    state: known.endedAt === null ? 'active' : 'completed',
    isWin: false,
    updatedAt: known.startedAt,
  });

const minuteOf = (time: Stamp) => Math.floor(instantOf(time) / MINUTE);

/** The owner sees whole minutes, so a walk covers all of its first and its last. */
export const coveredBy = ({ startedAt, endedAt }: WalkTimes) => ({
  from: minuteOf(startedAt) * MINUTE,
  to: endedAt === null ? Number.MAX_SAFE_INTEGER : (minuteOf(endedAt) + 1) * MINUTE - 1,
});

/** The difference between the two times as they are shown. Null while the walk has no end. */
export const walkMinutes = ({ startedAt, endedAt }: WalkTimes): number | null =>
  endedAt === null ? null : minuteOf(endedAt) - minuteOf(startedAt);

/** A whole minute, so many after the one that `time` shows. */
export const minutesAfter = (time: Stamp, minutes: number): Stamp =>
  stampAt((minuteOf(time) + minutes) * MINUTE, readStamp(time).offset);

/** When a log that is added to a finished walk is taken to be: halfway from the last to the end. */
export function timeOfNextLog({ startedAt, endedAt }: WalkTimes, last: Stamp = startedAt): Stamp {
  const before = Math.max(0, minuteOf(last) - minuteOf(startedAt));
  const length = walkMinutes({ startedAt, endedAt }) ?? 0;
  return minutesAfter(startedAt, Math.min(length, Math.ceil((before + length) / 2)));
}

/** Which of a walk's times differ from the saved ones. Both, for a new walk. */
export const changedTimes = (walk: WalkTimes, saved: WalkTimes | null) =>
  (['startedAt', 'endedAt'] as const).filter((field) => walk[field] !== saved?.[field]);

/** Hidden seconds must not put an end before a start that shows the same minute. */
function withoutHiddenSeconds(walk: Walk): Walk {
  const { startedAt, endedAt } = walk;
  const isReversed = endedAt !== null && instantOf(endedAt) < instantOf(startedAt);
  return isReversed && walkMinutes(walk) === 0 ? { ...walk, endedAt: startedAt } : walk;
}

/**
 * A walk as the owner enters it. Only the times that differ from `saved` are held to the rules: the
 * others were set by the app, or by a clock that has changed since.
 */
export function enteredWalkSchema<Entered extends Walk>(saved: WalkTimes | null, now: number) {
  const rulesFor = (walk: Walk) => {
    const changed = changedTimes(walk, saved);
    return notAfter(walkSchema, changed, now).refine(
      () => changed.length === 0 || (walkMinutes(walk) ?? Infinity) <= DAY / MINUTE,
      brokenRule('walkTooLong', 'endedAt', 'the walk lasts over 24 hours'),
    );
  };
  return z.custom<Entered>().transform((entered, context): Entered => {
    const walk = withoutHiddenSeconds(entered);
    const { data, error } = rulesFor(walk).safeParse(walk);
    for (const issue of error?.issues ?? []) context.addIssue({ ...issue });
    return { ...entered, ...data };
  });
}
