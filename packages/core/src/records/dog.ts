import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { id, line, optionalLine, optionalText, orNull, stamp } from './fields';
import { notAfter } from './past';
import { MAX_DETAIL_LENGTH } from './reaction';

export const SEXES = ['male', 'female', 'unknown'] as const;
const MAX_KNOWN_TRIGGERS = 100;

export const dogSchema = z.object({
  id,
  name: line(40).min(1),
  breed: optionalLine(80),
  birthDate: orNull(z.iso.date()),
  sex: z.enum(SEXES),
  /** In the app, what the account's photo store calls it; in an export, a path inside the zip. */
  photoUri: orNull(z.string().min(1)),
  /** Categories (`noise`) and custom entries under one (`vehicle:skateboards`). */
  knownTriggers: z.array(line(100).min(1)).max(MAX_KNOWN_TRIGGERS),
  thresholdNotes: optionalText(1000),
  createdAt: stamp,
  updatedAt: stamp,
});

/** The dog form's rules on a given `YYYY-MM-DD` date. */
export const dogFormSchema = (today: string) =>
  notAfter(dogSchema, ['birthDate'], Date.parse(today));

/** A custom entry under a category, as it is typed. */
export const ownTriggerSchema = z.object({
  category: z.enum(CATEGORIES),
  detail: line(MAX_DETAIL_LENGTH).min(1),
});

export type Dog = z.output<typeof dogSchema>;
