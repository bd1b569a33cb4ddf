import type { Day, Selection } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { usePages } from '@/hooks/data/use-pages';
import type { Database } from '@/lib/db/database';
import { loadDrilldown } from '@/lib/db/insights';
import { type PageBounds, pageOfList } from '@/lib/db/pages';
import { readReactions } from '@/lib/db/reactions';
import { phoneClock } from '@/lib/time/phone-clock';

/** The logs behind a figure: their totals, and themselves a page at a time, newest first. */
export function useDrilldown(dogId: string, today: Day, selection: Selection, behaviour?: string) {
  const client = useQueryClient();
  const queryKey = queryKeys.drilldown(dogId, today, selection, behaviour);
  const read = (db: Database) => loadDrilldown(db, dogId, phoneClock(), selection, behaviour);
  const { data: totals } = useDbQuery(queryKey, read);
  const pages = usePages(queryKey, async (db, bounds: PageBounds<number>) => {
    const { ids } = await client.fetchQuery({ queryKey, queryFn: () => read(db) });
    const { entries, next } = pageOfList(ids, bounds);
    return { entries: await readReactions(db, entries), next };
  });
  return { totals, pages };
}

/** Returns a function that opens the logs behind a figure, under that title. */
export function useOpenDrilldown() {
  const navigation = useNavigation();
  return (title: string, selection: Selection, behaviour?: string) =>
    navigation.navigate('Drilldown', { title, selection, behaviour });
}
