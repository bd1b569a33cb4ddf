import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';

import { useAccount } from './use-account';
import { useVisible } from './use-visible';

/** Reads from the log, and again after each write. A hidden screen catches up when it shows. */
export function useLogQuery<T>(
  queryKey: QueryKey,
  read: (db: Database) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'placeholderData' | 'subscribed'>,
) {
  const { db } = useAccount();
  const visible = useVisible();
  return useQuery({ queryKey, queryFn: () => read(db), subscribed: visible, ...options });
}

/** Returns a function that reads everything on show again. */
export function useLogRefresh() {
  const client = useQueryClient();
  return async () => {
    // A first read that is under way would otherwise finish with what it saw before a change.
    await client.cancelQueries();
    await client.invalidateQueries();
  };
}

/** Returns a function that changes the log, and resolves once the screen shows the change. */
export function useLogWrite() {
  const { db } = useAccount();
  const refresh = useLogRefresh();
  return async <T>(change: (db: Database) => Promise<T>): Promise<T> => {
    const result = await change(db);
    await refresh();
    return result;
  };
}
