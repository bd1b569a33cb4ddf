import { useEffect, useState } from 'react';

/**
 * Follows `wanted`, but turns true only once the frame in which that did is on screen. A deferred
 * value would hold that frame up, and be drawn again from the start at every other update.
 */
export function useAfterFrame(wanted = true): boolean {
  const [shown, setShown] = useState(false);
  if (shown && !wanted) setShown(false);
  useEffect(() => {
    if (!wanted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [wanted]);
  return wanted && shown;
}
