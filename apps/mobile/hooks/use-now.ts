import { useEffect, useState } from 'react';

import { useForeground } from './use-foreground';

/** The time, fresh on each whole `step` of milliseconds and on return to the front. */
export function useNow(step: number): number {
  const [now, setNow] = useState(Date.now);
  useForeground(() => setNow(Date.now()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitForStep = () => {
      timer = setTimeout(
        () => {
          setNow(Date.now());
          waitForStep();
        },
        step - (Date.now() % step),
      );
    };
    waitForStep();
    return () => clearTimeout(timer);
  }, [step]);
  return now;
}
