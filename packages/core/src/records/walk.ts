import { z } from 'zod';

import { instantOf } from '../stamp';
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
