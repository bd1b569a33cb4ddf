import { type ReactNode, useDeferredValue } from 'react';

/** Draws its cards just after the first screenful, in a pass that a touch can interrupt. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
