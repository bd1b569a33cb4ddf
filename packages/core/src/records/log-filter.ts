import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { dateOfDay, type Day } from '../stamp';
import { brokenRule, optionalLine, score } from './fields';

export const MAX_SEARCH_LENGTH = 80;

const date = z.iso.date().nullable();

/** What History and Map are narrowed to. Ranges include both ends, and null leaves a part open. */
export const logFilterSchema = z
  .object({
    /** Words that the record's notes or details all hold. */
    text: optionalLine(MAX_SEARCH_LENGTH),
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

export const NO_FILTER: LogFilter = {
  text: null,
  from: null,
  to: null,
  category: null,
  scores: null,
};

export const filterOfDay = (day: Day): LogFilter => ({
  ...NO_FILTER,
  from: dateOfDay(day),
  to: dateOfDay(day),
});

export const isFiltered = (filter: LogFilter): boolean =>
  Object.values(filter).some((part) => part !== null);

/** A filter by category or score asks for reactions, so no walk or event matches it. */
export const asksForReactions = ({ category, scores }: LogFilter): boolean =>
  category !== null || scores !== null;
