import type { z } from 'zod';

import { instantOf } from '../stamp';
import { brokenRule } from './fields';

/** A date before 1970 is a slip, such as a year typed with two digits. */
const isAncient = (time: string) => instantOf(time) < 0;

/**
 * A form's schema: the record's own, with the named times or dates refused when they lie after `now`
 * or cannot be meant.
 */
export function notAfter<
  Field extends string,
  Schema extends z.ZodType<Record<Field, string | null>>,
>(schema: Schema, fields: readonly Field[], now: number): Schema {
  return fields.reduce((checked, field) => {
    const unless =
      (isWrong: (time: string) => boolean) => (record: Record<Field, string | null>) => {
        const time = record[field];
        return time === null || !isWrong(time);
      };
    return checked
      .refine(
        unless((time) => instantOf(time) > now),
        brokenRule('future', field, 'the time is in the future'),
      )
      .refine(unless(isAncient), brokenRule('ancient', field, 'the year is too long ago'));
  }, schema);
}
