import { type QueryKey, useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocker } from '@/hooks/account/use-locker';
import { useVisible } from '@/hooks/navigation/use-visible';
import type { Database } from '@/lib/db/database';
import type { Page, PageBounds } from '@/lib/db/pages';

export interface Pages<Entry> {
  /** The entries of each page so far. */
  data: Entry[][];
  isEmpty: boolean;
  error: unknown;
  refetch: () => unknown;
  setPageInView: (page: number) => void;
  loadMore: () => void;
}

/**
 * A long list, a page at a time. `queryKey` must not change while this is mounted.
 *
 * Once a page has another below it, both its ends are fixed, so it can be read again by itself.
 * After a write only the pages around the one in view are, and the rest as they come near.
 */
export function usePages<Entry, Cursor>(
  queryKey: QueryKey,
  readPage: (db: Database, bounds: PageBounds<Cursor>) => Promise<Page<Entry, Cursor>>,
): Pages<Entry> {
  const { db } = useLocker();
  const visible = useVisible();
  const [cuts, setCuts] = useState<Cursor[]>([]);
  const [pageInView, setPageInView] = useState(0);
  const [pagesWanted, setPagesWanted] = useState(1);

  const pages = useQueries({
    queries: [undefined, ...cuts].map((after, page) => ({
      queryKey: [...queryKey, 'page', after],
      queryFn: () => readPage(db, { after, through: cuts[page] }),
      enabled: visible && (Math.abs(page - pageInView) <= 1 || page === cuts.length),
      // A page's lower end is known to this list alone.
      gcTime: 0,
    })),
  });

  const last = pages[cuts.length];
  const settled = last?.isFetching === false && !last.isStale;
  if (pagesWanted > pages.length && settled && last.data?.next) setCuts([...cuts, last.data.next]);

  const failed = pages.find((page) => page.error);
  return {
    data: pages.map((page) => page.data?.entries ?? []),
    isEmpty: pages.every((page) => !page.isFetching && page.data?.entries.length === 0),
    error: failed?.error,
    refetch: () => failed?.refetch(),
    setPageInView,
    loadMore: () => setPagesWanted(pages.length + 1),
  };
}
