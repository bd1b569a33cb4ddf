import { createContext, use } from 'react';

import type { Locker } from '@/lib/auth/locker';

export const LockerContext = createContext<Locker | null>(null);

export function useLocker(): Locker {
  const locker = use(LockerContext);
  if (!locker) throw new Error('useLocker needs a signed-in account');
  return locker;
}
