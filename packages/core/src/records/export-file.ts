import { z } from 'zod';

import { dogSchema } from './dog';
import { eventSchema } from './event';
import { reactionSchema } from './reaction';
import { routedWalkSchema } from './walk';

export const EXPORT_FORMAT = 'reactive-dog-tracker';
export const EXPORT_VERSION = 1;

/** One JSON file of an export. */
export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  dogs: z.array(dogSchema),
  walks: z.array(routedWalkSchema),
  reactions: z.array(reactionSchema),
  events: z.array(eventSchema).default([]),
});

export type ExportFile = z.output<typeof exportFileSchema>;
