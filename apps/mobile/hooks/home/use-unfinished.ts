import { queryKeys } from '@/hooks/data/query-keys';
import { usePages } from '@/hooks/data/use-pages';
import { unfinishedPage } from '@/lib/db/home';
import type { PageBounds } from '@/lib/db/pages';

/** The dog's unfinished reactions, newest first, a page at a time. */
export const useUnfinished = (dogId: string) =>
  usePages(queryKeys.unfinished(dogId), (db, bounds: PageBounds<number>) =>
    unfinishedPage(db, dogId, Date.now(), bounds),
  );
