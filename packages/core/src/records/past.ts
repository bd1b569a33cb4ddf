import type { z } from 'zod';

import { instantOf, type Stamp } from '../stamp';
import { brokenRule } from './fields';

/** A form's schema: the record's own, with the named times refused when they lie after `now`. */
export function notAfter<
  Field extends string,
  Schema extends z.ZodType<Record<Field, Stamp | null>>,
>(schema: Schema, fields: readonly Field[], now: number): Schema {
  return fields.reduce(
    (checked, field) =>
      checked.refine(
        (record) => {
          const time = record[field];
          return time === null || instantOf(time) <= now;
        },
        brokenRule('future', field, 'the time is in the future'),
      ),
    schema,
  );
}
