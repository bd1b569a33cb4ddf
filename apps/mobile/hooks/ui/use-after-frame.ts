import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `wanted`, but turns true only after the frame in which that did, in a pass that a touch
 * can interrupt. `useDeferredValue` would start that pass at once, and so hold the frame up.
 */
export function useAfterFrame(wanted = true): boolean {
  const [shown, setShown] = useState(false);
  if (shown && !wanted) setShown(false);
  useEffect(() => {
    if (!wanted) return;
    const frame = requestAnimationFrame(() => startTransition(() => setShown(true)));
    return () => cancelAnimationFrame(frame);
  }, [wanted]);
  return wanted && shown;
}
