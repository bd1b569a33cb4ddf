import type { Category, Overview } from '@rdt/core';
import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useToday } from '@/hooks/time/use-clock';
import type { Database } from '@/lib/db/database';
import { loadCategoryInsights, loadInsights } from '@/lib/db/insights';
import { phoneClock } from '@/lib/time/phone-clock';

/** The page stays up while another range or day is read, but never under another dog's name. */
const useRangeQuery = <Data extends object>(
  key: QueryKey,
  dogId: string,
  read: (db: Database) => Promise<Data>,
) =>
  useDbQuery(key, read, {
    placeholderData: (data, query) => (query?.queryKey.includes(dogId) ? data : undefined),
  });

export const useInsights = (dogId: string, weeks: number) =>
  useRangeQuery(queryKeys.insights(dogId, useToday(), weeks), dogId, (db) =>
    loadInsights(db, dogId, phoneClock(), weeks),
  );

export const useCategoryInsights = (dogId: string, category: Category, weeks: number) =>
  useRangeQuery(queryKeys.category(dogId, category, useToday(), weeks), dogId, (db) =>
    loadCategoryInsights(db, dogId, phoneClock(), weeks, category),
  );

/** Whether the data may be from before a write, and so is no ground for saying "too few". */
export const isCatchingUp = (query: { isFetching: boolean; isPlaceholderData: boolean }) =>
  query.isFetching && !query.isPlaceholderData;

/** With fewer than 3 reactions ever, no range or comparison has anything to show. */
export const hasEnoughLogs = ({ state }: Overview) => state.kind !== 'tooFew';
