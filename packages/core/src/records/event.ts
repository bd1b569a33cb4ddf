import { z } from 'zod';

import { id, line, optionalText, stamp } from './fields';
import { notAfter } from './past';

export const EVENT_KINDS = [
  'medication',
  'training',
  'equipment',
  'health',
  'home',
  'other',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** A dated note of something that changed for the dog. */
export const eventSchema = z.object({
  id,
  dogId: id,
  date: z.iso.date(),
  kind: z.enum(EVENT_KINDS),
  label: line(80).min(1),
  note: optionalText(2000),
  updatedAt: stamp,
});

/** The event form's rules on a given `YYYY-MM-DD` date. */
export const eventFormSchema = (today: string) =>
  notAfter(eventSchema, ['date'], Date.parse(today));

export type DogEvent = z.output<typeof eventSchema>;
