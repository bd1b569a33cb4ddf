import { readUser } from '@/lib/db/users';

import { queryKeys } from './query-keys';
import { useLogQuery } from './use-log';

/** The owner and their settings. */
export const useUser = () => useLogQuery(queryKeys.user, readUser);
