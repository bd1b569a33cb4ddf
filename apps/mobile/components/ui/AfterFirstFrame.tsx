import type { ReactNode } from 'react';

import { useAfterFrame } from '@/hooks/ui/use-after-frame';

/** Draws what is not needed at once just after the first frame. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useAfterFrame() ? children : null;
}
