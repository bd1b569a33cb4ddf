import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { useLocker } from '@/hooks/account/use-locker';
import { useVisible } from '@/hooks/navigation/use-visible';
import type { Database } from '@/lib/db/database';

/** Reads from the log, and again after each write. A hidden screen catches up when it shows. */
export function useDbQuery<T>(
  queryKey: QueryKey,
  read: (db: Database) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'placeholderData' | 'subscribed'>,
) {
  const { db } = useLocker();
  const visible = useVisible();
  return useQuery({ queryKey, queryFn: () => read(db), subscribed: visible, ...options });
}

/** Returns a function that reads everything on show again. */
export function useDbRefresh() {
  const client = useQueryClient();
  return async () => {
    // A first read that is under way would otherwise finish with what it saw before a change.
    await client.cancelQueries();
    await client.invalidateQueries();
  };
}

/** Returns a function that changes the log, and resolves once the screen shows the change. */
export function useDbWrite() {
  const { db } = useLocker();
  const refresh = useDbRefresh();
  return async <T>(change: (db: Database) => Promise<T>): Promise<T> => {
    const result = await change(db);
    await refresh();
    return result;
  };
}
