import { type Category, type DatedEvent, detailKey } from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useActiveDog } from '@/hooks/dogs/use-dogs';
import { useToday } from '@/hooks/time/use-clock';
import type { Database } from '@/lib/db/database';
import {
  loadCategoryInsights,
  loadDetailInsights,
  loadEventCards,
  loadInsights,
  loadProgress,
} from '@/lib/db/insights';
import { phoneClock } from '@/lib/time/phone-clock';

export type { CategoryData, DetailData, InsightsData } from '@/lib/db/insights';

/** A page stays up while another range or day is read, but never under another dog's name. */
function usePageQuery<Data extends object>(
  dogId: string,
  key: (string | number | null | undefined)[],
  read: (db: Database) => Promise<Data>,
  options?: { subscribed: boolean },
) {
  return useDbQuery(queryKeys.insights(dogId, useToday(), key), read, {
    placeholderData: (data, query) => (query?.queryKey.includes(dogId) ? data : undefined),
    ...options,
  });
}

/** The verdicts, which no range affects. They are read first, and fill the first screenful. */
export const useProgress = (dogId: string, options?: { subscribed: boolean }) =>
  usePageQuery(dogId, ['progress'], (db) => loadProgress(db, dogId, phoneClock()), options);

/** Reads them while the drawer is open, so that Insights has them in its first frame. */
export function useProgressAhead(drawerIsOpen: boolean): void {
  useProgress(useActiveDog().id, { subscribed: drawerIsOpen });
}

/** With `weeks` null, the range suits the age of the log. */
export const useInsights = (dogId: string, weeks: number | null) =>
  usePageQuery(dogId, ['range', weeks], (db) => loadInsights(db, dogId, phoneClock(), weeks));

export const useCategoryInsights = (dogId: string, category: Category, weeks: number) =>
  usePageQuery(dogId, ['category', category, weeks], (db) =>
    loadCategoryInsights(db, dogId, phoneClock(), weeks, category),
  );

export const useDetailInsights = (
  dogId: string,
  category: Category,
  detail: string,
  weeks: number,
) =>
  usePageQuery(dogId, ['detail', category, detail, weeks], (db) =>
    loadDetailInsights(db, dogId, phoneClock(), weeks, category, detailKey(detail)),
  );

export const useLatestEventCards = (dogId: string, count: number) =>
  usePageQuery(dogId, ['latestEvents', count], (db) =>
    loadEventCards(db, dogId, phoneClock(), (events) => events.slice(0, count)),
  );

/** The card of that event or, if the dog has no such event, of all. */
export function useEventCards(dogId: string, eventId?: string) {
  function pick(events: DatedEvent[]) {
    const event = events.find(({ id }) => id === eventId);
    return event ? [event] : events;
  }
  return usePageQuery(dogId, ['events', eventId], (db) =>
    loadEventCards(db, dogId, phoneClock(), pick),
  );
}

/** Whether the data may be from before a write, and so is no ground for saying "too few". */
export const isCatchingUp = (query: { isFetching: boolean; isPlaceholderData: boolean }) =>
  query.isFetching && !query.isPlaceholderData;
