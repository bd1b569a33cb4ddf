import type { Selection } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useLocker } from '@/hooks/account/use-locker';
import { queryKeys } from '@/hooks/data/query-keys';
import { useVisible } from '@/hooks/navigation/use-visible';
import { useToday } from '@/hooks/time/use-clock';
import { type Drilldown, loadDrilldown } from '@/lib/db/insights';
import { readReactions } from '@/lib/db/reactions';
import { phoneClock } from '@/lib/time/phone-clock';

const PAGE_SIZE = 40;

/** Null for the first page, which works out the whole list for the others. */
type NextPage = { drilldown: Drilldown; start: number } | null;

/** The reactions behind a figure, newest first, a page at a time. */
export function useDrilldown(dogId: string, selection: Selection, behaviour?: string) {
  const { db } = useLocker();
  return useInfiniteQuery({
    queryKey: queryKeys.drilldown(dogId, useToday(), selection, behaviour),
    subscribed: useVisible(),
    initialPageParam: null as NextPage,
    queryFn: async ({ pageParam }) => {
      const drilldown =
        pageParam?.drilldown ??
        (await loadDrilldown(db, dogId, phoneClock(), selection, behaviour));
      const start = pageParam?.start ?? 0;
      const end = start + PAGE_SIZE;
      return {
        drilldown,
        end,
        reactions: await readReactions(db, drilldown.ids.slice(start, end)),
      };
    },
    getNextPageParam: ({ drilldown, end }) =>
      end < drilldown.ids.length ? { drilldown, start: end } : undefined,
    select: ({ pages }) => ({
      figures: pages[0]?.drilldown.figures,
      reactions: pages.flatMap((page) => page.reactions),
    }),
  });
}

/** Returns a function that opens the reactions behind a figure, under that title. */
export function useOpenDrilldown() {
  const navigation = useNavigation();
  return (title: string, selection: Selection, behaviour?: string) =>
    navigation.navigate('Drilldown', { title, selection, behaviour });
}
