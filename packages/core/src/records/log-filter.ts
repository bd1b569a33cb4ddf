import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { dateOfDay, type Day } from '../stamp';
import { brokenRule, score } from './fields';

const date = z.iso.date().nullable();

/** What History and Map are narrowed to. Ranges include both ends, and null leaves a part open. */
export const logFilterSchema = z
  .object({
    from: date,
    to: date,
    category: z.enum(CATEGORIES).nullable(),
    scores: z.object({ lowest: score, highest: score }).nullable(),
  })
  .refine(
    ({ from, to }) => from === null || to === null || from <= to,
    brokenRule('reversedRange', 'to', 'the date range starts after it ends'),
  );

export type LogFilter = z.output<typeof logFilterSchema>;

export const NO_FILTER: LogFilter = { from: null, to: null, category: null, scores: null };

export const filterOfDay = (day: Day): LogFilter => ({
  ...NO_FILTER,
  from: dateOfDay(day),
  to: dateOfDay(day),
});

export const isFiltered = (filter: LogFilter): boolean =>
  Object.values(filter).some((part) => part !== null);

/** A filter by category or score asks for reactions, so no walk matches it. */
export const asksForReactions = ({ category, scores }: LogFilter): boolean =>
  category !== null || scores !== null;
