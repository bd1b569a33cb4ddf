import type { Day } from '@rdt/core';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Calls back each time that the app returns to the front. */
export function useForeground(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') returned();
    });
    return () => subscription.remove();
  }, []);
}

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

export const TodayContext = createContext<Day>(0);

/** The phone's date. It moves on at midnight, and when the app comes back to the front. */
export const useToday = (): Day => use(TodayContext);
