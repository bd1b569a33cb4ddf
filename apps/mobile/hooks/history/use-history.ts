import type { LogFilter } from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { usePages } from '@/hooks/data/use-pages';
import { useToday } from '@/hooks/time/use-clock';
import { type Cursor, hasLogs, type HistoryEntry, readHistoryPage } from '@/lib/db/history-pages';

export type { HistoryEntry };

/** The dog, the filter and today's date must not change while this is mounted. */
export function useHistory(dogId: string, filter: LogFilter) {
  const today = useToday();
  return usePages<HistoryEntry, Cursor>(queryKeys.history(dogId, filter, today), (db, bounds) =>
    readHistoryPage(db, { dogId, filter, today, now: Date.now() }, bounds),
  );
}

export const useHasLogs = (dogId: string) =>
  useDbQuery(queryKeys.hasLogs(dogId), (db) => hasLogs(db, dogId));
