import type { Selection } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { type Evidence, loadEvidence } from '@/lib/db/insights';
import { readReactions } from '@/lib/db/reactions';
import { phoneClock } from '@/lib/time/phone-clock';

import { queryKeys } from './query-keys';
import { useAccount } from './use-account';
import { useToday } from './use-today';
import { useVisible } from './use-visible';

const PAGE_SIZE = 40;

/** Null for the first page, which works out the whole list for the others. */
type NextPage = { evidence: Evidence; start: number } | null;

/** The reactions behind a figure, newest first, a page at a time. */
export function useEvidence(dogId: string, selection: Selection, behaviour?: string) {
  const { db } = useAccount();
  return useInfiniteQuery({
    queryKey: queryKeys.evidence(dogId, useToday(), selection, behaviour),
    subscribed: useVisible(),
    initialPageParam: null as NextPage,
    queryFn: async ({ pageParam }) => {
      const evidence =
        pageParam?.evidence ?? (await loadEvidence(db, dogId, phoneClock(), selection, behaviour));
      const start = pageParam?.start ?? 0;
      const end = start + PAGE_SIZE;
      return { evidence, end, reactions: await readReactions(db, evidence.ids.slice(start, end)) };
    },
    getNextPageParam: ({ evidence, end }) =>
      end < evidence.ids.length ? { evidence, start: end } : undefined,
    select: ({ pages }) => ({
      figures: pages[0]?.evidence.figures,
      reactions: pages.flatMap((page) => page.reactions),
    }),
  });
}

/** Returns a function that opens the reactions behind a figure, under that title. */
export function useOpenEvidence() {
  const navigation = useNavigation();
  return (title: string, selection: Selection, behaviour?: string) =>
    navigation.navigate('Evidence', { title, selection, behaviour });
}
