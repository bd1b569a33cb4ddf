import { z } from 'zod';

/** Rules that span fields or need the clock. A failed one is named in its issue's `params`. */
export type Rule = 'future' | 'ancient' | 'endBeforeStart' | 'walkTooLong' | 'reversedRange';

export const id = z.string().min(1).max(100);

export const stamp = z.iso.datetime({
  offset: true,
  error: 'expected an ISO 8601 time with its UTC offset, such as 2026-11-28T08:12:00+01:00',
});

export const score = z.int().min(1).max(10);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A field that may be null may also be absent. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

// SQLite's text functions stop at a NUL, which would cut the rest of the text off.
const text = z.string().overwrite((value) => value.replace(/\0/g, ''));

/** One line of text, with its spacing tidied. */
export const line = (max: number) =>
  text.overwrite((value) => value.replace(/\s+/g, ' ').trim()).max(max);

const blankToNull = (value: string | null) => (value?.trim() ? value : null);

export const optionalLine = (max: number) => orNull(line(max)).transform(blankToNull);

/** Free text, kept exactly as typed unless it is blank. */
export const optionalText = (max: number) => orNull(text.max(max)).transform(blankToNull);

export const brokenRule = (rule: Rule, field: string, message: string) => ({
  path: [field],
  error: message,
  params: { rule },
});
