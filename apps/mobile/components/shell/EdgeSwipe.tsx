import type { ReactNode } from 'react';

/** Android turns its own edge swipe into a press of Back, and a browser has none. */
export function EdgeSwipe({ children }: { onSwipe?: () => void; children: ReactNode }) {
  return children;
}
