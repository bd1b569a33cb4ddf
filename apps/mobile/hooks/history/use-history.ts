import { countedDay, type Day } from '@rdt/core';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useVisible } from '@/hooks/navigation/use-visible';
import type { Search } from '@/lib/db/filter-sql';
import {
  type Cursor,
  hasLogs,
  type HistoryEntry,
  type HistoryPage,
  readHistoryPage,
} from '@/lib/db/history-pages';

export interface HistoryRow {
  key: string;
  entry: HistoryEntry;
  page: number;
  day: Day;
  opensDay: boolean;
  closesDay: boolean;
}

function toRows(pages: (HistoryPage | undefined)[], today: Day): HistoryRow[] {
  const rows: HistoryRow[] = [];
  pages.forEach((loaded, page) => {
    for (const entry of loaded?.entries ?? []) {
      const day = countedDay(entry.day, { today });
      const above = rows[rows.length - 1];
      if (above?.day === day) above.closesDay = false;
      // With the time in it, because a page far away may still hold a record that has moved.
      const key = `${entry.kind} ${entry.at} ${entry.id}`;
      rows.push({ key, entry, page, day, opensDay: above?.day !== day, closesDay: true });
    }
  });
  return rows;
}

/**
 * The rows of one search, which must not change while this is mounted.
 *
 * Once a page has another below it, both its ends are fixed, so it can be read again by itself.
 * After a write only the pages around the one in view are, and the rest as they come near.
 */
export function useHistory(search: Search) {
  const { db } = useLocker();
  const visible = useVisible();
  const [cuts, setCuts] = useState<Cursor[]>([]);
  const [pageInView, setPageInView] = useState(0);
  const [pagesWanted, setPagesWanted] = useState(1);

  const pages = useQueries({
    queries: [undefined, ...cuts].map((after, page) => ({
      queryKey: [...queryKeys.history(search.dogId, search.filter, search.today), after],
      queryFn: () => readHistoryPage(db, search, { after, through: cuts[page] }),
      enabled: visible && (Math.abs(page - pageInView) <= 1 || page === cuts.length),
      // A page's lower end is known to this list alone.
      gcTime: 0,
    })),
  });

  const last = pages[cuts.length];
  const settled = last?.isFetching === false && !last.isStale;
  if (pagesWanted > pages.length && settled && last.data?.next) setCuts([...cuts, last.data.next]);

  const failed = pages.find((page) => page.error);
  const rows = toRows(
    pages.map((page) => page.data),
    search.today,
  );
  return {
    data: rows,
    isEmpty: rows.length === 0 && pages.every((page) => !page.isFetching && page.data),
    error: failed?.error,
    refetch: () => failed?.refetch(),
    setPageInView,
    loadMore: () => setPagesWanted(pages.length + 1),
  };
}

export const useHasLogs = (dogId: string) =>
  useDbQuery(queryKeys.hasLogs(dogId), (db) => hasLogs(db, dogId));
