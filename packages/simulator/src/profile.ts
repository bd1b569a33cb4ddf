import type { Category, Dog, TimeOfDay } from '@rdt/core';

export interface DetailProfile {
  label: string;
  weight: number;
  /** Points added to the score. */
  effect?: number;
  /** For what happens at home: the hours between which it does. */
  hours?: readonly [number, number];
}

export interface TriggerProfile {
  category: Category;
  weight: number;
  /** The usual score at evenly spaced times, from the first day to the last. */
  levels: readonly [number, number, ...number[]];
  details: readonly DetailProfile[];
  /** A detail that the owner sometimes adds to another. */
  alsoNoted?: string;
  /** From the mildest to the strongest. */
  behaviours: readonly string[];
  notes: readonly string[];
}

/** How a simulated dog lives and reacts. */
export interface Profile {
  dog: Pick<Dog, 'name' | 'breed' | 'sex' | 'knownTriggers' | 'thresholdNotes'>;
  ageInDays: number;
  /** Where its walks start and end. */
  start: { lat: number; lng: number };
  triggers: readonly TriggerProfile[];
  /** Points added for each band nearer, within an hour of a reaction, and at a time of day. */
  effects: { nearer?: number; stacking?: number } & Partial<Record<TimeOfDay, number>>;
  /** The usual recovery from a score of 5, in minutes. */
  recovery: number;
}
