import {
  behavioursFor,
  type Category,
  CATEGORY_TRAITS,
  distinctDetails,
  type Dog,
  knownDetails,
  lastDaysStart,
  likelyCategories,
  mainTriggers,
  splitDetails,
  TRIGGER_DAYS,
} from '@rdt/core';

import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { useToday } from '@/hooks/time/use-clock';
import { loadLogs } from '@/lib/db/timeline';
import { usualWords } from '@/lib/db/usual-details';
import { t } from '@/lib/i18n';
import { phoneClock } from '@/lib/time/phone-clock';

const OWN_DETAILS_OFFERED = 5;

/** The dog's likeliest categories, the likeliest first. */
export function useLikelyCategories(dog: Dog) {
  const query = useDbQuery(queryKeys.mainTriggers(dog.id, useToday()), async (db) => {
    const clock = phoneClock();
    const logs = await loadLogs(db, dog.id, lastDaysStart(clock, TRIGGER_DAYS));
    return mainTriggers({ logs }, clock).map(({ category }) => category);
  });
  return {
    categories: query.data && likelyCategories(query.data, dog.knownTriggers),
    /** Waits for the log only if it has not been read yet. A failed read still gives an answer. */
    async first(): Promise<Category> {
      const loggedLately = query.data ?? (await query.refetch()).data ?? [];
      return likelyCategories(loggedLately, dog.knownTriggers)[0];
    },
  };
}

/** What to offer as chips: the built-in words, and those of this dog's own log and profile. */
export function useSuggestions(dog: Dog) {
  const { data: usual } = useDbQuery(queryKeys.details(dog.id), (db) => usualWords(db, dog.id));
  return {
    details: (category: Category) =>
      distinctDetails([
        ...(usual?.details[category] ?? []).slice(0, OWN_DETAILS_OFFERED),
        ...knownDetails(dog.knownTriggers, category).flatMap(splitDetails),
        ...CATEGORY_TRAITS[category].details.map((key) => t(`vocabulary.detail.${key}`)),
      ]),
    behaviours: (category: Category) => [...behavioursFor(category), ...(usual?.behaviours ?? [])],
  };
}
