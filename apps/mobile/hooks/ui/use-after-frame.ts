import { useEffect, useState } from 'react';

import { afterFrame } from '@/lib/display/after-frame';

/**
 * Follows `wanted`, but turns true only once the frame in which that did is on screen. A deferred
 * value would hold that frame up, and be drawn again from the start at every other update.
 */
export function useAfterFrame(wanted = true): boolean {
  const [shown, setShown] = useState(false);
  if (shown && !wanted) setShown(false);
  useEffect(() => {
    if (wanted) return afterFrame(() => setShown(true));
  }, [wanted]);
  return wanted && shown;
}
