import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useDbQuery } from '@/hooks/data/use-db';
import { useToday } from '@/hooks/time/use-clock';
import { countUnfinished, listUnfinished } from '@/lib/db/home';

const PAGE_SIZE = 40;

export const useUnfinishedCount = (dogId: string): number =>
  useDbQuery(['unfinishedCount', dogId, useToday()], (db) => countUnfinished(db, dogId, Date.now()))
    .data ?? 0;

/** The dog's unfinished reactions, newest first, and a way to read further back. */
export function useUnfinished(dogId: string) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDbQuery(
    ['unfinished', dogId, useToday(), limit],
    (db) => listUnfinished(db, dogId, Date.now(), limit),
    { placeholderData: keepPreviousData },
  );
  return { query, readMore: () => query.data?.length === limit && setLimit(limit + PAGE_SIZE) };
}
