import { type ReactNode, useDeferredValue } from 'react';

/** Draws what is not needed at once just after the first frame, in a pass that a touch can interrupt. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
