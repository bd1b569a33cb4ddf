import { z } from 'zod';

import { id, line, optionalLine, optionalText, orNull, stamp } from './fields';

export const SEXES = ['male', 'female', 'unknown'] as const;
export const MAX_KNOWN_TRIGGERS = 100;

export const dogSchema = z.object({
  id,
  name: line(40).min(1),
  breed: optionalLine(80),
  birthDate: orNull(z.iso.date()),
  sex: z.enum(SEXES),
  /** On the phone, the photo's name in the account's store; in an export, a path inside the zip. */
  photoUri: orNull(z.string().min(1).max(300)),
  /** Categories (`noise`) and custom entries under one (`vehicle:skateboards`). */
  knownTriggers: z.array(line(100).min(1)).max(MAX_KNOWN_TRIGGERS),
  thresholdNotes: optionalText(1000),
  createdAt: stamp,
  updatedAt: stamp,
});

export type Dog = z.output<typeof dogSchema>;
