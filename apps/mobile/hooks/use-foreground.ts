import { useEffect, useEffectEvent } from 'react';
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
