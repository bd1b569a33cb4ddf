import { createContext, use } from 'react';

import type { AccountLog } from '@/lib/auth/account-log';

export const AccountContext = createContext<AccountLog | null>(null);

export function useAccount(): AccountLog {
  const log = use(AccountContext);
  if (!log) throw new Error('useAccount needs a signed-in account');
  return log;
}
