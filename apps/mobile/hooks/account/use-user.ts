import { queryKeys } from '@/hooks/data/query-keys';
import { useDbQuery } from '@/hooks/data/use-db';
import { readUser } from '@/lib/db/users';

/** The owner and their settings. */
export const useUser = () => useDbQuery(queryKeys.user, readUser);
